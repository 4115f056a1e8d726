/** The Store on a PostgreSQL server. */
import { Kysely, PostgresDialect } from 'kysely';
import type { Logger } from 'pino';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

import type { Store } from '../store';
import { accountsIn } from './accounts';
import { codesIn } from './codes';
import { createPool, endSilentConnections, isOutage } from './connections';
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
  const pool = createPool(url, log);
  const db: Database = new Kysely({ dialect: new PostgresDialect({ pool }) });
  await migrate(db);
  // Only now, as a migration may take long.
  endSilentConnections(pool);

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
    async removeCounts(keyPart) {
      await pool.query('delete from rate_limits where strpos(key, $1) > 0', [keyPart]);
    },
    async ping() {
      await pool.query('select 1');
    },
    isOutage,
    close: () => db.destroy(),
  };
}
