/** Sign-in codes in PostgreSQL. */
import type { CodeStore } from '../store';
import type { Database } from './tables';

export const codesIn = (db: Database): CodeStore => ({
  async save(addressHash, { hash, expiresAt, tries }) {
    const code = { hash, expires_at: expiresAt, tries };
    await db
      .insertInto('codes')
      .values({ address_hash: addressHash, ...code })
      .onConflict((conflict) => conflict.column('address_hash').doUpdateSet(code))
      .execute();
  },

  countTry: (addressHash) =>
    db
      .updateTable('codes')
      .set((row) => ({ tries: row('tries', '+', 1) }))
      .where('address_hash', '=', addressHash)
      .returning(['hash', 'expires_at as expiresAt', 'tries'])
      .executeTakeFirst(),

  async spend(addressHash, hash) {
    const { numDeletedRows } = await db
      .deleteFrom('codes')
      .where('address_hash', '=', addressHash)
      .where('hash', '=', hash)
      .executeTakeFirst();
    return numDeletedRows > 0;
  },

  async remove(addressHash) {
    await db.deleteFrom('codes').where('address_hash', '=', addressHash).execute();
  },

  async removeExpired(now) {
    await db.deleteFrom('codes').where('expires_at', '<=', now).execute();
  },
});
