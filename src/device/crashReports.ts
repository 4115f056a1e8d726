/** Crash reports, with Sentry. It is large, so it is loaded only by the first error. */
import { settings } from './settings';
import { scrub } from '../services/crash/scrub';
import type { CrashReports } from '../types/device';

type Sentry = typeof import('@sentry/react-native');

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
  }): void;
};

/** The others record her taps, requests, logs and device. */
const INTEGRATIONS = ['ReactNativeErrorHandlers', 'RewriteFrames', 'DebugMeta', 'Dedupe'];
const SCREENS_KEPT = 20;

const systemHandler = ErrorUtils.getGlobalHandler();
let sentry: Sentry | null = null;
let screens: string[] = [];

function startSentry(dsn: string): Sentry {
  if (!sentry) {
    // Sentry takes over from here, and passes each error on to the handler that it finds.
    ErrorUtils.setGlobalHandler(systemHandler);
    sentry = require('@sentry/react-native') as Sentry;
    sentry.init({
      dsn,
      // The native SDKs would add breadcrumbs that never pass through `beforeSend`.
      enableNative: false,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      integrations: (all) => all.filter(({ name }) => INTEGRATIONS.includes(name)),
      beforeSend: (event) => scrub(event, screens),
    });
  }
  return sentry;
}

export const crashReports: CrashReports = {
  screenShown(routeName) {
    screens = [...screens, routeName].slice(-SCREENS_KEPT);
  },
  report(error) {
    if (settings.sentryDsn) {
      startSentry(settings.sentryDsn).captureException(error);
    }
  },
};

/** Stands in for Sentry's own handlers until there is something to report. */
export function watchForCrashes(): void {
  const dsn = settings.sentryDsn;
  if (!dsn) {
    return;
  }
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    startSentry(dsn);
    ErrorUtils.getGlobalHandler()(error, isFatal);
  });
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => crashReports.report(reason),
  });
}
