import { evenly, STEADY_DAY } from '../../../testing/logs';
import { setZone } from '../../../testing/zone';
import { MINUTE, smallWins } from '../src';
import { day, daysAt, logFor } from './support';

beforeEach(() => setZone('Europe/London'));

/** The wins by kind, late on day 17, a Thursday. */
function winsOf(minutesOn, { answers = {}, ...facts } = {}) {
  const now = day(18) - 1;
  const days = daysAt(logFor(18, minutesOn), now, { answers });
  const plain = { startedAt: day(0), recordGap: null, heldThisWeek: 0, waitedMs: 0, daysLogged: 18 };
  const wins = smallWins(
    { days, thisWeek: days.slice(14), firstWeek: days.slice(1, 8), ...plain, ...facts },
    now,
  );
  return Object.fromEntries(wins.map((win) => [win.kind, win]));
}
const steadyBut = (others) => (index) => others[index] ?? STEADY_DAY;

test('a steady log is told that it is steady', () => {
  const wins = winsOf(steadyBut({}));
  expect(Object.keys(wins)).toEqual(['steady', 'longestThisWeek', 'daysLogged']);
  expect(wins.longestThisWeek.gap.to - wins.longestThisWeek.gap.from).toBe(48 * MINUTE);
  expect(wins.longestThisWeek.longBreaksAside).toBe(true);
});

test('a harder week still has true things to say', () => {
  const wins = winsOf((index) => (index < 10 ? STEADY_DAY : evenly(30, 32)), {
    heldThisWeek: 2,
    waitedMs: MINUTE,
  });
  expect(Object.keys(wins)).toEqual(['longestThisWeek', 'heldDelays', 'waited', 'daysLogged']);
});

test('a wider gap is set against the week before, or else the first week', () => {
  expect(winsOf((index) => evenly(10, index < 10 ? 50 : 55)).wider.against).toBe('lastWeek');
  expect(winsOf((index) => evenly(10, index < 8 ? 50 : index < 10 ? 54 : 55)).wider.against).toBe(
    'firstWeek',
  );
});

test('coming back is a win, and the unlogged days are not', () => {
  const wins = winsOf(steadyBut({ 15: [], 16: [], 17: evenly(5, 48, 15 * 60) }));
  expect(Object.keys(wins)).toEqual(['steady', 'longestThisWeek', 'cameBack', 'daysLogged']);
  expect(wins.longestThisWeek.gap.to - wins.longestThisWeek.gap.from).toBe(48 * MINUTE);
});

describe('a later first cigarette', () => {
  const from = (first) => evenly(10, 48, first);

  test('is 45 min or more later than on any of the last seven days', () => {
    expect(winsOf(steadyBut({ 17: from(464) })).laterFirst).toBeUndefined();
    expect(winsOf(steadyBut({ 17: from(465) })).laterFirst).toMatchObject({
      at: day(17, 465),
      byMs: 45 * MINUTE,
    });
    expect(winsOf(steadyBut({ 12: from(450), 17: from(465) })).laterFirst).toBeUndefined();
  });

  test('holds for a night shift', () => {
    expect(winsOf((index) => from(index === 17 ? 20 * 60 : 19 * 60)).laterFirst.byMs).toBe(60 * MINUTE);
  });

  test('is not the one after a long afternoon', () => {
    expect(winsOf(steadyBut({ 17: [7 * 60, 18 * 60] })).laterFirst).toBeUndefined();
  });

  test('is not one at 23:55 for someone who starts at 00:05', () => {
    expect(winsOf((index) => (index < 17 ? from(5) : [1435])).laterFirst).toBeUndefined();
  });

  test('is not claimed over a later one on a day of coming back', () => {
    expect(winsOf(steadyBut({ 13: [], 14: from(14 * 60), 17: from(9 * 60) })).laterFirst).toBeUndefined();
  });

  test('is not claimed in a week that had a day without any', () => {
    const wins = winsOf(steadyBut({ 16: [], 17: from(9 * 60) }), { answers: { 16: 'didnt_smoke' } });
    expect(wins.laterFirst).toBeUndefined();
    expect(wins.smokeFreeDays.count).toBe(1);
  });
});

test('someone who has stopped is not shown a count of days that shrinks between answers', () => {
  const stopped = (index) => (index < 15 ? STEADY_DAY : []);
  const recordGap = { from: day(14, 1332), to: day(18) - 1 };
  const kinds = (answers) => Object.keys(winsOf(stopped, { recordGap, answers }));
  expect(kinds({ 15: 'didnt_smoke', 16: 'didnt_smoke' })).toEqual([
    'longestSoFar',
    'smokeFreeDays',
    'daysLogged',
  ]);
  expect(kinds({ 15: 'didnt_smoke' })).toEqual(['longestSoFar', 'daysLogged']);
});
