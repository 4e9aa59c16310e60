/** Small values that must commit together with the data they describe. */
import type { PortableSettings } from '@interval/records';
import type { RescueTally } from '@interval/rules';

import type { Sql } from '../sql';

interface Bookkeeping {
  /** What the summaries were worked out under, and the start of the day they reach. */
  summarised: { basis: string; through: number };
  /** Rescue's totals up to a session's row. SQL writes and reads this one, in summaries.ts. */
  rescueTally: RescueTally & { through: number };
  /** What an interrupted Delete all data still has to clear. */
  wipe: 'settings' | 'files';
  /** A restore's settings, until they are stored. */
  restoredSettings: PortableSettings;
}

export async function readMark<Name extends keyof Bookkeeping>(
  sql: Sql,
  name: Name,
): Promise<Bookkeeping[Name] | null> {
  const [row] = await sql.all<{ value: string }>('SELECT value FROM bookkeeping WHERE name = ?', name);
  return row ? (JSON.parse(row.value) as Bookkeeping[Name]) : null;
}

export function writeMark<Name extends keyof Bookkeeping>(
  sql: Sql,
  name: Name,
  value: Bookkeeping[Name],
): Promise<void> {
  return sql.run(
    'INSERT OR REPLACE INTO bookkeeping (name, value) VALUES (?, ?)',
    name,
    JSON.stringify(value),
  );
}

export function clearMark(sql: Sql, name: keyof Bookkeeping): Promise<void> {
  return sql.run('DELETE FROM bookkeeping WHERE name = ?', name);
}
