/** The API's limits and refusals. Free of zod, so cheap to load. */

export const MAX_BODY_BYTES = 1_000_000;
export const MAX_PUSHED_CHANGES = 500;

export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;
/** A token that goes unused for this long ends. */
export const TOKEN_IDLE_DAYS = 180;

/** Every `error` that a reply can name, with its HTTP status. */
export const ERROR_STATUSES = {
  bad_request: 400,
  wrong_code: 400,
  expired_code: 400,
  unauthorised: 401,
  not_found: 404,
  unknown_revision: 409,
  too_large: 413,
  undeliverable: 422,
  too_many_requests: 429,
  server_fault: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;
