/** A real SMTP server on loopback that keeps what it is sent. */
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export const RELAY_PASSWORD = 'p#ss/word';

/** Mail to these addresses is turned down, for good and for now. */
const REFUSALS: Record<string, string> = {
  'unknown@example.com': '550 5.1.1 No mail for unknown@example.com',
  'busy@example.com': '451 Try later',
};

export interface Inbox {
  url: string;
  port: number;
  /** The latest message to each address. */
  messages: Map<string, string>;
  /** Of each password that arrived, whether it came over TLS. */
  logins: { secure: boolean }[];
  /** While set, the reply to every recipient, such as `554 Relay access denied`. */
  refusal?: string;
  /** No message is taken until this resolves. */
  heldUntil?: Promise<unknown>;
  codeFor(email: string): string | undefined;
  close(): Promise<void>;
}

const errorFor = (reply: string): Error =>
  Object.assign(new Error(reply.slice(4)), { responseCode: Number(reply.slice(0, 3)) });

/** With a `key` and `cert` it offers STARTTLS or, if `secure`, speaks TLS from the start. */
export async function startInbox(
  tls?: Pick<SMTPServerOptions, 'key' | 'cert' | 'secure'>
): Promise<Inbox> {
  const smtp = new SMTPServer({
    ...tls,
    disabledCommands: tls ? [] : ['STARTTLS'],
    disableReverseLookup: true,
    authOptional: true,
    allowInsecureAuth: true,
    onAuth({ username, password }, { secure }, done) {
      inbox.logins.push({ secure });
      done(password === RELAY_PASSWORD ? null : errorFor('535 No'), { user: username });
    },
    onRcptTo({ address }, _session, done) {
      const reply = inbox.refusal ?? REFUSALS[address];
      done(reply ? errorFor(reply) : undefined);
    },
    async onData(stream, { envelope }, done) {
      const message = await text(stream);
      await inbox.heldUntil;
      envelope.rcptTo.forEach(({ address }) => inbox.messages.set(address, message));
      done();
    },
  });
  // A client that turns the certificate down hangs up midway.
  smtp.on('error', () => undefined);
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  const inbox: Inbox = {
    url: `smtp://127.0.0.1:${port}`,
    port,
    messages: new Map(),
    logins: [],
    codeFor: (email) => inbox.messages.get(email)?.match(/Lissom is (\d{6})\./)?.[1],
    close: () => new Promise((resolve) => smtp.close(() => resolve())),
  };
  return inbox;
}
