import { act, render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry, AppState } from 'react-native';

import { fire, installNativeModules } from '../../../dev/testing/nativeModules';
import { press } from '../../../dev/testing/render';

jest.mock('../settings', () => ({ settings: { apiUrl: null, sentryDsn: null } }));
jest.useFakeTimers({ now: new Date('2027-01-07T09:00:00Z') });

const native = installNativeModules();
const { activate, deactivate } = native.ReactNativeKCKeepAwake;

let monotonic = 0;
jest.spyOn(performance, 'now').mockImplementation(() => monotonic);

/** Lets time pass for the Player without drawing every frame of it. */
async function pass(seconds) {
  monotonic += seconds * 1000;
  await act(() => jest.advanceTimersByTimeAsync(100));
}

function boot() {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../../index');
  return new Map(register.mock.calls).get('Lissom')();
}

test('index.js starts on the real adapters, and she plays a routine to its end', async () => {
  const Root = boot();
  render(<Root />);
  await press('Skip');
  await screen.findByRole('button', { name: 'Start' });
  expect(native.RNSpeech.getConstants).not.toHaveBeenCalled();

  await press('Start');
  await waitFor(() => expect(activate).toHaveBeenCalled());
  await pass(1);
  expect(native.RNSpeech.speak).toHaveBeenCalled();

  act(() => fire(AppState, 'change', 'inactive'));
  expect(deactivate).toHaveBeenCalled();
  expect(native.RNSpeech.stop).toHaveBeenCalled();
  await act(async () => fire(AppState, 'change', 'active'));
  await press('Resume');

  for (let minute = 0; minute < 40 && !screen.queryByText('Nicely done'); minute++) {
    await pass(60);
    if (screen.queryByText('Done')) {
      await press('Done');
    }
  }
  expect(screen.getByText('Nicely done')).toBeOnTheScreen();
  expect(native.RNHapticFeedback.trigger.mock.lastCall[0]).toBe('notificationSuccess');

  // Opened again, the app has only what it wrote to the phone.
  await pass(1);
  screen.unmount();
  render(<Root />);
  await press('History', 'tab');
  expect(await screen.findByRole('button', { name: /Completed/ })).toBeOnTheScreen();
}, 180_000);
