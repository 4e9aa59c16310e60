/** Everything Progress shows, from eight weeks of the log and the kept summaries. */
import { type Achievement, ACHIEVEMENT_KEYS } from '@interval/records';
import {
  daysIn,
  dayStart,
  type Gap,
  isLongestSoFar,
  type KnownTally,
  milestoneTimeline,
  openGap,
  periodBounds,
  type SmallWin,
  smallWins,
  type Timeline,
  TREND_WEEKS,
  type WeeklyView,
  weeklyView,
} from '@interval/rules';

import { achievementTable } from '../database/repositories/achievements';
import { tallySessions } from '../database/repositories/sessions';
import { bestTable, tallyKnownDays } from '../database/repositories/summaries';
import { readDays, readExtent } from '../database/repositories/timeline';
import type { Reading } from '../ledger/ledger';

export interface ProgressReport {
  weekly: WeeklyView;
  known: KnownTally;
  achievements: Achievement[];
  /** Null while the log is empty. */
  timeline: Timeline | null;
  wins: SmallWin[];
  /** The gap still growing, where it is the longest on record. */
  recordGap: Gap | null;
}

export async function progressReport({
  sql,
  now,
  profile: { weekStartsOn },
}: Reading): Promise<ProgressReport> {
  const { start } = periodBounds('week', now, weekStartsOn, 1 - TREND_WEEKS);
  const week = periodBounds('week', now, weekStartsOn);
  const { slice, days } = await readDays(sql, { start, end: dayStart(now, 1) }, now);
  const extent = await readExtent(sql);
  const first = extent?.firstSmokedAt ?? now;
  const firstWeek = await readDays(sql, { start: dayStart(first, 1), end: dayStart(first, 8) }, now);
  const known = await tallyKnownDays(sql, first);
  const bests = await bestTable.select(sql, 'ORDER BY "to"');
  const achievements = await achievementTable.select(sql);

  const open = extent && extent.lastSmokedAt <= now ? openGap(slice, now) : null;
  const recordGap = isLongestSoFar(open, slice.answers, bests.at(-1) ?? null) ? open : null;
  const loggedToday = Boolean(days.at(-1)?.instants.length);
  const startedBeforeToday = first < dayStart(now);
  const facts = {
    days,
    thisWeek: daysIn(days, week),
    firstWeek: firstWeek.days,
    recordGap,
    heldThisWeek: (await tallySessions(sql, week)).held,
    waitedMs: (await tallySessions(sql)).waitedMs,
    daysLogged: Number(startedBeforeToday) + known.days + Number(loggedToday),
  };
  return {
    weekly: weeklyView(days, weekStartsOn, now),
    known,
    achievements: ACHIEVEMENT_KEYS.flatMap((key) => achievements.filter((each) => each.key === key)),
    timeline: extent && milestoneTimeline(extent.firstCreatedAt, bests, now),
    wins: smallWins(facts, now),
    recordGap,
  };
}
