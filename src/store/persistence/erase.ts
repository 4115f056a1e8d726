/** "Delete all data". It leaves a note until it is done, so that the next launch finishes an interrupted one. */
import { removeAll } from './keys';
import type { Device, KeyValueStorage } from '../../types/device';
import { discardToken } from '../sync/account';

// The first release left the same note.
const NOTE_KEY = 'clearing';
const NOTE = 'wipe';

const emptyStore = async (store: KeyValueStorage): Promise<void> =>
  removeAll(
    store,
    (await store.getAllKeys()).filter((key) => key !== NOTE_KEY)
  );

/** One that the phone will not cancel is no reason to keep her out of the app. */
export function cancelReminders({ notifications, crashReports }: Device): void {
  notifications.replaceAll([]).catch((error) => crashReports.report(error));
}

/** No store may be open. A step that fails holds up no other. */
export async function eraseEverything(device: Device): Promise<void> {
  const stores = Object.values(device.storage);
  // A disk too full for the note must not stop her from deleting.
  const leaveNote = (): Promise<unknown> =>
    Promise.allSettled(stores.map((store) => store.setMany({ [NOTE_KEY]: NOTE })));

  await leaveNote();
  cancelReminders(device);
  await discardToken(device);
  const steps = await Promise.allSettled([
    device.photos.files.wipe(),
    ...stores.map(emptyStore),
  ]);
  if (steps.some(({ status }) => status === 'rejected')) {
    // What did go may have made room for it.
    await leaveNote();
    throw new Error('Some data could not be erased');
  }
  await Promise.all(stores.map((store) => store.removeMany([NOTE_KEY])));
}

export async function isEraseUnfinished({ storage }: Device): Promise<boolean> {
  const notes = await Promise.all(
    Object.values(storage).map((store) => store.getMany([NOTE_KEY]))
  );
  return notes.some((note) => note[NOTE_KEY] === NOTE);
}
