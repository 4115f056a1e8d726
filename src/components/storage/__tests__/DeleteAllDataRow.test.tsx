import { screen } from '@testing-library/react-native';

import { deviceWith, launch, stateIn } from '../../../../dev/testing/launch';
import { press, renderApp } from '../../../../dev/testing/render';
import { sessionOn } from '../../../../dev/testing/sessions';
import { sessionStored } from '../../../store/slices/sessionsSlice';

test('it warns of unsent changes, and deletes only once she agrees', async () => {
  const device = { ...deviceWith(), apiUrl: '/api' };
  const earlier = await launch(device);
  await earlier.save(sessionStored(sessionOn('2027-01-07', { ownerId: 'her' })));
  await earlier.keeper.close();
  const storedPages = async () => (await stateIn(device.storage.values)).sessions;

  renderApp(device);
  await press('Skip');
  await press('Settings', 'tab');
  await press('Delete all data');
  expect(screen.getByText(/have not reached your account.*until you delete the account/)).toBeVisible();
  await press('Cancel');
  expect(await storedPages()).toHaveLength(1);

  await press('Delete all data');
  await press('Delete everything');
  expect(await screen.findByRole('button', { name: 'Skip' })).toBeVisible();
  expect(await storedPages()).toEqual([]);
});
