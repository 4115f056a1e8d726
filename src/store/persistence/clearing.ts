/**
 * The two ways of emptying the app. Each first leaves a note in storage and removes it
 * last, so that one which was interrupted is finished at the next launch.
 */
import { EMPTY_ROOT, findShelf, keyOf } from './format';
import type { Device } from '../../types/device';
import { discardToken } from '../sync/account';

const NOTE_KEY = 'clearing';

async function wipe({ storage, photos }: Device): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => key !== NOTE_KEY);
  await Promise.all(keys.map((key) => storage.removeItem(key)));
  await photos.files.wipe();
}

/** Reads and copies no value, so it works whatever is wrong with them. */
async function setAside({ storage, photos }: Device): Promise<void> {
  await photos.files.setAside();
  const shelf = await findShelf(storage);
  await storage.setItem(keyOf(shelf.number + 1, 'root'), EMPTY_ROOT);
}

const WAYS = { wipe, setAside };
export type Clearing = keyof typeof WAYS;

/** No store may be open. */
export async function clearData(device: Device, way: Clearing): Promise<void> {
  const { storage, notifications, crashReports } = device;
  const report = (error: unknown): void => crashReports.report(error);
  // A disk too full for the note must not stop her from deleting.
  await storage.setItem(NOTE_KEY, way).catch(way === 'wipe' ? report : undefined);
  await discardToken(device);
  await WAYS[way](device);
  await notifications.replaceAll([]);
  await storage.removeItem(NOTE_KEY);
}

export async function unfinishedClearing({ storage }: Device): Promise<Clearing | null> {
  const note = await storage.getItem(NOTE_KEY);
  return note === 'wipe' || note === 'setAside' ? note : null;
}
