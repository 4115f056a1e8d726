/**
 * The phone entry for development: the real device, with the fake store and the API of
 * `npm run dev`. See docs/phones.md.
 */
import '../src/device/runtime';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { name } from '../app.json';
import { App } from '../src/App';
import { device as phone } from '../src/device';
import { createFakeStore } from './standIns/billing';
import { listenForNotificationTaps } from '../src/device/notifications';
import type { Device } from '../src/types/device';

const device: Device = {
  ...phone,
  billing: createFakeStore(phone.clock),
  apiUrl: phone.apiUrl ?? 'http://127.0.0.1:3000/api',
};

listenForNotificationTaps();
AppRegistry.registerComponent(name, () => () => createElement(App, { device }));
