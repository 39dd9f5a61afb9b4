import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { listenOnLoopback } from './listenOnLoopback';

const DEFAULT_POSTGRES_PORT = 5432;

/** A TCP proxy in front of `databaseUrl`, so that a test can take PostgreSQL away from a relay. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const clients = new Set<Socket>();
  let isDown = false;

  const server = createServer((client) => {
    if (isDown) return void client.destroy();
    clients.add(client);
    const database = connect(Number(port) || DEFAULT_POSTGRES_PORT, hostname);
    pipeline(client, database, client, () => clients.delete(client));
  });
  const url = new URL(databaseUrl);
  url.host = await listenOnLoopback(server);

  /** Going down drops the open connections and each new one. */
  function setDown(isEnabled: boolean): void {
    isDown = isEnabled;
    if (isDown) clients.forEach((client) => client.destroy());
  }

  return {
    url: url.href,
    setDown,
    async close(): Promise<void> {
      setDown(true);
      await once(server.close(), 'close');
    },
  };
}
