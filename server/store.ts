/** What the rules need of a database. Each call is atomic, across all copies of the server. */
import type { RateLimiterAbstract } from 'rate-limiter-flexible';

import type { Change } from '../contract/ranking';
import type { Kind } from '../contract/records';

/** How many of an account's latest revisions are remembered. */
export const KEPT_REVISIONS = 1000;

export interface Account {
  id: string;
  email: string;
  /** Of her latest push, or 0. */
  revision: number;
}

export interface Code {
  /** With AUTH_SECRET, it gives the code again. */
  seed: string;
  hash: string;
  expiresAt: Date;
}

export interface Row {
  kind: Kind;
  revision: number;
  change: Change;
}

/** Changes of one kind, by key, at a revision of their account. */
export interface Commit {
  revision: number;
  changes: Map<string, Change>;
}

export interface Limit {
  keyPrefix: string;
  points: number;
  /** In seconds. */
  duration: number;
}

export interface CodeStore {
  /** If the address has a code already, only its expiry changes. Resolves with its seed. */
  saveOrExtend(addressHash: string, code: Code): Promise<string>;
  isLive(addressHash: string, now: Date): Promise<boolean>;
  /** Removes this very code. Of several callers, only one gets true. */
  spend(addressHash: string, hash: string): Promise<boolean>;
  remove(addressHash: string): Promise<void>;
  removeExpired(now: Date): Promise<void>;
}

export interface AccountStore {
  /** Makes the account if there is none, and resolves with its id. */
  addToken(email: string, tokenHash: string, now: Date): Promise<string>;
  findByToken(tokenHash: string): Promise<{ account: Account; usedAt: Date } | undefined>;
  markTokenUsed(tokenHash: string, now: Date): Promise<void>;
  removeToken(tokenHash: string): Promise<void>;
  removeOtherTokens(accountId: string, keptHash: string): Promise<void>;
  /** With its tokens, revisions and records. Resolves with its id, if there was one. */
  remove(email: string): Promise<string | undefined>;
}

export interface RecordStore {
  /**
   * Shows `decide` what is stored under the keys and writes its answer, while the
   * account's other commits wait. Resolves with undefined if the account is gone.
   * An answer at the stored revision writes nothing, and one over the quota is refused.
   */
  commit<Decision extends Commit>(
    target: { accountId: string; kind: Kind; keys: string[] },
    decide: (stored: Commit) => Decision
  ): Promise<Decision | undefined>;
  /** True of the latest KEPT_REVISIONS, and of any that a record has, as a page ends at one. */
  hasRevision(accountId: string, revision: number): Promise<boolean>;
  /** Oldest first. */
  after(accountId: string, revision: number, limit: number): Promise<Row[]>;
}

export interface Store {
  codes: CodeStore;
  accounts: AccountStore;
  records: RecordStore;
  createLimiter(limit: Limit): RateLimiterAbstract;
  /** Removes every limiter's counts whose key contains this. */
  removeCounts(keyPart: string): Promise<void>;
  /** Whether an error from one of these calls means that the database is out of reach. */
  isOutage(error: unknown): boolean;
  /** Rejects when the database does not answer. */
  ping(): Promise<void>;
}
