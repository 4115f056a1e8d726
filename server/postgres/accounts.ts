/** Accounts and their tokens in PostgreSQL. */
import type { AccountStore } from '../store';
import type { Database } from './tables';

export const accountsIn = (db: Database): AccountStore => ({
  addToken: (email, hash) =>
    db.transaction().execute(async (transaction) => {
      const { id } = await transaction
        .insertInto('accounts')
        .values({ email })
        // Unlike doing nothing, an update returns the row that is already there.
        .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
        .returning('id')
        .executeTakeFirstOrThrow();
      await transaction.insertInto('tokens').values({ hash, account_id: id }).execute();
      return id;
    }),

  async findByToken(hash) {
    const account = await db
      .selectFrom('tokens')
      .innerJoin('accounts', 'accounts.id', 'tokens.account_id')
      .select(['id', 'email', 'revision'])
      .where('hash', '=', hash)
      .executeTakeFirst();
    return account && { ...account, revision: Number(account.revision) };
  },

  async removeToken(hash) {
    await db.deleteFrom('tokens').where('hash', '=', hash).execute();
  },

  async remove(accountId) {
    await db.deleteFrom('accounts').where('id', '=', accountId).execute();
  },
});
