/**
 * Keeps the token together with its account's id. The keychain and her data are saved
 * apart, so after a kill one account's records could otherwise meet another's token.
 */
import type { Credentials } from '../../../contract/auth';
import type { TokenStore } from '../../types/device';

export const keepToken = (
  store: TokenStore,
  { accountId, token }: Credentials
): Promise<void> => store.write(`${accountId} ${token}`);

export async function readToken(
  store: TokenStore,
  accountId: string
): Promise<string | undefined> {
  const [owner, token] = (await store.read())?.split(' ') ?? [];
  return owner === accountId ? token : undefined;
}
