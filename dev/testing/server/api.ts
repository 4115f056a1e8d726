/** The real routes on loopback for one Jest suite, over either store, with mail by SMTP. */
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import supertest from 'supertest';

import { createScratchDatabase } from './database';
import { startInbox } from './inbox';
import { signInAt } from './process';
import { createApp } from '../../../server/http/app';
import { createLog } from '../../../server/log';
import { createSmtpMailer } from '../../../server/mail';
import { openPostgresStore } from '../../../server/postgres';
import { createMemoryStore } from '../../api/memoryStore';

export const STORES = ['memory', 'PostgreSQL'];

export const newAddress = () => `${randomUUID()}@example.com`;

export async function listen(app) {
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
}

/** Each test is a client of its own, and can move the server's clock by `api.msAhead`. */
export function serveApi(storeName) {
  let server;
  let client;
  const api = {
    http: () => supertest(api.url),
    post: (path, body) => api.http().post(path).send(body),
    async signIn(email = newAddress()) {
      const credentials = await signInAt(api.url, api.inbox, email);
      const http = supertest.agent(api.url).auth(credentials.token, { type: 'bearer' });
      const bodyOf = async (request) => (await request.expect(200)).body;
      return {
        ...credentials,
        email,
        http,
        push: (path, changes) => bodyOf(http.put(`/sync/${path}`).send({ changes })),
        pull: (since = 0) => bodyOf(http.get('/sync/changes').query({ since })),
      };
    },
  };

  beforeAll(async () => {
    const log = createLog('info', { write: (line) => api.logLines.push(line) });
    api.database = storeName === 'memory' ? null : await createScratchDatabase();
    api.inbox = await startInbox();
    api.options = {
      store: api.database
        ? await openPostgresStore(api.database.url, log)
        : createMemoryStore(),
      mailer: createSmtpMailer(api.inbox.url, 'Lissom <hello@example.com>'),
      secret: 'for tests alone',
      now: () => Date.now() + api.msAhead,
      log,
    };
    server = await listen(createApp({ ...api.options, clientOf: () => client }));
    api.url = server.url;
  });

  beforeEach(() => {
    client = randomUUID();
    Object.assign(api, { msAhead: 0, logLines: [] });
  });

  afterAll(async () => {
    server?.close();
    await api.inbox?.close();
    await api.options?.store.close?.();
    await api.database?.drop();
  });

  return api;
}
