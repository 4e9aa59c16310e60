/** The seven achievements. Progress only rises, and an unlock is never taken back. */
import { type Achievement, ACHIEVEMENT_KEYS, type AchievementKey } from '@interval/records';

import { wholeMinutes } from './calendar';
import type { LoggedDay } from './days';
import { allGaps, figuresOf, totalLength } from './figures';
import { type Gap, gapLength } from './gaps';

export const ACHIEVEMENT_TARGETS: Record<AchievementKey, number> = {
  first_log: 1,
  first_rescue_held: 1,
  gap_1h: 60,
  gap_2h: 120,
  gap_4h: 240,
  streak_3_days_under_baseline: 3,
  week_avg_up_10: 10,
};

export interface AchievementFacts {
  /** Consecutive days, the first of them a week's first day. */
  days: readonly LoggedDay[];
  /** The gaps in those days, then the one still growing. */
  gaps: readonly Gap[];
  hasEntry: boolean;
  hasHeld: boolean;
  baselinePerDay: number | null;
}

/** An achievement that has not changed is returned as the same object. */
export function evaluateAchievements(
  stored: readonly Achievement[],
  facts: AchievementFacts,
  now: number,
): Achievement[] {
  return ACHIEVEMENT_KEYS.map((key) => {
    const before = stored.find((achievement) => achievement.key === key) ?? lockedAchievement(key);
    if (before.unlockedAt !== null) return withGapFinished(before, facts.gaps);

    const target = ACHIEVEMENT_TARGETS[key];
    const progressValue = Math.min(target, Math.max(before.progressValue, measure(key, facts)));
    if (progressValue < target)
      return progressValue === before.progressValue ? before : { ...before, progressValue };
    const gap = key.startsWith('gap_') ? facts.gaps.find((each) => minutesOf(each) >= target) : undefined;
    return { key, progressValue, unlockedAt: now, gapFrom: gap?.from ?? null, gapTo: gap?.to ?? null };
  });
}

function lockedAchievement(key: AchievementKey): Achievement {
  return { key, unlockedAt: null, progressValue: 0, gapFrom: null, gapTo: null };
}

const minutesOf = (gap: Gap): number => wholeMinutes(gapLength(gap));

/** A badge unlocked by a growing gap goes on to show that gap's full length. */
function withGapFinished(badge: Achievement, gaps: readonly Gap[]): Achievement {
  const gap = gaps.findLast(({ from }) => from === badge.gapFrom);
  return gap && gap.to > (badge.gapTo ?? Infinity) ? { ...badge, gapTo: gap.to } : badge;
}

function measure(key: AchievementKey, facts: AchievementFacts): number {
  switch (key) {
    case 'first_log':
      return Number(facts.hasEntry);
    case 'first_rescue_held':
      return Number(facts.hasHeld);
    case 'gap_1h':
    case 'gap_2h':
    case 'gap_4h':
      return facts.gaps.reduce((most, gap) => Math.max(most, minutesOf(gap)), 0);
    case 'streak_3_days_under_baseline':
      return longestRunUnder(facts.days, facts.baselinePerDay ?? 0);
    case 'week_avg_up_10':
      return bestWeeklyRise(facts.days);
  }
}

function longestRunUnder(days: readonly LoggedDay[], baseline: number): number {
  let run = 0;
  let longest = 0;
  for (const day of days) {
    run = day.known && day.instants.length < baseline ? run + 1 : 0;
    longest = Math.max(longest, run);
  }
  return longest;
}

/** The largest rise of the average interval, in whole percent, between adjacent weeks of seven known days. */
function bestWeeklyRise(days: readonly LoggedDay[]): number {
  let best = 0;
  for (let start = 0; start + 14 <= days.length; start += 7) {
    const pair = days.slice(start, start + 14);
    if (!pair.every((day) => day.known)) continue;
    const before = pair.slice(0, 7);
    const after = pair.slice(7);
    const rise = averageRise(before, after);
    // The log's first day has no night before it, which alone makes the second week look wider.
    const opensLog = before.some((day) => day.gaps.length < day.instants.length);
    best = Math.max(best, opensLog ? Math.min(rise, averageRise(before.slice(1), after.slice(1))) : rise);
  }
  return best;
}

function averageRise(beforeDays: readonly LoggedDay[], afterDays: readonly LoggedDay[]): number {
  if (!figuresOf(beforeDays).averageMs || !figuresOf(afterDays).averageMs) return 0;
  const before = allGaps(beforeDays);
  const after = allGaps(afterDays);
  // Cross-multiplied whole numbers: as floats, 55 falls short of 50 * 1.1.
  return Math.floor((100 * totalLength(after) * before.length) / (totalLength(before) * after.length)) - 100;
}
