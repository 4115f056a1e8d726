/**
 * Reads format 1. `data<n>:root` gives each slice's JSON, or the numbers of the keys that hold
 * its pieces. For `sessions` that JSON lists the pieces of each page, and a page is an array of rows.
 */
import zipObject from 'lodash-es/zipObject';
import * as z from 'zod/mini';

import { parseJson } from '../encoding';
import type { Losses } from '../repair';
import { accountIdSchema, format1Slices, type Format1Data } from './slices';
import { keptSessionSchema } from '../schemas';

const COLUMNS = [
  'id',
  'ownerId',
  'routineId',
  'routineTitle',
  'startedAt',
  'endedAt',
  'localDay',
  'activeSeconds',
  'itemsCompleted',
  'itemsTotal',
  'status',
  'feeling',
  'note',
  'editCount',
  'updatedAt',
  'syncedAt',
];

/** A quote inside a note is escaped, so this matches only where a row begins. */
const ROW_START = /(?=\["[\da-f-]{36}",)/;

/** What "Start afresh" wrote. Any other root has every slice. */
const EMPTY_ROOT = '{"version":1,"slices":{"sessions":"[]"}}';

const pieces = z.array(z.number());
const placeSchema = z.union([z.string(), pieces]);

const rowsOf = (page: string): unknown[] =>
  page
    .split(ROW_START)
    .filter((row) => row !== '[')
    .map((row) => parseJson(row.replace(/\][\],]*$/, ']')));

/** Looks for each slice by itself, so that a damaged root still gives the others. */
function placeOf(root: string, slice: string): unknown {
  const start = new RegExp(`[{,]"${slice}":`).exec(root);
  const rest = start ? root.slice(start.index + start[0].length) : '';
  return parseJson(/^("([^"\\]|\\.)*"|\[[\d,]*\])/.exec(rest)?.[0] ?? '');
}

export function readFormat1(
  texts: Record<string, string>,
  generation: number
): { data: Format1Data; losses: Losses } {
  const { [`data${generation}:root`]: root = '', ...parts } = texts;
  const joined = (numbers: number[]): string =>
    numbers.map((number) => parts[`data${generation}:${number}`] ?? '').join('');
  function valueOf(slice: string): unknown {
    const place = placeSchema.safeParse(placeOf(root, slice)).data ?? '';
    return parseJson(typeof place === 'string' ? place : joined(place));
  }

  const losses: Losses = {};
  const data: Format1Data = { sessions: [] };
  for (const [name, schema] of Object.entries(format1Slices)) {
    const slice = schema.safeParse(valueOf(name));
    if (slice.success) {
      Object.assign(data, { [name]: slice.data });
    } else if (root !== EMPTY_ROOT) {
      losses[name as keyof Losses] = 1;
    }
  }

  const pages =
    z.array(pieces).safeParse(valueOf('sessions')).data?.map(joined) ??
    Object.values(parts).filter((text) => text.startsWith('[["'));
  if (pages.includes('')) {
    losses.history = pages.filter((page) => page === '').length;
  }
  for (const row of pages.filter(Boolean).flatMap(rowsOf)) {
    const { ownerId, ...session } = zipObject(COLUMNS, Array.isArray(row) ? row : []);
    if (z.validate(accountIdSchema, ownerId) && z.validate(keptSessionSchema, session)) {
      data.sessions.push({ ownerId, session });
    } else {
      losses.sessions = (losses.sessions ?? 0) + 1;
    }
  }
  return { data, losses };
}
