module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod ships `export * as`, which the React Native preset leaves untouched.
    '@babel/plugin-transform-export-namespace-from',
    // Keep this at 0.4.4. Its 6.8.0 is older, ignores `include` and rewrites assignments.
    [
      'transform-inline-environment-variables',
      { include: ['LISSOM_API_URL', 'LISSOM_SENTRY_DSN'] },
    ],
    // Must stay last.
    'react-native-worklets/plugin',
  ],
};
