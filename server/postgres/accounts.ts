/** Accounts and their tokens in PostgreSQL. */
import type { AccountStore } from '../store';
import type { Database } from './tables';

export const accountsIn = (db: Database): AccountStore => ({
  addToken: (email, hash, now) =>
    db.transaction().execute(async (transaction) => {
      const { id } = await transaction
        .insertInto('accounts')
        .values({ email })
        // Unlike doing nothing, an update returns the row that is already there.
        .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
        .returning('id')
        .executeTakeFirstOrThrow();
      await transaction
        .insertInto('tokens')
        .values({ hash, account_id: id, used_at: now })
        .execute();
      return id;
    }),

  async findByToken(hash) {
    const found = await db
      .selectFrom('tokens')
      .innerJoin('accounts', 'accounts.id', 'tokens.account_id')
      .select(['id', 'email', 'revision', 'used_at'])
      .where('hash', '=', hash)
      .executeTakeFirst();
    return (
      found && {
        account: { id: found.id, email: found.email, revision: Number(found.revision) },
        usedAt: found.used_at,
      }
    );
  },

  async markTokenUsed(hash, now) {
    await db
      .updateTable('tokens')
      .set({ used_at: now })
      .where('hash', '=', hash)
      .execute();
  },

  async removeToken(hash) {
    await db.deleteFrom('tokens').where('hash', '=', hash).execute();
  },

  async removeOtherTokens(accountId, keptHash) {
    await db
      .deleteFrom('tokens')
      .where('account_id', '=', accountId)
      .where('hash', '!=', keptHash)
      .execute();
  },

  async remove(email) {
    const removed = await db
      .deleteFrom('accounts')
      .where('email', '=', email)
      .returning('id')
      .executeTakeFirst();
    return removed?.id;
  },
});
