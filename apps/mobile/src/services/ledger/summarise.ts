/** Brings known days, personal bests and achievements up to date, reading only the weeks that can have changed. */
import {
  dayStart,
  evaluateAchievements,
  gapsOf,
  groupDays,
  openGap,
  periodBounds,
  personalBests,
} from '@interval/rules';

import { achievementTable } from '../database/repositories/achievements';
import { readMark, writeMark } from '../database/repositories/bookkeeping';
import { hasHeldSession } from '../database/repositories/sessions';
import {
  bestTable,
  currentBest,
  dropSummariesSince,
  saveKnownDays,
} from '../database/repositories/summaries';
import { readExtent, readSlice } from '../database/repositories/timeline';
import type { Reading } from './ledger';

export async function summarise({ sql, now, settings, profile }: Reading, touched: number): Promise<void> {
  const { baselinePerDay } = settings;
  const basis = [profile.zone, profile.weekStartsOn, baselinePerDay].join();
  const today = dayStart(now);
  const mark = await readMark(sql, 'summarised');
  const afresh = mark?.basis !== basis;
  const since = afresh ? -Infinity : dayStart(Math.min(mark.through, touched, now));

  if (afresh) {
    await sql.exec(
      'DELETE FROM known_days; DELETE FROM personal_bests; DELETE FROM achievements WHERE unlockedAt IS NULL;',
    );
  } else {
    await dropSummariesSince(sql, since);
  }

  const extent = await readExtent(sql);
  // The week before is needed too, for the weekly badge and a run of days.
  const { start } = periodBounds(
    'week',
    Math.max(since, extent?.firstSmokedAt ?? now),
    profile.weekStartsOn,
    -1,
  );
  const slice = await readSlice(sql, { start, end: Number.MAX_SAFE_INTEGER });
  const days = groupDays(slice, { start, end: dayStart(now, 1) }, now);
  const gaps = gapsOf(slice);

  await saveKnownDays(
    sql,
    days.filter((day) => day.start >= since),
  );
  const newGaps = gaps.filter((gap) => gap.to >= since);
  await bestTable.save(sql, personalBests(newGaps, slice.answers, await currentBest(sql)));

  const stored = await achievementTable.select(sql);
  const open = openGap(slice, now);
  const facts = {
    days,
    gaps: open ? [...gaps, open] : gaps,
    hasEntry: extent !== null,
    hasHeld: await hasHeldSession(sql),
    baselinePerDay,
  };
  await achievementTable.save(
    sql,
    evaluateAchievements(stored, facts, now).filter((each) => !stored.includes(each)),
  );

  if (afresh || mark.through !== today) await writeMark(sql, 'summarised', { basis, through: today });
}
