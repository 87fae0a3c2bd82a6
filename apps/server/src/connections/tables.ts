import type { Connection } from '@fudemichi/protocol';
import type { Tool } from '@fudemichi/study';
import type { Migration } from 'kysely';

export interface ConnectionTables {
  connections: {
    account_id: string;
    tool: Tool;
    /** All that the learner is shown. */
    body: Connection;
    /** Null for a file, and once the tool has refused the token. */
    sealed_token: Buffer | null;
    /** What the tool's adapter keeps from one sync to the next. */
    memory: unknown;
    /** The queued sync. Any other job's result is out of date, and is thrown away. */
    job_id: string | null;
  };
}

export const createConnectionTables: Migration = {
  async up(db) {
    await db.schema
      .createTable('connections')
      .addColumn('account_id', 'uuid', column =>
        column.notNull().references('accounts.id').onDelete('cascade'),
      )
      .addColumn('tool', 'text', column => column.notNull())
      .addColumn('body', 'jsonb', column => column.notNull())
      .addColumn('sealed_token', 'bytea')
      .addColumn('memory', 'jsonb')
      .addColumn('job_id', 'uuid', column => column.unique())
      .addPrimaryKeyConstraint('connections_pkey', ['account_id', 'tool'])
      .execute();
  },
};
