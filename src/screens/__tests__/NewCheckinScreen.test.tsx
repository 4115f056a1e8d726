import { act, screen, waitFor } from '@testing-library/react-native';

import { createTestDevice } from '../../../dev/testing/device';
import { press, renderApp } from '../../../dev/testing/render';
import { NoSpaceError } from '../../services/posture/photoLimits';

async function pressEach(...names) {
  for (const name of names) {
    await press(name);
  }
}

async function begin(device = createTestDevice()) {
  renderApp(device);
  await press('Skip');
  await press('Posture', 'tab');
  await pressEach('New check-in', 'I’m ready');
  return device;
}

const LIBRARY = 'Choose from library';

test('abandoning a check-in leaves no photo behind, a retaken one included', async () => {
  const { photos } = await begin();
  await pressEach(LIBRARY, 'Next', 'Retake', LIBRARY, 'Close');
  expect(photos.temporary.size).toBe(2);
  await press('Leave');
  await waitFor(() => expect(photos.temporary.size).toBe(0));
  expect(photos.kept.size).toBe(0);
});

test('moving only a shoulder dot brings a question about the hips', async () => {
  await begin();
  await pressEach(LIBRARY, 'Next', 'Nudge down', 'Confirm');
  expect(await screen.findByText('Are the hip dots in place?')).toBeOnTheScreen();
});

test('the screen stays on for as long as the viewfinder shows', async () => {
  const { keepAwake } = await begin();
  await waitFor(() => expect(keepAwake).toHaveBeenLastCalledWith(true));
  await pressEach(LIBRARY, 'Next');
  expect(keepAwake).toHaveBeenLastCalledWith(false);
});

test('a full phone gets a message, and the same check-in saves once there is room', async () => {
  const { photos } = await begin();
  jest.spyOn(photos.files, 'keep').mockRejectedValueOnce(new NoSpaceError());
  await pressEach(
    LIBRARY,
    'Next',
    'Confirm',
    'They are',
    LIBRARY,
    'Left',
    'Confirm',
    'They are',
    'Save check-in'
  );
  expect(await screen.findByRole('alert')).toHaveTextContent(/out of space/);

  await press('Save check-in');
  await waitFor(() => expect(photos.temporary.size).toBe(0));
  expect(photos.kept.size).toBe(2);
});

test('after a no, the camera appears once she has allowed it in settings', async () => {
  const device = createTestDevice();
  // This is how Android answers a first refusal.
  device.permissions.check.mockResolvedValue('askable');
  device.permissions.request.mockResolvedValue('askable');
  await begin(device);
  expect(await screen.findByText(/Camera access is off/)).toBeOnTheScreen();

  act(() => device.appActive.set(false));
  device.permissions.check.mockResolvedValue('granted');
  await act(async () => device.appActive.set(true));
  expect(screen.getByRole('button', { name: 'Start 10 s timer' })).toBeOnTheScreen();
  expect(device.permissions.request).toHaveBeenCalledTimes(1);
});

test('nothing is swept until her data has loaded, and no kept photo because it is empty', async () => {
  const device = createTestDevice();
  const { kept, temporary } = device.photos;
  kept.add('stray.jpg');
  await device.photos.pick();
  const reads = jest
    .spyOn(device.storage.phoneOnly, 'getMany')
    .mockRejectedValue(new Error('I/O'));
  renderApp(device);
  await screen.findByRole('button', { name: 'Try again' });
  expect(kept.size + temporary.size).toBe(2);

  reads.mockRestore();
  await pressEach('Try again', 'Skip');
  await waitFor(() => expect(temporary.size).toBe(0));
  expect(kept.size).toBe(1);
});
