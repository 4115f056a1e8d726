import { checkIn, fillEverySlice, HEALTH_DATA } from '../../../../dev/testing/herData';
import { deviceWith, diskOf } from '../../../../dev/testing/launch';
import { newAddress, serveApi } from '../../../../dev/testing/server/api';
import { SyncPhone } from '../../../../dev/testing/sync/phone';
import * as calls from '../../../services/sync/api';
import { mayBringBack } from '../../../services/sync/ownership';
import { keepToken, readToken } from '../../../services/sync/token';
import { deletionAwaited } from '../../slices/accountSlice';
import { answerCare } from '../../thunks/care';
import { closeSession } from '../../thunks/playing';
import { deleteAccount } from '../account';
import { selectHasRecords, selectHasUnsent } from '../selectors';
import { abandonSignIn, signOutAndHide } from '../signIn';

const api = serveApi('memory');
const EMPTY = { profile: null, routines: [], sessions: [] };
let first, second, phone, sessionId;

const storedFor = async (email) => (await api.signIn(email)).pull();
const expectRevoked = (token) =>
  api.http().get('/sync/changes').auth(token, { type: 'bearer' }).expect(401);
const offeredOn = async ({ storage, state }) =>
  (await storage.listSetAside()).filter(({ owner }) =>
    mayBringBack(owner, state.account)
  );

async function handTo(email, keepRecords = false) {
  await phone.signOut();
  return phone.signInAndSync(email, keepRecords);
}

/** Puts `wrap(call)` in place of one of the phone's calls to the server. */
function intercept(name, wrap) {
  const { createApi } = calls;
  return jest.spyOn(calls, 'createApi').mockImplementation((...details) => {
    const real = createApi(...details);
    return { ...real, [name]: wrap(real[name]) };
  });
}

beforeEach(async () => {
  [first, second] = [newAddress(), newAddress()];
  phone = await SyncPhone.open(api);
  phone.chooseFocus('posture');
  phone.saveRoutine('Morning');
  phone.dispatch(answerCare(['wrists']));
  await phone.dispatch(checkIn);
  sessionId = phone.logSession();
  await phone.signInAndSync(first);
});

test('a first sign-in asks nothing, and uploads what she has', async () => {
  expect(await storedFor(first)).toMatchObject({
    profile: { focus: 'posture' },
    routines: [{ title: 'Morning' }],
    sessions: [{ id: sessionId }],
  });
});

test('when sync finds that the account did go, Today says so', async () => {
  phone.dispatch(deletionAwaited(true));
  await (await api.signIn(first)).http.delete('/account').expect(204);
  await expect(phone.sync()).rejects.toMatchObject({ code: 'unauthorised' });
  expect(phone.state.dataNotices).toEqual([{ kind: 'accountDeleted' }]);
  await phone.signIn(first, true);
  expect(phone.state.dataNotices).toEqual([]);
});

test('deleting the account with no connection leaves no doubt that it is still there', async () => {
  phone.device.online = { get: () => false };
  await expect(phone.dispatch(deleteAccount())).rejects.toMatchObject({
    code: 'unreachable',
  });
  expect(phone.state.account).toMatchObject({ email: first, deletionUnconfirmed: false });
});

test('no concern or dot is in any push', async () => {
  const sent = [];
  const spy = intercept('push', (push) => (kind, changes) => {
    sent.push(changes);
    return push(kind, changes);
  });
  await phone.dispatch(fillEverySlice);
  phone.dispatch(closeSession('completed'));
  await phone.sync();
  spy.mockRestore();
  expect(sent).toHaveLength(3);
  expect(JSON.stringify(sent)).not.toMatch(HEALTH_DATA);
});

