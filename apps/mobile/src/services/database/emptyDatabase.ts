/** Removes every row, leaving the database as a fresh install has it. */
import { BUILT_IN_TRIGGERS } from '@interval/records';

import { triggerTable } from './repositories/triggers';
import type { Sql } from './sql';

export async function emptyDatabase(sql: Sql): Promise<void> {
  const tables = await sql.all<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
  );
  await sql.exec(tables.map(({ name }) => `DELETE FROM ${name};`).join(''));
  await triggerTable.save(sql, BUILT_IN_TRIGGERS);
}
