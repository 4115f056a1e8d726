/** The files in released/ are what the first release's own code left in storage. */
import isEqual from 'lodash-es/isEqual';
import mapValues from 'lodash-es/mapValues';
import range from 'lodash-es/range';
import size from 'lodash-es/size';

import signedIn from './released/signedIn.json';
import startedAfresh from './released/startedAfresh.json';
import { HEALTH_DATA } from '../../../../dev/testing/herData';
import {
  deviceWith,
  diskOf,
  launch,
  stateIn,
  textOf,
} from '../../../../dev/testing/launch';
import { sessionOn } from '../../../../dev/testing/sessions';
import { timelineOf } from '../../../services/player/timeline';
import { sessionStored } from '../../slices/sessionsSlice';
import { planFor, planToResume } from '../../thunks/plans';
import { closeSession } from '../../thunks/playing';
import { splitByOwner } from '../format1/owners';
import { readFormat1 } from '../format1/read';
import { loadData } from '../loadData';

const phoneWith = (values) => deviceWith({ phoneOnly: Object.entries(values) });
const notesIn = ({ sessions }) => sessions.map(({ note }) => note);
const HER_NOTES = ['Not sent yet', 'Looser ["today"], 🌿\nand calm'];

describe('a signed-in phone', () => {
  let device, app, dispatch;
  beforeEach(async () => {
    device = phoneWith(signedIn);
    app = await launch(device);
    ({ dispatch } = app.opened().store);
  });

  test('opens whole, with her unsent changes and the successors of retired movements', () => {
    const state = app.state();
    expect(state).toMatchObject({
      account: { email: 'her@example.com', owner: { email: 'her@example.com' } },
      profile: {
        focus: 'posture',
        leftOut: ['butterfly', 'chin-tuck'],
        syncedAt: expect.any(String),
      },
      sessions: [
        { note: HER_NOTES[0], feeling: 4, status: 'completed', syncedAt: null },
        { note: HER_NOTES[1], localDay: '2027-01-06', syncedAt: expect.any(String) },
      ],
      deletions: [{ kind: 'session', sent: false }],
      checkins: [{ facing: 'left' }],
      preferences: { sound: 'chimes', restSeconds: 15 },
      reminder: { enabled: true, time: '07:30' },
      dataNotices: [{ kind: 'othersSetAside' }],
    });
    expect(Object.values(state.routines)).toMatchObject([
      {
        title: 'Café ☕',
        items: [{ movementId: 'childs-pose' }, { movementId: 'wall-push-up' }],
      },
    ]);
    expect(Object.values(state.adjustments.movements)).toEqual([{ target: 20 }]);
  });

  test('keeps her changes to a built-in routine', () => {
    const [routineId] = Object.keys(app.state().adjustments.routines);
    expect(dispatch(planFor({ routineId })).items).toContainEqual(
      expect.objectContaining({ movementId: 'wall-sole-stretch', target: 45 })
    );
  });

  test('resumes her unfinished session where she was, though an earlier item has gained a side', () => {
    const { plan, progress } = app.state().checkpoint;
    expect(dispatch(planToResume()).refused).toBeUndefined();
    expect(timelineOf(plan.items)[progress.segmentIndex]).toMatchObject({
      item: { movementId: 'ear-to-shoulder' },
      side: 'right',
    });
    dispatch(closeSession('ended_early'));
    expect(app.state().sessions[0]).toMatchObject({
      activeSeconds: 160,
      itemsCompleted: 3,
    });
  });

  test('sets the other account’s records aside, unsent ones too', async () => {
    const [{ id, owner }] = await app.storage.listSetAside();
    const { state } = await loadData(device.storage, id);
    expect(owner.id).not.toBe(app.state().account.id);
    expect(state.sessions).toMatchObject([
      { note: 'Unsent, from the earlier account', syncedAt: null },
      { note: 'From the earlier account' },
    ]);
    expect(Object.values(state.routines)).toMatchObject([{ title: 'Not hers' }]);
  });

  test('never puts a dot in the backed-up store, and leaves no old key', () => {
    expect(textOf(diskOf(device).phoneOnly)).toMatch(HEALTH_DATA);
    expect(textOf(diskOf(device).phoneOnly)).not.toContain('data1:');
    device.moments.forEach(({ backedUp }) =>
      expect(textOf(backedUp)).not.toMatch(HEALTH_DATA)
    );
  });

  test('comes out the same wherever the app is killed', async () => {
    expect(device.moments.length).toBeGreaterThan(4);
    for (const moment of device.moments) {
      const killed = await launch(deviceWith(moment));
      expect(killed.state()).toEqual(app.state());
      expect(await killed.storage.listSetAside()).toHaveLength(1);
    }
  });
});

