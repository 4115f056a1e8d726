/** Today, when what she has left out empties an area. */
import { screen } from '@testing-library/react-native';

import { createTestDevice } from '../../../dev/testing/device';
import { press, renderApp } from '../../../dev/testing/render';
import { movements } from '../../catalog';
import { createWriter } from '../../store/persistence/createWriter';
import { loadData } from '../../store/persistence/loadData';
import { rootReducer } from '../../store/rootReducer';
import { answersSaved, leftOutChanged } from '../../store/slices/profileSlice';

async function openWithout(unwanted) {
  const at = '2027-01-07T09:00:00.000Z';
  const answers = {
    focus: 'unwind',
    areas: ['neck', 'feet'],
    preferredMinutes: 5,
    noFloor: true,
  };
  const leftOut = ['from-a-newer-version', ...unwanted.map(({ id }) => id)];
  const device = createTestDevice();
  const loaded = await loadData(device.storage);
  const actions = [
    answersSaved({ answers, newId: 'her', at }),
    leftOutChanged({ leftOut, at }),
  ];
  await createWriter(device.storage, loaded)(actions.reduce(rootReducer, loaded.state));
  renderApp(device);
}

it('says which area is empty, and claims only the other', async () => {
  await openWithout(movements.filter(({ areas }) => areas.includes('feet')));
  expect(await screen.findByText(/nothing to suggest for your feet\./)).toBeOnTheScreen();
  expect(screen.getByText('For your neck, to help you unwind.')).toBeOnTheScreen();
});

it('with everything left out, leads her to bring a movement back', async () => {
  await openWithout(movements);
  await screen.findByText(/nothing to suggest for your neck and feet\./);
  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();

  await press('See left-out movements');
  await press('Ankle circles, Bring back');
  await press('Back');
  expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
});
