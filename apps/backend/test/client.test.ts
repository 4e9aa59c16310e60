/** The HTTP client against servers that are not the backup server, and what it puts on the wire. */
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

import { createHttpBackupClient } from '@interval/backup-client';

import { serveOnLoopback } from './support/loopback';
import { fileWith, historyOf, phoneAt } from './support/phone';

let served, answer;
beforeEach(async () => {
  answer = jest.fn();
  served = await serveOnLoopback((request, response) => answer(request, response));
});
afterEach(() => served.close());

const problemsOf = (phone) =>
  Promise.all(
    [
      phone.signIn({ idToken: 'id', serverAuthCode: 'code' }),
      phone.download(),
      phone.upload(fileWith('a'), null),
      phone.remove(),
    ].map((call) => call.catch(({ problem }) => problem)),
  );

async function sent(text) {
  let body;
  answer.mockImplementation(async (request, response) => {
    body = await buffer(request);
    response.end('{"savedAt":1}');
  });
  await phoneAt(served.url, 'token').upload(text, null);
  return { body, headers: answer.mock.lastCall[0].headers };
}

test.each([
  [200, '<html>Accept the terms</html>'],
  [200, '{"schemaVersion":1}'],
  [204, ''],
  [401, '{"error":"unauthorized"}'],
  [404, '<html>Not found</html>'],
  [404, '{"problem":"unknownCall"}'],
  [500, '{"problem":"signedOut"}'],
  [503, ''],
])('a stranger’s %i %s means that the server is down', async (status, body) => {
  answer = (_request, response) => response.writeHead(status).end(body);
  const phone = phoneAt(served.url, 'token');
  expect(await problemsOf(phone)).toEqual(Array(4).fill('serverDown'));
  expect(phone.signOuts).toBe(0);
});

test('a reply that trickles for ever times out', async () => {
  answer = (_request, response) => {
    const drip = setInterval(() => response.write(' '), 5);
    response.once('close', () => clearInterval(drip));
  };
  expect(await problemsOf(phoneAt(served.url, 'token', 200))).toEqual(Array(4).fill('timedOut'));
});

test('a download that is cut short is not handed over', async () => {
  answer = (_request, response) =>
    response
      .writeHead(200, { 'content-length': 100, 'backup-revision': 'a', 'backup-saved-at': 1 })
      .write('{"schemaVersion":1', () => response.destroy());
  await expect(phoneAt(served.url, 'token').download()).rejects.toMatchObject({ problem: 'unreachable' });
});

test('a dropped connection is unreachable', async () => {
  answer = (request) => request.socket.destroy();
  expect(await problemsOf(phoneAt(served.url, 'token'))).toEqual(Array(4).fill('unreachable'));
});

test('an unreadable token signs out without a call, even where signing out fails', async () => {
  const broken = () => Promise.reject(new Error('keychain'));
  const client = createHttpBackupClient({ baseUrl: served.url, getToken: broken, onSignedOut: broken });
  await expect(client.download()).rejects.toMatchObject({ problem: 'signedOut' });
  expect(answer).not.toHaveBeenCalled();
});

test('a year’s log is gzipped to under 4 s of a 1 Mbit/s uplink', async () => {
  const { body, headers } = await sent(historyOf(7300));
  expect(body.length).toBeLessThan(500_000);
  expect(headers).toMatchObject({ 'content-type': 'application/gzip', authorization: 'Bearer token' });
  expect(headers).not.toHaveProperty('content-encoding');
});

test.each(['', 'a'])('no emoji is split between slices, after %j', async (lead) => {
  const text = lead + '😀'.repeat(128 * 1024);
  expect(gunzipSync((await sent(text)).body).toString() === text).toBe(true);
});
