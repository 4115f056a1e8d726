import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { Screen } from '../Screen';

const HEIGHT = 844;
const HOME_BAR = 34;
const KEYBOARD = 336;

test.each([
  ['under the status bar', { top: 0, inset: 47 }],
  ['under a warning', { top: 120, inset: 0 }],
])('a screen %s ends where the keyboard begins', async (_where, { top, inset }) => {
  render(
    <SafeAreaProvider initialMetrics={{ frame: { y: top } }}>
      <Screen />
    </SafeAreaProvider>
  );
  const content = screen
    .UNSAFE_getByType(SafeAreaView)
    .findByType(KeyboardAvoidingView)
    .findByType(View);
  const layout = { y: inset, height: HEIGHT - top - inset - HOME_BAR };

  await act(() => content.props.onLayout({ persist() {}, nativeEvent: { layout } }));
  await act(async () =>
    DeviceEventEmitter.emit('keyboardWillShow', {
      endCoordinates: { screenY: HEIGHT - KEYBOARD },
    })
  );
  expect(content.children[0]).toHaveStyle({ paddingBottom: KEYBOARD - HOME_BAR });
});
