/** Cigarette entries. Deleted ones keep their row, so that Undo and widget merges can find them. */
import type { SmokeEntry } from '@interval/records';
import type { Bounds } from '@interval/rules';

import type { Sql } from '../sql';
import { defineTable } from '../table';

export const entryTable = defineTable<SmokeEntry>('entries', {
  id: 'key',
  smokedAt: 'plain',
  createdAt: 'plain',
  source: 'plain',
  triggerIds: 'list',
  note: 'plain',
  updatedAt: 'plain',
  deleted: 'boolean',
});

/** Finds deleted entries too. */
export async function findEntry(sql: Sql, id: string): Promise<SmokeEntry | null> {
  return (await entryTable.select(sql, 'WHERE id = ?', id))[0] ?? null;
}

export function entriesIn(sql: Sql, { start, end }: Bounds): Promise<SmokeEntry[]> {
  return entryTable.select(
    sql,
    'WHERE deleted = 0 AND smokedAt >= ? AND smokedAt < ? ORDER BY smokedAt',
    start,
    end,
  );
}
