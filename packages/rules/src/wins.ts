/** Small wins: only things that are true of the log, and none that an unlogged day could produce. */
import { MINUTE } from './calendar';
import { lastSevenDays, type LoggedDay } from './days';
import { allGaps, compareUsualGap, figuresOf, type GapChange, usualGaps } from './figures';
import { type Gap, gapLength, longestOf } from './gaps';

const NOTICEABLY_LATER = 45 * MINUTE;

export type SmallWin =
  | { kind: 'longestSoFar'; gap: Gap }
  | { kind: 'smokeFreeDays'; count: number }
  | { kind: 'wider'; against: 'lastWeek' | 'firstWeek'; change: GapChange }
  | { kind: 'steady'; change: GapChange }
  | { kind: 'laterFirst'; at: number; byMs: number }
  | { kind: 'longestThisWeek'; gap: Gap; longBreaksAside: boolean }
  | { kind: 'heldDelays'; count: number }
  | { kind: 'waited'; ms: number }
  | { kind: 'cameBack'; at: number }
  | { kind: 'daysLogged'; count: number };

export interface WinFacts {
  /** At least two weeks of days, through today. */
  days: readonly LoggedDay[];
  thisWeek: readonly LoggedDay[];
  /** The seven days after the first logged day. */
  firstWeek: readonly LoggedDay[];
  /** The growing gap, where it is the longest on record. */
  recordGap: Gap | null;
  heldThisWeek: number;
  waitedMs: number;
  /** Every day on record, today included. */
  daysLogged: number;
}

export function smallWins(facts: WinFacts, now: number): SmallWin[] {
  const { days, recordGap, heldThisWeek, waitedMs, daysLogged } = facts;
  const smokeFree = lastSevenDays(days, now).filter((day) => day.answer === 'didnt_smoke').length;
  const wins: (SmallWin | null)[] = [
    recordGap && { kind: 'longestSoFar', gap: recordGap },
    smokeFree > 0 ? { kind: 'smokeFreeDays', count: smokeFree } : null,
    recordGap ? null : gapTrend(facts, now),
    laterFirst(days, now),
    recordGap ? null : longestThisWeek(facts.thisWeek),
    heldThisWeek > 0 ? { kind: 'heldDelays', count: heldThisWeek } : null,
    waitedMs >= MINUTE ? { kind: 'waited', ms: waitedMs } : null,
    cameBack(days),
    daysLogged > 0 ? { kind: 'daysLogged', count: daysLogged } : null,
  ];
  return wins.filter((win) => win !== null);
}

function gapTrend({ days, firstWeek }: WinFacts, now: number): SmallWin | null {
  const recent = lastSevenDays(days, now);
  const weekly = compareUsualGap(lastSevenDays(days, now, 1), recent);
  if (weekly?.trend === 'wider') return { kind: 'wider', against: 'lastWeek', change: weekly };
  const firstWeekIsPast = (firstWeek.at(-1)?.end ?? Infinity) <= (recent[0]?.start ?? -Infinity);
  const overall = firstWeekIsPast ? compareUsualGap(firstWeek, recent) : null;
  if (overall?.trend === 'wider') return { kind: 'wider', against: 'firstWeek', change: overall };
  return weekly?.trend === 'steady' ? { kind: 'steady', change: weekly } : null;
}

/** "First" is the cigarette that ends the day's long break, so it holds for night shifts too. */
function laterFirst(days: readonly LoggedDay[], now: number): SmallWin | null {
  const timeOfFirst = ({ longBreak, vouched }: LoggedDay): number[] => {
    if (!longBreak || !vouched) return [];
    const first = new Date(longBreak.to);
    return [(first.getHours() * 60 + first.getMinutes()) * MINUTE];
  };
  const today = days.at(-1);
  const earlier = lastSevenDays(days, now).flatMap(timeOfFirst);
  if (!today?.longBreak || earlier.length < 3) return null;
  const byMs = (timeOfFirst(today)[0] ?? 0) - Math.max(...earlier);
  return byMs >= NOTICEABLY_LATER ? { kind: 'laterFirst', at: today.longBreak.to, byMs } : null;
}

function longestThisWeek(week: readonly LoggedDay[]): SmallWin | null {
  const vouched = week.filter((day) => day.vouched);
  const usual = longestOf(usualGaps(vouched));
  // Someone who smokes once a day has only long breaks.
  const gap =
    usual ?? (vouched.filter((day) => day.longBreak).length >= 2 ? longestOf(allGaps(vouched)) : null);
  if (!gap || gapLength(gap) < MINUTE) return null;
  return { kind: 'longestThisWeek', gap, longBreaksAside: gap !== figuresOf(week).longest };
}

function cameBack(days: readonly LoggedDay[]): SmallWin | null {
  const day = days.slice(-7).findLast(({ vouched }) => !vouched);
  return day ? { kind: 'cameBack', at: day.start } : null;
}
