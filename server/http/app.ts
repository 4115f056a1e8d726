/** The API as an Express app, over whichever store and mailer it is handed. */
import express, { type Express, type Request, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';

import { createAuth, type AuthOptions } from '../auth';
import { Refusal } from '../refusal';
import { networkOf } from './client';
import { replyToErrors } from './errors';
import { createRoutes } from './routes';

interface AppOptions extends AuthOptions {
  log: Logger;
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
  const { store, log, trustedProxies = 0, clientOf = networkOf } = options;
  const app = express();
  app.set('trust proxy', trustedProxies);
  app.disable('etag');
  app.use(logRequests(log), helmet(), forbidCaching);
  app.use(createRoutes(store, createAuth(options), clientOf));
  app.use(() => {
    throw new Refusal('not_found', 'There is no such route.');
  });
  app.use(replyToErrors(log));
  return app;
}
