/** Turns whatever a route throws into a reply of the form `{ error, message }`. */
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import { ERROR_STATUSES, MAX_BODY_BYTES } from '../../contract/api';
import { Refusal } from '../refusal';

function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  // Express's body parser marks the sender's faults with a status.
  const { status } = Object(error);
  if (status === ERROR_STATUSES.too_large) {
    return new Refusal('too_large', `The body is over ${MAX_BODY_BYTES / 1e6} MB.`);
  }
  if (status >= 400 && status < 500) {
    return new Refusal('bad_request', 'The body is not a JSON object in UTF-8.');
  }
  return new Refusal('server_fault', 'Something went wrong here.', { cause: error });
}

export const replyToErrors =
  (log: Logger): ErrorRequestHandler =>
  (error, _request, response, _next) => {
    const { code, message, details } = toRefusal(error);
    if (details.cause) {
      log.error({ err: details.cause }, code);
    }
    if (details.retryAfterSeconds) {
      response.set('Retry-After', String(details.retryAfterSeconds));
    }
    if (code === 'unauthorised') {
      response.set('WWW-Authenticate', 'Bearer');
    }
    response.status(ERROR_STATUSES[code]).json({ error: code, message });
  };
