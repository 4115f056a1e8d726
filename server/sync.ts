/** The rules of pushing and pulling. */
import { randomInt } from 'node:crypto';

import isEqual from 'lodash-es/isEqual';
import type * as z from 'zod/mini';

import { explain, Refusal, unauthorised } from './refusal';
import type { Account, RecordStore } from './store';
import { MAX_PUSHED_CHANGES, type Kind } from '../contract/api';
import { pageContent } from '../contract/pages';
import { outranks, type Change } from '../contract/ranking';
import {
  markerSchema,
  profileSchema,
  routineSchema,
  sessionSchema,
} from '../contract/records';
import type { Page, Receipt } from '../contract/sync';

/** A page holds whole pushes. With room for two, it is always over half full. */
const PAGE_SIZE = 2 * MAX_PUSHED_CHANGES;

/**
 * Revisions rise by a random step. Counting by ones, a database restored from a backup
 * would give the lost numbers out again, and phones that hold them would never notice.
 */
const revisionAfter = (revision: number): number => revision + randomInt(1, 2 ** 28);

const EDIT_SCHEMAS = {
  profile: profileSchema,
  routine: routineSchema,
  session: sessionSchema,
};

const schemaFor = (kind: Kind, input: unknown): z.ZodMiniType<Change> =>
  kind !== 'profile' && Object(input).deleted === true
    ? markerSchema
    : EDIT_SCHEMAS[kind];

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

  // Each phone makes its own id for the profile, but an account has only one.
  const keyOf = ({ id }: Change): string => (kind === 'profile' ? account.id : id);

  const outcome = await records.commit(
    { accountId: account.id, kind, keys: accepted.map(keyOf) },
    (stored) => {
      const changes = new Map(stored.changes);
      for (const change of accepted) {
        const holder = changes.get(keyOf(change));
        if (!holder || outranks(change, holder)) {
          changes.set(keyOf(change), change);
        }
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

export async function pull(
  records: RecordStore,
  account: Account,
  since: number
): Promise<Page> {
  if (since === account.revision) {
    return { ...pageContent([]), revision: since, more: false };
  }
  if (since !== 0 && !(await records.hasRevision(account.id, since))) {
    throw new Refusal(
      'unknown_revision',
      'This account has no such revision. Pull from 0, then push what is missing.'
    );
  }

  const found = await records.after(account.id, since, PAGE_SIZE + 1);
  const more = found.length > PAGE_SIZE;
  const rows = more
    ? found.filter(({ revision }) => revision < found[PAGE_SIZE].revision)
    : found;
  return { ...pageContent(rows), revision: rows.at(-1)?.revision ?? since, more };
}
