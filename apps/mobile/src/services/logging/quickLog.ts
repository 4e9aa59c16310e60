/** One-tap logging, with its tags and its Undo. */
import { isDoubleTap, resumeDelay, toggled } from '@interval/rules';

import { findEntry } from '../database/repositories/entries';
import { newestSession, saveSessions } from '../database/repositories/sessions';
import type { Ledger } from '../ledger/ledger';
import { Refusal } from '../refusal';
import { addLiveEntry, changeEntry, entriesNear, newEntry, type Receipt } from './recording';

export interface QuickLog {
  /** Null for the second half of a double tap. */
  log: () => Promise<Receipt | null>;
  /** Turns one tag on or off, and returns the entry's tags. */
  toggleTag: (entryId: string, triggerId: string) => Promise<string[]>;
  /** Takes the cigarette back, and resumes the delay that it answered. */
  undo: (receipt: Receipt) => Promise<void>;
}

export function createQuickLog(ledger: Ledger, newId: () => string): QuickLog {
  return {
    log: () =>
      ledger.write(async (writing) => {
        const { now } = writing;
        const near = await entriesNear(writing, now);
        if (near.some(({ source, smokedAt }) => source !== 'manual' && isDoubleTap(now, smokedAt)))
          return null;
        const entry = newEntry(newId(), 'quick', now);
        const session = await addLiveEntry(writing, entry);
        return { entry, created: true, possibleDuplicate: near.length > 0, session };
      }),

    toggleTag: (entryId, triggerId) =>
      ledger.write(async (writing) => {
        const entry = await findEntry(writing.sql, entryId);
        if (!entry || entry.deleted) throw new Refusal('entryGone');
        return (await changeEntry(writing, entry, { triggerIds: toggled(entry.triggerIds, triggerId) }))
          .triggerIds;
      }),

    undo: (receipt) =>
      ledger.write(async (writing) => {
        const entry = await findEntry(writing.sql, receipt.entry.id);
        if (entry && receipt.created) await changeEntry(writing, entry, { deleted: true });
        const session = await newestSession(writing.sql);
        if (session?.entryId === receipt.entry.id) await saveSessions(writing.sql, [resumeDelay(session)]);
      }),
  };
}
