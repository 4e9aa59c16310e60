/** The figures shown for a period: count, average interval, usual gap and longest gap. */
import type { LoggedDay } from './days';
import { type Gap, gapLength, longestOf } from './gaps';

export interface Figures {
  count: number;
  /** Days with an entry, or confirmed as "didn't smoke". */
  daysLogged: number;
  averageMs: number | null;
  usualMs: number | null;
  longest: Gap | null;
  /** The average holds a gap of 4 h or more that the usual gap leaves out. */
  averageHasLongBreak: boolean;
}

export function totalLength(gaps: readonly Gap[]): number {
  return gaps.reduce((sum, gap) => sum + gapLength(gap), 0);
}

export function meanLength(gaps: readonly Gap[]): number | null {
  return gaps.length > 0 ? totalLength(gaps) / gaps.length : null;
}

export function allGaps(days: readonly LoggedDay[]): Gap[] {
  return days.flatMap((day) => day.gaps);
}

export function usualGaps(days: readonly LoggedDay[]): Gap[] {
  return days.flatMap((day) => day.gaps.filter((gap) => gap !== day.longBreak));
}

export function figuresOf(days: readonly LoggedDay[]): Figures {
  const count = days.reduce((sum, day) => sum + day.instants.length, 0);
  const gaps = allGaps(days);
  const enough = count >= 2;
  return {
    count,
    daysLogged: days.filter((day) => day.instants.length > 0 || day.answer === 'didnt_smoke').length,
    averageMs: enough ? meanLength(gaps) : null,
    usualMs: enough ? meanLength(usualGaps(days)) : null,
    longest: longestOf(gaps),
    averageHasLongBreak: enough && days.some((day) => day.longBreak !== null),
  };
}

const FEWEST_DAYS_TO_SPEAK = 3;

/**
 * The usual gap that encouragement may rest on: at least three finished days that have one,
 * none of them stretched by days that went unlogged.
 */
export function settledUsualGap(days: readonly LoggedDay[]): number | null {
  const sound = days.filter((day) => day.known && day.vouched && usualGaps([day]).length > 0);
  return sound.length >= FEWEST_DAYS_TO_SPEAK ? figuresOf(sound).usualMs : null;
}

export interface GapChange {
  trend: 'wider' | 'steady' | 'closer';
  beforeMs: number;
  afterMs: number;
}

/** Ordinary weeks differ by a few percent, so only a change of 10% or more is called one. */
export function compareUsualGap(before: readonly LoggedDay[], after: readonly LoggedDay[]): GapChange | null {
  const beforeMs = settledUsualGap(before);
  const afterMs = settledUsualGap(after);
  if (beforeMs === null || afterMs === null || beforeMs === 0) return null;
  const trend = afterMs * 10 >= beforeMs * 11 ? 'wider' : afterMs * 10 <= beforeMs * 9 ? 'closer' : 'steady';
  return { trend, beforeMs, afterMs };
}
