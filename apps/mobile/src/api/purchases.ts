import {
  purchaseVerdictSchema,
  type PurchaseRequest,
  type PurchaseVerdict,
} from '@fudemichi/protocol';
import { WITHOUT_TOKEN, type Api } from './client';

/** Never rejects: a server that is absent, slow or failing leaves the purchase `unverified`. */
export async function verifyPurchase(
  api: Api,
  { store, proof }: PurchaseRequest,
): Promise<PurchaseVerdict['status']> {
  try {
    const { data } = await api.post('/purchases/verify', { store, proof }, WITHOUT_TOKEN);
    return purchaseVerdictSchema.parse(data).status;
  } catch {
    return 'unverified';
  }
}
