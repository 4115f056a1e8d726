/** How much one account may store, and how fast. */
import clamp from 'lodash-es/clamp';
import sumBy from 'lodash-es/sumBy';

import { LIMITS, type Counter } from './limits';
import { Refusal } from './refusal';
import { MAX_PUSHED_CHANGES } from '../contract/api';
import type { Change } from '../contract/ranking';

/** Some 30,000 sessions of a dozen movements: three a day for over 25 years. */
export const QUOTA_BYTES = 50_000_000;

/** Even a push of one record costs a transaction. */
const LEAST_RECORDS_COUNTED = 10;

const bytesOf = (changes: Map<string, Change>): number =>
  sumBy([...changes.values()], (change) => Buffer.byteLength(JSON.stringify(change)));

/**
 * What the account stores once `after` is written over `before`. Only growth is refused, so a
 * full account can still delete.
 */
export function bytesWithinQuota(
  storedBytes: number,
  before: Map<string, Change>,
  after: Map<string, Change>
): number {
  const bytes = storedBytes - bytesOf(before) + bytesOf(new Map([...before, ...after]));
  if (bytes > Math.max(QUOTA_BYTES, storedBytes)) {
    throw new Refusal(
      'too_large',
      `An account stores at most ${QUOTA_BYTES / 1e6} MB. Delete records to make room.`
    );
  }
  return bytes;
}

function tooFast(retryAfterSeconds: number): Refusal {
  const { points, duration } = LIMITS.pushedRecords;
  return new Refusal(
    'too_many_requests',
    `An account pushes at most ${points} records in ${duration / 60} minutes.`,
    { retryAfterSeconds }
  );
}

/** Rejects once the account has pushed more than its rate allows. */
export const countPush = (pushedRecords: Counter, records: number): Promise<void> =>
  pushedRecords.add({
    points: clamp(records, LEAST_RECORDS_COUNTED, MAX_PUSHED_CHANGES),
    refusal: tooFast,
  });
