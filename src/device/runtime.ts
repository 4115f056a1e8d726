/** Readies the JavaScript runtime. A phone entry imports this before anything else. */
// Hermes lacks Intl.PluralRules, for i18next, and crypto.getRandomValues, for uuid.
import 'intl-pluralrules';
import 'react-native-get-random-values';
import { Platform } from 'react-native';

import { watchForCrashes } from './crashReports';

// Expo's own bundler would set these. Without the second, loading expo-image replaces
// `fetch` with one that needs a polyfill from that bundler.
process.env.EXPO_OS = Platform.OS;
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

watchForCrashes();
