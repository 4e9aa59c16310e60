import fc from 'fast-check';

import { tallySessions } from '../../src/services/database/repositories/sessions';
import { openAtTen } from '../support/rescue';

test('the kept Rescue totals equal a recount, across days, Undo and a clock set back', async () => {
  const step = fc.tuple(
    fc.constantFrom('start', 'held', 'smoked', 'undo'),
    fc.constantFrom(1, 3, 40, 1440, -1440),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 40 }), async (steps) => {
      const { app, device } = await openAtTen();
      let receipt = null;
      for (const [act, minutes] of steps) {
        const newest = await app.delays.newest();
        if (act === 'start') await app.delays.start(5);
        else if (act === 'undo') await (receipt && app.quickLog.undo(receipt));
        else if (newest) ({ receipt } = await app.delays.answer(newest.id, act));
        device.wait(minutes * 60_000);
        await app.catchUp();
        expect(await app.delays.record()).toMatchObject(await tallySessions(device.sql));
      }
    }),
    { seed: 3, numRuns: 40 },
  );
});
