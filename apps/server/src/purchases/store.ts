import type { PurchaseVerdict } from '@fudemichi/protocol';

/** The bundle id on iOS, and the package name on Android. */
export const APP_ID = 'app.fudemichi';

/** What a store says of a proof. One that it accepts may still be among the stored refunds. */
export type StoreAnswer =
  { status: 'valid'; purchaseKey: string } | Exclude<PurchaseVerdict, { status: 'valid' }>;

export interface Store {
  check(proof: string): Promise<StoreAnswer>;
}
