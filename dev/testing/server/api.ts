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

/** Makes the calls all at once. */
export const times = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, n) => make(n)));

/** How many replies have this status or error. */
export const countOf = (replies, wanted) =>
  replies.filter(({ status, body }) => [status, body.error].includes(wanted)).length;

export const otherThan = (code) => (code === '000000' ? '000001' : '000000');

export async function listen(app) {
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
}

/** Each test is a new `api.client`, and can move the server's clock by `api.msAhead`. */
export function serveApi(storeName, { dump, ...options } = {}) {
  let server;
  const api = {
    http: () => supertest(api.url),
    post: (path, body) => api.http().post(path).send(body),
    askFor: (email) => api.post('/auth/request-code', { email }),
    verify: (email, code) => api.post('/auth/verify', { email, code }),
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
    if (dump) {
      await api.database.query(dump);
    }
    api.inbox = await startInbox();
    api.options = {
      store: api.database
        ? await openPostgresStore(api.database.url, log)
        : createMemoryStore(),
      mailer: createSmtpMailer(api.inbox.url, 'Lissom <hello@example.com>', log),
      operator: { name: 'Stretch & Co <Ltd>', contact: 'help@example.com' },
      secret: 'for tests alone',
      now: () => Date.now() + api.msAhead,
      log,
      ...options,
    };
    server = await listen(createApp({ ...api.options, clientOf: () => api.client }));
    api.url = server.url;
  });

  beforeEach(() => {
    Object.assign(api, { client: randomUUID(), msAhead: 0, logLines: [] });
    Object.assign(api.inbox, { refusal: undefined, heldUntil: undefined });
  });

  afterAll(async () => {
    server?.close();
    await api.inbox?.close();
    await api.options?.store.close?.();
    await api.database?.drop();
  });

  return api;
}
