/** How a slice becomes pages of text, and how all that can be read is got back from them. */
import groupBy from 'lodash-es/groupBy';
import once from 'lodash-es/once';
import * as z from 'zod/mini';

export interface Encoding<Value> {
  /** The slice's records, by the name of their page. */
  split(value: Value): Record<string, unknown[]>;
  /** Takes one record or more. */
  join(records: unknown[]): Value;
  /** It only checks, so fields that the schema does not name are kept. */
  isRecord(value: unknown): boolean;
}

export const single = <Value>(schema: z.ZodMiniType<Value>): Encoding<Value> => ({
  split: (value) => ({ '': [value] }),
  join: ([value]) => value as Value,
  isRecord: (value) => z.validate(schema, value),
});

/** For a list or a map that grows. A save writes only the pages that changed. */
export function paged<Item, Value extends Item[] | Record<string, Item>>(
  schema: z.ZodMiniType<Item>,
  pageOf: (item: Item) => string,
  join: (items: Item[]) => Value
): Encoding<Value> {
  const compiled = once(() => z.compile(schema));
  return {
    split: (value) => groupBy(Object.values(value), pageOf),
    join,
    isRecord: (value) => z.validate(compiled(), value),
  };
}

/** The number of records, then a line of JSON for each. Damage costs only the lines that it touches. */
export const encodePage = (records: unknown[]): string =>
  [records.length, ...records].map((record) => JSON.stringify(record)).join('\n');

/** Undefined for anything that is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export interface DecodedPage {
  records: unknown[];
  intact: boolean;
  /** The lines that could not be read, and how many records that cost. */
  unread: string;
  lost: number;
}

export function decodePage(
  text: string,
  isRecord: (value: unknown) => boolean
): DecodedPage {
  const [first, ...lines] = text.split('\n');
  const count = parseJson(first);
  const records: unknown[] = [];
  const unread = typeof count === 'number' ? [] : [first];
  for (const line of lines) {
    const record = parseJson(line);
    if (isRecord(record)) {
      records.push(record);
    } else {
      unread.push(line);
    }
  }
  const expected = typeof count === 'number' ? count : Math.max(1, lines.length);
  return {
    records,
    intact: count === records.length && count === lines.length,
    unread: unread.join('\n'),
    lost: Math.max(0, expected - records.length),
  };
}
