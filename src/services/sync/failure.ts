/** A call about her account that did not succeed. */
import type { ErrorCode } from '../../../contract/api';

/** `unreachable` also covers a timeout, and an answer that is not our server's. */
export type FailureCode = ErrorCode | 'unreachable';

/** Unlike axios's own errors it holds neither token nor body, so it is safe to report. */
export class ApiFailure extends Error {
  constructor(
    readonly code: FailureCode,
    readonly retryAfterMs = 0
  ) {
    super(`The API call failed: ${code}`);
  }
}

/** Storage refused a write that had to come first. */
export class NotSavedError extends Error {}

export const failedWith = (error: unknown, code: FailureCode): boolean =>
  error instanceof ApiFailure && error.code === code;
