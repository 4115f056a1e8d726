/** All that we use of Sentry. The rest stays out of a phone bundle: see metro.transformer.js. */
export { captureException, init } from '@sentry/react-native';
