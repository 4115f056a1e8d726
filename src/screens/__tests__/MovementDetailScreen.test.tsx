/** Movement Detail: what it says for each side, and when its demonstration moves. */
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen, within } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { createTestDevice } from '../../../dev/testing/device';
import { press } from '../../../dev/testing/render';
import { wordsFor } from '../../catalog';
import { DeviceContext } from '../../hooks/device/useDevice';
import { createAppStore } from '../../store';
import { careAnswered } from '../../store/slices/careSlice';
import { MovementDetailScreen } from '../MovementDetailScreen';

const Stack = createNativeStackNavigator();

const wait = (seconds: number) =>
  act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

async function open(
  movementId,
  { device = createTestDevice(), concerns = [], ...variant } = {}
) {
  const store = createAppStore(device);
  store.dispatch(careAnswered({ concerns, at: '2027-01-07T09:00:00Z' }));
  render(
    <DeviceContext value={device}>
      <Provider store={store}>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen
              name="MovementDetail"
              component={MovementDetailScreen}
              initialParams={{ movementId, ...variant }}
            />
          </Stack.Navigator>
        </NavigationContainer>
      </Provider>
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
  const { name, steps, feel, breath, slip, easier, description } = wordsFor('bridge');
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  expect(screen.getByLabelText(description)).toBeOnTheScreen();
  for (const text of [...steps, feel, breath, slip, easier]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  for (const tag of ['Hips, lower back', 'Floor', 'Strength']) {
    expect(screen.getByText(tag)).toBeOnTheScreen();
  }
  expect(screen.queryByRole('radio', { name: 'Left side' })).toBeNull();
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
  expect(screen.queryByText(/Strength|Without the floor/)).toBeNull();
});

function expectShown(id, variant) {
  const { steps, description } = wordsFor(id, variant);
  steps.forEach((step) => expect(screen.getByText(step)).toBeOnTheScreen());
  expect(screen.getByLabelText(description)).toBeOnTheScreen();
}

const chosen = (name) => screen.queryByRole('radio', { name, checked: true });
const textsMatching = (pattern) =>
  screen.getAllByText(pattern).map(({ props }) => props.children);

it('opens on the side, form and place that it is given, and switches form', async () => {
  const variant = { side: 'right', gentler: true, place: 'bed' };
  await open('lying-hamstring', variant);
  expect(chosen('Right side')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Gentler form' })).toBeChecked();
  expectShown('lying-hamstring', variant);
  expect(screen.getByText('In bed')).toBeOnTheScreen();
  expect(screen.queryByText(/floor/i)).toBeNull();

  await press('Gentler form', 'switch');
  expectShown('lying-hamstring', { ...variant, gentler: false });
});

it('does not ask for a chair without wheels at a desk', async () => {
  await open('seated-twist', { place: 'desk' });
  expect(screen.queryByText(/wheels/)).toBeNull();
});

it('gives every caution, hers first, and opens on the form that she needs', async () => {
  await open('bridge', { concerns: ['knees'] });
  expect(screen.getByRole('switch', { name: 'Gentler form' })).toBeChecked();
  expect(screen.getByText(/Skip if you are pregnant/)).toBeOnTheScreen();
  const names = /^(For you|Who should take care|Knees|Recent birth)$/;
  expect(textsMatching(names)).toEqual([
    'For you',
    'Knees',
    'Who should take care',
    'Recent birth',
  ]);
  for (const caution of Object.values(wordsFor('bridge', { gentler: true }).cautions)) {
    expect(screen.getByText(caution)).toBeOnTheScreen();
  }
});

it('tells her to skip one that she should avoid, and offers no counterpart to avoid', async () => {
  await open('childs-pose', { concerns: ['bones', 'wrists'] });
  expect(screen.getByText(/best skipped if you have osteoporosis/)).toBeOnTheScreen();
  expect(screen.queryByText(/Your routines use|Without the floor/)).toBeNull();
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
  await open('bridge', { device });
  await wait(3);
  expect(litStep()).toBeUndefined();
  expect(screen.getByLabelText(wordsFor('bridge').description)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /demonstration/ })).toBeNull();
});
