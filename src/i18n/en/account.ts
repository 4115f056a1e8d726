/** Signing in, sync and the account. */
export const account = {};
