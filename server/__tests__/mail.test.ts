import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { generate } from 'selfsigned';

import { newAddress, serveApi } from '../../dev/testing/server/api';
import { RELAY_PASSWORD, startInbox } from '../../dev/testing/server/inbox';
import { settingsFor, signInAt, startServer } from '../../dev/testing/server/process';
import { createSmtpMailer } from '../mail';

/** Reaches the test's relay on loopback, yet counts as another host. */
const REMOTE = '0.0.0.0';

const api = serveApi('PostgreSQL');
const folder = mkdtempSync(path.join(tmpdir(), 'lissom-'));
const certificateFile = path.join(folder, 'relay.pem');
let tls, relay;

beforeAll(async () => {
  const { private: key, cert } = await generate(
    [{ name: 'commonName', value: 'Relay' }],
    {
      keyType: 'ec',
      algorithm: 'sha256',
      extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: REMOTE }] }],
    }
  );
  tls = { key, cert };
  writeFileSync(certificateFile, cert);
});
afterEach(() => relay?.close());
afterAll(() => rmSync(folder, { recursive: true }));

const urlOf = (scheme, host, password = RELAY_PASSWORD) =>
  `${scheme}://lissom:${encodeURIComponent(password)}@${host}:${relay.port}`;
const mailerAt = (url) => createSmtpMailer(url, 'hello@example.com', api.options.log);

test.each(['smtp', 'smtps'])('she signs in by %s:// over TLS', async (scheme) => {
  relay = await startInbox({ ...tls, secure: scheme === 'smtps' });
  const server = await startServer({
    ...settingsFor(api.database, relay),
    SMTP_URL: urlOf(scheme, REMOTE),
    NODE_EXTRA_CA_CERTS: certificateFile,
  });
  const credentials = await signInAt(server.url, relay, newAddress()).finally(
    server.stop
  );
  expect(credentials).toHaveProperty('token');
  expect(relay.logins).toEqual([{ secure: true }, { secure: true }]);
});

test.each(['', '?requireTLS=false&ignoreTLS=true'])(
  'a relay with no STARTTLS is sent neither password nor code (%s)',
  async (query) => {
    relay = await startInbox();
    const mailer = mailerAt(urlOf('smtp', REMOTE) + query);
    await expect(mailer.check()).rejects.toThrow('SMTP_URL offers no STARTTLS');
    await expect(mailer.sendCode(newAddress(), '123456', 'signIn')).rejects.toMatchObject(
      {
        code: 'unavailable',
      }
    );
    expect([relay.logins.length, relay.messages.size]).toEqual([0, 0]);
  }
);

test('a relay on loopback needs no STARTTLS', async () => {
  relay = await startInbox();
  const mailer = mailerAt(urlOf('smtp', '127.0.0.1'));
  await mailer.check();
  await mailer.sendCode('her@example.com', '123456', 'signIn');
  expect(relay.codeFor('her@example.com')).toBe('123456');
});

test.each([
  ['smtps', false, /port in SMTP_URL does not speak TLS/],
  ['smtps', true, /certificate of the relay in SMTP_URL/],
  ['smtp', false, /certificate of the relay in SMTP_URL/],
])(
  '%s:// to an untrusted relay (secure: %s) is named at start',
  async (scheme, secure, message) => {
    relay = await startInbox({ ...tls, secure });
    await expect(mailerAt(urlOf(scheme, REMOTE)).check()).rejects.toThrow(message);
    expect(relay.logins).toEqual([]);
  }
);

test.each([
  ['550 5.1.1 <her@example.com>: Recipient address rejected', 422],
  ['550 5.1.1 <sender@example.com>: User unknown in relay recipient table', 422],
  ['450 4.1.2 Recipient address rejected: Domain not found', 422],
  ['550 No such user here', 422],
  ['554 Relay access denied', 503],
  ['554 5.7.1 <her@example.com>: Recipient address rejected: Access denied', 503],
  ['550 relay not permitted', 503],
  ['530 5.7.0 Authentication required', 503],
  ['550 5.1.0 <hello@example.com>: Sender address rejected: User unknown', 503],
  ['451 Try later', 503],
])('the relay’s "%s" is a %i', async (refusal, status) => {
  api.inbox.refusal = refusal;
  await api.askFor(newAddress()).expect(status);
  expect(api.logLines.join().includes('SMTP_URL')).toBe(status === 503);
  expect(api.logLines.join()).not.toContain('@example');
});
