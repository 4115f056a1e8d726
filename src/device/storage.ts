/** Her saved data, with AsyncStorage. */
import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../types/device';

// The name is that of the database file: changing it would hide all that she has saved.
export const storage: KeyValueStorage = createAsyncStorage('lissom');
