/** What the backup server and its client agree on. */
import { z } from 'zod';

import { parseJsonAs } from './json';

export const SIGN_IN_PATH = '/auth/google';
export const BACKUP_PATH = '/backup';

/** Not ETag and If-Match, which proxies rewrite or answer themselves. */
export const BACKUP_HEADERS = {
  revision: 'backup-revision',
  savedAt: 'backup-saved-at',
  schemaVersion: 'backup-schema-version',
  replaces: 'backup-replaces',
} as const;

/** Android drops Content-Encoding from a binary body and iOS compresses it again, so the type says it. */
export const GZIPPED_TYPE = 'application/gzip';

/** A refusal's body is `{ problem }`, under the status given here. */
export const PROBLEM_STATUS = {
  badRequest: 400,
  signedOut: 401,
  signInRefused: 401,
  driveNotGranted: 403,
  noBackup: 404,
  unknownCall: 404,
  newerSchema: 409,
  cloudChanged: 412,
  tooLarge: 413,
  busy: 429,
  serverDown: 502,
  timedOut: 504,
  driveFull: 507,
} as const;

export type ServerProblem = keyof typeof PROBLEM_STATUS;

const versioned = z.object({ schemaVersion: z.int().min(0) });

/** Reads any app's file, earlier or later. Null where it does not say. */
export const schemaVersionOf = (text: string): number | null =>
  parseJsonAs(versioned, text)?.schemaVersion ?? null;
