/** The Store on a PostgreSQL server. */
import { Kysely, PostgresDialect } from 'kysely';
import { Pool } from 'pg';
import type { Logger } from 'pino';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

import type { Store } from '../store';
import { accountsIn } from './accounts';
import { codesIn } from './codes';
import { migrate } from './migrations';
import { recordsIn } from './records';
import type { Database } from './tables';

interface PostgresStore extends Store {
  close(): Promise<void>;
}

/** Connects, and brings the schema up to date. */
export async function openPostgresStore(
  url: string,
  log: Logger
): Promise<PostgresStore> {
  const pool = new Pool({
    connectionString: url,
    connectionTimeoutMillis: 8000,
    // A copy that hangs in mid-push must not keep her account locked.
    idle_in_transaction_session_timeout: 30_000,
  });
  // Unheard, a dropped connection would end the process, whether idle or in use.
  const noteLoss = (err: Error): void => log.warn({ err }, 'database connection lost');
  pool.on('error', noteLoss).on('connect', (client) => client.on('error', noteLoss));

  const db: Database = new Kysely({ dialect: new PostgresDialect({ pool }) });
  await migrate(db);

  return {
    codes: codesIn(db),
    accounts: accountsIn(db),
    records: recordsIn(db),
    createLimiter: (limit) =>
      new RateLimiterPostgres({
        ...limit,
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
      }),
    async ping() {
      await pool.query('select 1');
    },
    close: () => db.destroy(),
  };
}
