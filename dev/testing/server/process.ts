/** Runs the real server as a process of its own on loopback, and talks to it. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import type { ScratchDatabase } from './database';
import type { Inbox } from './inbox';
import type { Credentials } from '../../../contract/auth';

const ROOT = path.join(__dirname, '../../..');

export interface ServerProcess {
  url: string;
  /** Resolves once the server has logged something that matches. */
  logged(pattern: RegExp): Promise<RegExpExecArray>;
  /** Resolves with the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export const settingsFor = (
  database: ScratchDatabase,
  inbox: Inbox
): NodeJS.ProcessEnv => ({
  ...process.env,
  DATABASE_URL: database.url,
  SMTP_URL: inbox.url,
  MAIL_FROM: 'Lissom <hello@example.com>',
  AUTH_SECRET: 'a secret that is for tests alone',
  HOST: '127.0.0.1',
  PORT: '0',
});

export const withTsx = (entry: string): string[] => [
  process.execPath,
  '--import',
  'tsx',
  entry,
];

/** Rejects with what it printed if it ends before it listens. */
export async function startServer(
  env: NodeJS.ProcessEnv,
  [command, ...args] = withTsx('server/main.ts')
): Promise<ServerProcess> {
  const child = spawn(command, args, { cwd: ROOT, env });
  const exited = once(child, 'close').then(([code]) => code);
  let complaint = '';
  child.stderr.on('data', (chunk) => (complaint += chunk));

  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));

  async function logged(pattern: RegExp): Promise<RegExpExecArray> {
    const ended = exited.then((code) => new Error(`Exit code ${code}: ${complaint}`));
    while (!pattern.test(output)) {
      const event = await Promise.race([once(child.stdout, 'data'), ended]);
      if (event instanceof Error) {
        throw event;
      }
    }
    return pattern.exec(output)!;
  }

  const [, port] = await logged(/"port":(\d+)/);
  return {
    url: `http://127.0.0.1:${port}`,
    logged,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

/** `route` is a method and a path, such as `PUT /sync/sessions`. */
export function call(
  url: string,
  route: string,
  { token, body }: { token?: string; body?: unknown } = {}
): Promise<Response> {
  const [method, pathAndQuery] = route.split(' ');
  return fetch(url + pathAndQuery, {
    method,
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` },
    body: JSON.stringify(body),
  });
}

export async function signInAt(
  url: string,
  inbox: Inbox,
  email: string
): Promise<Credentials> {
  await call(url, 'POST /auth/request-code', { body: { email } });
  const body = { email, code: inbox.codeFor(email) };
  return (await call(url, 'POST /auth/verify', { body })).json();
}
