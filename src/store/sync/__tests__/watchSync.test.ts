import { createAppStore } from '../..';
import { createTestDevice } from '../../../../dev/testing/device';
import { sessionEdit } from '../../../../dev/testing/server/edits';
import { sessionOn } from '../../../../dev/testing/sessions';
import { createApi } from '../../../services/sync/api';
import { ApiFailure } from '../../../services/sync/failure';
import { keepToken } from '../../../services/sync/token';
import { signedIn, syncAsked } from '../../slices/accountSlice';
import { sessionStored } from '../../slices/sessionsSlice';
import { watchSync } from '../watchSync';

jest.mock('../../../services/sync/api', () => ({ createApi: jest.fn() }));

const NOTHING = { profile: null, routines: [], sessions: [], revision: 0, more: false };
const RECEIPT = { previous: 0, revision: 0, outranked: [], rejected: [] };
const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
let api, device, store, stop;

const logSession = () => store.dispatch(sessionStored(sessionOn('2027-01-07')));

async function launchSignedIn() {
  store.dispatch(signedIn({ id: 'hers', email: 'her@example.com' }));
  stop = watchSync(store, device);
  await wait(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  api = { pull: jest.fn(async () => NOTHING), push: jest.fn(async () => RECEIPT) };
  createApi.mockReset().mockReturnValue(api);
  device = createTestDevice({ apiUrl: 'stand-in' });
  store = createAppStore(device);
  await keepToken(device.tokenStore, { accountId: 'hers', token: 'token' });
});

afterEach(() => {
  stop();
  expect(jest.getTimerCount()).toBe(0);
  expect(device.crashReports.report).not.toHaveBeenCalled();
});

test('signed out, it calls nobody, and discards a token left by an earlier install', async () => {
  stop = watchSync(store, device);
  logSession();
  await wait(3600_000);
  expect(createApi).not.toHaveBeenCalled();
  expect(await device.tokenStore.read()).toBeNull();
});

test('a burst of edits goes in one push, and then it is quiet for five minutes', async () => {
  await launchSignedIn();
  logSession();
  await wait(500);
  logSession();
  await wait(299_000);
  expect(api.push.mock.calls).toMatchObject([['session', [{}, {}]]]);
  expect(api.pull).toHaveBeenCalledTimes(2);
  await wait(3000);
  expect(api.pull).toHaveBeenCalledTimes(3);
});

test('a rejected record is not sent over and over', async () => {
  api.push.mockResolvedValue({ ...RECEIPT, rejected: [{ index: 0, reason: 'No' }] });
  logSession();
  await launchSignedIn();
  await wait(200_000);
  expect(api.push).toHaveBeenCalledTimes(1);
});

test('waits double after each failure, with jitter, and edits do not shorten them', async () => {
  const times = [];
  api.pull.mockImplementation(async () => {
    times.push(Date.now());
    throw new ApiFailure('unreachable');
  });
  await launchSignedIn();
  while (times.length < 12) {
    logSession();
    await jest.advanceTimersToNextTimerAsync();
  }
  const shares = times
    .slice(1)
    .map((time, n) => (time - times[n]) / Math.min(2000 * 2 ** n, 300_000));
  expect(shares.filter((share) => share < 0.5 || share > 1)).toEqual([]);
  expect(new Set(shares).size).toBeGreaterThan(1);
  expect(store.getState().account.status).toBe('failed');
});

test('it waits as long as Retry-After asks', async () => {
  api.pull.mockRejectedValueOnce(new ApiFailure('too_many_requests', 60_000));
  await launchSignedIn();
  await wait(59_000);
  expect(api.pull).toHaveBeenCalledTimes(1);
  await wait(1000);
  expect(store.getState().account.status).toBe('synced');
});

test.each(['online', 'appActive'])(
  'it rests while not %s, and tries on return',
  async (name) => {
    api.pull.mockRejectedValueOnce(new ApiFailure('unreachable'));
    await launchSignedIn();
    device[name].set(false);
    await wait(3600_000);
    expect(api.pull).toHaveBeenCalledTimes(1);
    device[name].set(true);
    await wait(0);
    expect(store.getState().account.status).toBe('synced');
  }
);

test('"Sync now" starts a round, but never beside one under way', async () => {
  await launchSignedIn();
  api.pull.mockImplementation(
    () => new Promise((done) => setTimeout(done, 5000, NOTHING))
  );
  store.dispatch(syncAsked());
  await wait(1000);
  store.dispatch(syncAsked());
  await wait(1000);
  expect(api.pull).toHaveBeenCalledTimes(2);
  await wait(5000);
  expect(store.getState().account.status).toBe('asked');
  await wait(5000);
  expect(store.getState().account.status).toBe('synced');
  expect(api.pull).toHaveBeenCalledTimes(3);
});

test('once stopped, as by "Delete all data", a late reply changes nothing', async () => {
  const late = { ...NOTHING, sessions: [sessionEdit()], revision: 7 };
  api.pull.mockImplementation(() => new Promise((done) => setTimeout(done, 5000, late)));
  await launchSignedIn();
  const before = store.getState();
  stop();
  await wait(60_000);
  expect(store.getState()).toBe(before);
});
