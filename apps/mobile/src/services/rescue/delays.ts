/** Rescue Mode: starting, extending and answering a delay. */
import type { DelayMinutes, RescueSession } from '@interval/records';
import {
  answerDelay,
  beginDelay,
  delayEnd,
  extendDelay,
  type RescueAnswer,
  type RescueTally,
  settleDelay,
} from '@interval/rules';

import { entriesIn } from '../database/repositories/entries';
import { newestSession, newestSessions, saveSessions } from '../database/repositories/sessions';
import { tallyAllSessions } from '../database/repositories/summaries';
import { type Ledger, settleNewestSession, type Writing } from '../ledger/ledger';
import { addEntry, entriesNear, newEntry, type Receipt } from '../logging/recording';

const RECENT_DELAYS = 5;

export interface DelayResult {
  /** The session afterwards; null if the one named is not the newest. */
  session: RescueSession | null;
  /** Present when this call recorded "I smoked". */
  receipt: Receipt | null;
}

export interface RescueRecord extends RescueTally {
  recent: RescueSession[];
}

export interface Delays {
  newest: () => Promise<RescueSession | null>;
  record: () => Promise<RescueRecord>;
  /** If a delay is already running, that one is returned. */
  start: (minutes: DelayMinutes) => Promise<RescueSession>;
  addTime: (id: string, minutes: DelayMinutes) => Promise<DelayResult>;
  /** The first answer wins; a later one changes nothing. */
  answer: (id: string, answer: RescueAnswer) => Promise<DelayResult>;
}

export function createDelays(ledger: Ledger, newId: () => string): Delays {
  const whileRunning = (
    id: string,
    change: (writing: Writing, session: RescueSession) => Promise<DelayResult>,
  ): Promise<DelayResult> =>
    ledger.write(async (writing) => {
      const session = await settleNewestSession(writing);
      if (session?.id !== id) return { session: null, receipt: null };
      if (session.outcome !== 'running') return { session, receipt: null };
      const result = await change(writing, session);
      if (result.session) await saveSessions(writing.sql, [result.session]);
      return result;
    });

  async function answerSmoked(writing: Writing, running: RescueSession): Promise<DelayResult> {
    const { sql, now } = writing;
    const sinceEnd = await entriesIn(sql, { start: delayEnd(running), end: now + 1 });
    const logged = sinceEnd.find(({ source }) => source !== 'manual');
    const possibleDuplicate = !logged && (await entriesNear(writing, now)).length > 0;
    const entry = logged ?? newEntry(newId(), 'rescue_fail', now);
    if (!logged) await addEntry(writing, entry);
    const session = answerDelay(running, 'smoked', now, entry.id);
    return { session, receipt: { entry, created: !logged, possibleDuplicate, session } };
  }

  return {
    newest: () =>
      ledger.read(async ({ sql, now }) => {
        const session = await newestSession(sql);
        return session && settleDelay(session, now);
      }),

    record: () =>
      ledger.read(async ({ sql, now }) => ({
        ...(await tallyAllSessions(sql)),
        recent: (await newestSessions(sql, RECENT_DELAYS))
          .map((session) => settleDelay(session, now))
          .filter(({ outcome }) => outcome !== 'running'),
      })),

    start: (minutes) =>
      ledger.write(async (writing) => {
        const newest = await settleNewestSession(writing);
        if (newest?.outcome === 'running') return newest;
        const session = beginDelay(newId(), minutes, writing.now);
        await saveSessions(writing.sql, [session]);
        return session;
      }),

    addTime: (id, minutes) =>
      whileRunning(id, ({ now }, session) =>
        Promise.resolve({ session: extendDelay(session, minutes, now), receipt: null }),
      ),

    answer: (id, answer) =>
      whileRunning(id, (writing, session) =>
        answer === 'smoked'
          ? answerSmoked(writing, session)
          : Promise.resolve({ session: answerDelay(session, 'held', writing.now, null), receipt: null }),
      ),
  };
}
