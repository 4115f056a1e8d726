/**
 * Writes a state so that a kill at any moment leaves either all of it or all of the state
 * before. What changed goes under new keys, one write of the root switches over, and only
 * then are the old keys removed.
 */
import groupBy from 'lodash-es/groupBy';
import max from 'lodash-es/max';

import {
  EMPTY_ROOT,
  findShelf,
  FORMAT_VERSION,
  keyOf,
  type Parts,
  type Root,
  type StoredState,
} from './format';
import type { LoadedData, Whereabouts } from './loadData';
import { pageToText } from './sessionRows';
import type { KeyValueStorage } from '../../types/device';

/** A slice this short sits in the root, so most saves are a single write. */
const MAX_INLINE_LENGTH = 4_000;
/** At most 300 KB in UTF-8. Android cannot read back a value of about 2 MB. */
const MAX_PART_LENGTH = 100_000;

/** Never between the halves of an emoji, which would not survive UTF-8. */
function cut(text: string): string[] {
  const pieces: string[] = [];
  for (let start = 0; start < text.length;) {
    const limit = start + MAX_PART_LENGTH;
    const end = (text.codePointAt(limit - 1) ?? 0) > 0xffff ? limit - 1 : limit;
    pieces.push(text.slice(start, end));
    start = end;
  }
  return pieces;
}

/** Calls must not overlap. */
export type Write = (state: StoredState) => Promise<void>;

export function createWriter(storage: KeyValueStorage, loaded: LoadedData): Write {
  let { rootText, whereabouts } = loaded;
  let partsInStorage = new Set(loaded.shelf.parts);
  let lastPart = max(loaded.shelf.parts) ?? 0;
  const key = (name: 'root' | number): string => keyOf(loaded.shelf.number, name);

  async function writeRoot(text: string): Promise<void> {
    if (text !== rootText) {
      await storage.setItem(key('root'), text);
      rootText = text;
    }
  }

  async function writeParts(text: string): Promise<Parts> {
    // Parts with no root would look like data whose root was lost.
    await writeRoot(rootText ?? EMPTY_ROOT);
    const parts: Parts = [];
    for (const piece of cut(text)) {
      lastPart += 1;
      parts.push(lastPart);
      partsInStorage.add(lastPart);
      await storage.setItem(key(lastPart), piece);
    }
    return parts;
  }

  /** A part that will not go is harmless, and the next save tries it again. */
  async function removeUnusedParts(): Promise<void> {
    const used = new Set([...whereabouts.values()].flat());
    const unused = [...partsInStorage].filter((part) => !used.has(part));
    await Promise.allSettled(
      unused.map(async (part) => {
        await storage.removeItem(key(part));
        partsInStorage.delete(part);
      })
    );
  }

  /**
   * A write that reported failure may have happened, or another store may have written.
   * Nothing is then known to be stored, so the next root relies on no earlier part.
   */
  async function noticeUnknownRoot(): Promise<void> {
    const found = await storage.getItem(key('root'));
    if (found !== rootText) {
      const { parts } = await findShelf(storage);
      partsInStorage = new Set(parts);
      lastPart = Math.max(lastPart, max(parts) ?? 0);
      whereabouts = new Map();
      rootText = found;
    }
  }

  async function store(content: string): Promise<Parts> {
    const parts = await writeParts(content);
    // Noted at once, so that trying a failed save again does not fill the disk further.
    whereabouts.set(content, parts);
    return parts;
  }

  return async (state) => {
    await noticeUnknownRoot();
    const inUse: Whereabouts = new Map();
    const months = groupBy(state.sessions, ({ localDay }) => localDay.slice(0, 7));
    for (const page of Object.values(months).map(pageToText)) {
      inUse.set(page, whereabouts.get(page) ?? (await store(page)));
    }

    const root: Root = { version: FORMAT_VERSION, slices: {} };
    const slices = { ...state, sessions: [...inUse.values()] };
    for (const [name, slice] of Object.entries(slices)) {
      const text = JSON.stringify(slice);
      if (text.length > MAX_INLINE_LENGTH) {
        inUse.set(text, whereabouts.get(text) ?? (await store(text)));
      }
      root.slices[name] = inUse.get(text) ?? text;
    }
    await writeRoot(JSON.stringify(root));
    whereabouts = inUse;
    await removeUnusedParts();
  };
}
