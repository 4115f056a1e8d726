/** The tables as migrations.ts leaves them, for Kysely's types. */
import type { ColumnType, Generated, Kysely } from 'kysely';

import type { Change } from '../../contract/ranking';
import type { Kind } from '../../contract/records';

/** pg reads a bigint as text. Ours all fit in a number. */
type BigNumber<Inserted = number> = ColumnType<string | number, Inserted, number>;

export type Database = Kysely<{
  accounts: {
    id: Generated<string>;
    email: string;
    revision: BigNumber<never>;
    stored_bytes: BigNumber<never>;
  };
  tokens: { hash: string; account_id: string; used_at: Date };
  codes: { address_hash: string; hash: string; expires_at: Date; seed: string | null };
  revisions: { account_id: string; revision: BigNumber };
  records: {
    account_id: string;
    kind: Kind;
    key: string;
    revision: BigNumber;
    change: ColumnType<Change, string, string>;
  };
}>;
