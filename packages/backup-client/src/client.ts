/** The backup calls as the app sees them. Every instant is UTC milliseconds. */

/** What Google's sign-in hands over. The ID token names the account, and the code opens its app folder. */
export interface GoogleProof {
  idToken: string;
  serverAuthCode: string;
  /** Where a browser sign-in returned to. Phones have none. */
  redirectUri?: string;
}

export interface BackupAccount {
  token: string;
  label: string;
  /** Null while the account has no backup. */
  savedAt: number | null;
}

export interface CloudFile {
  /** Exactly as stored, and not yet checked. */
  text: string;
  /** Null where the stored file does not say. */
  schemaVersion: number | null;
  savedAt: number;
  /** Changes with every save. */
  revision: string;
}

export interface BackupClient {
  signIn: (proof: GoogleProof) => Promise<BackupAccount>;
  /** Null while there is no backup. */
  download: () => Promise<CloudFile | null>;
  /** Replaces only the revision named, or with null only where there is no file. Returns the saved time. */
  upload: (text: string, replaces: string | null) => Promise<number>;
  /** Succeeds too where there is no file. */
  remove: () => Promise<void>;
}

export interface SessionHooks {
  getToken: () => Promise<string | null>;
  /** Awaited before a call fails as `signedOut`. A refused sign-in does not call it. */
  onSignedOut: () => Promise<void>;
}

export type BackupProblem =
  /** No answer at all: no route, or nothing listening. */
  | 'unreachable'
  | 'timedOut'
  /** A 5xx, or a reply that is not this server's, such as a Wi-Fi portal's page. */
  | 'serverDown'
  /** A rate limit, the server's or Google's. */
  | 'busy'
  | 'signedOut'
  | 'signInRefused'
  | 'driveNotGranted'
  | 'driveFull'
  | 'tooLarge'
  /** The upload would replace a file of a later schema. */
  | 'newerSchema'
  /** The cloud file is no longer the revision named. */
  | 'cloudChanged';

/** The only error that a client throws. It carries no token and no history. */
export class BackupFailure extends Error {
  constructor(readonly problem: BackupProblem) {
    super(problem);
  }
}
