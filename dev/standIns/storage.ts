/** The app's storage and its keychain, on IndexedDB. */
import { createStore, del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

import { type Switches, switches } from './switches';
import type { KeyValueStorage, Stores, TokenStore } from '../../src/types/device';

const secrets = createStore('lissom-keychain', 'secrets');

function unless<Result>(
  fault: Switches['storage'],
  work: () => Promise<Result>
): Promise<Result> {
  return switches().storage === fault
    ? Promise.reject(new Error(`Storage ${fault}`))
    : work();
}

function database(name: string): KeyValueStorage {
  const values = createStore(name, 'values');
  return {
    getMany: (wanted) =>
      unless('reads fail', async () => {
        const found = await getMany<string | undefined>(wanted, values);
        return Object.fromEntries(
          wanted.map((key, index) => [key, found[index] ?? null])
        );
      }),
    getAllKeys: () => unless('reads fail', () => keys<string>(values)),
    setMany: (entries) =>
      unless('writes fail', () => setMany(Object.entries(entries), values)),
    removeMany: (unwanted) => unless('writes fail', () => delMany(unwanted, values)),
  };
}

export const storage: Stores = {
  backedUp: database('lissom-records'),
  phoneOnly: database('lissom'),
};

export const tokenStore: TokenStore = {
  read: async () => (await get<string>('token', secrets)) ?? null,
  write: (token) => set('token', token, secrets),
  clear: () => del('token', secrets),
};
