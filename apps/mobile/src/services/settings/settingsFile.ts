/** The settings record in key-value storage, with a copy in memory. */
import { checkSettings, DEFAULT_SETTINGS, readSettings, type Settings } from '@interval/records';

import type { KeyValueStore } from '../device/edges';
import { createQueue } from '../queue';

const KEY = 'settings';
const FORMAT_VERSION = 1;

export interface SettingsFile {
  current: () => Settings;
  /** The copy in memory changes only once the new record is stored. */
  save: (change: Partial<Settings>) => Promise<void>;
}

function parseStored(text: string | null): Settings {
  try {
    return readSettings(JSON.parse(text ?? '{}'));
  } catch {
    return DEFAULT_SETTINGS;
  }
}

export async function openSettingsFile(storage: KeyValueStore): Promise<SettingsFile> {
  let settings = parseStored(await storage.getItem(KEY));
  const enqueue = createQueue();
  return {
    current: () => settings,
    save: (change) =>
      enqueue(async () => {
        const next = checkSettings({ ...settings, ...change });
        await storage.setItem(KEY, JSON.stringify({ version: FORMAT_VERSION, ...next }));
        settings = next;
      }),
  };
}
