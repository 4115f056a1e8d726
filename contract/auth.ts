/** Signing in. The form and the server read an address and a code by the same rules. */
import * as z from 'zod/mini';

import { CODE_DIGITS } from './api';

/** Zero-width and direction marks, which come along when text is copied. */
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const SPACES_AND_DASHES = /[\s\u2010-\u2015\u2212-]/g;
const CURLY_APOSTROPHES = /[\u2018\u2019\u02bc]/g;
const MAX_EMAIL_LENGTH = 254;
const LETTERS_OF_ANY_SCRIPT = /[\p{L}\p{M}]/gu;
/** What mail allows between the dots of an address, short of quoting it. */
const WORD = "[\\w!#$%&'*+/=?^`{|}~-]+";
const ADDRESS = new RegExp(
  `^${WORD}(\\.${WORD})*@([a-z\\d][a-z\\d-]*\\.)+[a-z][a-z\\d-]+$`
);

/** NFKC turns the full-width letters and digits of some keyboards into plain ones. */
const plain = (text: string): string => text.normalize('NFKC').replace(INVISIBLE, '');

const isAddress = (text: string): boolean =>
  ADDRESS.test(text.replace(LETTERS_OF_ANY_SCRIPT, 'a'));

export const emailSchema = z.string().check(
  z.overwrite((text) => plain(text).replace(CURLY_APOSTROPHES, "'")),
  z.trim(),
  z.toLowerCase(),
  z.maxLength(MAX_EMAIL_LENGTH, { abort: true }),
  z.refine(isAddress, 'must be an email address')
);

export const codeSchema = z.string().check(
  z.overwrite((text) => plain(text).replace(SPACES_AND_DASHES, '')),
  z.regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), `must be ${CODE_DIGITS} digits`)
);

export const codeRequestSchema = z.object({ email: emailSchema });

export const verifyRequestSchema = z.object({ email: emailSchema, code: codeSchema });

export const credentialsSchema = z.object({ accountId: z.guid(), token: z.string() });
export type Credentials = z.infer<typeof credentialsSchema>;

/** Who runs the server, as the privacy policy names them. */
export const operatorSchema = z.object({ name: z.string(), contact: z.string() });
export type Operator = z.infer<typeof operatorSchema>;
