import express from 'express';
import pick from 'lodash-es/pick';

import { KINDS } from '../../../../contract/records';
import { listen, newAddress, serveApi } from '../../../../dev/testing/server/api';
import { itemOf, routineEdit } from '../../../../dev/testing/server/edits';
import { sessionOn } from '../../../../dev/testing/sessions';
import { SyncPhone } from '../../../../dev/testing/sync/phone';
import { unsentChanges } from '../../../services/sync/unsent';
import { createWriter } from '../../persistence/createWriter';
import { loadData } from '../../persistence/loadData';
import { deleteAccount } from '../account';
import { selectHasUnsent, selectParkedCount } from '../selectors';
import { retryParked } from '../syncOnce';

const api = serveApi('memory');
let email, a, b;

beforeEach(async () => {
  email = newAddress();
  [a, b] = [await SyncPhone.open(api), await SyncPhone.open(api)];
  await a.signIn(email);
  await b.signIn(email);
});

async function syncInTurn(...phones) {
  for (const phone of phones) {
    await phone.sync();
  }
}

async function reopenWith(phone, change) {
  await phone.storage.close();
  const { storage } = phone.device;
  const loaded = await loadData(storage);
  await createWriter(storage, loaded)({ ...loaded.state, ...change });
  await phone.storage.open();
}

const historyOf = (length, note) => ({
  sessions: Array.from({ length }, () => sessionOn('2027-01-07', { note })),
});

test('A edits a routine while B logs a session, both offline: both end with both', async () => {
  const routineId = a.saveRoutine('Morning');
  await syncInTurn(a, b);
  a.saveRoutine('Early morning', routineId);
  const sessionId = b.logSession();
  await syncInTurn(a, b, a);

  expect(a.content).toMatchObject([{ title: 'Early morning' }, { id: sessionId }]);
  expect(b.content).toEqual(a.content);
});

test('a session deleted on A is gone for good, though a stale B edits it', async () => {
  const id = a.logSession();
  await syncInTurn(a, b);
  a.deleteSession(id);
  await a.sync();
  b.writeNote(id, 'Still here?');
  await syncInTurn(b, a, b);
  expect([a.sessions, b.sessions]).toEqual([[], []]);
});

test('a clock that is years ahead cannot bury a later edit', async () => {
  a.device.clock = { now: () => Date.parse('2099-01-01T00:00:00Z') };
  const id = a.saveRoutine('First');
  await syncInTurn(a, b);
  b.saveRoutine('Second', id);
  await syncInTurn(b, a);
  expect(a.routines).toMatchObject([{ title: 'Second' }]);
});

test('an edit made while its push is in flight stays pending', async () => {
  const id = a.logSession();
  const { records } = api.options.store;
  const { commit } = records;
  jest.spyOn(records, 'commit').mockImplementationOnce((...push) => {
    a.writeNote(id, 'Meanwhile');
    return commit(...push);
  });
  await a.sync();
  expect(a.sessions).toMatchObject([{ note: 'Meanwhile', syncedAt: null }]);
  await syncInTurn(a, b);
  expect(b.sessions).toMatchObject([{ note: 'Meanwhile' }]);
});

test('records that the server rejects stay on the phone and hold nothing up', async () => {
  a.logSession({ note: 'a'.repeat(281) });
  a.logSession({ note: 'a'.repeat(1_000_001) });
  const good = a.logSession();
  await syncInTurn(a, b);
  expect(b.sessions).toMatchObject([{ id: good }]);
  expect(a.sessions.filter(({ syncedAt }) => !syncedAt)).toHaveLength(2);
  expect(a.state.account.rejected).toBe(2);
});

test('a first sync of 950 sessions fits each request into half the timeout at 256 kbit/s', async () => {
  const note = 'Looser today. '.repeat(20);
  // A first-release phone pushes 500 at a time.
  await (await api.signIn(email)).push('sessions', historyOf(500, note).sessions);
  await reopenWith(a, historyOf(450, note));
  const sizes = [];
  const link = await listen(
    express().use(
      express.text({ type: '*/*', limit: '1mb' }),
      async ({ url, method, headers, body }, reply) => {
        const answer = await fetch(api.url + url, {
          method,
          body,
          headers: pick(headers, 'authorization', 'content-type'),
        });
        const text = await answer.text();
        sizes.push((body ?? '').length + text.length);
        // Every third reply is lost, so it must carry on from where it was.
        return sizes.length % 3 ? reply.type('json').send(text) : reply.destroy();
      }
    )
  );
  for (const phone of [a, b]) {
    phone.device.apiUrl = link.url;
    for (let round = 0; round < 6; round += 1) {
      await phone.sync().catch(() => {});
    }
  }
  link.close();
  expect([b.sessions.length, selectHasUnsent(a.state)]).toEqual([950, false]);
  expect((8 * Math.max(...sizes)) / 256_000).toBeLessThan(5);
});

