import { deviceWith, launch, stateIn } from '../../../../dev/testing/launch';
import { sessionOn } from '../../../../dev/testing/sessions';
import { selectSessions } from '../../selectors/sessions';
import { migrations } from '../format';
import { pageToText } from '../sessionRows';

jest.mock('../format', () => ({
  ...jest.requireActual('../format'),
  FORMAT_VERSION: 2,
  migrations: { 2: jest.fn() },
}));

const session = sessionOn('2027-01-07', { activeSeconds: 100 });
const VERSION_1 = new Map([
  ['data1:root', '{"version":1,"slices":{"sessions":"[[1]]"}}'],
  ['data1:1', pageToText([session])],
]);

test('a migration takes effect exactly once, wherever the app is killed', async () => {
  migrations[2].mockImplementation((state) => {
    state.sessions.flat().forEach((one) => (one.activeSeconds *= 2));
    return state;
  });
  const device = deviceWith(VERSION_1);
  await (await launch(device)).save();

  expect(JSON.parse(device.storage.values.get('data1:root')).version).toBe(2);
  for (const moment of device.moments) {
    expect(selectSessions(await stateIn(moment))).toEqual([
      { ...session, activeSeconds: 200 },
    ]);
  }
});

test.each([
  ['throws', () => JSON.parse('')],
  ['returns nothing', () => undefined],
])('a migration that %s leaves the old data as it was', async (_fault, migration) => {
  migrations[2].mockImplementation(migration);
  const device = deviceWith(VERSION_1);
  expect((await launch(device)).trouble()).toBe('unreadable');
  expect(device.moments).toEqual([]);
});
