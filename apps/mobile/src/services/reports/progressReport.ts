/** Everything Progress shows, from eight weeks of the log and the kept summaries. */
import { type Achievement, ACHIEVEMENT_KEYS } from '@interval/records';
import {
  daysIn,
  dayStart,
  type Gap,
  isLongestSoFar,
  type KnownTally,
  type LoggedDay,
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
import { firstSmokedFrom, type LogExtent, readDays, readExtent } from '../database/repositories/timeline';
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

/** Seven days from the first one logged after the app came into use. Backdated entries do not move it. */
async function readFirstWeek({ sql, now }: Reading, extent: LogExtent | null): Promise<LoggedDay[]> {
  const begun = extent && Math.max(extent.firstCreatedAt, extent.firstSmokedAt);
  const first = begun === null ? null : await firstSmokedFrom(sql, dayStart(begun, 1));
  if (first === null) return [];
  return (await readDays(sql, { start: dayStart(first), end: dayStart(first, 7) }, now)).days;
}

export async function progressReport(reading: Reading): Promise<ProgressReport> {
  const { sql, now } = reading;
  const { weekStartsOn } = reading.profile;
  const { start } = periodBounds('week', now, weekStartsOn, 1 - TREND_WEEKS);
  const week = periodBounds('week', now, weekStartsOn);
  const { slice, days } = await readDays(sql, { start, end: dayStart(now, 1) }, now);
  const extent = await readExtent(sql);
  const first = extent?.firstSmokedAt ?? now;
  const known = await tallyKnownDays(sql, first);
  const bests = await bestTable.select(sql, 'ORDER BY "to"');
  const achievements = await achievementTable.select(sql);

  const open = extent && extent.lastSmokedAt <= now ? openGap(slice, now) : null;
  const recordGap = isLongestSoFar(open, slice.answers, bests.at(-1) ?? null) ? open : null;
  const todayAddsADay = first < dayStart(now) && Boolean(days.at(-1)?.instants.length);
  const facts = {
    days,
    thisWeek: daysIn(days, week),
    firstWeek: await readFirstWeek(reading, extent),
    startedAt: extent?.firstCreatedAt ?? now,
    recordGap,
    heldThisWeek: (await tallySessions(sql, week)).held,
    waitedMs: (await tallySessions(sql)).waitedMs,
    daysLogged: extent ? 1 + known.days + Number(todayAddsADay) : 0,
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
