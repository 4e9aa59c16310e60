/** Reading the log a page at a time, and adding, changing and deleting entries after the fact. */
import { fitsLimit, NOTE_LIMIT, type SmokeEntry } from '@interval/records';
import { entryTimeProblem } from '@interval/rules';

import { entriesBefore, findEntry } from '../database/repositories/entries';
import type { Ledger, Writing } from '../ledger/ledger';
import { addEntry, changeEntry, entriesNear, newEntry } from '../logging/recording';
import { Refusal } from '../refusal';

export const PAGE_SIZE = 60;

export type EntryDraft = Pick<SmokeEntry, 'smokedAt' | 'triggerIds' | 'note'>;

export interface EntryHistory {
  page: (after: SmokeEntry | null) => Promise<SmokeEntry[]>;
  /** Without an id, adds a missed entry. A possible duplicate is saved all the same. */
  save: (id: string | null, draft: EntryDraft) => Promise<{ possibleDuplicate: boolean }>;
  setDeleted: (id: string, deleted: boolean) => Promise<unknown>;
}

async function existing({ sql }: Writing, id: string): Promise<SmokeEntry> {
  const entry = await findEntry(sql, id);
  if (!entry) throw new Refusal('entryGone');
  return entry;
}

export function createHistory(ledger: Ledger, newId: () => string): EntryHistory {
  return {
    page: (after) => ledger.read(({ sql }) => entriesBefore(sql, after, PAGE_SIZE)),

    save: (id, typed) =>
      ledger.write(async (writing) => {
        const draft = { ...typed, note: typed.note.trim() };
        const before = id === null ? null : await existing(writing, id);
        const moved = draft.smokedAt !== before?.smokedAt;
        const problem = moved ? entryTimeProblem(draft.smokedAt, writing.now) : null;
        if (problem) throw new Refusal(problem);
        if (!fitsLimit(draft.note, NOTE_LIMIT)) throw new Refusal('noteTooLong');

        const near = moved ? await entriesNear(writing, draft.smokedAt) : [];
        if (before) await changeEntry(writing, before, draft);
        else await addEntry(writing, { ...newEntry(newId(), 'manual', writing.now), ...draft });
        return { possibleDuplicate: near.some((entry) => entry.id !== id) };
      }),

    setDeleted: (id, deleted) =>
      ledger.write(async (writing) => changeEntry(writing, await existing(writing, id), { deleted })),
  };
}
