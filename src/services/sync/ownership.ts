/** Whose records a phone holds, and what someone who signs in must be asked. */
import * as z from 'zod/mini';

export interface Identity {
  id: string;
  email: string;
}

/** The first release did not keep every address, and damage can take both fields. */
export const ownerSchema = z.object({
  id: z.nullable(z.string()),
  email: z.nullable(z.string()),
  deleted: z.optional(z.boolean()),
});
export type Owner = z.infer<typeof ownerSchema>;

export const UNKNOWN_OWNER: Owner = { id: null, email: null };

/** For records whose account cannot be read. Sync notes its id in the profile too. */
export const likelyOwner = (profile?: { userId: string | null } | null): Owner => ({
  id: profile?.userId ?? null,
  email: null,
});

/** `whose`: are these records hers? `again`: may a deleted account's records go up again? */
export type SignInQuestion = 'whose' | 'again';

/** `owner` is that of the records on show, and `others` are those of the records set aside. */
export function signInQuestion(
  { id, email }: Identity,
  owner: Owner | null,
  others: (Owner | null)[]
): SignInQuestion | null {
  if (owner === null) {
    return others.some((other) => other !== null) ? 'whose' : null;
  }
  if (owner.id === id) {
    return null;
  }
  // Her address has a new id only if its account was deleted, on whichever phone.
  return owner.email === email ? 'again' : 'whose';
}

/** Records with an owner come back only for her. */
export const mayBringBack = (owner: Owner | null, { id, email }: Owner): boolean =>
  !owner?.id || (id !== null && (owner.id === id || owner.email === email));
