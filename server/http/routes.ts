/** The API's routes. They read the request and leave the rules to auth.ts and sync.ts. */
import { json, Router, type Request, type RequestHandler } from 'express';

import { KINDS, MAX_BODY_BYTES, PUSH_PATHS } from '../../contract/api';
import { codeRequestSchema, verifyRequestSchema } from '../../contract/auth';
import { pullRequestSchema, pushRequestSchema } from '../../contract/sync';
import type { Auth } from '../auth';
import { parseOrRefuse, Refusal, unauthorised } from '../refusal';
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

export function createRoutes(
  store: Store,
  auth: Auth,
  clientOf: (request: Request) => string
): Router {
  const routes = Router();
  const body = json({ limit: MAX_BODY_BYTES });
  const signedIn: RequestHandler = async (request, response, next) => {
    response.locals.account = await auth.accountOf(tokenOf(request));
    next();
  };

  routes.get('/health', async (_request, response) => {
    await store.ping().catch((cause: unknown) => {
      throw new Refusal('unavailable', 'The database does not answer.', { cause });
    });
    response.json({ status: 'ok' });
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

  routes.delete('/account', signedIn, async (_request, response) => {
    await auth.deleteAccount(response.locals.account);
    response.status(204).end();
  });

  for (const kind of KINDS) {
    routes.put(PUSH_PATHS[kind], signedIn, body, async (request, response) => {
      const { changes } = parseOrRefuse(pushRequestSchema, request.body);
      response.json(await push(store.records, response.locals.account, kind, changes));
    });
  }

  routes.get('/sync/changes', signedIn, async (request, response) => {
    const { since } = parseOrRefuse(pullRequestSchema, request.query);
    response.json(await pull(store.records, response.locals.account, since));
  });

  return routes;
}
