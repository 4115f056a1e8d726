/** Sends a code by SMTP. Beyond loopback, only over TLS. */
import ipaddr from 'ipaddr.js';
import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';

import { isAboutRecipient, relayFault } from './mailFaults';
import { Refusal } from './refusal';
import { CODE_MINUTES } from '../contract/api';

/** Shorter than a request waits for mail, so that she hears of a relay that is down. */
const CONNECT_WITHIN_MS = 7000;
/** A relay that has answered once is only slow. */
const ANSWER_WITHIN_MS = 30_000;

const PURPOSES = {
  signIn: 'signing in to Lissom',
  deleteAccount: 'deleting your account with Lissom',
};
export type CodePurpose = keyof typeof PURPOSES;

export interface Mailer {
  sendCode(email: string, code: string, purpose: CodePurpose): Promise<void>;
}

interface SmtpMailer extends Mailer {
  /** Rejects if SMTP_URL is surely wrong. A relay that may only be down is logged. */
  check(): Promise<void>;
}

function isLoopback(url: string): boolean {
  const host = new URL(url).hostname.toLowerCase().replace(/^\[|\]$/g, '');
  return ipaddr.isValid(host)
    ? ipaddr.process(host).range() === 'loopback'
    : host === 'localhost';
}

export function createSmtpMailer(url: string, from: string, log: Logger): SmtpMailer {
  const transport = createTransport({
    url,
    ...(!isLoopback(url) && { requireTLS: true }),
    dnsTimeout: CONNECT_WITHIN_MS,
    connectionTimeout: CONNECT_WITHIN_MS,
    greetingTimeout: CONNECT_WITHIN_MS,
    socketTimeout: ANSWER_WITHIN_MS,
  });
  return {
    async check() {
      try {
        await transport.verify();
      } catch (err) {
        const { message, isCertain } = relayFault(err);
        if (isCertain) {
          throw new Error(message);
        }
        log.error({ err }, `${message} Sync works, but nobody can sign in.`);
      }
    },

    async sendCode(email, code, purpose) {
      try {
        await transport.sendMail({
          from,
          to: { name: '', address: email },
          subject: `${code} is your Lissom code`,
          text: [
            `Your code for ${PURPOSES[purpose]} is ${code}.`,
            `It works once, for ${CODE_MINUTES} minutes.`,
            'If you did not ask for it, you can ignore this email.',
          ].join('\n\n'),
        });
      } catch (err) {
        if (isAboutRecipient(err)) {
          log.warn({ err }, 'undeliverable');
          throw new Refusal('undeliverable', 'Mail to that address was refused.');
        }
        log.error({ err }, relayFault(err).message);
        throw new Refusal('unavailable', 'The code could not be sent just now.');
      }
    },
  };
}
