/** How often things may be done. The counts live in the store, shared by all copies. */
import mapValues from 'lodash-es/mapValues';
import { RateLimiterRes } from 'rate-limiter-flexible';

import { Refusal } from './refusal';
import type { Limit, Store } from './store';
import { CODE_MINUTES } from '../contract/api';

const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

/**
 * A client is a network address, which many phones can share. A pair is one client and one
 * email address: its limits are a fraction of the address's, so no one client locks her out.
 */
export const LIMITS = {
  codesForClient: { keyPrefix: 'codes-for-client', points: 30, duration: HOUR },
  codesForPair: { keyPrefix: 'codes-for-pair', points: 5, duration: HOUR },
  codesToAddress: { keyPrefix: 'codes-to-address', points: 20, duration: HOUR },
  triesByClient: { keyPrefix: 'tries-by-client', points: 100, duration: HOUR },
  triesSinceMail: {
    keyPrefix: 'tries-since-mail',
    points: 5,
    duration: CODE_MINUTES * MINUTE,
  },
  triesByPair: { keyPrefix: 'tries-by-pair', points: 20, duration: DAY },
  triesAtAddress: { keyPrefix: 'tries-at-address', points: 100, duration: DAY },
  pushedRecords: { keyPrefix: 'pushed-records', points: 20_000, duration: 10 * MINUTE },
} satisfies Record<string, Limit>;

/** One limit's count for one key. */
export interface Counter {
  /** Rejects with a Refusal once the limit is passed. */
  add(options?: {
    points?: number;
    refusal?: (seconds: number) => Refusal;
  }): Promise<void>;
  /** Takes back one point. */
  refund(): Promise<unknown>;
  reset(): Promise<unknown>;
}

export type Counters = Record<keyof typeof LIMITS, (key: string) => Counter>;

const tooManyAttempts = (retryAfterSeconds: number): Refusal =>
  new Refusal('too_many_requests', 'Too many attempts. Try again later.', {
    retryAfterSeconds,
  });

export const createCounters = (store: Store): Counters =>
  mapValues(LIMITS, (limit) => {
    const limiter = store.createLimiter(limit);
    return (key: string): Counter => ({
      async add({ points = 1, refusal = tooManyAttempts } = {}) {
        await limiter.consume(key, points).catch((reason: unknown) => {
          throw reason instanceof RateLimiterRes
            ? refusal(Math.max(1, Math.ceil(reason.msBeforeNext / 1000)))
            : reason;
        });
      },
      refund: () => limiter.reward(key),
      reset: () => limiter.delete(key),
    });
  });
