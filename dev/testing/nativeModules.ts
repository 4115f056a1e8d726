/**
 * Mocks of a phone's native modules, replying as their sources do. The libraries' own
 * JavaScript, with its checks, runs on top of them.
 */
const resolving = (value?) => jest.fn(async () => value);
const emitter = () => ({ addListener: jest.fn(), removeListeners: jest.fn() });

function asyncStorage() {
  const rows = new Map();
  return {
    rows,
    getKeys: jest.fn(async () => [...rows.keys()]),
    getValues: jest.fn(async (_db, keys) =>
      keys.map((key) => ({ key, value: rows.get(key) ?? null }))
    ),
    setValues: jest.fn(async (_db, entries) =>
      entries.forEach(({ key, value }) => rows.set(key, value))
    ),
    removeValues: jest.fn(async (_db, keys) => keys.forEach((key) => rows.delete(key))),
  };
}

function keychain() {
  const entries = new Map();
  return {
    getGenericPasswordForOptions: jest.fn(
      async ({ service }) => entries.get(service) ?? false
    ),
    setGenericPasswordForOptions: jest.fn(async ({ service }, username, password) => {
      entries.set(service, { service, username, password });
      return { service };
    }),
    resetGenericPasswordForOptions: jest.fn(async ({ service }) =>
      entries.delete(service)
    ),
  };
}

function notifee() {
  const pending = new Map();
  const cancel = jest.fn(async (ids) => ids.forEach((id) => pending.delete(id)));
  return {
    ...emitter(),
    pending,
    ANDROID_API_LEVEL: 35,
    createChannel: resolving(),
    createTriggerNotification: jest.fn(async (notification, trigger) => {
      pending.set(notification.id, { notification, trigger });
    }),
    getTriggerNotificationIds: jest.fn(async () => [...pending.keys()]),
    cancelTriggerNotificationsWithIds: cancel,
    cancelAllNotificationsWithIds: cancel,
    cancelDisplayedNotifications: resolving(),
    getInitialNotification: resolving(null),
    getNotificationSettings: resolving({ authorizationStatus: 1, android: { alarm: 1 } }),
    openAlarmPermissionSettings: resolving(),
  };
}

const createModules = () => ({
  LissomSystem: {
    utcOffsetAt: jest.fn(() => 0),
    dayAndMonthPattern: jest.fn(() => 'd MMMM'),
    firstWeekday: jest.fn(() => 1),
    lowerMusic: jest.fn(),
  },
  RNLocalize: { uses24HourClock: jest.fn(() => true), getCountry: jest.fn(() => 'GB') },
  LissomBilling: {
    getProducts: resolving([]),
    purchase: resolving('cancelled'),
    getSubscriptions: resolving([]),
    restore: resolving([]),
    onChange: jest.fn(() => ({ remove: jest.fn() })),
  },
  NotifeeApiModule: notifee(),
  RNAsyncStorage: asyncStorage(),
  RNKeychainManager: keychain(),
  RNCNetInfo: {
    ...emitter(),
    configure: jest.fn(),
    getCurrentState: resolving({ type: 'wifi', isConnected: true }),
  },
  RNHapticFeedback: { trigger: jest.fn() },
  RNPermissions: {
    check: resolving('denied'),
    request: resolving('granted'),
    checkNotifications: resolving({ status: 'denied', settings: {} }),
    requestNotifications: resolving({ status: 'granted', settings: {} }),
  },
  RNSound: {
    ...emitter(),
    getDirectories: () => ({ MainBundlePath: '/Lissom.app' }),
    prepare: jest.fn(),
    setVolume: jest.fn(),
    play: jest.fn(),
    release: jest.fn(),
  },
  RNSpeech: {
    getConstants: jest.fn(() => ({})),
    configure: jest.fn(),
    getAvailableVoices: resolving([{ identifier: 'british', language: 'en-GB' }]),
    onError: jest.fn(),
    isSpeaking: resolving(false),
    speak: resolving('utterance'),
    stop: resolving(),
  },
  ReactNativeKCKeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
  ReactNativeFs: {
    ...emitter(),
    getConstants: () => ({
      DocumentDirectoryPath: '/files',
      TemporaryDirectoryPath: '/cache',
    }),
    exists: resolving(false),
    readDir: resolving([]),
  },
});

/** Calls every listener that one of React Native's own mocks was given for an event. */
export function fire(source, event, value) {
  source.addEventListener.mock.calls
    .filter(([name]) => name === event)
    .forEach(([, listener]) => listener(value));
}

export function installNativeModules(os = 'ios') {
  const { AppState, NativeModules, Platform } = require('react-native');
  Platform.OS = os;
  AppState.currentState = 'active';
  return Object.assign(NativeModules, createModules());
}

/** As at a launch: whatever is required next is loaded anew. */
export function freshNativeModules(os = 'ios') {
  jest.resetModules();
  return installNativeModules(os);
}
