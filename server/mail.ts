/** Sends the sign-in code by SMTP. */
import { createTransport } from 'nodemailer';

import { Refusal } from './refusal';
import { CODE_MINUTES } from '../contract/api';

/** Shorter than the app's own timeout, so that she hears why. */
const SMTP_TIMEOUT_MS = 8000;

export interface Mailer {
  sendCode(email: string, code: string): Promise<void>;
}

function refusalFor(cause: unknown): Refusal {
  const { command, responseCode } = Object(cause);
  return command === 'RCPT TO' && responseCode >= 500
    ? new Refusal('undeliverable', 'Mail to that address was refused.', { cause })
    : new Refusal('unavailable', 'The code could not be sent just now.', { cause });
}

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendCode(email, code) {
      try {
        await transport.sendMail({
          from,
          to: email,
          subject: `${code} is your Lissom code`,
          text: [
            `Your code for signing in to Lissom is ${code}.`,
            `It works once, for ${CODE_MINUTES} minutes.`,
            'If you did not ask for it, you can ignore this email.',
          ].join('\n\n'),
        });
      } catch (cause) {
        throw refusalFor(cause);
      }
    },
  };
}
