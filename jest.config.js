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

const transform = {
  ...preset.transform,
  // Metro and webpack handle import() themselves; Jest needs it turned into require().
  '^.+\\.(js|ts|tsx)$': [
    'babel-jest',
    { plugins: ['@babel/plugin-transform-dynamic-import'] },
  ],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      // Rules, data and the server: plain Node, no React Native.
      displayName: 'rules',
      testMatch: ['<rootDir>/**/__tests__/**/*.test.ts'],
      transform,
      transformIgnorePatterns,
    },
    {
      // Components, screens and adapters, over React Native's mocks.
      ...preset,
      displayName: 'app',
      testMatch: ['<rootDir>/**/__tests__/**/*.test.tsx'],
      transform,
      transformIgnorePatterns,
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFilesAfterEnv: ['<rootDir>/dev/testing/setUp.ts'],
    },
  ],
};
