import { act, fireEvent, screen } from '@testing-library/react-native';

import { planOf } from '../../../dev/samplePlan';
import { openWithSession } from '../../../dev/testing/playerApp';
import { press, renderApp } from '../../../dev/testing/render';
import { builtinRoutines, movements, wordsFor } from '../../catalog';
import { hold, item } from '../../services/player/__tests__/fixtures';
import { preferencesChanged } from '../../store/slices/preferencesSlice';
import { leaveOut } from '../../store/thunks/adjustments';
import { palettes } from '../../theme';

const control = (name, role = 'button') => screen.queryByRole(role, { name });

async function openPlayer(plan, ...actions) {
  const app = await openWithSession(plan, ...actions);
  await press('Resume');
  await screen.findByRole('timer');
  return app;
}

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

test('"Easier" changes the steps without a pause, and is remembered', async () => {
  const { stored } = await openPlayer(planOf([item('seated-twist')]));
  await press('Easier', 'switch');
  const [step] = wordsFor('seated-twist', { gentler: true }).steps;
  expect(await screen.findByText(step)).toBeOnTheScreen();
  expect(control('Easier', 'switch')).toBeChecked();
  expect(control('Pause')).toBeOnTheScreen();
  expect((await stored()).adjustments.gentler).toEqual({ 'seated-twist': true });
});

test('the session waits while she says what to go easy on, and then honours it', async () => {
  const { device } = await openPlayer(planOf([item('seated-twist')]));
  await press('Anything to go easy on?');
  expect(device.keepAwake).toHaveBeenLastCalledWith(false);
  await press(/^Osteoporosis/, 'checkbox');
  await press('Got it');
  await press('Done');
  expect(
    await screen.findByText(wordsFor('seated-twist').cautions.bones)
  ).toBeOnTheScreen();
  expect(control('Easier', 'switch')).toBeDisabled();
  expect(control('Anything to go easy on?')).toBeNull();
  expect(device.keepAwake).toHaveBeenLastCalledWith(true);
});

test('the far view is remembered, and pauses and resumes', async () => {
  const { stored, pass } = await openPlayer(planOf([item('ear-to-shoulder')]));
  await press('Start now');
  await press('Far view');
  await pass(10);
  expect(screen.getByText(wordsFor('ear-to-shoulder').steps.at(-2))).toBeOnTheScreen();
  expect(screen.getByText('Left')).toBeOnTheScreen();
  expect(control('18 seconds left', 'timer')).toBeOnTheScreen();
  await press('Pause');
  expect(await screen.findByText('Paused')).toBeOnTheScreen();
  expect(control('Resume')).toBeOnTheScreen();
  expect((await stored()).preferences.farView).toBe(true);
});

test('paused after the last rep, the "Done" that she is asked to tap is there', async () => {
  const { pass } = await openPlayer(
    planOf([item('chin-tuck', { target: 1 })]),
    preferencesChanged({ waitAfterReps: true })
  );
  await pass(30);
  await press('Pause');
  expect(screen.getByText('Tap Done when you’re ready.')).toBeOnTheScreen();
  await press('Done');
  expect(await screen.findByText('Nicely done')).toBeOnTheScreen();
});

test('a reminder’s tap that comes two seconds late is ignored, and a later one opens Today', async () => {
  const { device, pass } = await openPlayer(planOf([hold(60)]));
  const tapReminder = () =>
    act(async () => device.notifications.onTap.mock.lastCall[0]());
  await pass(2);
  await tapReminder();
  expect(control('Pause')).toBeOnTheScreen();
  await pass(20);
  await tapReminder();
  expect(await screen.findByText('Pick up where you left off')).toBeOnTheScreen();
});

test.each(['comes back', 'launches the app'])(
  'a session in bed saves itself, and Finish waits until she %s',
  async (visit) => {
    const { device, pass, stored } = await openPlayer(
      planOf([item('bridge')], { place: 'bed' })
    );
    await pass(90);
    expect(screen.getByText('Saved. No need to move.')).toBeOnTheScreen();
    expect(screen.queryByText('Nicely done')).toBeNull();
    expect(device.keepAwake).toHaveBeenLastCalledWith(false);
    expect((await stored()).sessions).toMatchObject([{ status: 'completed' }]);

    if (visit === 'comes back') {
      await act(async () => [false, true].forEach(device.appActive.set));
    } else {
      screen.unmount();
      renderApp(device);
    }
    expect(await screen.findByText('Nicely done')).toBeOnTheScreen();
    expect((await stored()).preferences.finishWaiting).toBeNull();
  }
);

test('in bed, the question before ending is as dim as the Player', async () => {
  await openPlayer(planOf([item('bridge')], { place: 'bed' }));
  await press('End');
  expect(await screen.findByText('End this session?')).toHaveStyle({
    color: palettes.night.text,
  });
  await press('End session');
  expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

describe('a session that cannot be resumed says why', () => {
  test('when it has become locked', async () => {
    const { id } = builtinRoutines.find(({ premium }) => premium);
    await openWithSession({
      ...planOf([hold(30)]),
      origin: { kind: 'builtin', routineId: id },
    });
    expect(await screen.findByText(/needs Premium to go on/)).toBeOnTheScreen();
    expect(control('Resume')).toBeNull();
  });

  test('when nothing of it is left, and she can end it', async () => {
    const { stored } = await openWithSession(
      planOf([hold(30)]),
      ...movements.map(({ id }) => leaveOut(id))
    );
    expect(await screen.findByText(/None of its movements fits/)).toBeOnTheScreen();
    await press('End session');
    expect((await stored()).checkpoint).toBeNull();
  });
});
