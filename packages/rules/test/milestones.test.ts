import fc from 'fast-check';

import { at, setZone } from '../../../testing/zone';
import { gapsOf, HOUR, isLongestSoFar, milestoneTimeline, personalBests } from '../src';
import { answersOf, day } from './support';

beforeEach(() => setZone('Europe/London'));

const NONE = new Map();
const gapsBetween = (instants) => gapsOf({ previous: null, instants, answers: NONE });

describe('personal bests', () => {
  test('are each a whole minute longer than the one before', () => {
    const gaps = gapsBetween([day(0), day(0, 30), day(0, 60) + 59_000, day(0, 70), day(0, 101)]);
    expect(personalBests(gaps, NONE, null)).toEqual([gaps[0], gaps[3]]);
  });

  test.each([
    [{}, 0],
    [{ 1: 'didnt_log' }, 0],
    [{ 1: 'didnt_smoke' }, 1],
  ])('over an empty day with the answer %j number %i', (answers, count) => {
    expect(personalBests(gapsBetween([day(0, 600), day(2, 600)]), answersOf(answers), null)).toHaveLength(
      count,
    );
  });

  test('are the same whether worked out at once or in two parts', () => {
    fc.assert(
      fc.property(
        fc.uniqueArray(fc.nat(10 * 1440), { maxLength: 40, size: 'max' }),
        fc.nat(40),
        (times, cut) => {
          const gaps = gapsBetween(times.sort((a, b) => a - b).map((time) => day(0, time)));
          const earlier = personalBests(gaps.slice(0, cut), NONE, null);
          const later = personalBests(gaps.slice(cut), NONE, earlier.at(-1) ?? null);
          expect([...earlier, ...later]).toEqual(personalBests(gaps, NONE, null));
        },
      ),
      { seed: 5 },
    );
  });

  test('include a growing gap once it holds a smoke-free day and beats the best', () => {
    const lasting = (hours) => ({ from: day(0, 600), to: day(0, 600) + hours * HOUR });
    expect(isLongestSoFar(lasting(16), NONE, lasting(9))).toBe(false);
    expect(isLongestSoFar(lasting(60), answersOf({ 1: 'didnt_smoke' }), lasting(70))).toBe(false);
    expect(isLongestSoFar(lasting(60), NONE, lasting(9))).toBe(false);
    expect(isLongestSoFar(lasting(60), answersOf({ 1: 'didnt_smoke' }), lasting(9))).toBe(true);
  });
});

describe('day milestones', () => {
  const timelineAt = (now, bests = []) => milestoneTimeline(at('2027-02-01 23:50'), bests, now);

  test('put day 7 of a log begun on 1 February on 8 February', () => {
    const seventh = { days: 7, at: at('2027-02-08') };
    expect(timelineAt(seventh.at - 1).upcoming).toEqual(seventh);
    expect(timelineAt(seventh.at).reached[0]).toEqual({ kind: 'days', ...seventh });
  });

  test('end at day 100, and stand newest first among the bests', () => {
    const { reached, upcoming } = timelineAt(at('2027-05-12'), [{ from: day(9), to: day(9, 600) }]);
    expect(reached.map((each) => each.days ?? each.kind)).toEqual([100, 30, 'best', 7, 'started']);
    expect(upcoming).toBeNull();
  });
});
