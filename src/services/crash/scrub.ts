/**
 * Decides what a crash report holds: the kind of error, its place in our code, and the
 * screens that led to it. Her words cannot be told from ours by any pattern, so the
 * report is built afresh from fields that cannot carry text.
 */
import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const ERROR_CLASS = /^([A-Z][A-Za-z]*)?Error$/;
const BUNDLE = /^app:\/\/\/(main\.jsbundle|index\.android\.bundle)$/;

/**
 * Sentry reads a line of a long message as a frame if it looks like one, so even a
 * function's name may be hers. A real frame is on line 1, as all Hermes bytecode is, and
 * the source map gives its name back.
 */
const placeOf = ({ filename = '', lineno, colno }: StackFrame): StackFrame[] =>
  BUNDLE.test(filename) && lineno === 1
    ? [{ filename, lineno, colno, in_app: true }]
    : [];

const withoutText = ({ type = '', mechanism, stacktrace }: Exception): Exception => ({
  type: ERROR_CLASS.test(type) ? type : 'Error',
  mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  stacktrace: { frames: stacktrace?.frames?.flatMap(placeOf) },
});

export const scrub = (event: ErrorEvent, screens: string[]): ErrorEvent => ({
  type: undefined,
  event_id: event.event_id,
  timestamp: event.timestamp,
  level: event.level,
  // Sentry applies source maps only to events that say so.
  platform: 'javascript',
  environment: event.environment,
  debug_meta: event.debug_meta,
  exception: { values: event.exception?.values?.map(withoutText) },
  breadcrumbs: screens.map((name) => ({ category: 'navigation', message: name })),
});
