/** Deleting an account with no app: her address, then the emailed code. */
import { CODE_MINUTES, ERROR_STATUSES } from '../../contract/api';
import { codeSchema, emailSchema } from '../../contract/auth';
import type { Auth } from '../auth';
import type { RefusalFor } from '../http/errors';
import { Refusal } from '../refusal';

/** What templates/deleteAccount.mustache shows. One of the last four is set. */
interface Step {
  status: number;
  title: string;
  email?: string;
  error?: string;
  askEmail?: true;
  askCode?: { minutes: number; resent?: boolean };
  deleted?: true;
  noAccount?: true;
}

export const FIRST_STEP: Step = {
  status: 200,
  title: 'Delete your account',
  askEmail: true,
};

const codeStep = (email: string, resent?: boolean): Step => ({
  status: 200,
  title: 'Check your email',
  email,
  askCode: { minutes: CODE_MINUTES, resent },
});

function waitOf(seconds = 0): string {
  const minutes = Math.ceil(seconds / 60);
  const words = new Intl.RelativeTimeFormat('en-GB');
  return minutes > 60
    ? words.format(Math.ceil(minutes / 60), 'hour')
    : words.format(minutes, 'minute');
}

function adviceFor({ code, message, details }: Refusal): string {
  switch (code) {
    case 'bad_request':
      return message;
    case 'wrong_code':
      return 'That code doesn’t match. Check the latest email and try again.';
    case 'expired_code':
      return 'That code has run out of time or tries. Choose “Send it again”.';
    case 'undeliverable':
      return 'We couldn’t send an email there. Check the address.';
    case 'too_many_requests':
      return `That’s a lot of tries. Please try again ${waitOf(details.retryAfterSeconds)}.`;
    default:
      return 'Something went wrong on our side. Please try again in a moment.';
  }
}

/** Acts on a posted form. Its `intent` is the button that she pressed. */
export async function deletionStep(
  form: Record<string, unknown> | undefined,
  client: string,
  auth: Auth,
  refusalFor: RefusalFor
): Promise<Step> {
  const { intent, email: typed = '', code: typedCode } = form ?? {};
  const email = emailSchema.safeParse(typed).data;
  try {
    if (!email) {
      throw new Refusal('bad_request', 'Enter an email address, like name@example.com.');
    }
    if (intent !== 'delete') {
      await auth.requestCode(email, client, 'deleteAccount');
      return codeStep(email, intent === 'resend');
    }
    const code = codeSchema.safeParse(typedCode).data;
    if (!code) {
      throw new Refusal('bad_request', 'Enter the six digits from the email.');
    }
    return (await auth.deleteAccountByCode(email, code, client))
      ? { status: 200, title: 'Your account is deleted', email, deleted: true }
      : { status: 200, title: 'There’s nothing to delete', email, noAccount: true };
  } catch (error) {
    const refusal = refusalFor(error);
    return {
      ...(email && intent ? codeStep(email) : { ...FIRST_STEP, email: String(typed) }),
      status: ERROR_STATUSES[refusal.code],
      error: adviceFor(refusal),
    };
  }
}
