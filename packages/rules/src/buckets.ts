/** A period split into the buckets of its charts: hours, days or months. */
import { HOUR, type PeriodKind } from './calendar';
import type { LoggedDay } from './days';
import { figuresOf, meanLength } from './figures';

export interface Bucket {
  /** The hour of the day, or the instant at which the day or month starts. */
  at: number;
  count: number;
  averageMs: number | null;
}

/** The clock hour. On a day of 24 hours that is plain arithmetic, which a year of entries needs. */
function hourOf({ start, end }: LoggedDay, at: number): number {
  return end - start === 24 * HOUR ? Math.floor((at - start) / HOUR) : new Date(at).getHours();
}

function countsByHour(days: readonly LoggedDay[]): number[] {
  const counts = Array.from({ length: 24 }, () => 0);
  for (const day of days) {
    for (const at of day.instants) {
      const hour = hourOf(day, at);
      counts[hour] = (counts[hour] ?? 0) + 1;
    }
  }
  return counts;
}

/** The earliest of the hours with the most entries. */
export function busiestHour(days: readonly LoggedDay[]): number {
  const counts = countsByHour(days);
  return counts.indexOf(Math.max(...counts));
}

export function bucketsOf(kind: PeriodKind, days: readonly LoggedDay[]): Bucket[] {
  if (kind === 'day') {
    return countsByHour(days).map((count, hour) => ({
      at: hour,
      count,
      averageMs: meanLength(days.flatMap((day) => day.gaps.filter(({ to }) => hourOf(day, to) === hour))),
    }));
  }
  const starts = kind === 'year' ? days.filter(({ key }) => key.endsWith('-01')) : days;
  return starts.map((first) => {
    const prefix = kind === 'year' ? first.key.slice(0, 7) : first.key;
    const { count, averageMs } = figuresOf(days.filter(({ key }) => key.startsWith(prefix)));
    return { at: first.start, count, averageMs };
  });
}
