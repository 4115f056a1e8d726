import { screen } from '@testing-library/react-native';

import { createTestDevice } from '../../dev/testing/device';
import { press, renderApp } from '../../dev/testing/render';

test('crash reports hear of each screen by name', async () => {
  const device = renderApp();
  await press('Skip');
  await press('Settings', 'tab');
  expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
  expect(device.crashReports.screenShown).toHaveBeenLastCalledWith('Settings');
});

test('a screen that fails to draw is reported, and she has a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const fault = new Error('The picker broke');
  const device = renderApp(
    createTestDevice({
      TimePicker() {
        throw fault;
      },
    })
  );
  await press('Skip');
  await press('Settings', 'tab');
  await press(/^Reminders/);
  await press('Remind me', 'switch');

  await press('Back to Today');
  expect(device.crashReports.report).toHaveBeenCalledWith(fault);
  expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
});
