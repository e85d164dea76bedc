import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import pg from 'pg';
import { onTestFinished } from 'vitest';

export interface DatabaseProxy {
  databaseUrl: string;
  /** Drops every connection and refuses new ones, as a stopped PostgreSQL does. */
  stop: () => void;
  restart: () => Promise<void>;
}

/** Forwards a loopback port to the test database until the running test ends. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const { host, port: databasePort } = new pg.Client(databaseUrl);
  const sockets = new Set<Socket>();
  const server = createServer((client) => {
    const upstream = host.startsWith('/')
      ? connect(`${host}/.s.PGSQL.${databasePort}`)
      : connect(databasePort, host);
    sockets.add(client);
    pipeline(client, upstream, client, () => sockets.delete(client));
  });

  async function listen(port: number): Promise<void> {
    await once(server.listen(port, '127.0.0.1'), 'listening');
  }

  function stop(): void {
    server.close();
    for (const socket of sockets) socket.destroy();
  }

  await listen(0);
  onTestFinished(stop);
  const { port } = server.address() as AddressInfo;
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${port}`;
  url.searchParams.delete('host');
  return { databaseUrl: url.href, stop, restart: () => listen(port) };
}
