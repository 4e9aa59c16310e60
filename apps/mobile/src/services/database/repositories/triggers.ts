/** Triggers, built-in and custom. */
import type { Trigger } from '@interval/records';

import type { Sql } from '../sql';
import { defineTable } from '../table';

export const triggerTable = defineTable<Trigger>('triggers', {
  id: 'key',
  label: 'plain',
  builtIn: 'boolean',
  builtInKey: 'plain',
  hidden: 'boolean',
  sortOrder: 'plain',
});

export function allTriggers(sql: Sql): Promise<Trigger[]> {
  return triggerTable.select(sql, 'ORDER BY sortOrder, id');
}
