/** Reads the server's settings from the environment. */
import pickBy from 'lodash-es/pickBy';
import addressparser from 'nodemailer/lib/addressparser';
import * as z from 'zod/mini';

import type { Operator } from '../contract/auth';

const MIN_SECRET_LENGTH = 32;

const text = z.string('is missing');

const wholeNumber = (max: number): z.ZodMiniType<number, string> =>
  z.pipe(
    text.check(
      z.refine(
        (value) => /^\d+$/.test(value) && Number(value) <= max,
        `must be a whole number from 0 to ${max}`
      )
    ),
    z.transform(Number)
  );

/** A bare #, / or ? in a password ends the host early, and may still leave a valid URL. */
function isWholeUrl(value: string): boolean {
  // pg allows a user with no host, for a socket.
  const withHost = value.replace('@/', '@localhost/');
  if (value.includes('#') || !URL.canParse(withHost)) {
    return false;
  }
  const { username, pathname, searchParams } = new URL(withHost);
  return username !== '' || ![pathname, ...searchParams.keys()].join().includes('@');
}

const url = (start: RegExp, schemes: string): z.ZodMiniString<string> =>
  text.check(
    z.regex(start, { error: `must start with ${schemes}`, abort: true }),
    z.refine(
      isWholeUrl,
      'is not a valid URL (in a password, write # as %23, / as %2F and ? as %3F)'
    )
  );

function senderIn(from: string): { name: string; address: string } | undefined {
  const [sender, ...others] = addressparser(from, { flatten: true });
  const isOne = others.length === 0 && /^[^\s@]+@[^\s@]+$/.test(sender?.address ?? '');
  return isOne ? sender : undefined;
}

const settingsSchema = z.object({
  DATABASE_URL: url(/^postgres(ql)?:\/\//, 'postgresql://'),
  SMTP_URL: url(/^smtps?:\/\//, 'smtp:// or smtps://'),
  MAIL_FROM: text.check(
    z.refine(senderIn, 'must be one sender, such as Lissom <hello@example.com>')
  ),
  AUTH_SECRET: text.check(
    z.minLength(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`)
  ),
  PORT: wholeNumber(65_535),
  HOST: z.optional(text),
  TRUSTED_PROXIES: z.optional(wholeNumber(10)),
  OPERATOR_NAME: z.optional(text),
  OPERATOR_CONTACT: z.optional(text),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Throws an error that names every setting at fault, and quotes none. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const result = settingsSchema.safeParse(pickBy(env));
  if (!result.success) {
    const faults = result.error.issues.map(
      ({ path, message }) => `${String(path[0])} ${message}`
    );
    throw new Error(`${faults.join('; ')}. See docs/server.md.`);
  }
  return result.data;
}

/** Whom the privacy policy names: by default, the sender of codes. */
export function operatorOf(settings: Settings): Operator {
  const { name, address } = senderIn(settings.MAIL_FROM)!;
  return {
    name: settings.OPERATOR_NAME ?? (name || address.split('@')[1]),
    contact: settings.OPERATOR_CONTACT ?? address,
  };
}
