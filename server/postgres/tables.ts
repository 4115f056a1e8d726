/** The tables as migrations.ts leaves them, for Kysely's types. */
import type { ColumnType, Generated, Kysely } from 'kysely';

import type { Kind } from '../../contract/api';
import type { Change } from '../../contract/ranking';

/** pg reads a bigint as text. Ours all fit in a number. */
type Revision<Inserted = number> = ColumnType<string | number, Inserted, number>;

export type Database = Kysely<{
  accounts: { id: Generated<string>; email: string; revision: Revision<never> };
  tokens: { hash: string; account_id: string };
  codes: { address_hash: string; hash: string; expires_at: Date; tries: number };
  revisions: { account_id: string; revision: Revision };
  records: {
    account_id: string;
    kind: Kind;
    key: string;
    revision: Revision;
    change: ColumnType<Change, string, string>;
  };
}>;
