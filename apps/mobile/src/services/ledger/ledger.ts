/** The one way into the database: a queue, and for a write one transaction that also settles and summarises. */
import type { RescueSession, Settings } from '@interval/records';
import { settleDelay } from '@interval/rules';

import { newestSession, saveSessions } from '../database/repositories/sessions';
import { inTransaction, type Sql } from '../database/sql';
import type { DeviceProfile } from '../device/profile';
import { createQueue } from '../queue';
import { summarise } from './summarise';

export interface Reading {
  sql: Sql;
  /** When the call was made, not when its turn came. */
  now: number;
  settings: Settings;
  profile: DeviceProfile;
}

export interface Writing extends Reading {
  /** Says that the log changed at this time, so that what follows it is worked out again. */
  touch: (at: number) => void;
}

export interface Ledger {
  read: <Result>(query: (reading: Reading) => Promise<Result>) => Promise<Result>;
  write: <Result>(change: (writing: Writing) => Promise<Result>) => Promise<Result>;
  /** A write that changes nothing itself, for when only time has passed. */
  catchUp: () => Promise<void>;
}

interface LedgerParts<Arrivals> {
  sql: Sql;
  now: () => number;
  settings: () => Settings;
  profile: () => DeviceProfile;
  /** Takes in what was logged outside the app, before a change or a delay's deadline can overtake it. */
  takeArrivals: (writing: Writing) => Promise<Arrivals>;
  onCommit: (newest: RescueSession | null, arrivals: Arrivals) => void;
}

export function createLedger<Arrivals>(parts: LedgerParts<Arrivals>): Ledger {
  const { sql, now: clock, settings, profile, takeArrivals, onCommit } = parts;
  const enqueue = createQueue();

  const read: Ledger['read'] = (query) => {
    const now = clock();
    return enqueue(() => query({ sql, now, settings: settings(), profile: profile() }));
  };

  const write: Ledger['write'] = (change) =>
    read(async (reading) => {
      let touched = Infinity;
      const writing: Writing = { ...reading, touch: (at) => (touched = Math.min(touched, at)) };
      const { result, newest, arrivals } = await inTransaction(sql, async () => {
        const arrivals = await takeArrivals(writing);
        const result = await change(writing);
        const newest = await settleNewestSession(writing);
        await summarise(writing, touched);
        return { result, newest, arrivals };
      });
      onCommit(newest, arrivals);
      return result;
    });

  return { read, write, catchUp: () => write(() => Promise.resolve()) };
}

/** The newest session as it stands now, stored as unanswered if its time is up. */
export async function settleNewestSession({ sql, now }: Writing): Promise<RescueSession | null> {
  const stored = await newestSession(sql);
  const settled = stored && settleDelay(stored, now);
  if (settled && settled !== stored) await saveSessions(sql, [settled]);
  return settled;
}
