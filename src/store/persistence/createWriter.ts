/** Writes the pages that changed, in one atomic call to each store. An unchanged slice costs nothing. */
import union from 'lodash-es/union';

import { encodePage } from './encoding';
import { countsKey, pageKey, STORE_NAMES, writeAll } from './keys';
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
  { setId, stored, pages, counts, due, isNew }: LoadedData
): Write {
  function changedPages(slice: SliceName, value: unknown): ChangedPage[] {
    const { split, narrow } = SLICES[slice];
    const [before, after] =
      narrow && slice in stored ? narrow(stored[slice], value) : [undefined, value];
    const wanted = split(after);
    const held = before ? Object.keys(split(before)) : [...pages[slice].keys()];
    return union(Object.keys(wanted), held)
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
    if (slices.length > 0) {
      slices.forEach((name) => (counts[store][name] = SLICES[name].count(state[name])));
      entries[countsKey(setId)] = JSON.stringify(counts[store]);
    }

    await writeAll(stores[store], entries);

    due[store] = {};
    slices.forEach((name) => Object.assign(stored, { [name]: state[name] }));
    changed.forEach(({ slice, page, records }) => pages[slice].set(page, records));
  }

  return async (state) => {
    // A data set with nothing in the phone-only store would pass for a restored one.
    if (isNew && SLICE_NAMES.some((name) => state[name] !== stored[name])) {
      await stores.phoneOnly.setMany({ [countsKey(setId)]: '{}' });
      isNew = false;
    }
    for (const store of STORE_NAMES) {
      await writeStore(store, state);
    }
  };
}