test('a first sync of 5,000 plain sessions takes at most 15 requests, up or down', async () => {
  await reopenWith(a, historyOf(5000, null));
  for (const phone of [a, b]) {
    api.logLines = [];
    await phone.sync();
    expect(api.logLines.length).toBeLessThanOrEqual(15);
    expect([phone.sessions.length, selectHasUnsent(phone.state)]).toEqual([5000, false]);
  }
});

test('the longest notes are packed into pushes under the size limit', async () => {
  await reopenWith(a, historyOf(300, '👩‍👩‍👧‍👧'.repeat(280)));
  await a.sync();
  await b.sync();
  expect(b.sessions).toHaveLength(300);
});

test('a round with nothing new is one request, and touches none of her records', async () => {
  a.chooseFocus('unwind');
  a.saveRoutine('Evening');
  a.logSession();
  await a.sync();
  const before = a.state;
  api.logLines = [];
  await a.sync();
  expect(api.logLines).toHaveLength(1);
  expect(Object.keys(before).filter((slice) => a.state[slice] !== before[slice])).toEqual(
    ['account']
  );
});

test.each([200, 401])(
  'a Wi-Fi page that answers %i is not mistaken for the server',
  async (status) => {
    const portal = await listen(
      express().use((_request, reply) => reply.status(status).send('<p>Welcome'))
    );
    a.device.apiUrl = portal.url;
    a.logSession();
    const failures = await Promise.allSettled([
      a.sync(),
      a.store.dispatch(deleteAccount()),
    ]);
    portal.close();
    expect(failures.map(({ reason }) => reason.code)).toEqual([
      'unreachable',
      'unreachable',
    ]);
    expect(a.state.account.email).toBe(email);
    expect(await a.device.tokenStore.read()).not.toBeNull();
    expect(selectHasUnsent(a.state)).toBe(true);
  }
);

describe('a routine with a movement from a newer catalog', () => {
  let newer, routine;

  beforeEach(async () => {
    const id = a.saveRoutine('Known');
    await a.sync();
    routine = routineEdit({ id, editCount: 2, items: [itemOf(id, 'not-invented-yet')] });
    newer = await api.signIn(email);
    await newer.push('routines', [routine]);
    await syncInTurn(a, a);
  });

  test('waits behind the version that she has, and is left whole on the server', async () => {
    expect([a.routines, selectParkedCount(a.state)]).toMatchObject([
      [{ title: 'Known' }],
      1,
    ]);
    expect((await newer.pull()).routines).toMatchObject([routine]);
  });

  test('appears once the catalog has its movements', async () => {
    const parked = JSON.parse(
      JSON.stringify(a.state.parked).replace('not-invented-yet', 'sit-to-stand')
    );
    await reopenWith(a, { parked });
    a.dispatch(retryParked());
    expect(a.routines).toMatchObject([{ id: routine.id, editCount: 2 }]);
    expect(selectParkedCount(a.state)).toBe(0);
  });

  test('can still be deleted from another phone', async () => {
    await newer.push('routines', [{ id: routine.id, deleted: true }]);
    await a.sync();
    expect(selectParkedCount(a.state)).toBe(0);
  });
});

test('a damaged session comes back from her account', async () => {
  const id = a.logSession();
  await a.sync();
  await a.storage.close();
  const { values } = a.device.storage.backedUp;
  const key = [...values.keys()].find((each) => each.includes('/sessions/'));
  values.set(key, values.get(key).slice(0, -1));
  await a.storage.open();
  expect(a.sessions).toEqual([]);
  await a.sync();
  expect(a.sessions).toMatchObject([{ id }]);
});

describe('with a newer server', () => {
  /** Alters what the next pull brings. */
  function nextPull(alter) {
    const { records } = api.options.store;
    const { after } = records;
    jest
      .spyOn(records, 'after')
      .mockImplementationOnce(async (...query) =>
        (await after(...query)).map((row) => ({ ...row, change: alter(row.change) }))
      );
  }

  test('a record with an unknown value is parked, and the others sync', async () => {
    const [strange, plain] = [b.logSession(), b.logSession()];
    await b.sync();
    nextPull((change) => (change.id === strange ? { ...change, place: 'pool' } : change));
    await a.sync();
    expect(a.sessions).toMatchObject([{ id: plain }]);
    expect([selectParkedCount(a.state), a.state.account.status]).toEqual([1, 'synced']);
  });

  test('unknown fields survive a restart and her edit', async () => {
    const id = b.saveRoutine('Morning');
    b.chooseFocus('posture');
    const sessionId = b.logSession();
    await b.sync();
    nextPull((change) => ({
      ...change,
      colour: 'red',
      items: change.items?.map((item) => ({ ...item, tempo: 2 })),
    }));
    await a.sync();
    await a.storage.open();

    const [{ tempo, ...item }] = a.routines[0].items;
    a.saveRoutine('Renamed', id, [item]);
    a.chooseFocus('unwind');
    a.writeNote(sessionId, 'Edited');
    expect(KINDS.flatMap((kind) => unsentChanges(a.state, kind))).toMatchObject([
      { colour: 'red', focus: 'unwind' },
      { colour: 'red', title: 'Renamed', items: [{ tempo: 2 }] },
      { colour: 'red', note: 'Edited' },
    ]);
  });
});
