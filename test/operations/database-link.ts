import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { Client } from 'pg';

/** A TCP proxy to a database. Cutting it looks to a server as a restart of PostgreSQL does. */
export async function startDatabaseLink(databaseUrl: string) {
  const { host, port, user = '', password, database } = new Client(databaseUrl);
  const sockets = new Set<Socket>();
  const proxy = createServer({ noDelay: true }, (near) => {
    const far = host.startsWith('/') ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host).setNoDelay();
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from.on('error', () => to.destroy());
      from.on('close', () => sockets.delete(from) && to.end());
      from.pipe(to);
    }
  });
  const listen = (at: number) => once(proxy.listen(at, '127.0.0.1'), 'listening');
  await listen(0);
  const ownPort = (proxy.address() as AddressInfo).port;
  const login = [user, password ?? ''].map(encodeURIComponent).join(':');

  return {
    url: `postgres://${login}@127.0.0.1:${ownPort}/${database}`,
    /** Drops every connection, and refuses new ones. */
    cut() {
      proxy.close();
      for (const socket of sockets) socket.destroy();
    },
    restore: () => listen(ownPort),
  };
}
