/** How often signing in may be tried. The counts live in the store, shared by all copies. */
import { RateLimiterRes, type RateLimiterAbstract } from 'rate-limiter-flexible';

import { Refusal } from './refusal';
import type { Limit } from './store';

const HOUR = 3600;

/** A client gets more than an address, as many phones can share one network address. */
export const LIMITS = {
  codesToAddress: { keyPrefix: 'codes-to-address', points: 5, duration: HOUR },
  codesForClient: { keyPrefix: 'codes-for-client', points: 30, duration: HOUR },
  triesByClient: { keyPrefix: 'tries-by-client', points: 100, duration: HOUR },
} satisfies Record<string, Limit>;

export async function countOrRefuse(
  limiter: RateLimiterAbstract,
  key: string
): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (reason) {
    if (!(reason instanceof RateLimiterRes)) {
      throw reason;
    }
    throw new Refusal('too_many_requests', 'Too many attempts. Try again later.', {
      retryAfterSeconds: Math.max(1, Math.ceil(reason.msBeforeNext / 1000)),
    });
  }
}
