/** Keeps the system's alerts equal to what the stored session calls for. It never holds up a write. */
import type { RescueSession } from '@interval/records';
import { clockMovedBack, delayEnd } from '@interval/rules';

import { createQueue } from '../queue';
import type { AlertAccess, AlertText, Reminders } from './reminders';

export type AlertStatus = AlertAccess | 'switchedOff' | 'notScheduled';

export interface AlertKeeper {
  follow: (newest: RescueSession | null) => void;
  /** Makes the next `follow` check the system again, which may have changed behind the app's back. */
  distrust: () => void;
  /** Answers once the alerts asked for so far have been dealt with. */
  status: () => Promise<AlertStatus>;
}

interface AlertKeeperParts {
  reminders: Reminders;
  now: () => number;
  switchedOn: () => boolean;
  text: () => AlertText;
}

export function createAlertKeeper({ reminders, now, switchedOn, text }: AlertKeeperParts): AlertKeeper {
  const enqueue = createQueue();
  let applied: string | null = null;
  let scheduleFailed = false;

  async function reconcile(newest: RescueSession | null): Promise<void> {
    const wanted =
      switchedOn() && newest?.outcome === 'running' && !clockMovedBack(newest, now()) ? newest : null;
    const words = text();
    const goal = wanted ? [wanted.id, delayEnd(wanted), words.title].join() : '';
    if (goal === applied) return;
    applied = null;

    // Past its end an alert is left showing, since its buttons still answer the question.
    const toCome = wanted !== null && delayEnd(wanted) > now();
    const scheduling = toCome ? reminders.schedule(wanted.id, delayEnd(wanted), words) : Promise.resolve();
    scheduleFailed = await scheduling.then(
      () => false,
      () => true,
    );
    for (const id of await reminders.list()) {
      // After a failed move, what remains would fire at the old time.
      if (id !== wanted?.id || scheduleFailed) await reminders.cancel(id);
    }
    if (!scheduleFailed) applied = goal;
  }

  return {
    // A failure leaves `applied` empty, so the next write or launch tries again.
    follow: (newest) => void enqueue(() => reconcile(newest)).catch(() => undefined),
    distrust: () => void enqueue(() => Promise.resolve((applied = null))),
    status: () =>
      enqueue(async () => {
        if (!switchedOn()) return 'switchedOff';
        const access = await reminders.access().catch(() => null);
        if (access === 'askable' || access === 'blocked') return access;
        return scheduleFailed || access === null ? 'notScheduled' : access;
      }),
  };
}
