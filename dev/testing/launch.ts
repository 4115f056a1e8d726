/** Opens the persisted store in Jest, as a launch of the app does. */
import mapValues from 'lodash-es/mapValues';

import { createMemoryStorage, createTestDevice } from './device';
import { saveNow } from '../../src/store/persistence/saveNow';
import { createStorageManager } from '../../src/store/persistence/storageManager';

const managers = [];
afterEach(() => Promise.all(managers.splice(0).map((storage) => storage.close())));

/** A copy of what both stores hold now. */
export const diskOf = ({ storage }) =>
  mapValues(storage, ({ values }) => new Map(values));

/** All of one store's keys and values, to search in. */
export const textOf = (values) => [...values].flat().join('\n');

/** A device whose `moments` are its disk as a kill after each write would leave it. */
export function deviceWith({ backedUp = [], phoneOnly = [] } = {}, overrides = {}) {
  const storage = mapValues({ backedUp, phoneOnly }, (values) =>
    createMemoryStorage(new Map(values))
  );
  const moments = [];
  for (const store of Object.values(storage)) {
    for (const name of ['setMany', 'removeMany']) {
      const write = store[name];
      store[name] = (...args) => {
        const written = write(...args);
        moments.push(diskOf({ storage }));
        return written;
      };
    }
  }
  return createTestDevice({ storage, moments, ...overrides });
}

export function appOn(device) {
  const storage = createStorageManager(device);
  managers.push(storage);
  const opened = () => storage.phase.get().opened;
  return {
    storage,
    opened,
    trouble: () => storage.phase.get().trouble,
    state: () => opened().store.getState(),
    save(...actions) {
      actions.forEach((action) => opened().store.dispatch(action));
      return opened().store.dispatch(saveNow());
    },
  };
}

export async function launch(device) {
  const app = appOn(device);
  await app.storage.open();
  return app;
}

/** What the next launch would find on this disk. */
export const stateIn = async (disk) => (await launch(deviceWith(disk))).state();
