/** The phone entry: hands the real device to the app. */
import './src/device/runtime';
import { AppRegistry } from 'react-native';

import { name } from './app.json';
import { App } from './src/App';
import { device } from './src/device';
import { listenForNotificationTaps } from './src/device/notifications';

listenForNotificationTaps();
AppRegistry.registerComponent(name, () => () => <App device={device} />);
