/** The API and the web pages as an Express app, over whichever store and mailer it is handed. */
import compression from 'compression';
import express, { type Express, type Request, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';

import type { Operator } from '../../contract/auth';
import { createAuth, type AuthOptions } from '../auth';
import { createCounters } from '../limits';
import { createPages } from '../pages';
import { Refusal } from '../refusal';
import { networkOf } from './client';
import { createRefusalFor, replyToErrors } from './errors';
import { createRoutes } from './routes';

/** In Express's words: any proxy on loopback or a private network. */
const NEARBY_PROXIES = ['loopback', 'linklocal', 'uniquelocal'];

interface AppOptions extends AuthOptions {
  log: Logger;
  operator: Operator;
  /** How many proxies in front of the server are believed about the client's address. */
  trustedProxies?: number;
  clientOf?: (request: Request) => string;
}

const logRequests =
  (log: Logger): RequestHandler =>
  (request, response, next) => {
    const startedAt = performance.now();
    response.on('finish', () => {
      const ms = Math.round(performance.now() - startedAt);
      // The route and not the URL, which holds whatever the sender put there.
      const { method, route } = request;
      log.info(
        { method, route: route?.path, status: response.statusCode, ms },
        'request'
      );
    });
    next();
  };

const forbidCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

export function createApp(options: AppOptions): Express {
  const { store, log, operator, trustedProxies, clientOf = networkOf } = options;
  const counters = createCounters(store);
  const auth = createAuth(options, counters);
  const refusalFor = createRefusalFor(store, log);

  const app = express();
  app.set('trust proxy', trustedProxies ?? NEARBY_PROXIES);
  app.disable('etag');
  app.use(logRequests(log), helmet(), compression(), forbidCaching);
  app.use(createRoutes({ store, auth, counters, operator, clientOf, log }));
  app.use(createPages({ auth, operator, clientOf, refusalFor }));
  app.use(() => {
    throw new Refusal('not_found', 'There is no such route.');
  });
  app.use(replyToErrors(refusalFor));
  return app;
}
