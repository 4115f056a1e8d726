/** The database's schema, step by step. Add a step to change it; never edit a released one. */
import {
  Migrator,
  sql,
  type ColumnDefinitionBuilder as Column,
  type Migration,
} from 'kysely';

import type { Database } from './tables';

const required = (column: Column): Column => column.notNull();
const primary = (column: Column): Column => column.primaryKey();
const fromZero = (column: Column): Column => column.notNull().defaultTo(0);
const stamped = (column: Column): Column => column.notNull().defaultTo(sql`now()`);
const owned = (column: Column): Column =>
  column.notNull().references('accounts.id').onDelete('cascade');

const migrations: Record<string, Migration> = {
  '001_accounts_and_records': {
    async up({ schema }) {
      await schema
        .createTable('accounts')
        .addColumn('id', 'uuid', (id) =>
          id.primaryKey().defaultTo(sql`gen_random_uuid()`)
        )
        .addColumn('email', 'text', (email) => email.notNull().unique())
        .addColumn('revision', 'bigint', fromZero)
        .addColumn('created_at', 'timestamptz', stamped)
        .execute();

      await schema
        .createTable('tokens')
        .addColumn('hash', 'text', primary)
        .addColumn('account_id', 'uuid', owned)
        .addColumn('created_at', 'timestamptz', stamped)
        .execute();
      await schema
        .createIndex('tokens_by_account')
        .on('tokens')
        .column('account_id')
        .execute();

      await schema
        .createTable('codes')
        .addColumn('address_hash', 'text', primary)
        .addColumn('hash', 'text', required)
        .addColumn('expires_at', 'timestamptz', required)
        .addColumn('tries', 'integer', required)
        .execute();
      await schema
        .createIndex('codes_by_expiry')
        .on('codes')
        .column('expires_at')
        .execute();

      await schema
        .createTable('revisions')
        .addColumn('account_id', 'uuid', owned)
        .addColumn('revision', 'bigint', required)
        .addPrimaryKeyConstraint('revisions_pkey', ['account_id', 'revision'])
        .execute();

      await schema
        .createTable('records')
        .addColumn('account_id', 'uuid', owned)
        .addColumn('kind', 'text', required)
        .addColumn('key', 'uuid', required)
        .addColumn('revision', 'bigint', required)
        // Not jsonb, which refuses a NUL or half an emoji in a pasted note.
        .addColumn('change', 'json', required)
        .addPrimaryKeyConstraint('records_pkey', ['account_id', 'kind', 'key'])
        .addCheckConstraint('known_kind', sql`kind in ('profile', 'routine', 'session')`)
        .execute();
      await schema
        .createIndex('records_by_revision')
        .on('records')
        .columns(['account_id', 'revision'])
        .execute();

      // The columns, in this order, are those that rate-limiter-flexible expects.
      await schema
        .createTable('rate_limits')
        .addColumn('key', 'varchar(255)', primary)
        .addColumn('points', 'integer', fromZero)
        .addColumn('expire', 'bigint')
        .execute();
    },
  },

  '002_token_use_and_quota': {
    async up(db) {
      // Nothing says when an existing token was last used, so its idle time starts now.
      await db.schema
        .alterTable('tokens')
        .addColumn('used_at', 'timestamptz', stamped)
        .execute();

      // Tries are counted for each client, in rate_limits.
      await db.schema
        .alterTable('codes')
        .addColumn('seed', 'text')
        .dropColumn('tries')
        .execute();

      await db.schema
        .alterTable('accounts')
        .addColumn('stored_bytes', 'bigint', fromZero)
        .execute();
      await sql`
        update accounts set stored_bytes = (
          select coalesce(sum(octet_length(change::text)), 0)
          from records where account_id = accounts.id
        )`.execute(db);
    },
  },
};

/** Kysely holds a lock meanwhile, so copies that start together take turns. */
export async function migrate(db: Database): Promise<void> {
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    throw error;
  }
}
