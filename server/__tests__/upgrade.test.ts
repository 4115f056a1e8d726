import { readFileSync } from 'node:fs';
import path from 'node:path';

import released from './fixtures/schema001.json';
import { serveApi } from '../../dev/testing/server/api';

const api = serveApi('PostgreSQL', {
  dump: readFileSync(path.join(__dirname, 'fixtures/schema001.sql'), 'utf8'),
  secret: released.secret,
});

const pull = (since) =>
  api
    .http()
    .get('/sync/changes')
    .query({ since })
    .auth(released.token, { type: 'bearer' })
    .expect(200);

test('a token and a cursor from 1.0.0 bring the same records', async () => {
  const { body } = await pull(0);
  expect(body).toMatchObject({
    ...released.page,
    sessions: expect.arrayContaining(released.page.sessions),
  });
  expect((await pull(released.firstRevision)).body.routines).toEqual(body.routines);
});

test('what was stored counts towards the quota', async () => {
  const { profile, routines, sessions } = released.page;
  const stored = [profile, ...routines, ...sessions]
    .map((each) => JSON.stringify(each))
    .join('');
  expect(
    await api.database.query('select stored_bytes::int from accounts where id = $1', [
      released.accountId,
    ])
  ).toEqual([{ stored_bytes: Buffer.byteLength(stored) }]);
});

test('a code mailed just before the upgrade works, or can be asked for again', async () => {
  api.msAhead = Date.parse(released.writtenAt) - Date.now();
  await api.verify('waiting@example.com', released.waitingCode).expect(200);
  await (await api.signIn('impatient@example.com')).pull();
});

test('an account made under an xn-- domain is found by its real spelling', async () => {
  expect((await api.signIn('her@müller.example')).accountId).toBe(released.accountId);
});
