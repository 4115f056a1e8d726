/** Build settings. Babel writes them in from the environment, after Metro has checked them. */
export const settings = {
  apiUrl: process.env.LISSOM_API_URL || null,
  sentryDsn: process.env.LISSOM_SENTRY_DSN || null,
};
