import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import type { HostMode } from './config';

export const LISTEN_ADDRESS_BY_HOST_MODE: Record<HostMode, string> = {
  lan: '0.0.0.0',
  localhost: '127.0.0.1',
};

/** Binds `port` and releases it. Resolves to the port that the system assigned. */
async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port, LISTEN_ADDRESS_BY_HOST_MODE.localhost);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

export function findFreePort(): Promise<number> {
  return probePort(0);
}

export async function assertPortIsFree(variableName: string, port: number): Promise<void> {
  await probePort(port).catch(() => {
    throw new Error(`Port ${port} is not available: free it, or set ${variableName}.`);
  });
}