test('restored without the other store or the token, it opens whole and asks her to sign in', async () => {
  phone.logSession();
  await phone.app.save();
  const { storage } = deviceWith({ backedUp: diskOf(phone.device).backedUp });
  const next = await SyncPhone.open(api, { storage });
  await expect(next.sync()).rejects.toMatchObject({ code: 'unauthorised' });
  await next.storage.open();
  expect(next.content).toEqual(phone.content);
  expect(next.state).toMatchObject({
    checkins: [],
    care: { answeredAt: null },
    dataNotices: [{ kind: 'restored' }, { kind: 'backupStopped' }],
  });

  await next.signInAndSync(first);
  expect((await storedFor(first)).sessions).toHaveLength(2);
});

describe('on a shared phone', () => {
  test('nothing moves before the second has answered, or if she never does', async () => {
    await phone.signOut();
    phone.logSession();
    const { state } = phone;
    const verified = await phone.verify(second);
    await phone.sync();
    await phone.dispatch(abandonSignIn(verified));
    expect([verified.question, await phone.device.tokenStore.read()]).toEqual([
      'whose',
      null,
    ]);
    expect(phone.state).toEqual(state);
    expect(await storedFor(second)).toMatchObject(EMPTY);
    await expectRevoked(verified.token);
  });

  test('the second sees and changes only her own, and the first gets all of hers back', async () => {
    const before = await storedFor(first);
    const { account, ...hers } = phone.state;
    await handTo(second);
    expect([selectHasRecords(phone.state), await offeredOn(phone)]).toEqual([false, []]);
    phone.chooseFocus('unwind');
    phone.saveRoutine('Evening');
    await phone.sync();

    await handTo(first);
    expect(phone.state).toMatchObject(hers);
    expect(await storedFor(first)).toEqual(before);
    expect(await storedFor(second)).toMatchObject({
      routines: [{ title: 'Evening' }],
      sessions: [],
    });
  });

  test('the first’s unsent changes are sent when she returns', async () => {
    phone.deleteSession(sessionId);
    phone.chooseFocus('unwind');
    await handTo(second);
    phone.chooseFocus('ease_stiffness');
    await handTo(first);
    expect(await storedFor(first)).toMatchObject({
      profile: { focus: 'unwind' },
      sessions: [{ id: sessionId, deleted: true }],
    });
  });

  test('records that she says are hers join her account, and those that she had set aside', async () => {
    await handTo(second);
    phone.logSession();
    await handTo(first);
    await handTo(second, true);
    expect((await storedFor(second)).sessions).toHaveLength(2);
    expect((await storedFor(first)).sessions).toHaveLength(1);
    expect(await phone.storage.listSetAside()).toEqual([]);
  });

  test('hidden records stay hidden after a restart, and return without a question', async () => {
    const { content } = phone;
    await phone.dispatch(signOutAndHide(phone.storage));
    await phone.storage.open();
    expect([
      selectHasRecords(phone.state),
      await offeredOn(phone),
      await phone.device.tokenStore.read(),
    ]).toEqual([false, [], null]);
    await phone.signIn(first);
    expect([phone.content, phone.state.checkins.length]).toEqual([content, 1]);
  });

  test('set-aside records that cannot be read do not keep her from her account', async () => {
    const { setId } = phone.app.opened();
    await phone.dispatch(signOutAndHide(phone.storage));
    const { backedUp } = phone.device.storage;
    const { getMany } = backedUp;
    backedUp.getMany = (keys) =>
      keys.includes(`${setId}/profile/`)
        ? Promise.reject(new Error('I/O'))
        : getMany(keys);
    await phone.signInAndSync(first);
    expect(phone.sessions).toMatchObject([{ id: sessionId }]);
  });

  test('records that cannot be saved are not set aside', async () => {
    await phone.signOut();
    jest
      .spyOn(phone.device.storage.backedUp, 'setMany')
      .mockRejectedValue(new Error('Full'));
    phone.logSession();
    await expect(phone.signIn(second, false)).rejects.toThrow();
    expect([phone.sessions.length, phone.state.account.id]).toEqual([2, null]);
  });

  test('the second’s token is never used for the first’s records', async () => {
    const other = await api.signIn(second);
    await keepToken(phone.device.tokenStore, other);
    phone.logSession();
    await expect(phone.sync()).rejects.toMatchObject({ code: 'unauthorised' });
    expect(await other.pull()).toMatchObject(EMPTY);
  });

  test('a late 401 for the first does not sign the second out', async () => {
    const { accounts } = api.options.store;
    jest
      .spyOn(accounts, 'findByToken')
      .mockImplementationOnce(async () => void (await handTo(second, true)));
    await expect(phone.sync()).rejects.toMatchObject({ code: 'unauthorised' });
    await phone.sync();
    expect(phone.state.account.email).toBe(second);
  });
});

