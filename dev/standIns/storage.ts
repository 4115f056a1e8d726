/** The app's storage and its keychain, on IndexedDB. */
import { createStore, del, get, getMany, keys, set } from 'idb-keyval';

import { type Switches, switches } from './switches';
import type { KeyValueStorage, TokenStore } from '../../src/types/device';

const values = createStore('lissom', 'values');
const secrets = createStore('lissom-keychain', 'secrets');

function unless<Result>(
  fault: Switches['storage'],
  work: () => Promise<Result>
): Promise<Result> {
  return switches().storage === fault
    ? Promise.reject(new Error(`Storage ${fault}`))
    : work();
}

export const storage: KeyValueStorage = {
  getItem: (key) =>
    unless('reads fail', async () => (await get<string>(key, values)) ?? null),
  getMany: (wanted) =>
    unless('reads fail', async () => {
      const found = await getMany<string | undefined>(wanted, values);
      return Object.fromEntries(wanted.map((key, index) => [key, found[index] ?? null]));
    }),
  getAllKeys: () => unless('reads fail', () => keys<string>(values)),
  setItem: (key, value) => unless('writes fail', () => set(key, value, values)),
  removeItem: (key) => unless('writes fail', () => del(key, values)),
};

export const tokenStore: TokenStore = {
  read: async () => (await get<string>('token', secrets)) ?? null,
  write: (token) => set('token', token, secrets),
  clear: () => del('token', secrets),
};
