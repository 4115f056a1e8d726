/** The rules of pushing and pulling. */
import { randomInt } from 'node:crypto';

import isEqual from 'lodash-es/isEqual';
import sortBy from 'lodash-es/sortBy';
import takeWhile from 'lodash-es/takeWhile';
import type * as z from 'zod/mini';

import { explain, Refusal, unauthorised } from './refusal';
import type { Account, RecordStore, Row } from './store';
import { MAX_PUSHED_CHANGES } from '../contract/api';
import { pageContent } from '../contract/pages';
import type { Change } from '../contract/ranking';
import { markerSchema, mergeChanges, SYNCED, type Kind } from '../contract/records';
import type { Cursor, Page, PullRequest, Receipt } from '../contract/sync';

/** A page holds whole pushes. With room for two, it is always over half full. */
const PAGE_SIZE = 2 * MAX_PUSHED_CHANGES;

/**
 * Revisions rise by a random step. Counting by ones, a database restored from a backup
 * would give the lost numbers out again, and phones that hold them would never notice.
 */
const revisionAfter = (revision: number): number => revision + randomInt(1, 2 ** 28);

const schemaFor = (kind: Kind, input: unknown): z.ZodMiniType<Change> =>
  !SYNCED[kind].single && Object(input).deleted === true
    ? markerSchema
    : SYNCED[kind].schema;

function check(
  kind: Kind,
  inputs: unknown[]
): { accepted: Change[]; rejected: Receipt['rejected'] } {
  if (inputs.length > MAX_PUSHED_CHANGES) {
    throw new Refusal('too_large', `A push holds at most ${MAX_PUSHED_CHANGES} records.`);
  }
  const results = inputs.map((input) => schemaFor(kind, input).safeParse(input));
  return {
    accepted: results.flatMap(({ data }) => data ?? []),
    rejected: results.flatMap(({ error }, index) =>
      error ? { index, reason: explain(error) } : []
    ),
  };
}

/** Two good records can add up to one over the limits, which no phone would then take. */
function merged(kind: Kind, holder: Change, challenger: Change): Change {
  const result = mergeChanges(kind, holder, challenger);
  return schemaFor(kind, result).safeParse(result).success ? result : holder;
}

/** Every record named gets the new revision, so the next pull shows what became of it. */
export async function push(
  records: RecordStore,
  account: Account,
  kind: Kind,
  inputs: unknown[]
): Promise<Receipt> {
  const { accepted, rejected } = check(kind, inputs);
  if (accepted.length === 0) {
    const { revision } = account;
    return { previous: revision, revision, outranked: [], rejected };
  }

  const keyOf = ({ id }: Change): string => (SYNCED[kind].single ? account.id : id);

  const outcome = await records.commit(
    { accountId: account.id, kind, keys: accepted.map(keyOf) },
    (stored) => {
      const changes = new Map(stored.changes);
      for (const change of accepted) {
        const holder = changes.get(keyOf(change));
        changes.set(keyOf(change), holder ? merged(kind, holder, change) : change);
      }
      const previous = stored.revision;
      // A push that only repeats what is stored keeps the revision, and nothing is written.
      const repeats = accepted.every((change) =>
        isEqual(change, stored.changes.get(keyOf(change)))
      );
      return {
        changes,
        previous,
        revision: repeats ? previous : revisionAfter(previous),
      };
    }
  );
  if (!outcome) {
    throw unauthorised();
  }

  const { changes, previous, revision } = outcome;
  const outranked = accepted
    .filter((change) => !isEqual(change, changes.get(keyOf(change))))
    .map(({ id }) => id);
  return { previous, revision, outranked, rejected };
}

/** A page that ends when it is full, so that a slow connection always gets further. */
async function pageOfSize(
  records: RecordStore,
  accountId: string,
  { revision: since, after }: Cursor,
  maxBytes: number
): Promise<Page> {
  const { rows, more } = await wholePushes(
    records,
    accountId,
    after ? since - 1 : since,
    MAX_PUSHED_CHANGES
  );
  const due = sortBy(rows, 'revision', 'change.id').filter(
    ({ revision, change }) => revision > since || change.id > (after ?? '')
  );
  let room = maxBytes;
  const taken = takeWhile(due, ({ change }, index) => {
    room -= Buffer.byteLength(JSON.stringify(change));
    return room >= 0 || index === 0;
  });
  const [last, next] = [taken.at(-1), due.at(taken.length)];
  return {
    ...pageContent(taken),
    revision: last?.revision ?? since,
    after: next?.revision === last?.revision ? last?.change.id : undefined,
    more: more || next !== undefined,
  };
}

async function wholePushes(
  records: RecordStore,
  accountId: string,
  since: number,
  limit: number
): Promise<{ rows: Row[]; more: boolean }> {
  const found = await records.after(accountId, since, limit + 1);
  const more = found.length > limit;
  return {
    rows: more ? found.filter(({ revision }) => revision < found[limit].revision) : found,
    more,
  };
}

export async function pull(
  records: RecordStore,
  account: Account,
  since: number,
  { after, maxBytes }: Omit<PullRequest, 'since'> = {}
): Promise<Page> {
  if (since === account.revision && !after) {
    return { ...pageContent([]), revision: since, more: false };
  }
  if (since !== 0 && !(await records.hasRevision(account.id, since))) {
    throw new Refusal(
      'unknown_revision',
      'This account has no such revision. Pull from 0, then push what is missing.'
    );
  }

  if (maxBytes || after) {
    return pageOfSize(
      records,
      account.id,
      { revision: since, after },
      maxBytes ?? Infinity
    );
  }
  const { rows, more } = await wholePushes(records, account.id, since, PAGE_SIZE);
  return { ...pageContent(rows), revision: rows.at(-1)?.revision ?? since, more };
}
