/**
 * The emailed codes that prove an address is hers. An address has one code at a time, and
 * asking again mails the same one, so no request, hers or a stranger's, voids what she holds.
 */
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Hash } from './hash';
import type { Counters } from './limits';
import type { CodePurpose, Mailer } from './mail';
import { Refusal } from './refusal';
import type { CodeStore } from './store';
import { CODE_DIGITS, CODE_MINUTES } from '../contract/api';

export interface CodeOptions {
  mailer: Mailer;
  now?: () => number;
  /** How long a request waits for the relay. The app gives up after 10 s. */
  mailWaitMs?: number;
}

interface Codes {
  send(email: string, client: string, purpose: CodePurpose): Promise<void>;
  /** Rejects unless this is the address's code, which then never works again. */
  spend(email: string, code: string, client: string): Promise<void>;
}

const expired = (): Refusal =>
  new Refusal('expired_code', 'The code has run out of time or tries. Ask for it again.');

export function createCodes(
  store: CodeStore,
  counters: Counters,
  hash: Hash,
  { mailer, now = Date.now, mailWaitMs = 8000 }: CodeOptions
): Codes {
  function codeFrom(seed: string): string {
    const number = Buffer.from(hash('digits', seed), 'base64url').readUIntBE(0, 6);
    return String(number % 10 ** CODE_DIGITS).padStart(CODE_DIGITS, '0');
  }

  function keysOf(
    email: string,
    clientName: string
  ): Record<'address' | 'client' | 'pair', string> {
    const [address, client] = [hash('address', email), hash('client', clientName)];
    return { address, client, pair: `${address}:${client}` };
  }

  return {
    // Accounts are not looked at here, so neither reply nor timing can betray one.
    async send(email, client, purpose) {
      const keys = keysOf(email, client);
      const forClient = counters.codesForClient(keys.client);
      const forPair = counters.codesForPair(keys.pair);
      const toAddress = counters.codesToAddress(keys.address);
      await forClient.add();
      await forPair.add();
      await toAddress.add();

      const fresh = randomUUID();
      await store.removeExpired(new Date(now()));
      const seed = await store.saveOrExtend(keys.address, {
        seed: fresh,
        hash: hash('code', email, codeFrom(fresh)),
        expiresAt: new Date(now() + CODE_MINUTES * 60_000),
      });
      await counters.triesSinceMail(keys.pair).reset();

      const sent = mailer
        .sendCode(email, codeFrom(seed), purpose)
        .catch(async (error) => {
          // A bad address still counts for its client, or addresses could be probed without end.
          const isBadAddress = error instanceof Refusal && error.code === 'undeliverable';
          const unused = [forPair, toAddress, ...(isBadAddress ? [] : [forClient])];
          await Promise.all(unused.map((counter) => counter.refund()));
          throw error;
        });
      // A slow relay carries on, while she is already asked for the code.
      await Promise.race([sent, sleep(mailWaitMs, undefined, { ref: false })]);
    },

    async spend(email, code, client) {
      const keys = keysOf(email, client);
      await counters.triesByClient(keys.client).add();
      if (!(await store.isLive(keys.address, new Date(now())))) {
        throw expired();
      }

      // A try is counted before it is judged, so parallel guesses get no extra ones.
      const byPair = counters.triesByPair(keys.pair);
      const atAddress = counters.triesAtAddress(keys.address);
      await counters.triesSinceMail(keys.pair).add({ refusal: expired });
      await byPair.add();
      await atAddress.add();
      if (!(await store.spend(keys.address, hash('code', email, code)))) {
        throw new Refusal('wrong_code', 'The code does not match.');
      }
      await Promise.all([byPair.refund(), atAddress.refund()]);
    },
  };
}
