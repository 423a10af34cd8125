import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv, { type Options } from 'sirv';

export interface StaticServer {
  readonly url: string;
  stop(): void;
}

/** Serves a single-page web build on a free loopback port. */
export async function startStaticServer(
  directory: string,
  options?: Options,
): Promise<StaticServer> {
  const handler = sirv(directory, { single: true, etag: true, ...options });
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close().closeAllConnections() };
}
