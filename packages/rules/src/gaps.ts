/** Gaps between cigarettes, and whether the log can vouch for them. */
import type { DayKey, EmptyDayAnswer } from '@interval/records';

import { dayKey, dayStart, HOUR } from './calendar';

export interface Gap {
  from: number;
  to: number;
}

export type DayAnswers = ReadonlyMap<DayKey, EmptyDayAnswer>;

/** A stretch of the log: its times in order, the time just before them, and the answers about empty days. */
export interface LogSlice {
  previous: number | null;
  instants: readonly number[];
  answers: DayAnswers;
}

export function gapLength({ from, to }: Gap): number {
  return to - from;
}

export function gapsOf({ previous, instants }: LogSlice): Gap[] {
  const gaps: Gap[] = [];
  let from = previous;
  for (const to of instants) {
    if (from !== null) gaps.push({ from, to });
    from = to;
  }
  return gaps;
}

/** The gap that is still growing. */
export function openGap({ previous, instants }: LogSlice, now: number): Gap | null {
  const from = instants.at(-1) ?? previous;
  return from !== null && from <= now ? { from, to: now } : null;
}

export function longestOf(gaps: readonly Gap[]): Gap | null {
  return gaps.reduce<Gap | null>(
    (best, gap) => (best && gapLength(best) >= gapLength(gap) ? best : gap),
    null,
  );
}

const SHORTEST_DAY = 22 * HOUR;

/** A gap over empty days is real only if the user said "didn't smoke" in it, and never "didn't log". */
export function isVouchedFor(gap: Gap, answers: DayAnswers): boolean {
  if (gapLength(gap) < SHORTEST_DAY) return true;
  const closingDay = dayStart(gap.to);
  const given: (EmptyDayAnswer | undefined)[] = [];
  for (let day = dayStart(gap.from, 1); day < closingDay; day = dayStart(day, 1))
    given.push(answers.get(dayKey(day)));
  return given.length === 0 || (given.includes('didnt_smoke') && !given.includes('didnt_log'));
}
