import { once } from 'node:events';
import { request } from 'node:http';

import { newAddress, times } from '../../dev/testing/server/api';
import { createScratchDatabase } from '../../dev/testing/server/database';
import { startDatabaseProxy } from '../../dev/testing/server/databaseProxy';
import { sessionEdit } from '../../dev/testing/server/edits';
import { startInbox } from '../../dev/testing/server/inbox';
import {
  call,
  settingsFor,
  signInAt,
  startServer,
} from '../../dev/testing/server/process';

jest.setTimeout(180_000);

let database, inbox, servers;

async function start(changes = {}, command) {
  const server = await startServer(
    { ...settingsFor(database, inbox), ...changes },
    command
  );
  servers.push(server);
  return server;
}

beforeEach(async () => {
  servers = [];
  database = await createScratchDatabase();
  inbox = await startInbox();
});

afterEach(async () => {
  await Promise.all(servers.map((server) => server.stop('SIGKILL')));
  await inbox?.close();
  await database?.drop();
});

test('it names every setting that is missing or wrong', async () => {
  await expect(
    start({ DATABASE_URL: undefined, MAIL_FROM: '', AUTH_SECRET: 'short', PORT: 'http' })
  ).rejects.toThrow(
    /Exit code 1.*DATABASE_URL is missing; MAIL_FROM is missing; AUTH_SECRET must .*; PORT must/
  );
});

test('it will not start on a database that a newer version has migrated', async () => {
  await start();
  await database.query(`insert into kysely_migration values ('999_later', '2099-01-01')`);
  await expect(start()).rejects.toThrow(/Exit code 1.*999_later/);
});

test('it outlives its database, and says so at /health', async () => {
  const { url } = await start();
  expect((await call(url, 'GET /health')).status).toBe(200);
  await database.drop();
  expect((await call(url, 'GET /health')).status).toBe(503);
  expect((await call(url, 'GET /sync/changes')).status).toBe(503);
});

test('by default it names the sender as its operator, and outwaits a proxy’s keep-alive', async () => {
  const reply = await call((await start()).url, 'GET /operator');
  expect(await reply.json()).toEqual({ name: 'Lissom', contact: 'hello@example.com' });
  expect(reply.headers.get('Keep-Alive')).toBe('timeout=620');
});

test('it names DATABASE_URL when nothing listens at its port', async () => {
  const proxy = await startDatabaseProxy(database.url);
  proxy.close();
  await expect(start({ DATABASE_URL: proxy.url })).rejects.toThrow(
    /Exit code 1.*DATABASE_URL.*ECONNREFUSED/
  );
});

test('it will not start with a wrong SMTP password', async () => {
  await expect(
    start({ SMTP_URL: inbox.url.replace('//', '//lissom:wrong@') })
  ).rejects.toThrow(/Exit code 1.*password in SMTP_URL/);
});

test('with the relay down it starts, names SMTP_URL, and syncs', async () => {
  const { token } = await signInAt((await start()).url, inbox, newAddress());
  await inbox.close();
  const { url, logged } = await start();
  await logged(/host, port and scheme in SMTP_URL/);
  const push = await call(url, 'PUT /sync/sessions', {
    token,
    body: { changes: [sessionEdit()] },
  });
  const ask = await call(url, 'POST /auth/request-code', {
    body: { email: newAddress() },
  });
  expect([push.status, ask.status]).toEqual([200, 503]);
});

test('when database connections go silent it answers 503, recovers, and stops cleanly', async () => {
  const proxy = await startDatabaseProxy(database.url);
  try {
    const { url, stop } = await start({ DATABASE_URL: proxy.url });
    const { token } = await signInAt(url, inbox, newAddress());
    const requests = [
      ['GET /health'],
      ['GET /sync/changes', { token }],
      ['PUT /sync/sessions', { token, body: { changes: [sessionEdit()] } }],
    ];
    // More than the pool has connections.
    const statuses = async () =>
      new Set(await times(15, async (n) => (await call(url, ...requests[n % 3])).status));
    expect(await statuses()).toEqual(new Set([200]));

    proxy.goSilent();
    const silentAt = performance.now();
    expect(await statuses()).toEqual(new Set([503]));
    expect(performance.now() - silentAt).toBeLessThan(10_000);

    proxy.recover();
    expect(await statuses()).toEqual(new Set([200]));
    proxy.goSilent();
    expect(await stop()).toBe(0);
  } finally {
    proxy.close();
  }
});

test('on SIGTERM, `npm run server` answers the request under way, then exits with 0', async () => {
  const server = await start({}, ['npm', 'run', 'server']);
  const { token } = await signInAt(server.url, inbox, newAddress());
  const push = request(`${server.url}/sync/sessions`, {
    method: 'PUT',
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    },
  });
  await once(push, 'continue');

  const stopping = server.logged(/stopping/);
  const exitCode = server.stop('SIGTERM');
  await stopping;
  push.end(JSON.stringify({ changes: [sessionEdit()] }));
  const [reply] = await once(push, 'response');
  expect([reply.resume().statusCode, await exitCode]).toEqual([200, 0]);
  expect(await database.query('select from records')).toHaveLength(1);
});

test('two copies, one killed midway, lose no acknowledged write and no pull skips one', async () => {
  const [doomed, survivor] = await Promise.all([start(), start()]);
  const { token } = await signInAt(doomed.url, inbox, newAddress());
  /** By id, the revision at which a write was acknowledged. */
  const acknowledged = new Map();
  /** By id, the cursor of the pull that first brought it. */
  const pulled = new Map();
  let cutOff = 0;

  async function ask(turn, route, body) {
    const server = turn % 2 ? doomed : survivor;
    let status, answer;
    try {
      const reply = await call(server.url, route, { token, body });
      [status, answer] = [reply.status, await reply.json()];
    } catch {
      expect(server).toBe(doomed);
      cutOff += 1;
      return null;
    }
    expect(status).toBe(200);
    return answer;
  }

  // A write that was cut off is not repeated: a second chance could hide a skipped one.
  async function write(writer) {
    for (let turn = 0; turn < 30; turn += 1) {
      const changes = Array.from({ length: 1 + ((writer * turn) % 20) }, () =>
        sessionEdit()
      );
      const receipt = await ask(writer + turn, 'PUT /sync/sessions', { changes });
      changes.forEach(({ id }) => receipt && acknowledged.set(id, receipt.revision));
      if (writer === 0 && turn === 15) {
        await doomed.stop('SIGKILL');
      }
    }
  }

  let writing = true;
  async function read() {
    for (let turn = 0, since = 0, done = false; !done; turn += 1) {
      const isLast = !writing;
      const page = await ask(turn, `GET /sync/changes?since=${since}`);
      if (page) {
        expect(page.sessions.filter(({ id }) => pulled.has(id))).toEqual([]);
        page.sessions.forEach(({ id }) => pulled.set(id, since));
        since = page.revision;
        done = isLast && !page.more;
      }
    }
  }

  await Promise.all([
    Promise.all([0, 1, 2, 3, 4, 5, 6, 7].map(write)).finally(() => (writing = false)),
    read(),
  ]);

  expect(cutOff).toBeGreaterThan(0);
  expect(acknowledged.size).toBeGreaterThan(1000);
  const skipped = [...acknowledged].filter(
    ([id, revision]) => !(pulled.get(id) < revision)
  );
  expect(skipped).toEqual([]);
});
