import { fireEvent, screen } from '@testing-library/react-native';

import { press, renderApp } from '../../../dev/testing/render';

test('the iOS edge swipe acts as "End"', async () => {
  const device = renderApp();
  await press('Skip');
  await press('Start');
  // What react-native-screens sends when it has held a swipe back.
  const swipe = async () =>
    fireEvent(await screen.findByRole('timer'), 'nativeDismissCancelled', {
      nativeEvent: { dismissCount: 1 },
    });

  await swipe();
  expect(await screen.findByText('End this session?')).toBeOnTheScreen();
  await press('Keep going');
  expect(device.keepAwake.mock.calls).toEqual([[true], [false], [true]]);

  await swipe();
  await press('End session');
  expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
  expect(screen.queryByRole('timer')).toBeNull();
  expect(device.keepAwake).toHaveBeenLastCalledWith(false);
});
