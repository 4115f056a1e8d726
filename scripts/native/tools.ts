/** What the steps of `npm run check:native` share. */
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const OUTPUT = resolve('dist/native');

export const read = (path: string): string => readFileSync(path, 'utf8');

/** Returns what a command printed. Throws, with its messages, when it fails. */
export const run = (command: string, ...args: string[]): string =>
  execFileSync(command, args, { encoding: 'utf8', stdio: 'pipe', maxBuffer: Infinity });
