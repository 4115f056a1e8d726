/** The keys of both stores. A data set is all of one person's data. See docs/storage.md. */
import chunk from 'lodash-es/chunk';

import type { KeyValueStorage, StoreName, Stores } from '../../types/device';

export const FORMAT_VERSION = 2;

/** In the order of writing: a session is in History before its checkpoint is cleared. */
export const STORE_NAMES = ['backedUp', 'phoneOnly'] as const;

export const FORMAT_KEY = 'format';
/** The id of the data set on show. */
export const CURRENT_SET_KEY = 'current';

export const pageKey = (setId: string, slice: string, page = ''): string =>
  `${setId}/${slice}/${page}`;

/** How many records each slice has in that store. It shows a page that is gone, or cut between lines. */
export const countsKey = (setId: string): string => pageKey(setId, 'counts');

export function parseKey(
  key: string
): { setId: string; slice: string; page: string } | null {
  const [setId, slice, ...page] = key.split('/');
  return page.length > 0 ? { setId, slice, page: page.join('/') } : null;
}

export type StoredKeys = Record<StoreName, string[]>;

export async function listKeys(stores: Stores): Promise<StoredKeys> {
  const [backedUp, phoneOnly] = await Promise.all(
    STORE_NAMES.map((name) => stores[name].getAllKeys())
  );
  return { backedUp, phoneOnly };
}

/** SQLite on older Android takes at most 999 values in one query. */
const KEYS_A_CALL = 900;

/** Rejects if a key that was listed has no value: that read has failed. */
export async function readAll(
  store: KeyValueStorage,
  keys: string[]
): Promise<Record<string, string>> {
  const batches = await Promise.all(
    chunk(keys, KEYS_A_CALL).map((batch) => store.getMany(batch))
  );
  const values = Object.assign({}, ...batches);
  if (keys.some((key) => typeof values[key] !== 'string')) {
    throw new Error('Storage listed a key and then had no value for it');
  }
  return values;
}

/** Atomic, up to 900 keys. Beyond that, the last entries are written last. */
export async function writeAll(
  store: KeyValueStorage,
  entries: Record<string, string>
): Promise<void> {
  for (const batch of chunk(Object.entries(entries), KEYS_A_CALL)) {
    await store.setMany(Object.fromEntries(batch));
  }
}

export async function removeAll(store: KeyValueStorage, keys: string[]): Promise<void> {
  for (const batch of chunk(keys, KEYS_A_CALL)) {
    await store.removeMany(batch);
  }
}
