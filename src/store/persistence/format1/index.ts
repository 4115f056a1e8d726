/**
 * Moves the first release's data into format 2. The old keys go only once all the new ones are
 * written, and no new key is written twice, so it is safe to cut off and run again.
 */
import omit from 'lodash-es/omit';

import type { Device, KeyValueStorage, Stores } from '../../../types/device';
import { createWriter } from '../createWriter';
import { makeCurrent } from '../dataSets';
import {
  CURRENT_SET_KEY,
  FORMAT_KEY,
  FORMAT_VERSION,
  pageKey,
  readAll,
  removeAll,
  type StoredKeys,
} from '../keys';
import { checkedKeys, emptyData } from '../loadData';
import { repair } from '../repair';
import { splitByOwner } from './owners';
import { readFormat1 } from './read';

/** "Start afresh" raised the number, and left the keys with lower ones alone. */
const generationOf = (key: string): number => Number(/^data(\d+):/.exec(key)?.[1] ?? 0);

export const hasFormat1 = async ({ phoneOnly }: Stores): Promise<boolean> =>
  (await phoneOnly.getAllKeys()).some(generationOf);

const sparing = (keys: string[], store: KeyValueStorage): KeyValueStorage => ({
  ...store,
  setMany: (entries) => store.setMany(omit(entries, keys)),
});

async function migrateGeneration(
  { storage }: Device,
  keys: StoredKeys,
  generation: number
): Promise<void> {
  const texts = await readAll(
    storage.phoneOnly,
    keys.phoneOnly.filter((key) => generationOf(key) === generation)
  );
  const { data, losses } = readFormat1(texts, generation);
  const stores = {
    backedUp: sparing(keys.backedUp, storage.backedUp),
    phoneOnly: sparing(keys.phoneOnly, storage.phoneOnly),
  };
  for (const [index, slices] of splitByOwner(data).entries()) {
    const empty = emptyData(`old${generation}-${index}`);
    const state = { ...empty.state, ...slices };
    Object.values(empty.due).forEach((due) => (due[FORMAT_KEY] = String(FORMAT_VERSION)));
    if (index === 0 && Object.keys(losses).length > 0) {
      // They may hold posture dots, so they stay in the phone-only store.
      for (const [key, text] of Object.entries(texts)) {
        empty.due.phoneOnly[pageKey(empty.setId, 'damaged', key)] = text;
      }
    }
    await createWriter(stores, empty)(repair(state, index === 0 ? losses : {}, false));
  }
}

export async function migrateFormat1(device: Device): Promise<void> {
  const { storage, photos } = device;
  const keys = await checkedKeys(storage);
  const generations = [...new Set(keys.phoneOnly.map(generationOf))]
    .filter(Boolean)
    .sort((a, b) => b - a);
  let hasCurrent = keys.backedUp.includes(CURRENT_SET_KEY);
  for (const generation of generations) {
    try {
      await migrateGeneration(device, keys, generation);
      if (!hasCurrent) {
        await makeCurrent(storage, `old${generation}-0`);
        hasCurrent = true;
      }
      await photos.files.gatherSetAside();
      await removeAll(
        storage.phoneOnly,
        keys.phoneOnly.filter((key) => generationOf(key) === generation)
      );
    } catch (error) {
      // Once there is data to show, the rest can wait for the next launch.
      if (!hasCurrent) {
        throw error;
      }
    }
  }
}
