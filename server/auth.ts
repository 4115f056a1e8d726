/** The rules of codes, tokens and accounts. */
import { createHmac, randomBytes, randomInt } from 'node:crypto';

import { countOrRefuse, LIMITS } from './limits';
import type { Mailer } from './mail';
import { Refusal, unauthorised } from './refusal';
import type { Account, Store } from './store';
import { CODE_DIGITS, CODE_MINUTES } from '../contract/api';
import type { Credentials } from '../contract/auth';

const MAX_TRIES = 5;
const TOKEN_BYTES = 32;

export interface AuthOptions {
  store: Store;
  mailer: Mailer;
  secret: string;
  now?: () => number;
}

export interface Auth {
  requestCode(email: string, client: string): Promise<void>;
  verify(email: string, code: string, client: string): Promise<Credentials>;
  accountOf(token: string): Promise<Account>;
  signOut(token: string): Promise<void>;
  deleteAccount(account: Account): Promise<void>;
}

export function createAuth({ store, mailer, secret, now = Date.now }: AuthOptions): Auth {
  const codesToAddress = store.createLimiter(LIMITS.codesToAddress);
  const codesForClient = store.createLimiter(LIMITS.codesForClient);
  const triesByClient = store.createLimiter(LIMITS.triesByClient);

  // Keyed, or a copy of the database would give a code away in a million guesses.
  const hash = (...parts: string[]): string =>
    createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');

  return {
    // Accounts are not looked at here, so neither reply nor timing can betray one.
    async requestCode(email, client) {
      const addressHash = hash('address', email);
      await countOrRefuse(codesForClient, hash('client', client));
      await countOrRefuse(codesToAddress, addressHash);

      const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
      await store.codes.removeExpired(new Date(now()));
      await store.codes.save(addressHash, {
        hash: hash('code', email, code),
        expiresAt: new Date(now() + CODE_MINUTES * 60_000),
        tries: 0,
      });
      await mailer.sendCode(email, code);
    },

    async verify(email, code, client) {
      const addressHash = hash('address', email);
      await countOrRefuse(triesByClient, hash('client', client));

      // The try is counted before it is judged, so parallel guesses get no extra ones.
      const stored = await store.codes.countTry(addressHash);
      if (!stored || stored.tries > MAX_TRIES || stored.expiresAt.getTime() <= now()) {
        throw new Refusal('expired_code', 'The code no longer works. Ask for a new one.');
      }
      if (!(await store.codes.spend(addressHash, hash('code', email, code)))) {
        throw new Refusal('wrong_code', 'The code does not match.');
      }

      const token = randomBytes(TOKEN_BYTES).toString('base64url');
      const accountId = await store.accounts.addToken(email, hash('token', token));
      return { accountId, token };
    },

    async accountOf(token) {
      const account = await store.accounts.findByToken(hash('token', token));
      if (!account) {
        throw unauthorised();
      }
      return account;
    },

    signOut: (token) => store.accounts.removeToken(hash('token', token)),

    // The account goes last: after a failure her token still works, and she can try again.
    async deleteAccount({ id, email }) {
      const addressHash = hash('address', email);
      await store.codes.remove(addressHash);
      await codesToAddress.delete(addressHash);
      await store.accounts.remove(id);
    },
  };
}
