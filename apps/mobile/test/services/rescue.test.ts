import { beginDelay, delayEnd, delayPhase, MINUTE, SECOND, successRate, timeLeft } from '@interval/rules';

import { at, setZone } from '../../../../testing/zone';
import { saveSessions } from '../../src/services/database/repositories/sessions';
import { openAtTen, outcomes, pendingAlerts, reopen, sources, startFive, time } from '../support/rescue';
import { seed } from '../support/seed';
import { createTestDevice } from '../support/testDevice';

describe('one delay at a time', () => {
  test('starts at once, or a start while the question is open, give the same delay', async () => {
    const { device, app } = await openAtTen();
    const [first, second] = await Promise.all([app.delays.start(2), app.delays.start(10)]);
    device.wait(20 * MINUTE);
    expect([second, await app.delays.start(5)]).toEqual([first, first]);
    expect(device.sessions()).toMatchObject([{ durationMin: 2 }]);
  });

  test('the database itself refuses a second running session', async () => {
    const { device } = await startFive();
    await expect(saveSessions(device.sql, [beginDelay('other', 2, device.now())])).rejects.toMatchObject({
      code: 'SQLITE_CONSTRAINT_UNIQUE',
    });
    expect(outcomes(device)).toEqual(['running']);
  });

  test('a start closes a delay that went unanswered', async () => {
    const { device, app } = await startFive();
    device.setTime(time('10:35'));
    await app.delays.start(2);
    expect(outcomes(device)).toEqual(['abandoned', 'running']);
  });
});

describe('answers', () => {
  test('"I made it" 40 s in is held, with 40 s, and unlocks the first badge', async () => {
    const { device, app, id } = await startFive();
    device.wait(40 * SECOND);
    await app.delays.answer(id, 'held');
    expect(await app.delays.record()).toMatchObject({ held: 1, smoked: 0, waitedMs: 40 * SECOND });
    expect([device.unlocked(), device.entries()]).toEqual([['first_rescue_held'], []]);
  });

  test('an answer 20 min late credits 5 min', async () => {
    const { device, app, id } = await startFive();
    device.setTime(time('10:25'));
    await app.delays.answer(id, 'held');
    expect((await app.delays.record()).waitedMs).toBe(5 * MINUTE);
  });

  test('"I smoked" twice is 1 entry, linked to the delay', async () => {
    const { device, app, id } = await startFive();
    device.setTime(time('10:03'));
    await app.delays.answer(id, 'smoked');
    device.wait(10 * SECOND);
    expect((await app.delays.answer(id, 'smoked')).receipt).toBeNull();
    expect(device.entries()).toMatchObject([{ source: 'rescue_fail', smokedAt: time('10:03') }]);
    expect(device.sessions()).toMatchObject([
      { outcome: 'smoked', endedAt: time('10:03'), entryId: device.entries()[0].id },
    ]);
  });

  test.each([
    ['held', 'smoked', 0],
    ['smoked', 'held', 1],
    ['smoked', 'smoked', 1],
  ] as const)('of %s and %s at once, the first wins', async (first, second, entries) => {
    const { device, app, id } = await startFive();
    await Promise.all([app.delays.answer(id, first), app.delays.answer(id, second)]);
    expect([outcomes(device), device.entries().length]).toEqual([[first], entries]);
  });

  test.each([
    ['10:34:59', 'smoked', 1],
    ['10:35:00', 'abandoned', 0],
  ])('"I smoked" at %s leaves it %s', async (clock, outcome, entries) => {
    const { device, app, id } = await startFive();
    device.setTime(time(clock));
    await app.delays.answer(id, 'smoked');
    expect([outcomes(device), device.entries().length]).toEqual([[outcome], entries]);
  });

  test('a read alone sees that the delay went unanswered', async () => {
    const { device, app } = await startFive();
    device.setTime(time('10:35'));
    expect(await app.delays.newest()).toMatchObject({ outcome: 'abandoned' });
    expect((await app.delays.record()).recent).toMatchObject([{ outcome: 'abandoned' }]);
  });

  test('Add time does not reopen an answered delay', async () => {
    const { device, app, id } = await startFive();
    await app.delays.answer(id, 'held');
    await app.delays.addTime(id, 2);
    expect(device.sessions()).toMatchObject([{ outcome: 'held', extendedMin: 0 }]);
  });

  test('an action meant for an old delay does nothing to a newer one', async () => {
    const { device, app, id } = await startFive();
    device.setTime(time('11:00'));
    const newer = await app.delays.start(2);
    await app.delays.answer(id, 'smoked');
    await app.delays.answer(id, 'held');
    await app.delays.addTime(id, 2);
    expect([await app.delays.newest(), device.entries()]).toEqual([newer, []]);
  });

  test('3 held, 1 smoked and 2 unanswered is 75%', async () => {
    const { device, app } = await openAtTen();
    expect(successRate(await app.delays.record())).toBeNull();
    for (const answer of ['held', null, 'held', 'smoked', 'held', null] as const) {
      const { id } = await app.delays.start(2);
      device.wait(2 * MINUTE);
      if (answer) await app.delays.answer(id, answer);
      device.wait(60 * MINUTE);
    }
    const record = await app.delays.record();
    expect([successRate(record), record.waitedMs]).toEqual([75, 8 * MINUTE]);
    expect(record.recent.map(({ outcome }) => outcome).join()).toBe('abandoned,held,smoked,held,abandoned');
  });
});

