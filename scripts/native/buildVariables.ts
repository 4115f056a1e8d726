/** Checks that a bundle holds our two settings, and nothing else of the build's environment. */
import assert from 'node:assert/strict';

import { BUILD_SETTINGS } from '../../dev/fakeNative/launch';

/** Secrets of a real build, and names that libraries in the bundle read. */
const NOT_FOR_THE_BUNDLE = [
  'SENTRY_AUTH_TOKEN',
  'LISSOM_UPLOAD_STORE_PASSWORD',
  'LISSOM_UPLOAD_KEY_PASSWORD',
  'EXPO_OS',
  'EXPO_PUBLIC_USE_RN_FETCH',
  'JEST_WORKER_ID',
];

export const BUILD_ENVIRONMENT = {
  ...Object.fromEntries(NOT_FOR_THE_BUNDLE.map((name) => [name, `leaked-${name}`])),
  ...BUILD_SETTINGS,
};

export function checkBuildVariables(code: string): void {
  const bakedIn = Object.entries(BUILD_ENVIRONMENT)
    .filter(([, value]) => code.includes(value))
    .map(([name]) => name);
  assert.deepEqual(bakedIn, Object.keys(BUILD_SETTINGS));
}
