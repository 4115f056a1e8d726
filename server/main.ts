/** Starts the server (`npm run server`), and stops it cleanly on SIGTERM or SIGINT. */
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createApp } from './http/app';
import { createLog } from './log';
import { createSmtpMailer } from './mail';
import { openPostgresStore } from './postgres';
import { operatorOf, readSettings } from './settings';

/** By then the app has given up on its request. */
const STOP_WITHIN_MS = 10_000;
/** Proxies keep a connection for up to 10 minutes, and answer 502 if ours closes first. */
const KEEP_ALIVE_MS = 620_000;

const blame =
  (what: string) =>
  (error: NodeJS.ErrnoException): never => {
    throw new Error(`${what}: ${error.message || error.code}`);
  };

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const log = createLog('info');
  const mailer = createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM, log);
  // Before the schema changes, so that a refusal leaves the earlier version able to start.
  await mailer.check();
  const store = await openPostgresStore(settings.DATABASE_URL, log).catch(
    blame('The database in DATABASE_URL cannot be used')
  );
  const app = createApp({
    store,
    mailer,
    log,
    secret: settings.AUTH_SECRET,
    trustedProxies: settings.TRUSTED_PROXIES,
    operator: operatorOf(settings),
  });

  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, app);
  const askedToStop = new Promise((resolve) => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
  await once(server.listen(settings.PORT, settings.HOST), 'listening').catch(
    blame('PORT or HOST cannot be listened on')
  );
  log.info({ port: (server.address() as AddressInfo).port }, 'listening');

  await askedToStop;
  log.info('stopping');
  setTimeout(() => server.closeAllConnections(), STOP_WITHIN_MS).unref();
  // Requests under way are answered, and their connections are then not kept open.
  server.keepAliveTimeout = 1;
  await once(server.close(), 'close');
  await store.close();
}

serve().catch((error: Error) => {
  console.error(`The server cannot run. ${error.message}`);
  process.exit(1);
});
