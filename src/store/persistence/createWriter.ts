/** Writes the pages that changed, in one atomic call to each store. An unchanged slice costs nothing. */
import { encodePage } from './encoding';
import { FORMAT_KEY, pageKey, STORE_NAMES, writeAll } from './keys';
import type { LoadedData } from './loadData';
import { SLICE_NAMES, SLICES, type SliceName } from './slices';
import type { StoreName, Stores } from '../../types/device';
import type { RootState } from '../types';

/** Calls must not overlap. */
export type Write = (state: RootState) => Promise<void>;

interface ChangedPage {
  slice: SliceName;
  page: string;
  records: unknown[];
}

const areSame = (records: unknown[], stored: unknown[] | null | undefined): boolean =>
  records.length === stored?.length &&
  records.every((record, index) => record === stored[index]);

/** It keeps `loaded` up to date with what it has written. */
export function createWriter(
  stores: Stores,
  { setId, stored, pages, due }: LoadedData
): Write {
  function changedPages(slice: SliceName, value: unknown): ChangedPage[] {
    const wanted = SLICES[slice].split(value);
    return [...new Set([...Object.keys(wanted), ...pages[slice].keys()])]
      .map((page) => ({ slice, page, records: wanted[page] ?? [] }))
      .filter(({ page, records }) => !areSame(records, pages[slice].get(page)));
  }

  async function writeStore(store: StoreName, state: RootState): Promise<void> {
    const slices = SLICE_NAMES.filter(
      (name) => SLICES[name].store === store && state[name] !== stored[name]
    );
    const changed = slices.flatMap((name) => changedPages(name, state[name]));
    const entries = { ...due[store] };
    // A write that reports failure may still have happened, so nothing is known until it succeeds.
    slices.forEach((name) => delete stored[name]);
    for (const { slice, page, records } of changed) {
      entries[pageKey(setId, slice, page)] = encodePage(records);
      pages[slice].set(page, null);
    }

    await writeAll(stores[store], entries);

    due[store] = {};
    slices.forEach((name) => Object.assign(stored, { [name]: state[name] }));
    changed.forEach(({ slice, page, records }) => pages[slice].set(page, records));
  }

  return async (state) => {
    // Backed-up data beside an empty phone-only store would pass for a restored phone.
    if (due.phoneOnly[FORMAT_KEY] && due.backedUp[FORMAT_KEY]) {
      await writeAll(stores.phoneOnly, due.phoneOnly);
    }
    for (const store of STORE_NAMES) {
      await writeStore(store, state);
    }
  };
}
