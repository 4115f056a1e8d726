/** The layout of her data in storage, and its version. See docs/storage.md. */
import max from 'lodash-es/max';
import type { MigrationManifest } from 'redux-persist';

import type { KeyValueStorage } from '../../types/device';
import type { RootState } from '../types';

export const FORMAT_VERSION = 1;

/** By version: each turns the state of the version before into its own. */
export const migrations: MigrationManifest = {};

/** A slice that has never been saved takes its initial state. */
export type StoredState = Partial<RootState> & Pick<RootState, 'sessions'>;

/** The numbers of the parts whose texts, joined, are one JSON text. */
export type Parts = number[];

/** The one value that is overwritten. Writing it is what makes a save count. */
export interface Root {
  version: number;
  /** A slice's JSON, or where to find it. For `sessions` it lists the parts of each page. */
  slices: Record<string, string | Parts>;
}

export const EMPTY_ROOT = JSON.stringify({
  version: FORMAT_VERSION,
  slices: { sessions: '[]' },
} satisfies Root);

/** A set of keys. Starting afresh opens the next shelf and leaves the last as it is. */
export interface Shelf {
  number: number;
  /** Every part in storage, including any that an interrupted save left behind. */
  parts: Parts;
}

export const keyOf = (shelf: number, name: 'root' | number): string =>
  `data${shelf}:${name}`;

const KEY = /^data(\d+):(root|\d+)$/;

export async function findShelf(storage: KeyValueStorage): Promise<Shelf> {
  const keys = (await storage.getAllKeys())
    .map((key) => KEY.exec(key))
    .filter((match) => match !== null)
    .map(([, shelf, name]) => ({ shelf: Number(shelf), name }));
  const number = max(keys.map(({ shelf }) => shelf)) ?? 1;
  const parts = keys
    .filter(({ shelf, name }) => shelf === number && name !== 'root')
    .map(({ name }) => Number(name));
  return { number, parts };
}
