/** What the steps of `npm run check:native` share. */
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { buildSync } from 'esbuild';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const OUTPUT = resolve('dist/native');

export const bundleOf = (platform: Platform): string => `${OUTPUT}/${platform}.jsbundle`;

export const read = (path: string): string => readFileSync(path, 'utf8');

/** Returns what a command printed. Throws, with its messages, when it fails. */
export const runWith =
  (variables: Record<string, string>) =>
  (command: string, ...args: string[]): string =>
    execFileSync(command, args, {
      env: { ...process.env, ...variables },
      encoding: 'utf8',
      stdio: 'pipe',
      maxBuffer: Infinity,
    });

export const run = runWith({});

/** dev/fakeNative as one script. */
export const fakeNativeSide = (): string =>
  buildSync({
    entryPoints: ['dev/fakeNative/main.ts'],
    bundle: true,
    // Hermes cannot compile every form of async function.
    target: 'es2016',
    // A leading "use strict" would also apply to the bundle that follows it.
    tsconfigRaw: {},
    write: false,
  }).outputFiles[0].text;
