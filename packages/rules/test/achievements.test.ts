import { evenly, SMOKERS, STEADY_DAY } from '../../../testing/logs';
import { setZone } from '../../../testing/zone';
import { allGaps, evaluateAchievements, MINUTE } from '../src';
import { day, daysAt, logFor } from './support';

beforeEach(() => setZone('Europe/London'));

function evaluate(log, now, { baselinePerDay = null, answers = {}, stored = [] } = {}) {
  const days = daysAt(log, now, { answers });
  const facts = { days, gaps: allGaps(days), hasEntry: log.length > 0, hasHeld: false, baselinePerDay };
  return evaluateAchievements(stored, facts, now);
}
const badge = (key, ...given) => evaluate(...given).find((each) => each.key === key);

test('an empty log has seven locked achievements', () => {
  expect(evaluate([], day(0)).map(({ unlockedAt }) => unlockedAt)).toEqual(Array(7).fill(null));
});

describe('gap badges', () => {
  test.each([
    ['gap_1h', 60],
    ['gap_2h', 120],
    ['gap_4h', 240],
  ])('%s needs %i whole minutes', (key, needed) => {
    const after = (ms) => badge(key, [day(0), day(0) + ms], day(1));
    expect(after(needed * MINUTE - 1)).toMatchObject({ unlockedAt: null, progressValue: needed - 1 });
    expect(after(needed * MINUTE).unlockedAt).toBe(day(1));
  });

  test('count the night, and keep its times', () => {
    expect(badge('gap_4h', logFor(2, SMOKERS.steady), day(2))).toMatchObject({
      gapFrom: day(0, 22 * 60 + 12),
      gapTo: day(1, 7 * 60),
    });
  });

  test('stay as they were once the log is gone', () => {
    const stored = evaluate(logFor(2, SMOKERS.steady), day(2));
    expect(evaluate([], day(3), { stored })).toEqual(stored);
  });
});

describe('three days under the baseline', () => {
  const unlocked = (counts, now, options) => {
    const log = logFor(counts.length, (index) => evenly(counts[index], 40));
    return (
      badge('streak_3_days_under_baseline', log, now, { baselinePerDay: 20, ...options }).unlockedAt !== null
    );
  };

  test('18, empty, 17 is locked', () => {
    expect(unlocked([18, 0, 17], day(3))).toBe(false);
    expect(unlocked([18, 0, 17], day(3), { answers: { 1: 'didnt_log' } })).toBe(false);
  });

  test('18, "didn\'t smoke", 17 unlocks after the third midnight', () => {
    const answers = { 1: 'didnt_smoke' };
    expect(unlocked([18, 0, 17], day(3) - 1, { answers })).toBe(false);
    expect(unlocked([18, 0, 17], day(3), { answers })).toBe(true);
  });

  test('19, 20, 19 is locked', () => {
    expect(unlocked([19, 20, 19], day(3))).toBe(false);
  });

  test.each([null, 0])('is locked with a baseline of %s', (baselinePerDay) => {
    const answers = { 1: 'didnt_smoke', 2: 'didnt_smoke', 3: 'didnt_smoke' };
    expect(unlocked([1], day(4), { baselinePerDay, answers })).toBe(false);
  });
});

describe('a wider week', () => {
  const weekly = (log, now) => badge('week_avg_up_10', log, now);
  const nothing = { unlockedAt: null, progressValue: 0 };

  /** Round the clock, so that each week's average is exactly its gap. */
  function twoWeeks(first, second) {
    const log = [day(0)];
    while (log.at(-1) + first * MINUTE < day(7)) log.push(log.at(-1) + first * MINUTE);
    while (log.at(-1) + second * MINUTE < day(14)) log.push(log.at(-1) + second * MINUTE);
    return log;
  }

  test('is locked at 07:48 on Monday of the steady log', () => {
    expect(weekly(logFor(15, SMOKERS.steady), day(14, 7 * 60 + 48))).toMatchObject(nothing);
  });

  test('is locked for the week with three days not logged', () => {
    const log = logFor(21, (index) => (index >= 15 && index <= 17 ? [] : STEADY_DAY));
    expect(weekly(log, day(21))).toMatchObject(nothing);
  });

  test('unlocks for 55 against 50, once the week is over', () => {
    expect(weekly(twoWeeks(50, 55), day(14) - 1)).toMatchObject(nothing);
    expect(weekly(twoWeeks(50, 55), day(14)).unlockedAt).toBe(day(14));
    expect(weekly(twoWeeks(50, 54), day(14))).toMatchObject({ unlockedAt: null, progressValue: 8 });
  });

  test.each([
    ['all day', SMOKERS.steady],
    ['at night', SMOKERS.nightShift],
    ['only in the evening', () => evenly(10, 20, 19 * 60)],
  ])('owes nothing to the night that the first week lacks, for someone who smokes %s', (_, minutesOn) => {
    expect(weekly(logFor(14, minutesOn), day(14))).toMatchObject(nothing);
  });
});
