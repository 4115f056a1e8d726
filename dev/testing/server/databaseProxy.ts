/** A TCP proxy on loopback in front of a test's database, whose connections can go silent. */
import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { Client } from 'pg';

export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new Client({ connectionString: databaseUrl });
  const target = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  const sockets = [];
  let silent = false;

  const server = createServer({ allowHalfOpen: true }, (near) => {
    const far = connect(target);
    sockets.push(...[near, far].map((socket) => socket.on('error', () => undefined)));
    if (!silent) {
      near.pipe(far).pipe(near);
    }
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const url = new URL(databaseUrl);
  url.searchParams.delete('host');
  url.host = `127.0.0.1:${server.address().port}`;
  return {
    url: String(url),
    /** Connections stay open, but nothing passes on them ever again. */
    goSilent() {
      silent = true;
      sockets.forEach((socket) => socket.unpipe());
    },
    /** New connections work. */
    recover: () => (silent = false),
    close() {
      server.close();
      sockets.forEach((socket) => socket.destroy());
    },
  };
}
