/** Mocks for the libraries that draw with native code. */
import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
jest.mock('expo-image', () => ({ Image: require('react-native').Image }));

// A screen's code is compiled while a test waits for it to open.
configure({ asyncUtilTimeout: 30_000 });
