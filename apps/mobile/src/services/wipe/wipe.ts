/** Delete all data. The rows go in one transaction, with a mark that makes the next launch finish the rest. */
import { BUILT_IN_TRIGGERS, DEFAULT_SETTINGS } from '@interval/records';

import { readMark, writeMark } from '../database/repositories/bookkeeping';
import { triggerTable } from '../database/repositories/triggers';
import type { Ledger } from '../ledger/ledger';
import type { SettingsFile } from '../settings/settingsFile';

const TABLES = [
  'entries',
  'triggers',
  'sessions',
  'achievements',
  'day_answers',
  'known_days',
  'personal_bests',
  'bookkeeping',
];

export function beginWipe(ledger: Ledger): Promise<void> {
  return ledger.write(async ({ sql }) => {
    await sql.exec(TABLES.map((table) => `DELETE FROM ${table};`).join(''));
    await triggerTable.save(sql, BUILT_IN_TRIGGERS);
    await writeMark(sql, 'wipe', 'settings');
  });
}

/** Does nothing unless a wipe has begun. */
export function finishWipe(ledger: Ledger, settingsFile: SettingsFile): Promise<void> {
  return ledger.read(async ({ sql }) => {
    const remaining = await readMark(sql, 'wipe');
    if (remaining === null) return;
    if (remaining === 'settings') {
      await settingsFile.save(DEFAULT_SETTINGS);
      await writeMark(sql, 'wipe', 'files');
    }
    // Deleted text stays readable in the database and its log until both are rewritten.
    await sql.exec("VACUUM; PRAGMA wal_checkpoint(TRUNCATE); DELETE FROM bookkeeping WHERE name = 'wipe';");
  });
}
