import supertest from 'supertest';

import { listen, newAddress, serveApi, STORES } from '../../dev/testing/server/api';
import { sessionEdit } from '../../dev/testing/server/edits';
import { createApp } from '../http/app';
import { networkOf } from '../http/client';

const times = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, n) => make(n)));
const otherThan = (code) => (code === '000000' ? '000001' : '000000');
const countOf = (replies, wanted) =>
  replies.filter(({ status, body }) => [status, body.error].includes(wanted)).length;

describe.each(STORES)('on %s', (storeName) => {
  const api = serveApi(storeName);
  const askFor = (email) => api.post('/auth/request-code', { email });
  const verify = (email, code) => api.post('/auth/verify', { email, code });

  async function mailedCode(email = newAddress()) {
    await askFor(email).expect(204);
    return [email, api.inbox.codeFor(email)];
  }

  test('a mailed code signs her in, however she types it and her address', async () => {
    const { email, accountId } = await api.signIn();
    await askFor(` ${email.toUpperCase()} `);
    const code = api.inbox.codeFor(email);
    expect(api.inbox.messages.get(email)).toContain('From: Lissom <hello@example.com>');

    const { body } = await verify(email, `${code.slice(0, 3)}-${code.slice(3)} `);
    expect(body).toEqual({ accountId, token: expect.stringMatching(/^[\w-]{43}$/) });
  });

  test('a code is good once, also in parallel', async () => {
    const [email, code] = await mailedCode();
    expect(countOf(await times(10, () => verify(email, code)), 200)).toBe(1);
  });

  test('a code is good for five tries, also in parallel', async () => {
    const [email, code] = await mailedCode();
    const guesses = await times(20, () => verify(email, otherThan(code)));
    expect(countOf(guesses, 'wrong_code')).toBe(5);
    expect((await verify(email, code)).body.error).toBe('expired_code');

    const [, fresh] = await mailedCode(email);
    await times(4, () => verify(email, otherThan(fresh)));
    await verify(email, fresh).expect(200);
  });

  test('a code is good for ten minutes', async () => {
    const [early, late] = [await mailedCode(), await mailedCode()];
    api.msAhead = 9 * 60_000;
    await verify(...early).expect(200);
    api.msAhead = 10 * 60_000;
    expect((await verify(...late)).body.error).toBe('expired_code');
  });

  test('a code is good only for its own address', async () => {
    const [, code] = await mailedCode();
    await verify(newAddress(), code).expect(400);
  });

  test('replies are the same whether or not the account exists', async () => {
    async function repliesTo(email) {
      const replies = [await verify(email, '123456'), await askFor(email)];
      replies.push(await verify(email, otherThan(api.inbox.codeFor(email))));
      return replies.map(({ status, text, headers }) => [
        status,
        text,
        Object.keys(headers),
      ]);
    }
    const { email } = await api.signIn();
    expect(await repliesTo(email)).toEqual(await repliesTo(newAddress()));
  });

  test('an address gets five codes an hour', async () => {
    const email = newAddress();
    expect(countOf(await times(8, () => askFor(email)), 204)).toBe(5);
    const { headers } = await askFor(email.toUpperCase()).expect(429);
    expect(Number(headers['retry-after'])).toBeGreaterThan(3500);
    await askFor(newAddress()).expect(204);
  });

  test('a client gets a hundred tries an hour', async () => {
    const replies = await times(105, () => verify(newAddress(), '123456'));
    expect(countOf(replies, 429)).toBe(5);
  });

  test.each([
    [undefined, 30],
    [1, 35],
  ])(
    'with %s trusted proxies, 35 forwarded clients get %i codes',
    async (trustedProxies, sent) => {
      const server = await listen(createApp({ ...api.options, trustedProxies }));
      const replies = await times(35, (n) =>
        supertest(server.url)
          .post('/auth/request-code')
          .set('X-Forwarded-For', `192.0.2.${n}`)
          .send({ email: newAddress() })
      ).finally(server.close);
      expect(countOf(replies, 204)).toBe(sent);
    }
  );

  test('mail that cannot be sent is told apart from a bad address', async () => {
    await askFor('unknown@example.com').expect(422);
    await askFor('busy@example.com').expect(503);
  });

  test('signing out revokes that token alone', async () => {
    const phone = await api.signIn();
    const tablet = await api.signIn(phone.email);
    await phone.http.post('/auth/sign-out').expect(204);
    await phone.http.get('/sync/changes').expect(401);
    await tablet.http.get('/sync/changes').expect(200);
  });

  test('deleting the account revokes every token, and her next one is empty', async () => {
    const phone = await api.signIn();
    const tablet = await api.signIn(phone.email);
    await phone.push('sessions', [sessionEdit()]);
    await phone.http.delete('/account').expect(204);
    await tablet.http.get('/sync/changes').expect(401);

    const again = await api.signIn(phone.email);
    expect(again.accountId).not.toBe(phone.accountId);
    expect((await again.pull()).sessions).toEqual([]);
  });

  test.each([
    ['get', '/sync/changes'],
    ['put', '/sync/sessions'],
    ['put', '/sync/routines'],
    ['put', '/sync/profile'],
    ['delete', '/account'],
  ])('%s %s needs a valid token', async (method, path) => {
    await api.http()[method](path).expect(401);
    await api.http()[method](path).auth('made-up', { type: 'bearer' }).expect(401);
  });

  test('the log holds no address, code, token or note', async () => {
    const her = await api.signIn();
    const note = 'A private note';
    await her.push('sessions', [sessionEdit({ note })]);
    await her.http.put('/sync/sessions').type('json').send(`{"${note}`).expect(400);
    await her.http.get(`/${her.email}?token=${her.token}`).expect(404);
    await askFor('unknown@example.com');
    jest
      .spyOn(api.options.store.records, 'commit')
      .mockRejectedValueOnce(new Error(`Failing row:\n${note}`));
    const fault = await her.http.put('/sync/sessions').send({ changes: [sessionEdit()] });

    const log = api.logLines.join('');
    expect(log).toMatch(/"route":"\/auth\/verify".*"undeliverable".*"server_fault"/s);
    expect(log + fault.text).not.toMatch(
      new RegExp(
        `@example|${note}|${her.token}|(?<!"pid":)\\b${api.inbox.codeFor(her.email)}\\b`
      )
    );
  });
});

test('a client is an IPv4 address or an IPv6 network', () => {
  const of = (ip) => networkOf({ ip });
  expect(of('::ffff:192.0.2.1')).toBe(of('192.0.2.1'));
  expect(of('::ffff:192.0.2.1')).not.toBe(of('::ffff:192.0.2.2'));
  expect(of('2001:db8:0:1::1')).toBe(of('2001:db8:0:1:ffff::2'));
  expect(of('2001:db8:0:1::1')).not.toBe(of('2001:db8:0:2::1'));
  expect(of('nonsense')).toBe('unknown');
});
