/** The one question asked after days with nothing logged. */
import type { DayKey } from '@interval/records';

import { dayKey, dayStart } from './calendar';
import type { LoggedDay } from './days';

/** After an answer, further empty days are asked about once a week, not daily. */
const QUIET_DAYS = 7;

export interface EmptyRun {
  days: DayKey[];
  /** The user's last word, just before these days, was "didn't smoke". */
  afterSmokeFree: boolean;
}

export interface ComebackFacts {
  /** From the last logged day before the past week, through today. */
  days: readonly LoggedDay[];
  /** When the first entry was made: days before the app was in use are nobody's omission. */
  startedAt: number;
  dismissedThrough: DayKey | null;
}

/** The latest run of unanswered empty days that reaches into the past week, if it is time to ask. */
export function emptyRunToAsk(
  { days, startedAt, dismissedThrough }: ComebackFacts,
  now: number,
): EmptyRun | null {
  const firstDay = dayKey(startedAt);
  const isOpen = (day: LoggedDay): boolean =>
    day.end <= now &&
    day.key > firstDay &&
    day.key > (dismissedThrough ?? '') &&
    day.instants.length === 0 &&
    day.answer === null;

  const last = days.findLastIndex(isOpen);
  if ((days[last]?.start ?? -Infinity) < dayStart(now, -7)) return null;
  const beforeIndex = days.slice(0, last).findLastIndex((day) => !isOpen(day));
  const before = days[beforeIndex];
  const run = days.slice(beforeIndex + 1, last + 1);

  const alreadyAsked = before !== undefined && before.instants.length === 0 && before.key > firstDay;
  const loggedSince = days.slice(last + 1).some((day) => day.instants.length > 0);
  if (alreadyAsked && !loggedSince && run.length < QUIET_DAYS) return null;
  return {
    days: run.map((day) => day.key),
    afterSmokeFree: before?.answer === 'didnt_smoke' && !loggedSince,
  };
}