describe('a cigarette logged elsewhere', () => {
  test('during the countdown settles the delay and keeps its source', async () => {
    const { device, app, id } = await startFive();
    device.setTime(time('10:03'));
    const { entry, session } = await app.quickLog.log();
    await app.delays.answer(id, 'smoked');
    expect(session).toMatchObject({ id, outcome: 'smoked', endedAt: time('10:03'), entryId: entry.id });
    expect([await app.delays.newest(), sources(device)]).toEqual([session, ['quick']]);
  });

  test('after the end leaves the question open, and "I smoked" links it', async () => {
    const { device, app, id } = await startFive();
    device.setTime(time('10:05'));
    const { entry } = await app.quickLog.log();
    expect(outcomes(device)).toEqual(['running']);
    device.setTime(time('10:20'));
    expect((await app.delays.answer(id, 'smoked')).session.entryId).toBe(entry.id);
    expect(sources(device)).toEqual(['quick']);
  });

  test('and then undone is not linked', async () => {
    const { device, app, id } = await startFive();
    device.setTime(time('10:06'));
    await app.quickLog.undo(await app.quickLog.log());
    await app.delays.answer(id, 'smoked');
    expect(sources(device)).toEqual(['rescue_fail']);
  });

  test.each(['09:59:30', '09:00'])('with the clock set back to %s is still one entry', async (clock) => {
    const { device, app, id } = await startFive();
    device.setTime(time(clock));
    await app.quickLog.log();
    device.wait(10 * SECOND);
    await app.delays.answer(id, 'smoked');
    expect([outcomes(device), sources(device)]).toEqual([['smoked'], ['quick']]);
  });

  test('by hand neither settles the delay nor stands in for "I smoked"', async () => {
    const { device, id } = await startFive();
    const entries = ['10:03', '10:06'].map((clock) => ({ smokedAt: time(clock), source: 'manual' as const }));
    await seed(device, { entries });
    device.setTime(time('10:06:30'));
    const app = await reopen(device);
    expect(outcomes(device)).toEqual(['running']);
    expect((await app.delays.answer(id, 'smoked')).receipt.possibleDuplicate).toBe(true);
    expect(sources(device)).toEqual(['manual', 'manual', 'rescue_fail']);
  });
});

describe('Undo', () => {
  test('removes the entry and resumes against the original end', async () => {
    const { device, app, id } = await startFive();
    device.setTime(time('10:03'));
    const { receipt } = await app.delays.answer(id, 'smoked');
    device.wait(4 * SECOND);
    await app.quickLog.undo(receipt);
    expect([await app.delays.newest(), device.entries()]).toEqual([beginDelay(id, 5, time('10:00')), []]);
    expect(await app.delays.record()).toMatchObject({ smoked: 0, waitedMs: 0 });
  });

  test('keeps an entry that the answer only linked', async () => {
    const { device, app, id } = await startFive();
    device.setTime(time('10:06'));
    await app.quickLog.log();
    await app.quickLog.undo((await app.delays.answer(id, 'smoked')).receipt);
    expect([outcomes(device), sources(device)]).toEqual([['running'], ['quick']]);
  });

  test('does not resume a delay under a newer one', async () => {
    const { device, app, id } = await startFive();
    const { receipt } = await app.delays.answer(id, 'smoked');
    await app.delays.start(2);
    await app.quickLog.undo(receipt);
    expect([outcomes(device), device.entries()]).toEqual([['smoked', 'running'], []]);
  });
});

describe('a delay survives', () => {
  test.each([
    ['a kill', 'Europe/London', '2027-02-01 10:00', 'Europe/London'],
    ['midnight', 'Europe/London', '2027-02-01 23:58', 'Europe/London'],
    ['the spring change', 'America/New_York', '2027-03-14T01:58-05:00', 'America/New_York'],
    ['the autumn change', 'America/New_York', '2027-11-07T01:58-04:00', 'America/New_York'],
    ['a day without a midnight', 'America/Santiago', '2027-09-04 23:58', 'America/Santiago'],
    ['a new zone', 'Europe/London', '2027-02-01 23:00', 'Asia/Tokyo'],
  ])('%s', async (_, zone, start, laterZone) => {
    setZone(zone);
    const startedAt = at(start);
    const device = createTestDevice({ now: startedAt });
    const { id } = await (await reopen(device)).delays.start(10);
    device.kill();
    device.wait(4 * MINUTE);
    setZone(laterZone);

    const app = await reopen(device);
    expect(timeLeft(await app.delays.newest(), device.now())).toBe(6 * MINUTE);
    expect(pendingAlerts(device)).toEqual([[id, startedAt + 10 * MINUTE]]);
    device.wait(7 * MINUTE);
    await app.delays.answer(id, 'held');
    expect(await app.delays.record()).toMatchObject({ held: 1, waitedMs: 10 * MINUTE });
  });

  test.each([
    ['09:00', 'asking'],
    ['09:59:30', 'counting'],
    ['10:20', 'asking'],
    ['15:00', 'abandoned'],
  ])('a clock moved to %s, as %s and never as held', async (clock, phase) => {
    const { device } = await startFive();
    device.setTime(time(clock));
    const app = await reopen(device);
    expect(delayPhase(await app.delays.newest(), device.now())).toBe(phase);
    expect(device.unlocked()).toEqual([]);
  });

  test('a clock set back, where Add time counts down again', async () => {
    const { device, app, id } = await startFive();
    device.setTime(time('09:00'));
    await app.delays.addTime(id, 2);
    expect(delayEnd(await (await reopen(device)).delays.newest())).toBe(time('09:02'));
    expect(pendingAlerts(device)).toEqual([[id, time('09:02')]]);
  });

  test('being started earlier by the clock than the one before it', async () => {
    const { device, app, id } = await startFive();
    await app.delays.answer(id, 'held');
    device.setTime(time('08:00'));
    const newer = await app.delays.start(2);
    expect(await (await reopen(device)).delays.newest()).toEqual(newer);
  });
});
