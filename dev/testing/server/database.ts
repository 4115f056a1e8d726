/** A database of one's own, on the PostgreSQL server at DATABASE_URL or else the local one. */
import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';

import { Client, type QueryResultRow } from 'pg';

/** Debian's and Homebrew's servers both let the system's user in by their socket. */
function localUrl(): string {
  const socket = process.platform === 'darwin' ? '/tmp' : '/var/run/postgresql';
  const user = encodeURIComponent(userInfo().username);
  return `postgresql://${user}@localhost/postgres?host=${socket}`;
}

const ADVICE = `This needs a running PostgreSQL, and a role that may create databases.
  Debian: sudo service postgresql start && sudo -u postgres createuser --createdb "$USER"
  macOS:  brew services start postgresql
Or set DATABASE_URL to another server.`;

async function run(
  url: string,
  sql: string,
  values?: unknown[]
): Promise<QueryResultRow[]> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 20_000 });
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

export interface ScratchDatabase {
  url: string;
  query(sql: string, values?: unknown[]): Promise<QueryResultRow[]>;
  drop(): Promise<unknown>;
}

export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const serverUrl = process.env.DATABASE_URL || localUrl();
  const name = `lissom_test_${randomBytes(6).toString('hex')}`;
  await run(
    serverUrl,
    `create database ${name} template template0 encoding 'UTF8'`
  ).catch(({ message, code }) => {
    throw new Error(`${ADVICE}\nThe attempt ended with: ${message || code}`);
  });
  const url = String(Object.assign(new URL(serverUrl), { pathname: name }));
  return {
    url,
    query: (sql, values) => run(url, sql, values),
    drop: () => run(serverUrl, `drop database if exists ${name} with (force)`),
  };
}
