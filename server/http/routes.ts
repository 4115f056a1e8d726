/** The API's routes. They read the request and leave the rules to auth.ts and sync.ts. */
import { json, Router, type Request, type RequestHandler } from 'express';
import type { Logger } from 'pino';

import { MAX_BODY_BYTES } from '../../contract/api';
import {
  codeRequestSchema,
  verifyRequestSchema,
  type Operator,
} from '../../contract/auth';
import { KINDS, pushPath } from '../../contract/records';
import { pullRequestSchema, pushRequestSchema } from '../../contract/sync';
import type { Auth } from '../auth';
import type { Counters } from '../limits';
import { countPush } from '../quota';
import { databaseUnavailable, parseOrRefuse, unauthorised } from '../refusal';
import type { Account, Store } from '../store';
import { pull, push } from '../sync';

declare module 'express-serve-static-core' {
  interface Locals {
    /** Set on the routes that need a token. */
    account: Account;
  }
}

function tokenOf(request: Request): string {
  const token = request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) {
    throw unauthorised();
  }
  return token;
}

interface RouteOptions {
  store: Store;
  auth: Auth;
  counters: Counters;
  operator: Operator;
  clientOf(request: Request): string;
  log: Logger;
}

export function createRoutes({
  store,
  auth,
  counters,
  operator,
  clientOf,
  log,
}: RouteOptions): Router {
  const routes = Router();
  const body = json({ limit: MAX_BODY_BYTES });
  const signedIn: RequestHandler = async (request, response, next) => {
    response.locals.account = await auth.accountOf(tokenOf(request));
    next();
  };

  routes.get('/health', async (_request, response) => {
    await store.ping().catch((err: unknown) => {
      log.error({ err }, 'unavailable');
      throw databaseUnavailable();
    });
    response.json({ status: 'ok' });
  });

  routes.get('/operator', (_request, response) => {
    response.json(operator);
  });

  routes.post('/auth/request-code', body, async (request, response) => {
    const { email } = parseOrRefuse(codeRequestSchema, request.body);
    await auth.requestCode(email, clientOf(request));
    response.status(204).end();
  });

  routes.post('/auth/verify', body, async (request, response) => {
    const { email, code } = parseOrRefuse(verifyRequestSchema, request.body);
    response.json(await auth.verify(email, code, clientOf(request)));
  });

  routes.post('/auth/sign-out', async (request, response) => {
    await auth.signOut(tokenOf(request));
    response.status(204).end();
  });

  routes.post('/auth/sign-out-others', signedIn, async (request, response) => {
    await auth.signOutOthers(response.locals.account, tokenOf(request));
    response.status(204).end();
  });

  routes.delete('/account', signedIn, async (_request, response) => {
    await auth.deleteAccount(response.locals.account);
    response.status(204).end();
  });

  for (const kind of KINDS) {
    routes.put(pushPath(kind), signedIn, body, async (request, response) => {
      const { changes } = parseOrRefuse(pushRequestSchema, request.body);
      const { account } = response.locals;
      await countPush(counters.pushedRecords(account.id), changes.length);
      response.json(await push(store.records, account, kind, changes));
    });
  }

  routes.get('/sync/changes', signedIn, async (request, response) => {
    const { since, ...paging } = parseOrRefuse(pullRequestSchema, request.query);
    response.json(await pull(store.records, response.locals.account, since, paging));
  });

  return routes;
}
