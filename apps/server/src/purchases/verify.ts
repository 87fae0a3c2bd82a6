import type { PurchaseRequest, PurchaseVerdict } from '@fudemichi/protocol';
import type { Dependencies } from '../dependencies';
import { isRefunded, recordRefund } from './refunds';

export async function verifyPurchase(
  { db, stores }: Dependencies,
  { store, proof }: PurchaseRequest,
): Promise<PurchaseVerdict> {
  const answer = await stores[store]?.check(proof);
  if (!answer) return { status: 'unverified', reason: 'not_configured' };
  if (answer.status !== 'valid') return answer;
  const refunded = await isRefunded(db, store, answer.purchaseKey);
  return refunded ? { status: 'refused', reason: 'refunded' } : { status: 'valid' };
}

/** Google has to be asked for refunds. A failed day costs nothing: each list covers thirty. */
export async function collectGoogleRefunds({ db, stores, log, now }: Dependencies): Promise<void> {
  if (!stores.google) return;
  const refund = { store: 'google', stands: true, reported_at: new Date(now()) } as const;
  try {
    for (const token of await stores.google.recentRefunds()) {
      await recordRefund(db, { ...refund, purchase_key: token });
    }
  } catch (err) {
    log.warn({ err }, 'Google Play’s refunds were not collected');
  }
}
