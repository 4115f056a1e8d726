/** Reads all that can be read of one data set. It never writes, and rejects when a read fails. */
import mapValues from 'lodash-es/mapValues';
import { v4 as uuid } from 'uuid';
import * as z from 'zod/mini';

import { currentSetId } from './dataSets';
import { decodePage, parseJson } from './encoding';
import {
  countsKey,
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

const countsSchema = z.catch(z.record(z.string(), z.number()), {});

export interface LoadedData {
  setId: string;
  /** Neither store has any of it yet. */
  isNew: boolean;
  state: RootState;
  /** The slices that storage holds exactly. */
  stored: Partial<RootState>;
  pages: Record<SliceName, StoredPages>;
  counts: Record<StoreName, Partial<Record<SliceName, number>>>;
  /** What the first save must write as well: the format, and damaged lines. */
  due: Record<StoreName, Record<string, string>>;
}

export function emptyData(setId: string): LoadedData {
  const state = rootReducer(undefined, { type: 'storage/defaults' });
  return {
    setId,
    isNew: true,
    state,
    stored: { ...state },
    pages: Object.fromEntries(
      SLICE_NAMES.map((name) => [name, new Map()])
    ) as LoadedData['pages'],
    counts: { backedUp: {}, phoneOnly: {} },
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
  const { setId, stored, pages, counts, due } = data;
  const hers = mapValues(keys, (all) =>
    all.filter((key) => parseKey(key)?.setId === setId)
  );
  const losses: Losses = {};

  function readSlice(
    slice: SliceName,
    texts: Record<string, string>,
    expected = 0
  ): void {
    const { store, isRecord, join } = SLICES[slice];
    const read: unknown[] = [];
    let unreadLines = 0;
    for (const [page, text] of Object.entries(texts)) {
      const { records, unread } = decodePage(text, isRecord);
      pages[slice].set(page, unread.length === 0 ? records : null);
      read.push(...records);
      unreadLines += unread.length;
      if (unread.length > 0) {
        due[store][pageKey(setId, 'damaged', `${slice}/${uuid()}`)] = unread.join('\n');
      }
    }
    if (read.length > 0) {
      counts[store][slice] = read.length;
      // Frozen, so that Immer does not walk through it.
      Object.assign(stored, { [slice]: Object.freeze(join(read)) });
    }
    const lost = Math.max(unreadLines, expected - read.length);
    if (lost > 0) {
      losses[slice] = lost;
    }
  }

  async function readStore(store: StoreName): Promise<void> {
    const texts = await readAll(
      stores[store],
      hers[store].filter((key) => parseKey(key)?.slice !== 'damaged')
    );
    const bySlice: Record<string, Record<string, string>> = {};
    for (const [key, text] of Object.entries(texts)) {
      const { slice, page } = parseKey(key)!;
      (bySlice[slice] ??= {})[page] = text;
    }
    const expected = countsSchema.parse(parseJson(texts[countsKey(setId)]));
    for (const slice of SLICE_NAMES.filter((name) => SLICES[name].store === store)) {
      readSlice(slice, bySlice[slice] ?? {}, expected[slice]);
    }
    if (!keys[store].includes(FORMAT_KEY)) {
      due[store][FORMAT_KEY] = String(FORMAT_VERSION);
    }
  }
  await Promise.all(STORE_NAMES.map(readStore));

  const restored = stored.profile !== null && hers.phoneOnly.length === 0;
  const state = repair({ ...data.state, ...stored }, losses, restored);
  Object.keys(losses).forEach((name) => delete stored[name as SliceName]);
  return { ...data, state, isNew: Object.values(hers).flat().length === 0 };
}
