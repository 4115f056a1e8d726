/** Synced records and their revisions in PostgreSQL. */
import { sql } from 'kysely';

import { bytesWithinQuota } from '../quota';
import { KEPT_REVISIONS, type RecordStore } from '../store';
import type { Database } from './tables';

function forgetOldRevisions(db: Database, accountId: string): Promise<unknown> {
  const newestToForget = db
    .selectFrom('revisions')
    .select('revision')
    .where('account_id', '=', accountId)
    .orderBy('revision', 'desc')
    .offset(KEPT_REVISIONS)
    .limit(1);
  return db
    .deleteFrom('revisions')
    .where('account_id', '=', accountId)
    .where('revision', '<=', newestToForget)
    .execute();
}

export const recordsIn = (db: Database): RecordStore => ({
  commit: ({ accountId, kind, keys }, decide) =>
    db.transaction().execute(async (transaction) => {
      // The lock lasts until the commit, so revisions become visible in their order.
      const account = await transaction
        .selectFrom('accounts')
        .select(['revision', 'stored_bytes'])
        .where('id', '=', accountId)
        .forNoKeyUpdate()
        .executeTakeFirst();
      if (!account) {
        return undefined;
      }

      const stored = await transaction
        .selectFrom('records')
        .select(['key', 'change'])
        .where('account_id', '=', accountId)
        .where('kind', '=', kind)
        .where('key', 'in', keys)
        .execute();
      const before = new Map(stored.map(({ key, change }) => [key, change]));
      const decision = decide({
        revision: Number(account.revision),
        changes: new Map(before),
      });

      const { revision, changes } = decision;
      if (revision === Number(account.revision)) {
        return decision;
      }
      const bytes = bytesWithinQuota(Number(account.stored_bytes), before, changes);
      const stamp = { account_id: accountId, revision };
      await transaction
        .insertInto('records')
        .values(
          [...changes].map(([key, change]) => ({
            ...stamp,
            kind,
            key,
            change: JSON.stringify(change),
          }))
        )
        .onConflict((conflict) =>
          conflict
            .constraint('records_pkey')
            .doUpdateSet({ revision, change: sql`excluded.change` })
        )
        .execute();
      await transaction.insertInto('revisions').values(stamp).execute();
      await forgetOldRevisions(transaction, accountId);
      await transaction
        .updateTable('accounts')
        .set({ revision, stored_bytes: bytes })
        .where('id', '=', accountId)
        .execute();
      return decision;
    }),

  async hasRevision(accountId, revision) {
    const within = (table: 'revisions' | 'records') =>
      db
        .selectFrom(table)
        .select('revision')
        .where('account_id', '=', accountId)
        .where('revision', '=', revision);
    const found = await within('revisions')
      .unionAll(within('records'))
      .limit(1)
      .executeTakeFirst();
    return found !== undefined;
  },

  async after(accountId, revision, limit) {
    const rows = await db
      .selectFrom('records')
      .select(['kind', 'revision', 'change'])
      .where('account_id', '=', accountId)
      .where('revision', '>', revision)
      .orderBy('revision')
      .limit(limit)
      .execute();
    return rows.map((row) => ({ ...row, revision: Number(row.revision) }));
  },
});
