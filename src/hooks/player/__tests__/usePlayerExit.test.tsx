import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { View } from 'react-native';
import { Provider } from 'react-redux';

import { hold, play } from '../../../services/player/__tests__/fixtures';
import { DeviceContext } from '../../device/useDevice';
import { PlayerContext } from '../usePlayer';
import { usePlayerExit } from '../usePlayerExit';

const Stack = createNativeStackNavigator();

function Playing() {
  usePlayerExit();
  return null;
}

test('the back button is left to a screen that covers the Player', () => {
  const { device, store, player, detach } = play([hold(30)]);
  detach();
  const handlers = new Set();
  device.backButton.subscribe.mockImplementation((handler) => {
    handlers.add(handler);
    return () => handlers.delete(handler);
  });
  const navigation = createNavigationContainerRef();
  render(
    <DeviceContext value={device}>
      <Provider store={store}>
        <PlayerContext value={player}>
          <NavigationContainer ref={navigation}>
            <Stack.Navigator>
              <Stack.Screen name="Player" component={Playing} />
              <Stack.Screen name="Cover" component={View} />
            </Stack.Navigator>
          </NavigationContainer>
        </PlayerContext>
      </Provider>
    </DeviceContext>
  );
  expect(handlers.size).toBe(1);
  act(() => navigation.navigate('Cover'));
  expect(handlers.size).toBe(0);
  act(() => navigation.goBack());
  expect(handlers.size).toBe(1);
});
