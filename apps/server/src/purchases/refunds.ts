/** Refunds are stored because a proof from before the refund still looks good afterwards. */
import type { Db } from '../database';
import type { Refund } from './tables';

/** Reports may come twice or out of order, so only a later one changes what is stored. */
export async function recordRefund(db: Db, refund: Refund): Promise<void> {
  await db
    .insertInto('refunds')
    .values(refund)
    .onConflict(conflict =>
      conflict
        .columns(['store', 'purchase_key'])
        .doUpdateSet(refund)
        .where('refunds.reported_at', '<', refund.reported_at),
    )
    .execute();
}

export async function isRefunded(db: Db, store: Refund['store'], key: string): Promise<boolean> {
  const refund = await db
    .selectFrom('refunds')
    .select('stands')
    .where('store', '=', store)
    .where('purchase_key', '=', key)
    .executeTakeFirst();
  return refund?.stands ?? false;
}
