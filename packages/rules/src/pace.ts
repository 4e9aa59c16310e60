/** The goal, and the one optional suggestion a week. */
import { GOAL_RANGE, type Settings } from '@interval/records';

import { daysBetween, MINUTE, wholeMinutes } from './calendar';
import { lastSevenDays, type LoggedDay } from './days';
import { settledUsualGap } from './figures';

export const NOTICING_DAYS = 3;
const STEP_MIN = 5;

export interface GoalProgress {
  minutes: number;
  /** Minutes past the goal, or null before it is reached. */
  beyond: number | null;
  fraction: number;
}

export function goalProgress(elapsedMs: number, goalMin: number): GoalProgress {
  const minutes = wholeMinutes(elapsedMs);
  return {
    minutes,
    beyond: minutes >= goalMin ? minutes - goalMin : null,
    fraction: Math.min(1, minutes / goalMin),
  };
}

const withinGoalRange = (minutes: number): number =>
  Math.min(Math.max(minutes, GOAL_RANGE.min), GOAL_RANGE.max);

/** Ten percent more, rounded up to 5 min. Multiplying first keeps 50 at exactly 55. */
export function stepUp(minutes: number): number {
  return withinGoalRange(Math.ceil((minutes * 11) / (10 * STEP_MIN)) * STEP_MIN);
}

const roundDownToStep = (minutes: number): number =>
  withinGoalRange(minutes < STEP_MIN ? Math.floor(minutes) : Math.floor(minutes / STEP_MIN) * STEP_MIN);

export type PaceCard =
  | { kind: 'noticing'; knownDays: number }
  | { kind: 'step'; usualMin: number; stepMin: number; easierMin: number }
  | { kind: 'easier'; usualMin: number; goalMin: number; easierMin: number };

export interface PaceFacts {
  /** At least the last seven finished days. */
  days: readonly LoggedDay[];
  /** Known days after the first logged day. */
  knownDays: number;
  settings: Pick<Settings, 'intervalGoalMin' | 'paceAnsweredAt' | 'easierOfferedFor'>;
}

export function paceCard({ days, knownDays, settings }: PaceFacts, now: number): PaceCard | null {
  if (knownDays < NOTICING_DAYS) return { kind: 'noticing', knownDays };
  const { intervalGoalMin: goalMin, paceAnsweredAt, easierOfferedFor } = settings;
  if (paceAnsweredAt !== null && Math.abs(daysBetween(paceAnsweredAt, now)) < 7) return null;

  const week = lastSevenDays(days, now);
  const usualMs = settledUsualGap(week);
  // After an empty day, answered or not, the week's gaps may no longer describe this person.
  if (usualMs === null || !week.at(-1)?.instants.length) return null;
  const usualMin = Math.round(usualMs / MINUTE);

  if (goalMin !== null && usualMin < goalMin) {
    const easierMin = roundDownToStep(usualMin);
    const offer = usualMin * 5 <= goalMin * 4 && easierOfferedFor !== goalMin && easierMin < goalMin;
    return offer ? { kind: 'easier', usualMin, goalMin, easierMin } : null;
  }
  const stepMin = stepUp(usualMin);
  if (usualMin === 0 || stepMin <= usualMin) return null;
  return { kind: 'step', usualMin, stepMin, easierMin: roundDownToStep(((goalMin ?? usualMin) * 9) / 10) };
}

/** Known days after the first logged day, and the cigarettes on them. */
export interface KnownTally {
  days: number;
  cigarettes: number;
}

/** Net cigarettes under the baseline; negative above it. */
export function fewerThanBaseline({ days, cigarettes }: KnownTally, baselinePerDay: number): number {
  return baselinePerDay * days - cigarettes;
}
