/** Her sign-in token, in the iOS keychain or under a key of Android's keystore. */
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { TokenStore } from '../types/device';

const ENTRY = { service: 'app.lissom.session' };

export const tokenStore: TokenStore = {
  async read() {
    const saved = await getGenericPassword(ENTRY);
    return saved ? saved.password : null;
  },
  async write(token) {
    const saved = await setGenericPassword('session', token, {
      ...ENTRY,
      // Never restored to another phone, and never behind a fingerprint prompt.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!saved) {
      throw new Error('The keychain did not take the token');
    }
  },
  async clear() {
    await resetGenericPassword(ENTRY);
  },
};
