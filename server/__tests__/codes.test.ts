import { setTimeout as sleep } from 'node:timers/promises';

import supertest from 'supertest';

import {
  countOf,
  listen,
  newAddress,
  otherThan,
  serveApi,
  STORES,
  times,
} from '../../dev/testing/server/api';
import { createApp } from '../http/app';

describe.each(STORES)('on %s', (storeName) => {
  const api = serveApi(storeName);
  const { askFor, verify } = api;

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

  test('a client gets five tries an email, also in parallel', async () => {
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

  test('a client gets five codes an hour for one address', async () => {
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

  test('asking again mails the same code with ten more minutes, until it is used', async () => {
    const [email, code] = await mailedCode();
    api.msAhead = 9 * 60_000;
    expect(await mailedCode(email)).toEqual([email, code]);
    api.msAhead = 18 * 60_000;
    await verify(email, code).expect(200);

    // Two in a row could match by chance, one time in a million.
    const [, afterUse] = await mailedCode(email);
    api.msAhead = 30 * 60_000;
    const [, afterExpiry] = await mailedCode(email);
    expect(new Set([code, afterUse, afterExpiry]).size).toBe(3);
  });

  /** Asks and guesses until the server stops it. Resolves with the guesses judged. */
  async function guessAs(client, email) {
    api.client = client + email;
    let judged = 0;
    for (let round = 0; round < 6; round += 1) {
      const guesses = await times(6, () =>
        verify(email, otherThan(api.inbox.codeFor(email)))
      );
      judged += countOf(guesses, 'wrong_code');
      await askFor(email);
    }
    return judged;
  }

  test('another client that asks and guesses all it can does not stop her', async () => {
    const her = api.client;
    const [email, code] = await mailedCode();
    expect(await guessAs('stranger', email)).toBe(20);

    api.client = her;
    await verify(email, code).expect(200);
    await verify(...(await mailedCode(email))).expect(200);
  });

  test('her code works after her phone changes network', async () => {
    const [email, code] = await mailedCode();
    api.client = 'mobile data';
    await verify(email, code).expect(200);
  });

  test('all clients together get 20 emails an hour and 100 guesses a day', async () => {
    const email = newAddress();
    const server = await listen(createApp({ ...api.options, clientOf: newAddress }));
    const post = (path, body) => supertest(server.url).post(`/auth/${path}`).send(body);
    const asks = await times(25, () => post('request-code', { email }));
    const guesses = await times(105, () =>
      post('verify', { email, code: otherThan(api.inbox.codeFor(email)) })
    );
    server.close();

    expect([countOf(asks, 204), countOf(guesses, 'wrong_code')]).toEqual([20, 100]);
    const { headers } = guesses.find(({ status }) => status === 429);
    expect(Number(headers['retry-after'])).toBeGreaterThan(23 * 3600);
  });

  test('a failure at the relay leaves her code good, and counts towards no limit', async () => {
    const [email, code] = await mailedCode();
    api.inbox.refusal = '451 Try later';
    for (let failures = 0; failures < 32; failures += 4) {
      await times(4, () => askFor(email).expect(503));
    }
    await verify(email, code).expect(200);

    api.inbox.refusal = undefined;
    expect(countOf(await times(6, () => askFor(email)), 204)).toBe(4);
  });

  test('mail that outlasts the request still brings a code that works', async () => {
    const email = newAddress();
    let release;
    api.inbox.heldUntil = new Promise((resolve) => (release = resolve));
    const server = await listen(createApp({ ...api.options, mailWaitMs: 50 }));
    await supertest(server.url).post('/auth/request-code').send({ email }).expect(204);
    server.close();

    release();
    while (!api.inbox.codeFor(email)) {
      await sleep(20);
    }
    await verify(email, api.inbox.codeFor(email)).expect(200);
  });

  test.each([
    ['José@example.com', 'josé@example.com', 'jose\u0301@example.com'],
    ['her@Müller.example', 'her@müller.example', 'her@xn--mller-kva.example'],
    ['a&b@example.com', 'a&b@example.com', 'A&B@example.com'],
    ['o’neill@example.com', "o'neill@example.com", "o'neill@example.com"],
  ])(
    '%s is mailed at %s, and is one account with %s',
    async (typed, mailbox, respelt) => {
      const signIn = async (email) => {
        await askFor(email).expect(204);
        return (await verify(email, api.inbox.codeFor(mailbox)).expect(200)).body
          .accountId;
      };
      expect(await signIn(respelt)).toBe(await signIn(typed));
    }
  );
});
