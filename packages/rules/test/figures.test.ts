import fc from 'fast-check';

import { evenly, SMOKERS, STEADY_DAY } from '../../../testing/logs';
import { setZone } from '../../../testing/zone';
import { compareUsualGap, figuresOf, isVouchedFor, settledUsualGap, triggerShares, weeklyView } from '../src';
import { answersOf, day, daysAt, logFor, minutes } from './support';

beforeEach(() => setZone('Europe/London'));

const secondWeek = (minutesOn) => daysAt(logFor(14, minutesOn), day(14), { from: 7 }).slice(0, 7);

describe('the average interval', () => {
  const morning = () => [day(1, 8 * 60 + 30), day(1, 10 * 60)];
  const today = (log) => figuresOf(daysAt(log, day(1, 12 * 60), { from: 1 }));

  test('of 08:30 and 10:00 alone is 1 h 30 m', () => {
    expect(minutes(today(morning()).averageMs)).toBe(90);
    expect(today(morning()).averageHasLongBreak).toBe(false);
  });

  test('is 6 h with 22:00 the day before, and says that it holds a long gap', () => {
    const figures = today([day(0, 22 * 60), ...morning()]);
    expect([figures.averageMs, figures.usualMs].map(minutes)).toEqual([360, 90]);
    expect(figures.averageHasLongBreak).toBe(true);
  });

  test('needs two entries in the period', () => {
    expect(today([day(0, 22 * 60), day(1, 8 * 60)])).toMatchObject({
      count: 1,
      averageMs: null,
      usualMs: null,
      averageHasLongBreak: false,
    });
  });
});

describe('the usual gap', () => {
  test.each([
    ['steady', SMOKERS.steady, 72, 48],
    ['night shift', SMOKERS.nightShift, 72, 48],
    ['Tuesday to Thursday not logged', (index) => (index >= 8 && index <= 10 ? [] : STEADY_DAY), 126, 48],
    ['skipping two a day', () => STEADY_DAY.filter((_, index) => index !== 8 && index !== 11), 80, 53.6],
    ['30 a day', () => evenly(30, 32), 48, 32],
    ['three a day', SMOKERS.threeADay, 480, 360],
  ])('beside the average, for a week of: %s', (_, minutesOn, average, usual) => {
    const figures = figuresOf(secondWeek(minutesOn));
    expect(minutes(figures.averageMs)).toBe(average);
    expect(minutes(figures.usualMs)).toBeCloseTo(usual, 1);
  });

  test('is 48 at 07:48, when the average is 288', () => {
    const figures = figuresOf(daysAt(logFor(8, SMOKERS.steady), day(7, 7 * 60 + 48), { from: 7 }));
    expect([figures.averageMs, figures.usualMs].map(minutes)).toEqual([288, 48]);
  });

  test('is none for one a day', () => {
    const figures = figuresOf(secondWeek(() => [9 * 60]));
    expect([figures.averageMs, figures.usualMs].map(minutes)).toEqual([1440, null]);
  });

  test.each([
    [239, (239 + 31) / 2],
    [240, 31],
  ])('with a longest gap of %i min is %d', (longest, usual) => {
    const log = [day(0, 60), day(0, 91), day(0, 91 + longest)];
    expect(minutes(figuresOf(daysAt(log, day(1))).usualMs)).toBe(usual);
  });

  test('never exceeds the average, which spans the whole log', () => {
    const logs = fc.uniqueArray(fc.nat(7 * 1440 - 1), { minLength: 2, maxLength: 80, size: 'max' });
    fc.assert(
      fc.property(logs, (times) => {
        const log = times.sort((a, b) => a - b).map((time) => day(0, time));
        const { count, averageMs, usualMs } = figuresOf(daysAt(log, day(7)));
        expect(count).toBe(log.length);
        expect(averageMs).toBe((log.at(-1) - log[0]) / (log.length - 1));
        expect(usualMs ?? 0).toBeLessThanOrEqual(averageMs);
      }),
      { seed: 3 },
    );
  });
});

describe('known days', () => {
  test('are finished, and logged or confirmed; an entry overrides an answer', () => {
    const answers = { 2: 'didnt_smoke', 3: 'didnt_log', 4: 'didnt_log' };
    const days = daysAt([day(0, 600), day(4, 600), day(5, 600)], day(5, 700), { answers });
    expect(days.map(({ known }) => known)).toEqual([true, false, true, false, true, false]);
    expect(days[4].answer).toBeNull();
    expect(figuresOf(days).daysLogged).toBe(4);
  });

  test.each([
    [{}, false],
    [{ 1: 'didnt_smoke' }, true],
    [{ 1: 'didnt_smoke', 3: 'didnt_log' }, false],
    [{ 0: 'didnt_smoke', 4: 'didnt_smoke' }, false],
    [{ 0: 'didnt_log', 2: 'didnt_smoke', 4: 'didnt_log' }, true],
  ])('a gap over three empty days with the answers %j is vouched for: %s', (answers, vouched) => {
    expect(isVouchedFor({ from: day(0, 600), to: day(4, 600) }, answersOf(answers))).toBe(vouched);
  });

  test('a gap that holds no whole day needs no answer', () => {
    expect(isVouchedFor({ from: day(0, 1), to: day(1, 1439) }, new Map())).toBe(true);
  });
});

describe('the usual gap that encouragement rests on', () => {
  test('needs three finished days', () => {
    const log = logFor(4, SMOKERS.steady);
    expect(settledUsualGap(daysAt(log, day(2, 1400)))).toBeNull();
    expect(minutes(settledUsualGap(daysAt(log, day(3))))).toBe(48);
  });

  test('is not made from one close pair in a week of one a day', () => {
    expect(settledUsualGap(secondWeek((index) => (index === 9 ? [540, 545] : [540])))).toBeNull();
  });

  test.each([
    [55, 'wider'],
    [54, 'steady'],
    [46, 'steady'],
    [45, 'closer'],
  ])('%i min against 50 is %s', (gap, trend) => {
    const [before, after] = [50, gap].map((each) => secondWeek(() => evenly(10, each)));
    expect(compareUsualGap(before, after).trend).toBe(trend);
  });
});

describe('this week against last', () => {
  test('gives no verdict on Monday morning, however large the average', () => {
    const now = day(14, 7 * 60 + 48);
    const { thisWeek, lastWeek, change } = weeklyView(daysAt(logFor(15, SMOKERS.steady), now), 1, now);
    expect([thisWeek.averageMs, lastWeek.averageMs].map(minutes)).toEqual([288, 72]);
    expect(change).toBeNull();
  });

  test('charts the weeks from the first one logged, and eight at most', () => {
    const log = logFor(80, SMOKERS.steady);
    const starts = (now) => weeklyView(daysAt(log, now), 1, now).trend.map(({ start }) => start);
    expect(starts(day(9))).toEqual([day(0), day(7)]);
    expect(starts(day(79))).toHaveLength(8);
    expect(weeklyView([], 1, day(9)).trend).toEqual([]);
  });
});

test.each([
  [{ stress: 1, coffee: 2 }, ['coffee 67', 'stress 33']],
  [{ stress: 1, coffee: 3 }, ['coffee 75', 'stress 25']],
  [{ stress: 1, coffee: 1, work: 1 }, ['stress 33', 'coffee 33', 'work 33']],
  [{ stress: 0 }, []],
])('the trigger shares of %j are %j', (counts, expected) => {
  const shares = triggerShares(Object.entries(counts).map(([triggerId, uses]) => ({ triggerId, uses })));
  expect(shares.map(({ triggerId, percent }) => `${triggerId} ${percent}`)).toEqual(expected);
});
