import { screen } from '@testing-library/react-native';

import { press, renderApp } from '../../dev/testing/render';

test('crash reports hear of each screen by name', async () => {
  const device = renderApp();
  await press('Skip');
  await press('Settings', 'tab');
  expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
  expect(device.crashReports.screenShown).toHaveBeenLastCalledWith('Settings');
});
