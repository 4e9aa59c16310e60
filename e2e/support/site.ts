/** Serves the browser build on loopback, plus a blank page from which its storage can be reached. */
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import sirv from 'sirv';

export const DIST = join(__dirname, '../../apps/mobile/dist');

export async function serveSite(folder = DIST) {
  const files = sirv(folder, { dev: true });
  const site = { origin: '', database: Buffer.alloc(0) as Buffer, close: () => void server.close() };
  const server = createServer((request, response) => {
    if (request.url === '/blank') response.setHeader('content-type', 'text/html').end('<title>blank</title>');
    else if (request.url === '/database') response.end(site.database);
    else files(request, response);
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  site.origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return site;
}

export type Site = Awaited<ReturnType<typeof serveSite>>;