test('signing out revokes the token and keeps her data', async () => {
  const { content } = phone;
  const token = await readToken(phone.device.tokenStore, phone.state.account.id);
  await phone.signOut();
  await expectRevoked(token);
  expect(await phone.device.tokenStore.read()).toBeNull();
  expect(phone.content).toEqual(content);
});

test('signing out works when the server fails', async () => {
  jest
    .spyOn(api.options.store.accounts, 'removeToken')
    .mockRejectedValueOnce(new Error());
  await phone.signOut();
  expect([phone.state.account.id, await phone.device.tokenStore.read()]).toEqual([
    null,
    null,
  ]);
});

test('a 401 signs her out, says so and keeps her data, which goes when she is back', async () => {
  phone.logSession();
  const { content } = phone;
  jest.spyOn(api.options.store.accounts, 'findByToken').mockResolvedValueOnce(undefined);
  await expect(phone.sync()).rejects.toMatchObject({ code: 'unauthorised' });
  expect(phone.state).toMatchObject({
    account: { id: null },
    dataNotices: [{ kind: 'backupStopped' }],
  });
  expect(await phone.device.tokenStore.read()).toBeNull();
  expect([phone.content, selectHasUnsent(phone.state)]).toEqual([content, true]);

  await phone.signInAndSync(first);
  expect((await storedFor(first)).sessions).toHaveLength(2);
  expect(phone.state.dataNotices).toEqual([]);
});

test('a keychain that cannot be read does not sign her out', async () => {
  jest.spyOn(phone.device.tokenStore, 'read').mockRejectedValueOnce(new Error('Locked'));
  await expect(phone.sync()).rejects.toThrow('Locked');
  expect(phone.state.account.email).toBe(first);
});

describe('a deleted account’s records', () => {
  test('stay, and go to the next person only at her word', async () => {
    await phone.dispatch(deleteAccount());
    await phone.storage.open();
    expect([phone.state.account.id, phone.sessions.length]).toEqual([null, 1]);
    expect(await phone.signInAndSync(second, false)).toBe('whose');
    expect(await storedFor(second)).toMatchObject(EMPTY);
  });

  test('go up again only at her word, also when another phone deleted it', async () => {
    await (await api.signIn(first)).http.delete('/account');
    await expect(phone.sync()).rejects.toMatchObject({ code: 'unauthorised' });
    expect(await phone.signInAndSync(first, false)).toBe('again');
    expect(await storedFor(first)).toMatchObject(EMPTY);

    await phone.storage.bringBack((await offeredOn(phone))[0].id);
    await phone.sync();
    expect((await storedFor(first)).sessions).toMatchObject([{ id: sessionId }]);
  });

  test('are known as such without signing in, when the reply was lost', async () => {
    const spy = intercept(
      'deleteAccount',
      (call) => () => call().then(() => Promise.reject(new Error('Lost')))
    );
    await expect(phone.dispatch(deleteAccount())).rejects.toThrow('Lost');
    spy.mockRestore();
    await phone.storage.open();
    expect(phone.state.account.deletionUnconfirmed).toBe(true);

    await phone.dispatch(deleteAccount());
    expect(phone.state).toMatchObject({
      account: { id: null, lapsed: false, owner: { deleted: true } },
      dataNotices: [],
    });
  });
});
