/** A Device in memory, for Jest. Its calls are jest.fn() and its signals can be set. */
import { tzOffset } from '@date-fns/tz';

import { createTestPhotos } from './photos';
import { createSignal } from '../../src/services/signal';
import { createClock } from '../../src/services/time/clock';
import { controlsInMemory, createFakeStore } from '../standIns/billing';

export function createMemoryStorage(values = new Map()) {
  return {
    values,
    getMany: async (keys) =>
      Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    getAllKeys: async () => [...values.keys()],
    async setMany(entries) {
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    async removeMany(keys) {
      keys.forEach((key) => values.delete(key));
    },
  };
}

/** Follows Jest's timers, fake or real. */
export const createTestClock = (timeZone = 'UTC') =>
  createClock({
    now: () => Date.now(),
    monotonic: () => performance.now(),
    utcOffsetAt: (at) => tzOffset(timeZone, new Date(at)),
  });

export function createTestDevice({ clock = createTestClock(), ...overrides } = {}) {
  const storeControls = controlsInMemory();
  let token = null;
  return {
    clock,
    region: createSignal({ monthFirst: false, uses24HourClock: false, firstWeekday: 1 }),
    appActive: createSignal(true),
    online: createSignal(true),
    reducedMotion: createSignal(false),
    textScale: createSignal(1),
    backButton: { subscribe: jest.fn(() => jest.fn()) },
    screenReader: { on: createSignal(false), announce: jest.fn() },
    links: { openAppSettings: jest.fn(), openSubscriptions: jest.fn() },
    storage: { backedUp: createMemoryStorage(), phoneOnly: createMemoryStorage() },
    tokenStore: {
      read: async () => token,
      async write(value) {
        token = value;
      },
      async clear() {
        token = null;
      },
    },
    speech: { available: createSignal(true), speak: jest.fn(), stop: jest.fn() },
    chimes: { play: jest.fn() },
    haptics: { play: jest.fn() },
    keepAwake: jest.fn(),
    notifications: {
      replaceAll: jest.fn(async () => {}),
      clearDelivered: jest.fn(),
      arePunctual: jest.fn(async () => true),
      openAlarmSettings: jest.fn(),
      onTap: jest.fn(() => jest.fn()),
    },
    permissions: {
      check: jest.fn(async () => 'granted'),
      request: jest.fn(async () => 'granted'),
    },
    photos: createTestPhotos(),
    billing: createFakeStore(clock, storeControls),
    storeControls,
    crashReports: { screenShown: jest.fn(), report: jest.fn() },
    apiUrl: null,
    ...overrides,
  };
}
