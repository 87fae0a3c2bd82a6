import { DAY_MS, timestamp } from '@fudemichi/study';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { verifyPurchase } from '../api/purchases';
import type { Purchase } from '../device/purchases';
import type { AppThunk } from './store';

export const entitlementSchema = z.object({
  unlimited: z.boolean(),
  product_id: z.string().nullable(),
  verified_at: z.string().nullable(),
  /** Kept after a refusal too, so that the same proof does not unlock the app again. */
  receipt: z.object({ store: z.enum(['apple', 'google']), proof: z.string() }).nullable(),
});

type Entitlement = z.infer<typeof entitlementSchema>;

const FREE: Entitlement = { unlimited: false, product_id: null, verified_at: null, receipt: null };

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: FREE,
  reducers: {
    purchaseSeen(entitlement, { payload }: PayloadAction<Purchase>): Entitlement {
      const { productId, ...receipt } = payload;
      if (entitlement.receipt?.proof === receipt.proof) return entitlement;
      return { unlimited: true, product_id: productId, verified_at: null, receipt };
    },
    purchaseVerified(entitlement, { payload: moment }: PayloadAction<string>) {
      entitlement.unlimited = true;
      entitlement.verified_at = moment;
    },
    purchaseRefused(entitlement) {
      entitlement.unlimited = false;
      entitlement.verified_at = null;
    },
    purchaseRefunded: () => FREE,
  },
});

const { purchaseSeen, purchaseVerified, purchaseRefused, purchaseRefunded } =
  entitlementSlice.actions;

/** A valid purchase is asked about again after a day, which is how a refund comes to light. */
function verifyWithServer(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, services: { clock } }) => {
    const { receipt, verified_at } = getState().entitlement;
    if (!receipt || (verified_at && clock.now() - Date.parse(verified_at) < DAY_MS)) return;
    const verdict = await verifyPurchase(api, receipt);
    if (getState().entitlement.receipt !== receipt) return;
    if (verdict === 'valid') dispatch(purchaseVerified(timestamp(clock.now())));
    if (verdict === 'refused') dispatch(purchaseRefused());
  };
}

/** Unlocks at once. The server is asked meanwhile, and only its definite refusal undoes that. */
export function grantUnlock(purchase: Purchase): AppThunk {
  return dispatch => {
    dispatch(purchaseSeen(purchase));
    void dispatch(verifyWithServer());
  };
}

/**
 * Finds a purchase made elsewhere, or one that went through while the app was closed. A store that
 * shows none may only be signed out, so that alone takes nothing away.
 */
export function lookForUnlock(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const purchase = await services.purchases.entitlement().catch(() => null);
    if (purchase) dispatch(purchaseSeen(purchase));
    await dispatch(verifyWithServer());
  };
}

/** The store has announced a change: a pending purchase went through, or there was a refund. */
export function followStoreChange(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    try {
      const purchase = await services.purchases.entitlement();
      if (purchase) dispatch(grantUnlock(purchase));
      else dispatch(purchaseRefunded());
    } catch {
      // The store is asked again when the app is next opened.
    }
  };
}
