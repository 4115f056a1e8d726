/** Hashes what must not be stored as it is. */
import { createHmac } from 'node:crypto';

export type Hash = (purpose: string, ...parts: string[]) => string;

/** Keyed, or a copy of the database would give a code away in a million guesses. */
export const keyedHash =
  (secret: string): Hash =>
  (...parts) =>
    createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');
