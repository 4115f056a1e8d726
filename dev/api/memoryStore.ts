/** The server's Store, in memory. No call awaits midway, so each is atomic. */
import { randomUUID } from 'node:crypto';

import { RateLimiterMemory } from 'rate-limiter-flexible';

import type { Change } from '../../contract/ranking';
import { bytesWithinQuota } from '../../server/quota';
import {
  KEPT_REVISIONS,
  type Account,
  type AccountStore,
  type Code,
  type CodeStore,
  type RecordStore,
  type Row,
  type Store,
} from '../../server/store';

interface StoredAccount extends Account {
  /** By hash, when each was last used. */
  tokens: Map<string, Date>;
  revisions: Set<number>;
  rows: Map<string, Row>;
  storedBytes: number;
}

function codesIn(codes: Map<string, Code>): CodeStore {
  return {
    async saveOrExtend(addressHash, code) {
      const kept = { ...(codes.get(addressHash) ?? code), expiresAt: code.expiresAt };
      codes.set(addressHash, kept);
      return kept.seed;
    },
    isLive: async (addressHash, now) => (codes.get(addressHash)?.expiresAt ?? now) > now,
    spend: async (addressHash, hash) =>
      codes.get(addressHash)?.hash === hash && codes.delete(addressHash),
    async remove(addressHash) {
      codes.delete(addressHash);
    },
    async removeExpired(now) {
      for (const [addressHash, { expiresAt }] of codes) {
        if (expiresAt <= now) {
          codes.delete(addressHash);
        }
      }
    },
  };
}

function accountsIn(accounts: Map<string, StoredAccount>): AccountStore {
  const holderOf = (tokenHash: string): StoredAccount | undefined =>
    [...accounts.values()].find(({ tokens }) => tokens.has(tokenHash));
  const ownedBy = (email: string): StoredAccount | undefined =>
    [...accounts.values()].find((each) => each.email === email);

  return {
    async addToken(email, tokenHash, now) {
      const account = ownedBy(email) ?? {
        id: randomUUID(),
        email,
        revision: 0,
        tokens: new Map(),
        revisions: new Set(),
        rows: new Map(),
        storedBytes: 0,
      };
      accounts.set(account.id, account);
      account.tokens.set(tokenHash, now);
      return account.id;
    },
    async findByToken(tokenHash) {
      const found = holderOf(tokenHash);
      return (
        found && {
          account: { id: found.id, email: found.email, revision: found.revision },
          usedAt: found.tokens.get(tokenHash)!,
        }
      );
    },
    async markTokenUsed(tokenHash, now) {
      holderOf(tokenHash)?.tokens.set(tokenHash, now);
    },
    async removeToken(tokenHash) {
      holderOf(tokenHash)?.tokens.delete(tokenHash);
    },
    async removeOtherTokens(accountId, keptHash) {
      const tokens = accounts.get(accountId)?.tokens;
      tokens?.forEach((_usedAt, hash) => hash === keptHash || tokens.delete(hash));
    },
    async remove(email) {
      const id = ownedBy(email)?.id;
      return id && accounts.delete(id) ? id : undefined;
    },
  };
}

function recordsIn(accounts: Map<string, StoredAccount>): RecordStore {
  return {
    async commit({ accountId, kind, keys }, decide) {
      const account = accounts.get(accountId);
      if (!account) {
        return undefined;
      }
      const stored = keys.flatMap((key): [string, Change][] => {
        const row = account.rows.get(`${kind}/${key}`);
        return row ? [[key, row.change]] : [];
      });
      const decision = decide({ revision: account.revision, changes: new Map(stored) });

      const { revision, changes } = decision;
      if (revision === account.revision) {
        return decision;
      }
      account.storedBytes = bytesWithinQuota(
        account.storedBytes,
        new Map(stored),
        changes
      );
      for (const [key, change] of changes) {
        account.rows.set(`${kind}/${key}`, { kind, revision, change });
      }
      account.revisions = new Set(
        [...account.revisions, revision].slice(-KEPT_REVISIONS)
      );
      account.revision = revision;
      return decision;
    },
    async hasRevision(accountId, revision) {
      const account = accounts.get(accountId);
      return (
        account !== undefined &&
        (account.revisions.has(revision) ||
          [...account.rows.values()].some((row) => row.revision === revision))
      );
    },
    after: async (accountId, since, limit) =>
      [...(accounts.get(accountId)?.rows.values() ?? [])]
        .filter(({ revision }) => revision > since)
        .sort((a, b) => a.revision - b.revision)
        .slice(0, limit),
  };
}

/** Whoever hands in `accounts` can back them up and restore them. */
export const createMemoryStore = (
  accounts = new Map<string, StoredAccount>()
): Store => ({
  codes: codesIn(new Map()),
  accounts: accountsIn(accounts),
  records: recordsIn(accounts),
  createLimiter: (limit) => new RateLimiterMemory(limit),
  // These counts end with the process.
  removeCounts: async () => undefined,
  isOutage: () => false,
  ping: async () => undefined,
});
