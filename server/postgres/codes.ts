/** Sign-in codes in PostgreSQL. */
import { sql } from 'kysely';

import type { CodeStore } from '../store';
import type { Database } from './tables';

export const codesIn = (db: Database): CodeStore => ({
  async saveOrExtend(addressHash, { seed, hash, expiresAt }) {
    const saved = await db
      .insertInto('codes')
      .values({ address_hash: addressHash, seed, hash, expires_at: expiresAt })
      .onConflict((conflict) =>
        conflict.column('address_hash').doUpdateSet({
          expires_at: expiresAt,
          // A code from schema 001 has no seed, so it cannot be sent again and is replaced.
          seed: sql`coalesce(codes.seed, excluded.seed)`,
          hash: sql`case when codes.seed is null then excluded.hash else codes.hash end`,
        })
      )
      .returning('seed')
      .executeTakeFirstOrThrow();
    return saved.seed ?? seed;
  },

  async isLive(addressHash, now) {
    const found = await db
      .selectFrom('codes')
      .select('expires_at')
      .where('address_hash', '=', addressHash)
      .where('expires_at', '>', now)
      .executeTakeFirst();
    return found !== undefined;
  },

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
