/** Everything the services need from the device. Tests replace these, and nothing else. */
import type { BackupEdges } from '../backup/backupEdges';
import type { Sql } from '../database/sql';
import type { Reminders } from '../reminders/reminders';
import type { WidgetFace } from '../widget/widgetFace';
import type { DeviceProfile } from './profile';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface DeviceEdges {
  now: () => number;
  newId: () => string;
  connect: () => Promise<Sql>;
  storage: KeyValueStore;
  readProfile: () => DeviceProfile;
  followZone: () => Promise<void>;
  reminders: Reminders;
  /** Null where there are no widgets. */
  drawWidgets: ((face: WidgetFace) => Promise<void>) | null;
  backup: BackupEdges;
}
