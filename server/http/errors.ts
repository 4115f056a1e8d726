/** Turns whatever a route throws into a Refusal, and that into `{ error, message }`. */
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import { ERROR_STATUSES, MAX_BODY_BYTES } from '../../contract/api';
import { databaseUnavailable, Refusal } from '../refusal';
import type { Store } from '../store';

export type RefusalFor = (error: unknown) => Refusal;

/** Logs the faults that are ours. */
export const createRefusalFor =
  (store: Store, log: Logger): RefusalFor =>
  (err) => {
    if (err instanceof Refusal) {
      return err;
    }
    // Express's body parser marks the sender's faults with a status.
    const { status } = Object(err);
    if (status === ERROR_STATUSES.too_large) {
      return new Refusal('too_large', `The body is over ${MAX_BODY_BYTES / 1e6} MB.`);
    }
    if (status >= 400 && status < 500) {
      return new Refusal('bad_request', 'The body is not a JSON object in UTF-8.');
    }
    const refusal = store.isOutage(err)
      ? databaseUnavailable()
      : new Refusal('server_fault', 'Something went wrong here.');
    log.error({ err }, refusal.code);
    return refusal;
  };

export const replyToErrors =
  (refusalFor: RefusalFor): ErrorRequestHandler =>
  (error, _request, response, _next) => {
    const { code, message, details } = refusalFor(error);
    if (details.retryAfterSeconds) {
      response.set('Retry-After', String(details.retryAfterSeconds));
    }
    if (code === 'unauthorised') {
      response.set('WWW-Authenticate', 'Bearer');
    }
    response.status(ERROR_STATUSES[code]).json({ error: code, message });
  };
