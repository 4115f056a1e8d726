/** Movement Detail: what it says for each side, and when its demonstration moves. */
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen, within } from '@testing-library/react-native';

import { createTestDevice } from '../../../dev/testing/device';
import { press } from '../../../dev/testing/render';
import { wordsFor } from '../../catalog';
import { DeviceContext } from '../../hooks/device/useDevice';
import { MovementDetailScreen } from '../MovementDetailScreen';

const Stack = createNativeStackNavigator();

const wait = (seconds: number) =>
  act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

async function open(movementId: string, device = createTestDevice()) {
  render(
    <DeviceContext value={device}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen
            name="MovementDetail"
            component={MovementDetailScreen}
            initialParams={{ movementId }}
          />
        </Stack.Navigator>
      </NavigationContainer>
    </DeviceContext>
  );
  await wait(0);
  return device;
}

/** The number of the lit step on the first screen opened, even when another covers it. */
function litStep() {
  const [lit] = screen.root.findAll((node) => node.props['aria-current'] === 'step');
  return (
    lit && within(lit).getByText(/^\d$/, { includeHiddenElements: true }).props.children
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('shows the picture, steps, advice, areas and flags', async () => {
  await open('bridge');
  const { name, steps, feel, breath, slip, easier, caution, description } =
    wordsFor('bridge');
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  expect(screen.getByLabelText(description)).toBeOnTheScreen();
  for (const text of [...steps, feel, breath, slip, easier, caution.written]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  for (const tag of ['Hips, lower back', 'Floor', 'Strength']) {
    expect(screen.getByText(tag)).toBeOnTheScreen();
  }
  expect(screen.queryByRole('radio')).toBeNull();
});

it('words everything for the side she picks', async () => {
  await open('side-reach');
  expect(screen.getByText('Feel it along your left ribs.')).toBeOnTheScreen();

  await press('Right side', 'radio');
  expect(screen.getByText('Put your left hand on your hip.')).toBeOnTheScreen();
  expect(screen.getByText('Feel it along your right ribs.')).toBeOnTheScreen();
  expect(
    screen.getByLabelText(wordsFor('side-reach', { side: 'right' }).description)
  ).toBeOnTheScreen();
  expect(screen.queryByText(/Take care|Strength|Without the floor/)).toBeNull();
});

it('lights the steps in time, until she pauses it', async () => {
  await open('bridge');
  expect(litStep()).toBe(1);
  await wait(3);
  expect(litStep()).toBe(2);

  await press('Pause the demonstration');
  await wait(3);
  expect(litStep()).toBe(2);

  await press('Play the demonstration');
  await wait(3);
  expect(litStep()).toBe(3);
});

it('waits while the app is in the background', async () => {
  const { appActive } = await open('bridge');
  act(() => appActive.set(false));
  await wait(6);
  expect(litStep()).toBe(1);

  act(() => appActive.set(true));
  await wait(3);
  expect(litStep()).toBe(2);
});

it('opens the no-floor counterpart, and waits beneath it', async () => {
  await open('bridge');
  await press('Sit-to-stand, Without the floor');
  expect(screen.getByText('No floor')).toBeOnTheScreen();
  expect(screen.getByText(/a steady chair without wheels/)).toBeOnTheScreen();
  await wait(6);
  expect(litStep()).toBe(1);

  await press('Back');
  await wait(3);
  expect(screen.getByRole('heading', { name: 'Bridge' })).toBeOnTheScreen();
  expect(litStep()).toBe(2);
});

it('keeps still when the system asks for reduced motion', async () => {
  const device = createTestDevice();
  device.reducedMotion.set(true);
  await open('bridge', device);
  await wait(3);
  expect(litStep()).toBeUndefined();
  expect(screen.getByLabelText(wordsFor('bridge').description)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /demonstration/ })).toBeNull();
});
