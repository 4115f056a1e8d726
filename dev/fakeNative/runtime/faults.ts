/** Collects what goes wrong in a launch: uncaught errors, and the console's warnings and errors. */
const WARNING_LEVEL = 2;

export const faults: string[] = [];

export function noteFault(error: unknown): void {
  faults.push((error as Error)?.stack ?? String(error));
}

/** React Native's `console` writes to this. */
export function nativeLoggingHook(message: string, level: number): void {
  if (level >= WARNING_LEVEL) {
    faults.push(`Console: ${message}`);
  }
}
