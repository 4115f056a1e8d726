import { newAddress, serveApi } from '../../../../dev/testing/server/api';
import { SyncPhone } from '../../../../dev/testing/sync/phone';
import { keepToken, readToken } from '../../../services/sync/token';
import { othersAdopted } from '../../slices/accountSlice';
import { deleteAccount, signOut } from '../account';
import { selectHasUnsent, selectHoldsOthers } from '../selectors';

const api = serveApi('memory');
const EMPTY = { profile: null, routines: [], sessions: [] };
let first, second, phone, sessionId;

const storedFor = async (email) => (await api.signIn(email)).pull();
const ownersOn = ({ content }) =>
  content.map(({ ownerId, userId }) => ownerId ?? userId ?? null);

async function switchTo(email) {
  await phone.store.dispatch(signOut());
  await phone.signInAndSync(email);
}

async function adopt() {
  phone.store.dispatch(othersAdopted(phone.state.account.id));
  await phone.sync();
}

beforeEach(async () => {
  [first, second] = [newAddress(), newAddress()];
  phone = new SyncPhone(api);
  phone.chooseFocus('posture');
  phone.saveRoutine('Morning');
  sessionId = phone.logSession();
  await phone.signInAndSync(first);
});

test('signing in uploads what had no owner', async () => {
  expect(await storedFor(first)).toMatchObject({
    profile: { focus: 'posture' },
    routines: [{ title: 'Morning' }],
    sessions: [{ id: sessionId }],
  });
  expect(new Set(ownersOn(phone))).toEqual(new Set([phone.state.account.id]));
});

test('at a phone’s first sign-in, the account’s profile wins over a newer local one', async () => {
  const tablet = new SyncPhone(api);
  tablet.chooseFocus('ease_stiffness');
  tablet.chooseFocus('unwind');
  await tablet.signInAndSync(first);
  await phone.sync();
  expect([phone, tablet].map(({ state }) => state.profile.focus)).toEqual([
    'posture',
    'posture',
  ]);
});

describe('with a second account', () => {
  test('nothing of the first goes to it, sent or not, until she says so', async () => {
    phone.logSession();
    await switchTo(second);
    phone.writeNote(sessionId, 'Edited meanwhile');
    await phone.sync();
    expect(await storedFor(second)).toMatchObject(EMPTY);
    expect(selectHoldsOthers(phone.state)).toBe(true);

    await adopt();
    expect((await storedFor(second)).sessions).toHaveLength(2);
    expect(selectHoldsOthers(phone.state)).toBe(false);
  });

  test('a deletion waits for the account that it belongs to', async () => {
    await switchTo(second);
    phone.deleteSession(sessionId);
    await phone.sync();
    expect(await storedFor(second)).toMatchObject(EMPTY);
    await switchTo(first);
    expect((await storedFor(first)).sessions).toEqual([{ id: sessionId, deleted: true }]);
  });

  test('after copying, each account shows its own version, once', async () => {
    await switchTo(second);
    await adopt();
    phone.writeNote(sessionId, 'Second only');
    phone.chooseFocus('unwind');
    await phone.sync();

    await switchTo(first);
    expect(phone.content).toMatchObject([{ focus: 'posture' }, {}, { note: null }]);
    await switchTo(second);
    expect(phone.content).toMatchObject([
      { focus: 'unwind' },
      {},
      { note: 'Second only' },
    ]);
  });

  test('an unsent edit is not overwritten by the other account’s copy', async () => {
    await switchTo(second);
    await adopt();
    phone.writeNote(sessionId, 'Not sent yet');
    await switchTo(first);
    await switchTo(second);
    expect((await storedFor(second)).sessions).toMatchObject([{ note: 'Not sent yet' }]);
    expect((await storedFor(first)).sessions).toMatchObject([{ note: null }]);
  });

  test('its token is never used for the first’s records', async () => {
    const other = await api.signIn(second);
    await keepToken(phone.device.tokenStore, other);
    phone.logSession();
    await expect(phone.sync()).rejects.toMatchObject({ code: 'unauthorised' });
    expect(await other.pull()).toMatchObject(EMPTY);
  });

  test('a late 401 for the first does not sign her out of it', async () => {
    const { accounts } = api.options.store;
    jest.spyOn(accounts, 'findByToken').mockImplementationOnce(() => switchTo(second));
    await expect(phone.sync()).rejects.toMatchObject({ code: 'unauthorised' });
    await phone.sync();
    expect(phone.state.account.email).toBe(second);
  });
});

test('signing out revokes the token and keeps her data', async () => {
  const { content } = phone;
  const token = await readToken(phone.device.tokenStore, phone.state.account.id);
  await phone.store.dispatch(signOut());
  await api.http().get('/sync/changes').auth(token, { type: 'bearer' }).expect(401);
  expect(await phone.device.tokenStore.read()).toBeNull();
  expect(phone.content).toEqual(content);
});

test('signing out works when the server fails', async () => {
  jest
    .spyOn(api.options.store.accounts, 'removeToken')
    .mockRejectedValueOnce(new Error());
  await phone.store.dispatch(signOut());
  expect([phone.state.account.id, await phone.device.tokenStore.read()]).toEqual([
    null,
    null,
  ]);
});

test('a 401 signs her out and keeps her data, which goes when she is back', async () => {
  phone.logSession();
  const { content } = phone;
  jest.spyOn(api.options.store.accounts, 'findByToken').mockResolvedValueOnce(undefined);
  await expect(phone.sync()).rejects.toMatchObject({ code: 'unauthorised' });
  expect(phone.state.account).toMatchObject({ id: null, lapsed: { email: first } });
  expect(await phone.device.tokenStore.read()).toBeNull();
  expect([phone.content, selectHasUnsent(phone.state)]).toEqual([content, true]);

  await phone.signInAndSync(first);
  expect((await storedFor(first)).sessions).toHaveLength(2);
});

test('a keychain that cannot be read does not sign her out', async () => {
  jest.spyOn(phone.device.tokenStore, 'read').mockRejectedValueOnce(new Error('Locked'));
  await expect(phone.sync()).rejects.toThrow('Locked');
  expect(phone.state.account.email).toBe(first);
});

test('a deleted account’s records have no owner, and go to the next', async () => {
  phone.deleteSession(phone.logSession());
  await phone.store.dispatch(deleteAccount());
  phone.restart();
  expect(phone.state).toMatchObject({
    account: { id: null, email: null },
    deletions: [],
  });
  expect(ownersOn(phone)).toEqual([null, null, null]);
  expect(await storedFor(first)).toMatchObject(EMPTY);

  await phone.signInAndSync(second);
  expect((await storedFor(second)).sessions).toMatchObject([{ id: sessionId }]);
});

test('so it is when the account was deleted from another phone', async () => {
  await (await api.signIn(first)).http.delete('/account');
  await expect(phone.sync()).rejects.toMatchObject({ code: 'unauthorised' });
  await phone.signInAndSync(first);
  expect((await storedFor(first)).sessions).toMatchObject([{ id: sessionId }]);
});
