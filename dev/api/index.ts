/**
 * The real routes for the preview: in memory, or on PostgreSQL when given its address.
 * Codes go to an outbox in place of a mail server.
 */
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import express, { type Express, type Request, type RequestHandler } from 'express';

import { createMemoryStore } from './memoryStore';
import {
  cookieName,
  OUTBOX_PATH,
  readCookie,
  readSwitches,
  type Letter,
} from './switches';
import { createApp } from '../../server/http/app';
import { createRefusalFor, replyToErrors } from '../../server/http/errors';
import { createLog } from '../../server/log';
import { openPostgresStore } from '../../server/postgres';
import { Refusal, unauthorised } from '../../server/refusal';

/** Fixed, so that tokens kept in PostgreSQL outlive a restart of the preview. */
const SECRET = 'for the preview only';

const profileOf = (request: Request): string | undefined =>
  readCookie(request.get('Cookie') ?? '', 'profile');

/** Browser profiles all come from loopback, so rate limits tell them apart by a cookie. */
const nameProfile: RequestHandler = (request, response, next) => {
  if (!profileOf(request)) {
    response.cookie(cookieName('profile'), randomUUID(), { sameSite: 'strict' });
  }
  next();
};

const obeySwitches: RequestHandler = async (request, _response, next) => {
  const switches = readSwitches(request.get('Cookie') ?? '');
  await sleep(switches.delayMs);
  if (switches.failing) {
    throw new Refusal('unavailable', 'The failure switch is on.');
  }
  if (switches.unauthorised && request.get('Authorization')) {
    throw unauthorised();
  }
  next();
};

export async function createDevApi(databaseUrl?: string): Promise<Express> {
  const log = createLog('error');
  let outbox: Letter[] = [];

  const store = databaseUrl
    ? await openPostgresStore(databaseUrl, log)
    : createMemoryStore();
  const api = createApp({
    store,
    operator: { name: 'Lissom', contact: 'hello@example.com' },
    mailer: {
      // An address has one code at a time, so only its latest letter is shown.
      async sendCode(to, code) {
        outbox = [{ to, code }, ...outbox.filter((letter) => letter.to !== to)];
      },
    },
    clientOf: (request) => profileOf(request) ?? randomUUID(),
    secret: SECRET,
    log,
  });

  const app = express();
  app.get(OUTBOX_PATH, (_request, response) => {
    response.json(outbox);
  });
  app.use(nameProfile, obeySwitches, api, replyToErrors(createRefusalFor(store, log)));
  return app;
}
