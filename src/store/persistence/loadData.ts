/** Reads all that can be read of one data set. It never writes, and rejects when a read fails. */
import mapValues from 'lodash-es/mapValues';
import { v4 as uuid } from 'uuid';

import { currentSetId } from './dataSets';
import { decodePage } from './encoding';
import {
  FORMAT_KEY,
  FORMAT_VERSION,
  listKeys,
  pageKey,
  parseKey,
  readAll,
  STORE_NAMES,
  type StoredKeys,
} from './keys';
import { repair, type Losses } from './repair';
import { SLICE_NAMES, SLICES, type SliceName } from './slices';
import type { StoreName, Stores } from '../../types/device';
import { rootReducer } from '../rootReducer';
import type { RootState } from '../types';

export class NewerDataError extends Error {}

/** By page: the records that storage is known to hold, or null if the page must be written again. */
export type StoredPages = Map<string, unknown[] | null>;

export interface LoadedData {
  setId: string;
  state: RootState;
  /** The slices that storage holds exactly. */
  stored: Partial<RootState>;
  pages: Record<SliceName, StoredPages>;
  /** What the first save must write as well: the format, and damaged lines. */
  due: Record<StoreName, Record<string, string>>;
}

export function emptyData(setId: string): LoadedData {
  const state = rootReducer(undefined, { type: 'storage/defaults' });
  return {
    setId,
    state,
    stored: { ...state },
    pages: Object.fromEntries(
      SLICE_NAMES.map((name) => [name, new Map()])
    ) as LoadedData['pages'],
    due: { backedUp: {}, phoneOnly: {} },
  };
}

/** Lists the keys, once it is sure that this version may use them. */
export async function checkedKeys(stores: Stores): Promise<StoredKeys> {
  const [keys, ...formats] = await Promise.all([
    listKeys(stores),
    ...STORE_NAMES.map(
      async (name) => (await stores[name].getMany([FORMAT_KEY]))[FORMAT_KEY]
    ),
  ]);
  if (formats.some((format) => Number(format) > FORMAT_VERSION)) {
    throw new NewerDataError('Stored data has a newer format');
  }
  if (
    STORE_NAMES.some((name, index) => formats[index] !== null && keys[name].length === 0)
  ) {
    throw new Error('Storage has values but listed no keys');
  }
  return keys;
}

/** By default, the data set on show. */
export async function loadData(stores: Stores, wantedId?: string): Promise<LoadedData> {
  const keys = await checkedKeys(stores);
  const data = emptyData(wantedId ?? (await currentSetId(stores, keys)));
  const { setId, stored, pages, due } = data;
  const losses: Losses = {};
  const read = mapValues(pages, (): unknown[] => []);

  async function readStore(store: StoreName): Promise<void> {
    const found = keys[store].flatMap((key) => {
      const place = parseKey(key);
      const slice = place?.slice as SliceName;
      return place?.setId === setId && SLICES[slice]?.store === store
        ? { key, slice, page: place.page }
        : [];
    });
    const texts = await readAll(
      stores[store],
      found.map(({ key }) => key)
    );
    for (const { key, slice, page } of found) {
      const { records, intact, unread, lost } = decodePage(
        texts[key],
        SLICES[slice].isRecord
      );
      pages[slice].set(page, intact ? records : null);
      read[slice].push(...records);
      if (!intact) {
        due[store][pageKey(setId, 'damaged', `${slice}/${uuid()}`)] = unread;
        losses[slice] = (losses[slice] ?? 0) + lost;
      }
    }
    if (!keys[store].includes(FORMAT_KEY)) {
      due[store][FORMAT_KEY] = String(FORMAT_VERSION);
    }
  }
  await Promise.all(STORE_NAMES.map(readStore));

  for (const name of SLICE_NAMES.filter((slice) => read[slice].length > 0)) {
    // Frozen, so that Immer does not walk through it.
    Object.assign(stored, { [name]: Object.freeze(SLICES[name].join(read[name])) });
  }
  const restored = stored.profile !== null && keys.phoneOnly.length === 0;
  const state = repair({ ...data.state, ...stored }, losses, restored);
  Object.keys(losses).forEach((name) => delete stored[name as SliceName]);
  return { ...data, state };
}
