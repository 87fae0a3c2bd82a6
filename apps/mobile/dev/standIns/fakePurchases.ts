import type { Purchase, Purchases } from '../../src/device/purchases';
import { Signal } from './signal';

export const STORE_OUTCOMES = [
  'purchased',
  'cancelled',
  'failed',
  'pending',
  'unavailable',
] as const;

export type StoreOutcome = (typeof STORE_OUTCOMES)[number];

export interface FakePurchases extends Purchases {
  /** How the next purchase ends. With "unavailable", every call fails. */
  outcome: StoreOutcome;
  /** Changes ownership from outside, as an approval or a refund does. */
  setOwned(owned: boolean): void;
}

const UNLOCK: Purchase = {
  store: 'apple',
  productId: 'app.fudemichi.unlimited',
  proof: 'made-by-the-fake-store',
};

export function fakePurchases(ownership = { owned: false }): FakePurchases {
  const changed = new Signal();

  const reach = (): void => {
    if (store.outcome === 'unavailable') throw new Error('The store cannot be reached');
  };
  const entitlement = async (): Promise<Purchase | null> => {
    reach();
    return ownership.owned ? UNLOCK : null;
  };

  const store: FakePurchases = {
    outcome: 'purchased',
    setOwned(owned) {
      ownership.owned = owned;
      changed.raise();
    },
    async getProduct() {
      reach();
      return { id: UNLOCK.productId, price: '$14.99' };
    },
    async buy() {
      const status = store.outcome;
      if (status === 'cancelled' || status === 'failed' || status === 'pending') return { status };
      reach();
      ownership.owned = true;
      return { status: 'purchased', purchase: UNLOCK };
    },
    restore: entitlement,
    entitlement,
    onChange: changed.subscribe,
  };
  return store;
}
