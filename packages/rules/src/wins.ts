/** Small wins: only things that are true of the log, and none that an unlogged day could produce. */
import { DAY, MINUTE } from './calendar';
import { lastSevenDays, type LoggedDay, LONG_BREAK } from './days';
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
  /** The first seven days of full logging. */
  firstWeek: readonly LoggedDay[];
  /** When the first entry was made. */
  startedAt: number;
  /** The growing gap, where it is the longest on record. */
  recordGap: Gap | null;
  heldThisWeek: number;
  waitedMs: number;
  /** Every day on record, today included. */
  daysLogged: number;
}

export function smallWins(facts: WinFacts, now: number): SmallWin[] {
  const { days, recordGap, heldThisWeek, waitedMs, daysLogged } = facts;
  const wins: (SmallWin | null)[] = [
    recordGap && { kind: 'longestSoFar', gap: recordGap },
    smokeFreeDays(facts, now),
    recordGap ? null : gapTrend(facts, now),
    laterFirst(days, now),
    recordGap ? null : longestThisWeek(facts.thisWeek),
    heldThisWeek > 0 ? { kind: 'heldDelays', count: heldThisWeek } : null,
    waitedMs >= MINUTE ? { kind: 'waited', ms: waitedMs } : null,
    cameBack(facts),
    daysLogged > 0 ? { kind: 'daysLogged', count: daysLogged } : null,
  ];
  return wins.filter((win) => win !== null);
}

function smokeFreeDays({ days, recordGap }: WinFacts, now: number): SmallWin | null {
  const week = lastSevenDays(days, now);
  // Someone who has stopped is asked weekly. In between, the count would shrink while their gap grows.
  if (recordGap && !week.at(-1)?.known) return null;
  const count = week.filter((day) => day.answer === 'didnt_smoke').length;
  return count > 0 ? { kind: 'smokeFreeDays', count } : null;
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

/** "First" is the day's first cigarette after a long break, so it holds for night shifts too. */
const firstOf = (day: LoggedDay): number | undefined =>
  day.gaps.find((gap) => gapLength(gap) >= LONG_BREAK)?.to;

/** How much later `at` is than `other` on the clock face, the short way round: 23:55 is before 00:05. */
function laterOnClock(at: number, other: number): number {
  const timeOfDay = (date: Date): number => (date.getHours() * 60 + date.getMinutes()) * MINUTE;
  return ((timeOfDay(new Date(at)) - timeOfDay(new Date(other)) + 1.5 * DAY) % DAY) - DAY / 2;
}

function laterFirst(days: readonly LoggedDay[], now: number): SmallWin | null {
  const today = days.at(-1);
  const at = today?.vouched ? firstOf(today) : undefined;
  const week = lastSevenDays(days, now);
  const earlier = week.flatMap((day) => firstOf(day) ?? []);
  if (at === undefined || earlier.length < 3 || week.some((day) => day.answer === 'didnt_smoke')) return null;
  const byMs = Math.min(...earlier.map((other) => laterOnClock(at, other)));
  return byMs >= NOTICEABLY_LATER ? { kind: 'laterFirst', at, byMs } : null;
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

/** Empty days before the app was in use, as a backdated entry leaves, are no absence. */
function cameBack({ days, startedAt }: WinFacts): SmallWin | null {
  const day = days.slice(-7).findLast(({ vouched, start }) => !vouched && start > startedAt);
  return day ? { kind: 'cameBack', at: day.start } : null;
}
