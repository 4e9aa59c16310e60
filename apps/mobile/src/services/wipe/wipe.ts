/** Delete all data. The rows go in one transaction, with a mark that makes the next launch finish the rest. */
import { DEFAULT_SETTINGS } from '@interval/records';

import type { Account } from '../backup/account';
import { emptyDatabase } from '../database/emptyDatabase';
import { clearMark, readMark, writeMark } from '../database/repositories/bookkeeping';
import type { Ledger } from '../ledger/ledger';
import type { SettingsFile } from '../settings/settingsFile';
import type { WidgetKeeper } from '../widget/widgetKeeper';

export function beginWipe(ledger: Ledger): Promise<void> {
  return ledger.write(async ({ sql }) => {
    await emptyDatabase(sql);
    await writeMark(sql, 'wipe', 'settings');
  });
}

interface Leftovers {
  settingsFile: SettingsFile;
  widgets: WidgetKeeper;
  account: Account;
}

/** Does nothing unless a wipe has begun. */
export function finishWipe(ledger: Ledger, { settingsFile, widgets, account }: Leftovers): Promise<void> {
  return ledger.read(async ({ sql }) => {
    const remaining = await readMark(sql, 'wipe');
    if (remaining === null) return;
    if (remaining === 'settings') {
      await settingsFile.save(DEFAULT_SETTINGS);
      await widgets.clear();
      await writeMark(sql, 'wipe', 'files');
    }
    // Deleted text stays readable in the database and its log until both are rewritten.
    await sql.exec('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);');
    await account.tidy();
    await clearMark(sql, 'wipe');
  });
}
