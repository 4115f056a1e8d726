/** The server's Store, in memory. No call awaits midway, so each is atomic. */
import { randomUUID } from 'node:crypto';

import { RateLimiterMemory } from 'rate-limiter-flexible';

import type { Change } from '../../contract/ranking';
import type {
  Account,
  AccountStore,
  Code,
  CodeStore,
  RecordStore,
  Row,
  Store,
} from '../../server/store';

interface Holdings extends Account {
  /** By hash, when each was last used. */
  tokens: Map<string, Date>;
  revisions: Set<number>;
  rows: Map<string, Row>;
}

function codesIn(codes: Map<string, Code>): CodeStore {
  return {
    async save(addressHash, code) {
      codes.set(addressHash, code);
    },
    async countTry(addressHash) {
      const code = codes.get(addressHash);
      if (code) {
        codes.set(addressHash, { ...code, tries: code.tries + 1 });
      }
      return codes.get(addressHash);
    },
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

function accountsIn(accounts: Map<string, Holdings>): AccountStore {
  const holderOf = (tokenHash: string): Holdings | undefined =>
    [...accounts.values()].find(({ tokens }) => tokens.has(tokenHash));

  return {
    async addToken(email, tokenHash) {
      const account = [...accounts.values()].find((each) => each.email === email) ?? {
        id: randomUUID(),
        email,
        revision: 0,
        tokens: new Map(),
        revisions: new Set(),
        rows: new Map(),
      };
      accounts.set(account.id, account);
      account.tokens.set(tokenHash, new Date());
      return account.id;
    },
    async findByToken(tokenHash) {
      const found = holderOf(tokenHash);
      return found && { id: found.id, email: found.email, revision: found.revision };
    },
    async removeToken(tokenHash) {
      holderOf(tokenHash)?.tokens.delete(tokenHash);
    },
    async remove(accountId) {
      accounts.delete(accountId);
    },
  };
}

function recordsIn(accounts: Map<string, Holdings>): RecordStore {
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
      for (const [key, change] of changes) {
        account.rows.set(`${kind}/${key}`, { kind, revision, change });
      }
      account.revisions.add(revision);
      account.revision = revision;
      return decision;
    },
    hasRevision: async (accountId, revision) =>
      accounts.get(accountId)?.revisions.has(revision) ?? false,
    after: async (accountId, since, limit) =>
      [...(accounts.get(accountId)?.rows.values() ?? [])]
        .filter(({ revision }) => revision > since)
        .sort((a, b) => a.revision - b.revision)
        .slice(0, limit),
  };
}

/** Whoever hands in `accounts` can back them up and restore them. */
export const createMemoryStore = (accounts = new Map<string, Holdings>()): Store => ({
  codes: codesIn(new Map()),
  accounts: accountsIn(accounts),
  records: recordsIn(accounts),
  createLimiter: (limit) => new RateLimiterMemory(limit),
  ping: async () => undefined,
});
