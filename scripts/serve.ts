import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

/** Listens on loopback; without a port, on a free one. */
export async function listen(listener: RequestListener, port = 0) {
  const server = createServer(listener).listen(port, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { url, close: () => server.close().closeAllConnections() };
}

/** A web build, with every route falling back to its one page. */
export const webBuild = (folder: string, cacheSeconds?: number): RequestListener =>
  sirv(folder, { single: true, etag: true, maxAge: cacheSeconds });
