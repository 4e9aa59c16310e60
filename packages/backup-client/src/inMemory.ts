/** The backup calls in memory, for tests. The package's index leaves it out, so that no build contains it. */
import { BACKUP_SCHEMA_VERSION, schemaVersionOf } from '@interval/records';
import { strToU8 } from 'fflate';

import { type BackupClient, BackupFailure, type CloudFile, type SessionHooks } from './client';
import { refuseIfTooLarge, withToken } from './guards';

export interface MemoryCloud {
  behaviour: 'succeed' | 'timeOut' | 'unauthorized' | 'newerSchema';
  file: CloudFile | null;
  /** The methods that reached the cloud, in order. */
  calls: string[];
  connect: (hooks: SessionHooks) => BackupClient;
}

export function createMemoryCloud(): MemoryCloud {
  const cloud: MemoryCloud = { behaviour: 'succeed', file: null, calls: [], connect };
  let saves = 0;

  function fileOf(text: string): CloudFile {
    saves += 1;
    return { text, schemaVersion: schemaVersionOf(text), savedAt: Date.now(), revision: `save-${saves}` };
  }

  /** Records the call, fails it as `behaviour` says, and gives the file that it finds. */
  function receive(method: keyof BackupClient): CloudFile | null {
    cloud.calls.push(method);
    switch (cloud.behaviour) {
      case 'timeOut':
        throw new BackupFailure('timedOut');
      case 'unauthorized':
        throw new BackupFailure(method === 'signIn' ? 'signInRefused' : 'signedOut');
      case 'newerSchema':
        return fileOf(JSON.stringify({ schemaVersion: BACKUP_SCHEMA_VERSION + 1 }));
      case 'succeed':
        return cloud.file && { ...cloud.file };
    }
  }

  function save(text: string, replaces: string | null): number {
    refuseIfTooLarge(strToU8(text).length);
    const stored = receive('upload');
    const file = fileOf(text);
    if (file.schemaVersion === null) throw new BackupFailure('serverDown');
    if (file.schemaVersion < (stored?.schemaVersion ?? 0)) throw new BackupFailure('newerSchema');
    if (replaces !== (stored?.revision ?? null)) throw new BackupFailure('cloudChanged');
    cloud.file = file;
    return file.savedAt;
  }

  function connect(hooks: SessionHooks): BackupClient {
    return {
      signIn: () =>
        Promise.resolve().then(() => ({
          token: 'memory-token',
          label: 'smoker@example.com',
          savedAt: receive('signIn')?.savedAt ?? null,
        })),
      download: () => withToken(hooks, () => receive('download')),
      upload: (text, replaces) => withToken(hooks, () => save(text, replaces)),
      remove: () =>
        withToken(hooks, () => {
          receive('remove');
          cloud.file = null;
        }),
    };
  }

  return cloud;
}
