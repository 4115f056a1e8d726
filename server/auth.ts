/** The rules of signing in, tokens and accounts. */
import { randomBytes } from 'node:crypto';
import { domainToASCII } from 'node:url';

import type { Logger } from 'pino';

import { createCodes, type CodeOptions } from './codes';
import { keyedHash } from './hash';
import { createCounters, type Counters } from './limits';
import type { CodePurpose } from './mail';
import { Refusal, unauthorised } from './refusal';
import type { Account, Store } from './store';
import { TOKEN_IDLE_DAYS } from '../contract/api';
import type { Credentials } from '../contract/auth';

const TOKEN_BYTES = 32;
const HOUR_MS = 3_600_000;
const TOKEN_IDLE_MS = TOKEN_IDLE_DAYS * 24 * HOUR_MS;

export interface AuthOptions extends CodeOptions {
  store: Store;
  secret: string;
  log?: Logger;
}

export interface Auth {
  requestCode(email: string, client: string, purpose?: CodePurpose): Promise<void>;
  verify(email: string, code: string, client: string): Promise<Credentials>;
  accountOf(token: string): Promise<Account>;
  signOut(token: string): Promise<void>;
  signOutOthers(account: Account, token: string): Promise<void>;
  deleteAccount(account: Pick<Account, 'email'>): Promise<void>;
  /** Resolves with whether the address had an account. */
  deleteAccountByCode(email: string, code: string, client: string): Promise<boolean>;
}

/** `müller.example` and `xn--mller-kva.example` are one domain, and so one account. */
function withAsciiDomain(email: string): string {
  const [mailbox, domain] = email.split('@');
  const ascii = domainToASCII(domain);
  if (!ascii) {
    throw new Refusal('undeliverable', 'No domain can have that name.');
  }
  return `${mailbox}@${ascii}`;
}

export function createAuth(
  options: AuthOptions,
  counters: Counters = createCounters(options.store)
): Auth {
  const { store, secret, log, now = Date.now } = options;
  const hash = keyedHash(secret);
  const codes = createCodes(store.codes, counters, hash, options);

  // The account goes last: after a failure her token still works, and she can try again.
  async function erase(email: string): Promise<boolean> {
    const addressHash = hash('address', email);
    await store.codes.remove(addressHash);
    await store.removeCounts(addressHash);
    const accountId = await store.accounts.remove(email);
    if (accountId) {
      // Whoever restores a backup deletes these again: see docs/server.md.
      log?.info({ accountId }, 'account deleted');
      await counters.pushedRecords(accountId).reset();
    }
    return accountId !== undefined;
  }

  return {
    requestCode: async (email, client, purpose = 'signIn') =>
      codes.send(withAsciiDomain(email), client, purpose),

    async verify(typed, code, client) {
      const email = withAsciiDomain(typed);
      await codes.spend(email, code, client);
      const token = randomBytes(TOKEN_BYTES).toString('base64url');
      const accountId = await store.accounts.addToken(
        email,
        hash('token', token),
        new Date(now())
      );
      return { accountId, token };
    },

    async accountOf(token) {
      const tokenHash = hash('token', token);
      const found = await store.accounts.findByToken(tokenHash);
      const idleMs = now() - (found?.usedAt.getTime() ?? 0);
      if (!found || idleMs >= TOKEN_IDLE_MS) {
        throw unauthorised();
      }
      // Noting every use would add a write to each pull.
      if (idleMs >= HOUR_MS) {
        await store.accounts.markTokenUsed(tokenHash, new Date(now()));
      }
      return found.account;
    },

    signOut: (token) => store.accounts.removeToken(hash('token', token)),

    signOutOthers: ({ id }, token) =>
      store.accounts.removeOtherTokens(id, hash('token', token)),

    async deleteAccount({ email }) {
      await erase(email);
    },

    async deleteAccountByCode(typed, code, client) {
      const email = withAsciiDomain(typed);
      await codes.spend(email, code, client);
      return erase(email);
    },
  };
}
