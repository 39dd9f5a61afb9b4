import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

/** Resolves to the `host:port` that the system assigned. */
export async function listenOnLoopback(server: Server): Promise<string> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `127.0.0.1:${(server.address() as AddressInfo).port}`;
}
