import { act, screen } from '@testing-library/react-native';

import { createTestDevice } from '../../../dev/testing/device';
import { launch } from '../../../dev/testing/launch';
import { press, renderApp } from '../../../dev/testing/render';
import { sessionOn } from '../../../dev/testing/sessions';
import { builtinRoutines } from '../../catalog';
import { SUGGESTED_ROUTINE_ID } from '../../services/suggestion/suggest';
import { sessionStored } from '../../store/slices/sessionsSlice';

async function open(fields) {
  const device = createTestDevice();
  const app = await launch(device);
  await app.save(sessionStored(sessionOn('2025-03-07', fields)));
  await app.storage.close();
  renderApp(device);
  await press('Skip');
  await press('History', 'tab');
  await press(/^Stand taller, .*Completed/);
  await screen.findByRole('button', { name: 'Delete session' });
  return device;
}

const button = (name) => screen.queryByRole('button', { name });
const item = (movementId, outcome) => ({
  movementId,
  targetType: 'reps',
  target: 8,
  side: 'both',
  outcome,
});
const idOf = (premium) =>
  builtinRoutines.find((routine) => routine.premium === premium).id;

test('a session lists what became of each movement, and counts those it does not know', async () => {
  await open({
    origin: { kind: 'suggested', routineId: null },
    items: [
      item('chin-tuck', 'done'),
      item('bridge', 'skipped'),
      item('from-the-future', 'done'),
    ],
  });
  expect(button('Chin tuck, × 8')).toBeOnTheScreen();
  expect(button(/ridge, Skipped/)).toBeOnTheScreen();
  expect(screen.getByText('Update Lissom to see 1 more movement.')).toBeOnTheScreen();
  expect(button('Do it again')).toBeOnTheScreen();
});

test('a session of a locked routine leads to the Paywall', async () => {
  await open({
    origin: { kind: 'builtin', routineId: idOf(true) },
    items: [item('chin-tuck', 'done')],
  });
  expect(screen.getByText('Doing it again needs Premium.')).toBeOnTheScreen();
  await press('Do it again');
  expect(await screen.findByText('Lissom Premium')).toBeOnTheScreen();
});

test('a session from the first release offers its routine', async () => {
  await open({ routineId: idOf(false) });
  expect(screen.getByText(/starts its routine as it is now/)).toBeOnTheScreen();
  expect(button('Do it again')).toBeOnTheScreen();
});

test.each([
  ['has gone', {}],
  ['was that day’s suggestion', { routineId: SUGGESTED_ROUTINE_ID }],
])('one whose routine %s cannot be done again', async (_, fields) => {
  await open(fields);
  expect(screen.getByText(/no longer here to do again/)).toBeOnTheScreen();
  expect(button('Do it again')).toBeNull();
});

test('an open screen follows a change of region', async () => {
  const { region } = await open();
  expect(screen.getByText('7 March 2025 at 8:00 am')).toBeOnTheScreen();
  act(() => region.set({ monthFirst: true, uses24HourClock: true, firstWeekday: 7 }));
  expect(screen.getByText('March 7, 2025 at 08:00')).toBeOnTheScreen();
});
