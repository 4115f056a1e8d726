import { render, screen } from '@testing-library/react-native';

import { BrowserDialog } from '../../../../dev/standIns/BrowserDialog';
import { deviceWith, diskOf, launch, stateIn } from '../../../../dev/testing/launch';
import { press } from '../../../../dev/testing/render';
import { sessionOn } from '../../../../dev/testing/sessions';
import { DeviceContext } from '../../../hooks/device/useDevice';
import { signedIn, signInLapsed } from '../../../store/slices/accountSlice';
import { sessionStored } from '../../../store/slices/sessionsSlice';
import { ConfirmProvider } from '../../app/ConfirmProvider';
import { DeleteAllDataRow } from '../DeleteAllDataRow';
import { StoreProvider } from '../StoreProvider';

test('it warns of unsent changes, after a 401 too, and deletes only once she agrees', async () => {
  const device = { ...deviceWith(), apiUrl: '/api', ConfirmDialog: BrowserDialog };
  const earlier = await launch(device);
  await earlier.save(
    signedIn({ id: 'her', email: 'her@example.com' }),
    sessionStored(sessionOn('2027-01-07')),
    signInLapsed()
  );
  await earlier.storage.close();
  const storedSessions = async () => (await stateIn(diskOf(device))).sessions;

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
    await screen.findByText(/have not reached your account.*until you delete the account/)
  ).toBeVisible();
  await press('Cancel');
  expect(await storedSessions()).toHaveLength(1);

  await press('Delete all data');
  await press('Delete everything');
  await screen.findByRole('button', { name: 'Delete all data' });
  expect(await storedSessions()).toEqual([]);
});
