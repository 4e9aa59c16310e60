/** Days since the first log, and each new longest gap. */
import { dayStart, daysBetween, wholeMinutes } from './calendar';
import { type DayAnswers, type Gap, gapLength, isVouchedFor } from './gaps';

const DAY_MILESTONES = [7, 30, 100] as const;

const beats = (gap: Gap, best: Gap | null): boolean =>
  wholeMinutes(gapLength(gap)) > (best ? wholeMinutes(gapLength(best)) : 0);

/** The gaps that were each the longest so far, carrying on from an earlier best. */
export function personalBests(gaps: readonly Gap[], answers: DayAnswers, earlierBest: Gap | null): Gap[] {
  const bests: Gap[] = [];
  for (const gap of gaps) {
    if (beats(gap, bests.at(-1) ?? earlierBest) && isVouchedFor(gap, answers)) bests.push(gap);
  }
  return bests;
}

/** Whether the gap still growing is the longest on record. Until it holds a "didn't smoke" day, it may be a forgotten one. */
export function isLongestSoFar(open: Gap | null, answers: DayAnswers, best: Gap | null): open is Gap {
  return (
    open !== null && daysBetween(open.from, open.to) >= 2 && beats(open, best) && isVouchedFor(open, answers)
  );
}

export type Milestone =
  | { kind: 'started'; at: number }
  | { kind: 'days'; at: number; days: number }
  | { kind: 'best'; at: number; gap: Gap };

export interface Timeline {
  /** Newest first. */
  reached: Milestone[];
  upcoming: { days: number; at: number } | null;
}

export function milestoneTimeline(startedAt: number, bests: readonly Gap[], now: number): Timeline {
  const age = daysBetween(startedAt, now);
  const marks = DAY_MILESTONES.map((days) => ({ days, at: dayStart(startedAt, days) }));
  const reached: Milestone[] = [
    { kind: 'started', at: startedAt },
    ...marks.filter(({ days }) => days <= age).map((mark) => ({ kind: 'days' as const, ...mark })),
    ...bests.map((gap) => ({ kind: 'best' as const, at: gap.to, gap })),
  ];
  return {
    reached: reached.sort((a, b) => b.at - a.at),
    upcoming: marks.find(({ days }) => days > age) ?? null,
  };
}
