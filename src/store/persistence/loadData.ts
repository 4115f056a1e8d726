/** Reads all her data, or rejects. It never writes, and never gives back a part of it. */
import chunk from 'lodash-es/chunk';
import { createMigrate } from 'redux-persist';

import { isNumber, isText, listOf, recordOf, withFields, type Check } from './checks';
import {
  EMPTY_ROOT,
  findShelf,
  FORMAT_VERSION,
  keyOf,
  migrations,
  type Parts,
  type Root,
  type Shelf,
  type StoredState,
} from './format';
import { pageFromText } from './sessionRows';
import { sliceChecks } from './shapes';
import type { KeyValueStorage } from '../../types/device';

/** SQLite on older Android takes at most 999 values in one query. */
const KEYS_PER_READ = 200;

export class NewerDataError extends Error {}

/** Where each page of history, and each slice's JSON text, is already stored. */
export type Whereabouts = Map<string, Parts>;

export interface LoadedData {
  state: StoredState;
  shelf: Shelf;
  /** Null before the first save. */
  rootText: string | null;
  whereabouts: Whereabouts;
}

const areParts = listOf(isNumber);
const hasVersion = withFields<Root>({
  version: (version) => Number.isInteger(version) && Number(version) >= 1,
});
const areSlices = recordOf((slice) => isText(slice) || areParts(slice));

function demand(value: unknown, check: Check, what: string): void {
  if (!check(value)) {
    throw new Error(`Stored data is unreadable: ${what}`);
  }
}

async function readTexts(
  storage: KeyValueStorage,
  shelf: number,
  places: (string | Parts)[]
): Promise<string[]> {
  const keysOf = (parts: Parts): string[] => parts.map((part) => keyOf(shelf, part));
  const keys = places.filter((place) => typeof place !== 'string').flatMap(keysOf);
  const batches = chunk(keys, KEYS_PER_READ).map((batch) => storage.getMany(batch));
  const values: Record<string, string> = Object.assign(
    {},
    ...(await Promise.all(batches))
  );
  keys.forEach((key) => demand(values[key], isText, 'a part is missing'));
  return places.map((place) =>
    typeof place === 'string'
      ? place
      : keysOf(place)
          .map((key) => values[key])
          .join('')
  );
}

function parseRoot(text: string): Root {
  const root: Root = JSON.parse(text);
  demand(root, hasVersion, 'the version');
  if (root.version > FORMAT_VERSION) {
    throw new NewerDataError(`Stored data has format ${root.version}`);
  }
  demand(root.slices, areSlices, 'the root');
  return root;
}

export async function loadData(storage: KeyValueStorage): Promise<LoadedData> {
  const shelf = await findShelf(storage);
  const rootText = await storage.getItem(keyOf(shelf.number, 'root'));
  if (shelf.parts.length > 0) {
    demand(rootText, isText, 'the root is missing');
  }
  const { version, slices: places } = parseRoot(rootText ?? EMPTY_ROOT);

  const whereabouts: Whereabouts = new Map();
  const slices: Record<string, unknown> = {};
  const sliceTexts = await readTexts(storage, shelf.number, Object.values(places));
  Object.entries(places).forEach(([name, place], index) => {
    slices[name] = JSON.parse(sliceTexts[index]);
    if (typeof place !== 'string') {
      whereabouts.set(sliceTexts[index], place);
    }
  });

  demand(slices.sessions, listOf(areParts), 'the list of pages');
  const pageParts = slices.sessions as Parts[];
  const pageTexts = await readTexts(storage, shelf.number, pageParts);
  slices.sessions = pageTexts.flatMap((text, index) => {
    const page = pageFromText(text);
    whereabouts.set(text, pageParts[index]);
    return page;
  });

  const stored = { ...slices, _persist: { version, rehydrated: false } };
  const migrated = await createMigrate(migrations)(stored, FORMAT_VERSION);
  const state = Object.fromEntries(
    Object.entries<unknown>(migrated ?? {}).filter(([name]) => name in sliceChecks)
  ) as StoredState;
  demand(state.sessions, Array.isArray, 'a migration lost the history');
  for (const [name, slice] of Object.entries(state)) {
    demand(slice, sliceChecks[name], name);
  }
  if (version < FORMAT_VERSION) {
    whereabouts.clear();
  }
  return { state, shelf, rootText, whereabouts };
}
