import type { RowKind, RowOf } from '@fudemichi/study';
import type { ColumnType, Migration } from 'kysely';

export interface ProgressTables {
  /**
   * Progress, exposures and sessions share a table because they share a cursor: a pull is one scan
   * of one index. The server hands a row on whole and never searches inside it.
   */
  learner_rows: {
    account_id: string;
    kind: RowKind;
    /** Such as `k_行` for progress, `wanikani:k_行` for an exposure, or a session's id. */
    key: string;
    /** Counts the account's changes. pg reads a bigint as text. */
    revision: ColumnType<string, number, number>;
    body: RowOf<RowKind>;
  };
}

export const createProgressTables: Migration = {
  async up(db) {
    await db.schema
      .createTable('learner_rows')
      .addColumn('account_id', 'uuid', column =>
        column.notNull().references('accounts.id').onDelete('cascade'),
      )
      .addColumn('kind', 'text', column => column.notNull())
      .addColumn('key', 'text', column => column.notNull())
      .addColumn('revision', 'bigint', column => column.notNull())
      .addColumn('body', 'jsonb', column => column.notNull())
      .addPrimaryKeyConstraint('learner_rows_pkey', ['account_id', 'kind', 'key'])
      .addUniqueConstraint('learner_rows_by_revision', ['account_id', 'revision'])
      .execute();
  },
};
