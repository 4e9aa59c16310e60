/** The question after empty days, and what each answer changes. */
import { dayKey } from '@interval/rules';

import { logOf, onDay, STEADY_DAY } from '../../../../testing/logs';
import { at, setZone } from '../../../../testing/zone';
import { seed } from '../support/seed';
import { createTestDevice } from '../support/testDevice';

beforeEach(() => setZone('America/Santiago'));

/** Noon on a day counted from 30 August. Day 6 has no midnight. */
const noon = (day) => onDay(at('2027-08-30'), day, 12 * 60);
const keys = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => dayKey(noon(from + index)));

/** Five steady days, then nothing until `today`. */
async function backOn(today) {
  const device = createTestDevice({ now: noon(today) });
  await seed(device, { entries: logOf(noon(0), 5, () => STEADY_DAY) });
  const app = await device.launch();
  async function cardOn(day) {
    device.setTime(noon(day));
    await app.catchUp();
    return (await app.reports.home()).card;
  }
  return { device, app, cardOn };
}
const latestBest = async (app) =>
  (await app.reports.progress()).timeline.reached.find((each) => each.gap).gap;

test.each([6, 8, 13, 60])('one question on day %i covers every empty day', async (today) => {
  const { app } = await backOn(today);
  expect(await app.reports.home()).toMatchObject({
    currentGap: 'unvouched',
    card: { kind: 'comeback', days: keys(5, today - 1), afterSmokeFree: false },
  });
});

test('"didn\'t log" closes the question, and leaves the days unknown', async () => {
  const { app } = await backOn(8);
  await app.pacing.answerEmptyDays(keys(5, 7), 'didnt_log');
  await app.quickLog.log();
  expect((await app.reports.home()).card).toBeNull();
  expect((await app.reports.progress()).known.days).toBe(4);
  expect((await latestBest(app)).to).toBeLessThan(noon(1));
});

test('"didn\'t smoke" makes the days known and the gap a best, until it is taken back', async () => {
  const { app } = await backOn(8);
  await app.quickLog.log();
  const before = await app.reports.progress();
  await app.pacing.answerEmptyDays(keys(5, 7), 'didnt_smoke');
  expect((await app.reports.progress()).known).toEqual({ days: 7, cigarettes: 80 });
  expect((await latestBest(app)).to).toBe(noon(8));

  await app.pacing.forgetEmptyDays(keys(5, 7));
  expect(await app.reports.progress()).toEqual(before);
  expect((await app.reports.home()).card.days).toEqual(keys(5, 7));
});

test.each([
  ['dismissed', (app) => app.pacing.dismissEmptyDays(keys(5, 7)), false],
  ['answered', (app) => app.pacing.answerEmptyDays(keys(5, 7), 'didnt_smoke'), true],
])('once %s, further empty days wait a week', async (_, respond, afterSmokeFree) => {
  const { app, cardOn } = await backOn(8);
  await respond(app);
  for (let day = 8; day < 15; day += 1) expect(await cardOn(day)).toBeNull();
  expect(await cardOn(15)).toEqual({ kind: 'comeback', days: keys(8, 14), afterSmokeFree });
  expect(await cardOn(40)).toEqual({ kind: 'comeback', days: keys(8, 39), afterSmokeFree });
});

test('logging again brings the question about the days since the last answer', async () => {
  const { app, cardOn } = await backOn(8);
  await app.pacing.answerEmptyDays(keys(5, 7), 'didnt_smoke');
  await cardOn(10);
  await app.quickLog.log();
  expect(await cardOn(10)).toEqual({ kind: 'comeback', days: keys(8, 9), afterSmokeFree: false });
});

test('days before the app was in use are not asked about, and are no comeback', async () => {
  const device = createTestDevice({ now: noon(5) });
  await seed(device, { entries: [{ smokedAt: noon(0), createdAt: noon(5), source: 'manual' }, noon(5)] });
  const app = await device.launch();
  expect((await app.reports.home()).card.kind).toBe('noticing');
  expect((await app.reports.progress()).wins.map(({ kind }) => kind)).not.toContain('cameBack');
});
