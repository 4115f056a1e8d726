/** A real SMTP server on loopback that keeps what it is sent. */
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

/** Mail to these addresses is turned down, for good and for now. */
const REFUSALS: Record<string, number> = {
  'unknown@example.com': 550,
  'busy@example.com': 451,
};

export interface Inbox {
  url: string;
  /** The latest message to each address. */
  messages: Map<string, string>;
  codeFor(email: string): string | undefined;
  close(): Promise<void>;
}

export async function startInbox(): Promise<Inbox> {
  const messages = new Map<string, string>();
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, done) {
      const responseCode = REFUSALS[address];
      const refusal = Object.assign(new Error(`No mail for ${address}`), {
        responseCode,
      });
      done(responseCode ? refusal : undefined);
    },
    async onData(stream, { envelope }, done) {
      const message = await text(stream);
      envelope.rcptTo.forEach(({ address }) => messages.set(address, message));
      done();
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    codeFor: (email) => messages.get(email)?.match(/Lissom is (\d{6})\./)?.[1],
    close: () => new Promise((resolve) => smtp.close(() => resolve())),
  };
}
