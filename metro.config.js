const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

/** Her token travels to one of these addresses, so a build refuses plain http. */
function httpsSetting(name) {
  const value = process.env[name];
  if (value && !(/^https:\/\/\S+$/.test(value) && URL.canParse(value))) {
    throw new Error(`${name} must be an address that starts with https://`);
  }
  return value;
}

const config = {
  // Babel writes these into the code, so a change of either must empty Metro's cache.
  cacheVersion: ['LISSOM_API_URL', 'LISSOM_SENTRY_DSN'].map(httpsSetting).join(' '),
  server: {
    // A debug build asks for each import() as a bundle of its own. expo-image brings Expo's
    // loader for those, which throws unless Expo's own CLI is the server.
    rewriteRequestUrl: (url) => url.replace(/\blazy=true\b/, 'lazy=false'),
  },
};

// Sentry stamps each bundle with the id of its source map.
module.exports = withSentryConfig(mergeConfig(getDefaultConfig(__dirname), config));