test('on a full disk the old data stays as it was, and opens once there is room', async () => {
  const device = phoneWith(signedIn);
  const full = jest
    .spyOn(device.storage.backedUp, 'setMany')
    .mockRejectedValue(new Error('Full'));
  const app = await launch(device);
  expect(app.trouble()).toBe('unreadable');
  expect(Object.fromEntries(diskOf(device).phoneOnly)).toMatchObject(signedIn);
  full.mockRestore();
  await app.storage.open();
  expect(notesIn(app.state())).toEqual(HER_NOTES);
});

test('old keys that will not go never overwrite what she has done since', async () => {
  const device = phoneWith(signedIn);
  jest.spyOn(device.storage.phoneOnly, 'removeMany').mockRejectedValue(new Error('Busy'));
  await (
    await launch(device)
  ).save(sessionStored(sessionOn('2027-01-09', { note: 'New' })));
  expect(notesIn(await stateIn(diskOf(device)))).toEqual(['New', ...HER_NOTES]);
});

test('what "Start afresh" hid can be brought back, photos too', async () => {
  const device = phoneWith(startedAfresh);
  device.photos.aside.add('front.jpg');
  const app = await launch(device);
  expect(notesIn(app.state())).toEqual(['After starting afresh']);

  const [{ id }] = await app.storage.listSetAside();
  await app.storage.bringBack(id);
  const state = await stateIn(diskOf(device));
  expect(notesIn(state)).toEqual(['After starting afresh', 'Before starting afresh']);
  expect(state).toMatchObject({ profile: { focus: 'posture' }, checkins: [{}] });
  expect([...device.photos.kept]).toEqual(['front.jpg']);
  expect(await app.storage.listSetAside()).toEqual([]);
});

test.each(Object.keys(signedIn))(
  'with the end of %s cut off, the rest opens and the bytes are kept',
  async (key) => {
    const cut = signedIn[key].slice(0, -20);
    const device = phoneWith({ ...signedIn, [key]: cut });
    const state = (await launch(device)).state();
    expect(state).toMatchObject({ profile: { focus: 'posture' }, checkins: [{}] });
    expect(notesIn(state)).toEqual(HER_NOTES);
    if (cut.startsWith('[["')) {
      expect(state.dataNotices).toContainEqual({
        kind: 'damaged',
        lost: { sessions: 1 },
      });
      expect(textOf(diskOf(device).phoneOnly)).toContain(cut);
    }
  }
);

test('whichever byte is cut, nothing goes without a word', () => {
  const sizesOf = ({ data }) =>
    splitByOwner(data).map((slices) => mapValues(slices, (slice) => size(slice) > 0));
  const countOf = ({ data }) => splitByOwner(data).map(({ sessions }) => sessions.length);
  const whole = readFormat1(signedIn, 1);
  const unnoticed = Object.entries(signedIn).flatMap(([key, text]) =>
    range(0, text.length, 5).flatMap((place) => {
      const cut = text.slice(0, place) + text.slice(place + 1);
      const read = readFormat1({ ...signedIn, [key]: cut }, 1);
      const isWhole = [sizesOf, countOf].every((of) => isEqual(of(read), of(whole)));
      return isWhole || size(read.losses) > 0 ? [] : cut.slice(place - 30, place + 10);
    })
  );
  expect(unnoticed).toEqual([]);
});

test('a page of history that is missing does not pass for one session', async () => {
  const app = await launch(phoneWith({ 'data1:root': signedIn['data1:root'] }));
  expect(app.state().dataNotices).toContainEqual({
    kind: 'damaged',
    lost: { history: 1 },
  });
});

test('with the root missing, the sessions of a phone’s only account stay on show', async () => {
  const rows = JSON.parse(signedIn['data1:6']);
  const hers = rows.filter(([, ownerId]) => ownerId === rows[0][1]);
  const state = (await launch(phoneWith({ 'data1:6': JSON.stringify(hers) }))).state();
  expect(notesIn(state)).toEqual(HER_NOTES);
  expect(state.dataNotices).toMatchObject([{ kind: 'damaged' }]);
});

test('an erase that the first release left unfinished is finished', async () => {
  const app = await launch(phoneWith({ ...signedIn, clearing: 'wipe' }));
  expect(app.state()).toEqual(await stateIn());
});
