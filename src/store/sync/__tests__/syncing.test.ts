import express from 'express';

import { listen, newAddress, serveApi } from '../../../../dev/testing/server/api';
import { itemOf, routineEdit } from '../../../../dev/testing/server/edits';
import { sessionOn } from '../../../../dev/testing/sessions';
import { SyncPhone } from '../../../../dev/testing/sync/phone';
import { upsertSessions } from '../../../services/history/sessions';
import { deleteAccount } from '../account';
import { catalogChecked } from '../reducer';
import { selectHasUnsent, selectParkedCount } from '../selectors';

const api = serveApi('memory');
let email, a, b;

beforeEach(async () => {
  email = newAddress();
  [a, b] = [new SyncPhone(api), new SyncPhone(api)];
  await a.signIn(email);
  await b.signIn(email);
});

async function syncInTurn(...phones) {
  for (const phone of phones) {
    await phone.sync();
  }
}

function phoneWithHistory(length, note) {
  const sessions = Array.from({ length }, () => sessionOn('2027-01-07', { note }));
  return new SyncPhone(api, { state: { sessions: upsertSessions([], sessions) } });
}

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
  a.device.clock.now = () => Date.parse('2099-01-01T00:00:00Z');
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

test('a first sync of 5,000 sessions takes at most 15 requests, up or down', async () => {
  const full = phoneWithHistory(5000, 'Looser today. '.repeat(20));
  full.chooseFocus('unwind');
  full.saveRoutine('Evening');
  await full.signIn(email);
  for (const phone of [full, b]) {
    api.logLines = [];
    await phone.sync();
    expect(api.logLines.length).toBeLessThanOrEqual(15);
    expect(phone.content).toHaveLength(5002);
    expect(selectHasUnsent(phone.state)).toBe(false);
  }
});

test('the longest notes are packed into pushes under the size limit', async () => {
  await phoneWithHistory(300, '👩‍👩‍👧‍👧'.repeat(280)).signInAndSync(email);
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

test('a Wi-Fi sign-in page is not mistaken for the server', async () => {
  const portal = await listen(
    express().use((_request, reply) => reply.send('<p>Welcome'))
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
  expect(selectHasUnsent(a.state)).toBe(true);
});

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

  test('is kept from the screens, and left whole on the server', async () => {
    expect([a.routines, selectParkedCount(a.state)]).toEqual([[], 1]);
    expect((await newer.pull()).routines).toEqual([routine]);
  });

  test('appears once the catalog has its movements', () => {
    a.saved = JSON.parse(
      JSON.stringify(a.state).replace('not-invented-yet', 'sit-to-stand')
    );
    a.restart();
    a.store.dispatch(catalogChecked());
    expect(a.routines).toMatchObject([{ id: routine.id, editCount: 2 }]);
    expect(selectParkedCount(a.state)).toBe(0);
  });

  test('can still be deleted from another phone', async () => {
    await newer.push('routines', [{ id: routine.id, deleted: true }]);
    await a.sync();
    expect(selectParkedCount(a.state)).toBe(0);
  });
});
