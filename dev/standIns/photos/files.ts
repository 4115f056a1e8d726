/** The private photo folder, in IndexedDB. */
import { clear, createStore, del, entries, get, set, setMany } from 'idb-keyval';

import { removeTemporary, temporaryFiles } from './temporary';
import { NoSpaceError } from '../../../src/services/posture/photoLimits';
import type { PhotoFiles } from '../../../src/types/device';

const kept = createStore('lissom-photos', 'photos');
const aside = createStore('lissom-photos-aside', 'photos');

/** The object URLs of the kept photos that have been shown, by name. */
const opened = new Map<string, string>();

function close(name: string): void {
  URL.revokeObjectURL(opened.get(name) ?? '');
  opened.delete(name);
}

async function emptyFolder(): Promise<void> {
  await clear(kept);
  [...opened.keys()].forEach(close);
}

export const files: PhotoFiles = {
  async keep(photo, name) {
    const blob = temporaryFiles.get(photo.uri);
    if (!blob) {
      throw new Error('The temporary photo is missing');
    }
    await set(name, blob, kept).catch((error: DOMException) => {
      throw error.name === 'QuotaExceededError' ? new NoSpaceError() : error;
    });
  },
  async uriOf(name) {
    const blob = await get<Blob>(name, kept);
    if (!blob) {
      throw new Error('The photo is missing');
    }
    const uri = opened.get(name) ?? URL.createObjectURL(blob);
    opened.set(name, uri);
    return uri;
  },
  async remove(name) {
    await del(name, kept);
    close(name);
  },
  discard: async (photo) => removeTemporary(photo.uri),
  sweepTemporary: async () => [...temporaryFiles.keys()].forEach(removeTemporary),
  async gatherSetAside() {
    await setMany(await entries(aside), kept);
    await clear(aside);
  },
  async wipe() {
    await Promise.all([emptyFolder(), clear(aside), files.sweepTemporary()]);
  },
};
