/** Reads the server's settings from the environment. */
import pickBy from 'lodash-es/pickBy';
import * as z from 'zod/mini';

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

const settingsSchema = z.object({
  DATABASE_URL: text.check(
    z.regex(/^postgres(ql)?:\/\//, 'must start with postgresql://')
  ),
  SMTP_URL: text.check(z.regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://')),
  MAIL_FROM: text.check(z.includes('@', 'must hold an email address')),
  AUTH_SECRET: text.check(
    z.minLength(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`)
  ),
  PORT: wholeNumber(65_535),
  HOST: z.optional(text),
  TRUSTED_PROXIES: z._default(wholeNumber(10), 0),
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
