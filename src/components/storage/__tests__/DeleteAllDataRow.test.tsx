import { render, screen } from '@testing-library/react-native';

import { BrowserDialog } from '../../../../dev/standIns/BrowserDialog';
import { deviceWith, launch, stateIn } from '../../../../dev/testing/launch';
import { press } from '../../../../dev/testing/render';
import { sessionOn } from '../../../../dev/testing/sessions';
import { DeviceContext } from '../../../hooks/device/useDevice';
import { sessionStored } from '../../../store/slices/sessionsSlice';
import { ConfirmProvider } from '../../app/ConfirmProvider';
import { DeleteAllDataRow } from '../DeleteAllDataRow';
import { StoreProvider } from '../StoreProvider';

test('it warns of unsent changes, and deletes only once she agrees', async () => {
  const device = { ...deviceWith(), apiUrl: '/api', ConfirmDialog: BrowserDialog };
  const earlier = await launch(device);
  await earlier.save(sessionStored(sessionOn('2027-01-07', { ownerId: 'her' })));
  await earlier.keeper.close();
  const storedPages = async () => (await stateIn(device.storage.values)).sessions;

  render(
    <DeviceContext value={device}>
      <ConfirmProvider>
        <StoreProvider>
          <DeleteAllDataRow />
        </StoreProvider>
      </ConfirmProvider>
    </DeviceContext>
  );
  await press('Delete all data');
  expect(
    screen.getByText(/have not reached your account.*until you delete the account/)
  ).toBeVisible();
  await press('Cancel');
  expect(await storedPages()).toHaveLength(1);

  await press('Delete all data');
  await press('Delete everything');
  await screen.findByRole('button', { name: 'Delete all data' });
  expect(await storedPages()).toEqual([]);
});
