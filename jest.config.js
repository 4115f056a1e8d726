const preset = require('@react-native/jest-preset');

/** Packages that ship only ES modules or untranspiled source. */
const UNCOMPILED = [
  '(@[^/]+/)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'expo[^/]*',
  'immer',
  'lodash-es',
  'react-redux',
  'standard-navigation',
  'uuid',
];
const transformIgnorePatterns = [`node_modules/(?!(${UNCOMPILED.join('|')})/)`];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      // Rules, data and the server: plain Node, no React Native.
      displayName: 'rules',
      testMatch: ['<rootDir>/**/__tests__/**/*.test.ts'],
      transformIgnorePatterns,
    },
    {
      // Components, screens and adapters, over React Native's mocks.
      ...preset,
      displayName: 'app',
      testMatch: ['<rootDir>/**/__tests__/**/*.test.tsx'],
      transformIgnorePatterns,
      resolver: 'react-native-worklets/jest/resolver.js',
    },
  ],
};
