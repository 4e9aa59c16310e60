/** Turns lists of times into the days that the rules take. */
import type { EmptyDayAnswer } from '@interval/records';

import { logOf, onDay } from '../../../testing/logs';
import { at } from '../../../testing/zone';
import { dayKey, groupDays, MINUTE } from '../src';

export type Answers = Record<number, EmptyDayAnswer>;

/** `minutes` past midnight on a day counted from Monday 1 February 2027. */
export const day = (index: number, minutes = 0) => onDay(at('2027-02-01'), index, minutes);

export const logFor = (days: number, minutesOn: (day: number) => number[]) => logOf(day(0), days, minutesOn);

export const answersOf = (answers: Answers) =>
  new Map(Object.entries(answers).map(([index, answer]) => [dayKey(day(Number(index))), answer]));

/** The days from day `from` through the one that holds `now`, with the log as it stood at `now`. */
export function daysAt(log: number[], now: number, { from = 0, answers = {} as Answers } = {}) {
  const start = day(from);
  const slice = {
    previous: log.findLast((time) => time < start) ?? null,
    instants: log.filter((time) => time >= start && time <= now),
    answers: answersOf(answers),
  };
  return groupDays(slice, { start, end: onDay(now, 1) }, now);
}

export const minutes = (ms: number | null) => (ms === null ? null : ms / MINUTE);
