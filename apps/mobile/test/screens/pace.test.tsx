import { fireEvent, screen, within } from '@testing-library/react-native';

import { evenly, logOf, STEADY_DAY } from '../../../../testing/logs';
import { at } from '../../../../testing/zone';
import { jumpTo, openApp, present, shown, tap, value } from '../support/renderApp';

const steadyFrom = (day: string, days: number) => logOf(at(day), days, () => STEADY_DAY);
const goalOn = (device) => JSON.parse(device.stored.get('settings')).intervalGoalMin ?? null;
const inside = (testID: string, text: string | RegExp) =>
  within(screen.getByTestId(testID)).queryByText(text) !== null;

test('the goal bar shows time gained', async () => {
  await openApp({ entries: [at('2027-02-10 11:15')] }, { settings: { intervalGoalMin: 60 } });
  expect(value('home-goal')).toBe('45 of 60 min');
  await jumpTo('2027-02-10 12:27');
  expect(value('home-goal')).toBe('Goal reached, and 12 min more');
});

test('the usual gap stands beside an average that the night inflates', async () => {
  jest.setSystemTime(at('2027-02-10 07:48'));
  await openApp({ entries: steadyFrom('2027-02-09', 2).slice(0, 22) });
  expect([value('home-average'), value('usual-gap')]).toEqual(['4 h 48 m', 'Usual gap: 48 min']);
  expect([shown(/The average includes a gap of 4 h or more/), shown('Just noticing')]).toEqual([true, true]);
  await tap(/Usual gap/);
  expect(shown(/without each day's longest gap/)).toBe(true);
});

test('a step is applied only on a tap, and no other comes for a week', async () => {
  const device = await openApp({ entries: steadyFrom('2027-02-06', 4) });
  expect([shown('Your usual gap is 48 min. Try 55 min?'), goalOn(device)]).toEqual([true, null]);
  await tap('Try 55 min');
  expect([goalOn(device), present('home-card')]).toEqual([55, false]);
});

test('"Stay here" keeps the goal; "Ease off" offers a gentler one, or none', async () => {
  const history = { entries: steadyFrom('2027-02-06', 4) };
  let device = await openApp(history, { settings: { intervalGoalMin: 45 } });
  await tap('Stay here');
  expect([goalOn(device), present('home-card')]).toEqual([45, false]);

  screen.unmount();
  device = await openApp(history, { settings: { intervalGoalMin: 45 } });
  await tap('Ease off');
  const field = screen.getByLabelText('Interval goal, in minutes');
  expect([field.props.value, goalOn(device)]).toEqual(['40', 45]);
  fireEvent.changeText(field, '1441');
  await tap('Save');
  expect(shown('Enter a number from 1 to 1,440.')).toBe(true);
  await tap('Remove goal');
  expect(goalOn(device)).toBe(null);
});

test('a harder week gets the real numbers and an easier goal', async () => {
  const entries = logOf(at('2027-02-01'), 9, () => evenly(30, 32));
  const device = await openApp({ entries }, { settings: { intervalGoalMin: 55, baselinePerDay: 20 } });
  expect(shown(/last 7 days was 32 min, and your goal is 55 min/)).toBe(true);
  await tap('Try 30 min');
  expect(goalOn(device)).toBe(30);
  await tap('tab-progress');
  expect(value('baseline-count')).toBe('30 a day over 8 days');
});

test('after empty days: one question, no credit until "Didn\'t smoke", and Undo', async () => {
  await openApp({ entries: steadyFrom('2027-02-01', 6) }, { settings: { intervalGoalMin: 60 } });
  expect([shown('Welcome back'), shown(/3 days, 7 Feb to 9 Feb/), shown(/Goal reached/)]).toEqual([
    true,
    true,
    false,
  ]);
  await tap("Didn't smoke");
  expect([present('home-card'), shown('Your longest gap so far')]).toEqual([false, true]);
  await tap('Undo');
  await tap("Didn't log");
  expect([shown('Welcome back'), shown('Since the last one you logged')]).toEqual([false, true]);
});

test('Progress has an empty state for each part', async () => {
  await openApp();
  await tap('tab-progress');
  for (const text of [
    /will stand beside the last/,
    /A line appears here/,
    'Set a baseline',
    'Nothing here yet',
    /timeline starts/,
  ]) {
    expect(shown(text)).toBe(true);
  }
  expect(screen.getAllByTestId(/^badge-/)).toHaveLength(7);
});

test('Progress on Monday morning claims nothing, and shows the gap behind a badge', async () => {
  jest.setSystemTime(at('2027-02-15 07:48'));
  await openApp({ entries: steadyFrom('2027-02-01', 15).slice(0, 14 * 20 + 2) });
  await tap('tab-progress');
  expect(screen.getByLabelText('Average. This week so far: 4 h 48 m. Last week: 1 h 12 m')).toBeOnTheScreen();
  expect(screen.getByLabelText('Usual gap. This week so far: 48 min. Last week: 48 min')).toBeOnTheScreen();
  expect(value('week-verdict')).toMatch(/once this week has three full days/);
  expect([inside('badge-gap_4h', '22:12 to 07:00'), inside('badge-week_avg_up_10', /Unlocked/)]).toEqual([
    true,
    false,
  ]);
  expect([present('win-steady'), present('win-wider')]).toEqual([true, false]);
});

test('18, 17, unknown, 22 against 20 reads "3 fewer over 3 days"', async () => {
  const entries = logOf(at('2027-02-05'), 5, (day) => evenly([5, 18, 17, 0, 22][day], 40));
  await openApp({ entries }, { settings: { baselinePerDay: 20 } });
  await tap('tab-progress');
  expect(value('baseline-count')).toBe('3 fewer over 3 days');
});
