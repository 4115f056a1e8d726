/** Synced records and their revisions in PostgreSQL. */
import { sql } from 'kysely';

import type { RecordStore } from '../store';
import type { Database } from './tables';

export const recordsIn = (db: Database): RecordStore => ({
  commit: ({ accountId, kind, keys }, decide) =>
    db.transaction().execute(async (transaction) => {
      // The lock lasts until the commit, so revisions become visible in their order.
      const account = await transaction
        .selectFrom('accounts')
        .select('revision')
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
      const decision = decide({
        revision: Number(account.revision),
        changes: new Map(stored.map(({ key, change }) => [key, change])),
      });

      const { revision, changes } = decision;
      if (revision === Number(account.revision)) {
        return decision;
      }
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
      await transaction
        .updateTable('accounts')
        .set({ revision })
        .where('id', '=', accountId)
        .execute();
      return decision;
    }),

  async hasRevision(accountId, revision) {
    const found = await db
      .selectFrom('revisions')
      .select('revision')
      .where('account_id', '=', accountId)
      .where('revision', '=', revision)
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
