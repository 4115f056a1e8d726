/** Her saved data, in two AsyncStorage databases. */
import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { Stores } from '../types/device';

// The names are those of the databases' folders. The backup rules in ios/ and android/ use them.
export const storage: Stores = {
  backedUp: createAsyncStorage('lissom-records'),
  // The first release kept posture dots in this file, and SQLite leaves deleted bytes in place.
  phoneOnly: createAsyncStorage('lissom'),
};
