import type { Migration } from 'kysely';

export interface LimitTables {
  rate_counts: {
    /** A keyed hash of the limit's name and of whom it counts. */
    key: Buffer;
    count: number;
    resets_at: Date;
  };
}

export const createLimitTables: Migration = {
  async up(db) {
    await db.schema
      .createTable('rate_counts')
      .addColumn('key', 'bytea', column => column.primaryKey())
      .addColumn('count', 'integer', column => column.notNull())
      .addColumn('resets_at', 'timestamptz', column => column.notNull())
      .execute();
    await db.schema
      .createIndex('rate_counts_by_reset')
      .on('rate_counts')
      .column('resets_at')
      .execute();
  },
};
