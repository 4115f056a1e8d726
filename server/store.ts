/** What the rules need of a database. Each call is atomic, across all copies of the server. */
import type { RateLimiterAbstract } from 'rate-limiter-flexible';

import type { Kind } from '../contract/api';
import type { Change } from '../contract/ranking';

export interface Account {
  id: string;
  email: string;
  /** Of her latest push, or 0. */
  revision: number;
}

export interface Code {
  hash: string;
  expiresAt: Date;
  tries: number;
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
  /** Takes the place of any earlier code for the address. */
  save(addressHash: string, code: Code): Promise<void>;
  /** Resolves with the code, this try counted. */
  countTry(addressHash: string): Promise<Code | undefined>;
  /** Removes this very code. Of several callers, only one gets true. */
  spend(addressHash: string, hash: string): Promise<boolean>;
  remove(addressHash: string): Promise<void>;
  removeExpired(now: Date): Promise<void>;
}

export interface AccountStore {
  /** Makes the account if there is none, and resolves with its id. */
  addToken(email: string, tokenHash: string): Promise<string>;
  findByToken(tokenHash: string): Promise<Account | undefined>;
  removeToken(tokenHash: string): Promise<void>;
  /** With its tokens, revisions and records. */
  remove(accountId: string): Promise<void>;
}

export interface RecordStore {
  /**
   * Shows `decide` what is stored under the keys and writes its answer, while the
   * account's other commits wait. Resolves with undefined if the account is gone.
   */
  commit<Decision extends Commit>(
    target: { accountId: string; kind: Kind; keys: string[] },
    decide: (stored: Commit) => Decision
  ): Promise<Decision | undefined>;
  hasRevision(accountId: string, revision: number): Promise<boolean>;
  /** Oldest first. */
  after(accountId: string, revision: number, limit: number): Promise<Row[]>;
}

export interface Store {
  codes: CodeStore;
  accounts: AccountStore;
  records: RecordStore;
  createLimiter(limit: Limit): RateLimiterAbstract;
  /** Rejects when the database does not answer. */
  ping(): Promise<void>;
}
