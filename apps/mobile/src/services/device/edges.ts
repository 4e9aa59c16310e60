/** Everything the services need from the device. Tests replace these, and nothing else. */
import type { Sql } from '../database/sql';
import type { Reminders } from '../reminders/reminders';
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
}
