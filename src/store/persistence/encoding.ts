/** How a slice becomes pages of text, and how all that can be read is got back from them. */
import groupBy from 'lodash-es/groupBy';
import once from 'lodash-es/once';
import * as z from 'zod/mini';

export interface Encoding<Value> {
  /** The slice's records, by the name of their page. */
  split(value: Value): Record<string, unknown[]>;
  /** Takes one record or more. */
  join(records: unknown[]): Value;
  count(value: Value): number;
  /** It only checks, so fields that the schema does not name are kept. */
  isRecord(value: unknown): boolean;
  /** Both values, less any pages that are sure to be alike in them. */
  narrow?(before: Value, after: Value): Value[];
}

export const single = <Value>(schema: z.ZodMiniType<Value>): Encoding<Value> => ({
  split: (value) => ({ '': [value] }),
  join: ([value]) => value as Value,
  count: () => 1,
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
    count: (value) => (Array.isArray(value) ? value : Object.keys(value)).length,
    isRecord: (value) => z.validate(compiled(), value),
  };
}

/** For a long list whose order keeps each page together. A save looks only at the pages around a change. */
export const sorted = <Item>(
  schema: z.ZodMiniType<Item>,
  pageOf: (item: Item) => string,
  order: (a: Item, b: Item) => number
): Encoding<Item[]> => ({
  ...paged(schema, pageOf, (items) => items.sort(order)),
  narrow(before, after) {
    const shorter = Math.min(before.length, after.length);
    let [head, tail] = [0, 0];
    while (head < shorter && before[head] === after[head]) {
      head += 1;
    }
    while (
      head + tail < shorter &&
      before[before.length - 1 - tail] === after[after.length - 1 - tail]
    ) {
      tail += 1;
    }
    const lists = [before, after];
    const cutsPage = (list: Item[], at: number): boolean =>
      at > 0 && at < list.length && pageOf(list[at - 1]) === pageOf(list[at]);
    while (lists.some((list) => cutsPage(list, head))) {
      head -= 1;
    }
    while (lists.some((list) => cutsPage(list, list.length - tail))) {
      tail -= 1;
    }
    return lists.map((list) => list.slice(head, list.length - tail));
  },
});

const withLength = (json: string): string => `${json.length} ${json}`;

/**
 * A line for each record, so damage costs only the lines that it touches. The length shows a cut
 * that leaves valid JSON, such as one inside an id.
 */
export const encodePage = (records: unknown[]): string =>
  records.map((record) => withLength(JSON.stringify(record))).join('\n');

/** Undefined for anything that is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function decodePage(
  text: string | null,
  isRecord: (value: unknown) => boolean
): { records: unknown[]; unread: string[] } {
  const records: unknown[] = [];
  const unread: string[] = [];
  for (const line of text ? text.split('\n') : []) {
    const json = line.slice(line.indexOf(' ') + 1);
    const record = parseJson(json);
    if (json.length === parseInt(line, 10) && isRecord(record)) {
      records.push(record);
    } else {
      unread.push(line);
    }
  }
  return { records, unread };
}
