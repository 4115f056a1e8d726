/** Says what went wrong with a call to the API, and what she can do about it. */
import { ApiFailure, NotSavedError } from './failure';
import { i18n } from '../../i18n';

export function failureMessage(error: unknown): string {
  const failure = error instanceof ApiFailure ? error : null;
  switch (failure?.code) {
    case 'too_many_requests': {
      const minutes = Math.max(1, Math.ceil(failure.retryAfterMs / 60_000));
      return minutes > 60
        ? i18n.t('account.failure.tooManyToday', { hours: Math.ceil(minutes / 60) })
        : i18n.t('account.failure.too_many_requests', { count: minutes });
    }
    case 'wrong_code':
    case 'expired_code':
    case 'undeliverable':
    case 'unauthorised':
    case 'unreachable':
      return i18n.t(`account.failure.${failure.code}`);
    default:
      return i18n.t(
        error instanceof NotSavedError
          ? 'account.failure.notSaved'
          : 'account.failure.other'
      );
  }
}
