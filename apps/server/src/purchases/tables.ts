import type { PurchaseRequest } from '@fudemichi/protocol';
import type { Migration } from 'kysely';

export interface Refund {
  store: PurchaseRequest['store'];
  /** Apple's original transaction id, or Google's purchase token. */
  purchase_key: string;
  /** False once the store has taken the refund back. */
  stands: boolean;
  reported_at: Date;
}

export interface PurchaseTables {
  refunds: Refund;
}

export const createPurchaseTables: Migration = {
  async up(db) {
    await db.schema
      .createTable('refunds')
      .addColumn('store', 'text', column => column.notNull())
      .addColumn('purchase_key', 'text', column => column.notNull())
      .addColumn('stands', 'boolean', column => column.notNull())
      .addColumn('reported_at', 'timestamptz', column => column.notNull())
      .addPrimaryKeyConstraint('refunds_pkey', ['store', 'purchase_key'])
      .execute();
  },
};
