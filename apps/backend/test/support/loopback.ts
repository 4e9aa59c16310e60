/** Serves a handler on the loopback address. */
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface Served {
  url: string;
  close: () => Promise<void>;
}

export async function serveOnLoopback(handler: RequestListener, port = 0): Promise<Served> {
  const listener = createServer(handler).listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `http://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => listener.close(() => resolve()).closeAllConnections()),
  };
}
