import { type Generated, type Migration, sql } from 'kysely';

export interface AccountTables {
  accounts: { id: Generated<string>; email: string; created_at: Generated<Date> };
  /** An address has one code at a time, and need not have an account yet. */
  sign_in_codes: { email_hash: Buffer; code_hash: Buffer; tries: number; expires_at: Date };
  tokens: { token_hash: Buffer; account_id: string; created_at: Generated<Date> };
}

export const createAccountTables: Migration = {
  async up(db) {
    await db.schema
      .createTable('accounts')
      .addColumn('id', 'uuid', column => column.primaryKey().defaultTo(sql`gen_random_uuid()`))
      .addColumn('email', 'text', column => column.notNull().unique())
      .addColumn('created_at', 'timestamptz', column => column.notNull().defaultTo(sql`now()`))
      .execute();
    await db.schema
      .createTable('sign_in_codes')
      .addColumn('email_hash', 'bytea', column => column.primaryKey())
      .addColumn('code_hash', 'bytea', column => column.notNull())
      .addColumn('tries', 'integer', column => column.notNull())
      .addColumn('expires_at', 'timestamptz', column => column.notNull())
      .execute();
    await db.schema
      .createTable('tokens')
      .addColumn('token_hash', 'bytea', column => column.primaryKey())
      .addColumn('account_id', 'uuid', column =>
        column.notNull().references('accounts.id').onDelete('cascade'),
      )
      .addColumn('created_at', 'timestamptz', column => column.notNull().defaultTo(sql`now()`))
      .execute();
    await db.schema.createIndex('tokens_by_account').on('tokens').column('account_id').execute();
  },
};
