module.exports = {
  dependencies: {
    // Reports go through JavaScript alone, where they are scrubbed.
    '@sentry/react-native': { platforms: { ios: null, android: null } },
  },
};
