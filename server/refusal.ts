/** A request that is turned down on purpose, and the check of input that leads to one. */
import * as z from 'zod/mini';

import type { ErrorCode } from '../contract/api';

z.config(z.locales.en());

export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: { retryAfterSeconds?: number } = {}
  ) {
    super(message);
  }
}

export const unauthorised = (): Refusal =>
  new Refusal('unauthorised', 'The token is missing or no longer valid. Sign in again.');

export const databaseUnavailable = (): Refusal =>
  new Refusal('unavailable', 'The database does not answer.');

/** Names the first field at fault. */
export function explain({ issues: [{ path, message }] }: z.core.$ZodError): string {
  return path.length > 0 ? `${z.core.toDotPath(path)}: ${message}` : message;
}

export function parseOrRefuse<Value>(
  schema: z.ZodMiniType<Value>,
  input: unknown
): Value {
  if (input === undefined) {
    throw new Refusal('bad_request', 'The body must be sent as application/json.');
  }
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new Refusal('bad_request', explain(result.error));
  }
  return result.data;
}
