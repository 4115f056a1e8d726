/** Damage and restores on a phone where one person's records are hidden and another's are on show. */
import { addSampleHistory } from '../../../../dev/sampleHistory';
import { fillEverySlice } from '../../../../dev/testing/herData';
import {
  deviceWith,
  diskOf,
  launch,
  stateIn,
  textOf,
} from '../../../../dev/testing/launch';
import { USUAL_GUIDES } from '../../../services/movement/guides';
import { UNANSWERED } from '../../../services/profile/answers';
import { toEdit } from '../../../services/sync/unsent';
import { signedIn, signedOut } from '../../slices/accountSlice';
import { guideChosen } from '../../slices/guideSlice';
import { preferencesChanged } from '../../slices/preferencesSlice';
import { changesArrived } from '../../sync/reducer';
import { saveAnswers } from '../../thunks/profile';
import { changeReminder, topUpReminders } from '../../thunks/reminders';

const HER = { id: crypto.randomUUID(), email: 'her@example.com' };
let saved, hidden, hiddenId, shown, shownId;

const keysOf = (disk) =>
  Object.keys(disk).flatMap((store) =>
    [...disk[store].keys()].map((key) => [store, key])
  );

function without(store, key) {
  const values = new Map(saved[store]);
  values.delete(key);
  return { ...saved, [store]: values };
}

const cutShort = (store, key) => ({
  ...saved,
  [store]: new Map(saved[store]).set(key, saved[store].get(key).slice(0, -1)),
});

beforeAll(async () => {
  const device = deviceWith();
  await addSampleHistory(device, 40);
  const app = await launch(device);
  await app.opened().store.dispatch(fillEverySlice);
  await app.opened().store.dispatch(changeReminder({ enabled: true }));
  await app.save(
    guideChosen(USUAL_GUIDES.find((id) => id !== app.state().guide.usual)),
    preferencesChanged({ sound: 'chimes', restSeconds: 20 }),
    signedIn(HER),
    changesArrived({
      accountId: HER.id,
      entries: [{ kind: 'profile', change: toEdit(app.state().profile) }],
      cursor: { revision: 1 },
      at: app.state().profile.updatedAt,
    }),
    signedOut()
  );
  [hidden, hiddenId] = [app.state(), app.opened().setId];
  await app.storage.switchTo();
  await app.opened().store.dispatch(fillEverySlice);
  [shown, shownId] = [app.state(), app.opened().setId];
  saved = diskOf(device);
});

describe.each([
  ['missing', without],
  ['cut short', cutShort],
])('with any one key %s', (_name, harm) => {
  test('hidden records stay hidden, and hers', async () => {
    for (const [store, key] of keysOf(saved)) {
      const app = await launch(deviceWith(harm(store, key)));
      expect([key, await app.storage.listSetAside()]).toMatchObject([
        key,
        [{ id: hiddenId, owner: { id: HER.id } }],
      ]);
    }
  });

  test('she is told once of whatever is gone', async () => {
    for (const [store, key] of keysOf(saved)) {
      const device = deviceWith(harm(store, key));
      const app = await launch(device);
      await app.save();
      const [setId, slice] = key.split('/');
      const isHers = setId === shownId && slice in shown && shown[slice]?.length !== 0;
      expect([key, app.state().dataNotices]).toEqual([
        key,
        isHers && slice !== 'suggestion'
          ? [{ kind: 'damaged', lost: { [slice]: 1 } }]
          : [],
      ]);
      expect(await stateIn(diskOf(device))).toEqual(app.state());
    }
  });
});

test('hidden check-ins stay hidden when the whole backed-up store is gone', async () => {
  const { checkins } = await stateIn({ phoneOnly: saved.phoneOnly });
  expect(checkins).toEqual(shown.checkins);
});

test('on a restored phone, each is told in her turn what did not come along', async () => {
  const app = await launch(deviceWith({ backedUp: saved.backedUp }));
  expect(app.state().dataNotices).toEqual([{ kind: 'restored' }]);
  await app.storage.switchTo({ setId: hiddenId });
  expect(app.state()).toMatchObject({
    sessions: hidden.sessions,
    dataNotices: [{ kind: 'restored' }],
  });
});

test('bringing back damaged records keeps the damaged text, and tells her', async () => {
  const key = `${hiddenId}/care/`;
  const device = deviceWith(cutShort('phoneOnly', key));
  const app = await launch(device);
  await app.storage.bringBack(hiddenId);
  expect(app.state().dataNotices).toEqual([{ kind: 'damaged', lost: { care: 1 } }]);
  expect(
    textOf([...diskOf(device).phoneOnly].filter(([each]) => each.startsWith(hiddenId)))
  ).toContain('dizziness');
});

test('settings that she brings back beat defaults, but not what she has chosen since', async () => {
  const device = deviceWith(saved);
  const app = await launch(device);
  await app.storage.switchTo();
  await app.save(saveAnswers(UNANSWERED), preferencesChanged({ sound: 'silent' }));
  await app.storage.bringBack(hiddenId);
  expect(app.state()).toMatchObject({
    guide: hidden.guide,
    preferences: { sound: 'silent', restSeconds: 20 },
  });
  expect(device.notifications.replaceAll.mock.lastCall[0]).not.toEqual([]);
});

test('reminders that outlived their records are cancelled at the next launch', async () => {
  const device = deviceWith(saved);
  await (await launch(device)).save(topUpReminders());
  expect(device.notifications.replaceAll).toHaveBeenLastCalledWith([]);
});
