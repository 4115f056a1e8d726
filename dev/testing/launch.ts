/** Opens the persisted store in Jest, as a launch of the app does. */
import { createMemoryStorage, createTestDevice } from './device';
import { createKeeper } from '../../src/store/persistence/createKeeper';
import { saveNow } from '../../src/store/persistence/saveNow';

const keepers = [];
afterEach(() => Promise.all(keepers.splice(0).map((keeper) => keeper.close())));

/** A device whose `moments` are its storage as a kill after each write would leave it. */
export function deviceWith(values = new Map()) {
  const storage = createMemoryStorage(new Map(values));
  const moments = [];
  for (const name of ['setItem', 'removeItem']) {
    const write = storage[name];
    storage[name] = (...args) => {
      const written = write(...args);
      moments.push(new Map(storage.values));
      return written;
    };
  }
  return createTestDevice({ storage, moments });
}

export function appOn(device) {
  const keeper = createKeeper(device);
  keepers.push(keeper);
  const opened = () => keeper.phase.get().opened;
  return {
    keeper,
    opened,
    trouble: () => keeper.phase.get().trouble,
    state: () => opened().store.getState(),
    save(...actions) {
      actions.forEach((action) => opened().store.dispatch(action));
      return opened().store.dispatch(saveNow());
    },
  };
}

export async function launch(device) {
  const app = appOn(device);
  await app.keeper.open();
  return app;
}

/** What the next launch would find in these values. */
export const stateIn = async (values) => (await launch(deviceWith(values))).state();
