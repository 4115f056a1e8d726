/** The pool of connections, and what becomes of one that breaks or goes silent. */
import { DatabaseError, Pool, type Client, type PoolClient } from 'pg';
import type { Logger } from 'pino';

/** Together they are under the 10 s after which the app gives up. */
const CONNECT_WITHIN_MS = 4000;
const RETURN_WITHIN_MS = 5000;

export function createPool(url: string, log: Logger): Pool {
  const pool = new Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_WITHIN_MS,
    // A copy that hangs in mid-push must not keep her account locked.
    idle_in_transaction_session_timeout: 30_000,
    // A silent connection never confirms that it has closed.
    allowExitOnIdle: true,
  });
  // Unheard, a dropped connection would end the process, whether idle or in use.
  const noteLoss = (err: Error): void => log.warn({ err }, 'database connection lost');
  return pool
    .on('error', noteLoss)
    .on('connect', (client) => client.on('error', noteLoss));
}

/**
 * Ends a connection that is not returned in time, which fails its query. With pg's own
 * `query_timeout`, Kysely would hand the silent connection to the next request.
 */
export function endSilentConnections(pool: Pool): void {
  const timers = new WeakMap<PoolClient, ReturnType<typeof setTimeout>>();
  pool.on('acquire', (client) => {
    const end = (): Promise<void> => (client as PoolClient & Client).end();
    timers.set(client, setTimeout(end, RETURN_WITHIN_MS));
  });
  pool.on('release', (_error, client) => clearTimeout(timers.get(client)));
}

/** PostgreSQL's classes: connection, sign-in, no such database, resources, shutdown. */
const OUTAGE_STATES = /^(08|28|3D|53|57)/;
/** pg's own errors about a connection carry no code. */
const OUTAGE_MESSAGES = /^Connection terminated|trying to connect$|is not queryable$/;

/** Whether the database is out of reach, as opposed to refusing a query. */
export function isOutage(error: unknown): boolean {
  const { code = '', message = '' } = Object(error);
  return error instanceof DatabaseError
    ? OUTAGE_STATES.test(code)
    : /^E(?!RR_)/.test(code) || OUTAGE_MESSAGES.test(message);
}
