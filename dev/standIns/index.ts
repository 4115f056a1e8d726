/** The Device for a browser. */
import { note } from './activity';
import { backButton } from './backButton';
import { createFakeStore } from './billing';
import { BrowserDialog } from './BrowserDialog';
import { BrowserTimePicker } from './BrowserTimePicker';
import { createBrowserClock } from './clock';
import { chimes, haptics, keepAwake, speech } from './cues';
import { createNotifications } from './notifications';
import { photos } from './photos';
import { region } from './region';
import { storage, tokenStore } from './storage';
import { flip, switches, watch } from './switches';
import type { Device, Permissions } from '../../src/types/device';

/** Asking grants it, unless its switch says otherwise. */
const permissions: Permissions = {
  check: async (kind) => switches()[kind],
  async request(kind) {
    if (switches()[kind] === 'askable') {
      flip({ [kind]: 'granted' });
      if (kind === 'notifications') {
        void Notification.requestPermission();
      }
    }
    return switches()[kind];
  },
};

export function createBrowserDevice(): Device {
  const clock = createBrowserClock();
  const online = watch(
    () => navigator.onLine && !switches().offline,
    'online',
    'offline'
  );

  return {
    clock,
    region,
    online,
    appActive: watch(
      () => document.visibilityState === 'visible' && !switches().background,
      'visibilitychange'
    ),
    reducedMotion: watch(() => matchMedia('(prefers-reduced-motion)').matches, 'focus'),
    textScale: watch(() => switches().textScale),
    backButton,
    screenReader: {
      on: watch(() => switches().screenReader),
      announce: (text) => note('announcement', text),
    },
    links: {
      openAppSettings: () => note('link', 'app settings'),
      openSubscriptions: () => note('link', 'subscriptions'),
    },
    storage,
    tokenStore,
    speech,
    chimes,
    haptics,
    keepAwake,
    notifications: createNotifications(clock),
    permissions,
    photos,
    billing: createFakeStore(clock, {
      read: () => (online.get() ? switches() : { ...switches(), store: 'fail' }),
      write: flip,
      onSubscriptionChange: watch(() => switches().subscription).subscribe,
    }),
    crashReports: {
      screenShown(routeName) {
        document.title = `Lissom · ${routeName}`;
      },
      report: (error) => note('crash', String(error)),
    },
    apiUrl: `${location.origin}/api`,
    TimePicker: BrowserTimePicker,
    ConfirmDialog: BrowserDialog,
  };
}
