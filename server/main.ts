/** Starts the server (`npm run server`), and stops it cleanly on SIGTERM or SIGINT. */
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createApp } from './http/app';
import { createLog } from './log';
import { createSmtpMailer } from './mail';
import { openPostgresStore } from './postgres';
import { readSettings } from './settings';

/** By then the app has given up on its request. */
const STOP_WITHIN_MS = 10_000;

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const log = createLog('info');
  const mailer = createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM);
  const store = await openPostgresStore(settings.DATABASE_URL, log);
  const app = createApp({
    store,
    mailer,
    log,
    secret: settings.AUTH_SECRET,
    trustedProxies: settings.TRUSTED_PROXIES,
  });

  const server = createServer(app).listen(settings.PORT, settings.HOST);
  const askedToStop = new Promise((resolve) => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
  await once(server, 'listening');
  log.info({ port: (server.address() as AddressInfo).port }, 'listening');

  await askedToStop;
  log.info('stopping');
  setTimeout(() => server.closeAllConnections(), STOP_WITHIN_MS).unref();
  // Requests under way are answered, and their connections are then not kept open.
  server.keepAliveTimeout = 1;
  await once(server.close(), 'close');
  await store.close();
}

serve().catch((error: NodeJS.ErrnoException) => {
  console.error(`The server cannot run: ${error.message || error.code}`);
  process.exit(1);
});
