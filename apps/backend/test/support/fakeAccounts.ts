/** A fake of Google's consent screen, signing keys and token endpoint, following its OAuth documentation. */
import { createHash, generateKeyPairSync, type KeyObject, randomBytes, sign } from 'node:crypto';

import type { GoogleProof } from '@interval/backup-client';
import { Router, urlencoded } from 'express';

export const CLIENT_ID = '1234-fake.apps.googleusercontent.com';
export const CLIENT_SECRET = 'GOCSPX-fake-client-secret';

const KEY_ID = 'fake-key';
const HOUR_S = 3600;

export interface Consent {
  driveTicked?: boolean;
  redirectUri?: string;
  /** False where Google skips the screen for an account that has agreed before. It then gives no refresh token. */
  prompted?: boolean;
}

interface Secret extends Required<Consent> {
  kind: 'code' | 'access' | 'refresh';
  email: string;
}

export const newSigningKeys = () => generateKeyPairSync('rsa', { modulusLength: 2048 });

export function createFakeAccounts() {
  const keys = newSigningKeys();
  const live = new Map<string, Secret>();
  const issued: string[] = [];

  /** A refresh token is as long as Google's documentation allows. */
  function issue(secret: Secret): string {
    const text = randomBytes(secret.kind === 'refresh' ? 384 : 192).toString('base64url');
    live.set(text, secret);
    issued.push(text);
    return text;
  }

  function find(kind: Secret['kind'], text = ''): Secret | undefined {
    const secret = live.get(text);
    return secret?.kind === kind ? secret : undefined;
  }

  function idToken(email: string, claims: object = {}, key: KeyObject = keys.privateKey): string {
    const iat = Math.floor(Date.now() / 1000);
    const sub = createHash('sha256').update(email).digest().readBigUInt64BE().toString();
    const payload = {
      iss: 'https://accounts.google.com',
      aud: CLIENT_ID,
      sub,
      email,
      iat,
      exp: iat + HOUR_S,
      ...claims,
    };
    const signed = [{ alg: 'RS256', kid: KEY_ID, typ: 'JWT' }, payload]
      .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
      .join('.');
    const token = `${signed}.${sign('sha256', Buffer.from(signed), key).toString('base64url')}`;
    issued.push(token);
    return token;
  }

  function consent(
    email: string,
    { driveTicked = true, prompted = true, redirectUri }: Consent = {},
  ): GoogleProof {
    const serverAuthCode = issue({
      kind: 'code',
      email,
      driveTicked,
      prompted,
      redirectUri: redirectUri ?? '',
    });
    return { idToken: idToken(email), serverAuthCode, ...(redirectUri && { redirectUri }) };
  }

  function revoke(email: string): void {
    for (const [text, secret] of live) if (secret.email === email) live.delete(text);
  }

  const endpoints = Router()
    .get('/oauth2/v1/certs', (_request, response) => {
      const pem = keys.publicKey.export({ type: 'spki', format: 'pem' });
      response.set('Cache-Control', 'public, max-age=20000').json({ [KEY_ID]: pem });
    })
    .post('/token', urlencoded(), (request, response) => {
      const form: Record<string, string> = request.body;
      const refuse = (status: number, error: string) => void response.status(status).json({ error });
      if (form.client_id !== CLIENT_ID || form.client_secret !== CLIENT_SECRET)
        return refuse(401, 'invalid_client');

      const isExchange = form.grant_type === 'authorization_code';
      if (!isExchange && form.grant_type !== 'refresh_token') return refuse(400, 'unsupported_grant_type');
      const secret = isExchange ? find('code', form.code) : find('refresh', form.refresh_token);
      if (!secret) return refuse(400, 'invalid_grant');
      if (isExchange && form.redirect_uri !== secret.redirectUri) return refuse(400, 'redirect_uri_mismatch');
      if (isExchange) live.delete(form.code ?? '');

      const scopes = ['userinfo.email', ...(secret.driveTicked ? ['drive.appdata'] : [])];
      response.json({
        access_token: issue({ ...secret, kind: 'access' }),
        expires_in: HOUR_S - 1,
        token_type: 'Bearer',
        scope: ['openid', ...scopes.map((scope) => `https://www.googleapis.com/auth/${scope}`)].join(' '),
        id_token: idToken(secret.email),
        refresh_token: isExchange && secret.prompted ? issue({ ...secret, kind: 'refresh' }) : undefined,
      });
    });

  return { endpoints, issued, consent, idToken, revoke, holderOf: (token?: string) => find('access', token) };
}

export type FakeAccounts = ReturnType<typeof createFakeAccounts>;
