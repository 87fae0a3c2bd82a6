import { UNLOCK_PRODUCT_ID } from '@fudemichi/protocol';
import { Platform } from 'react-native';
import type { Purchase, Purchases } from '../purchases';
import { NativePurchases } from './specs/NativePurchases';

function purchaseOf(proof: string): Purchase {
  return { store: Platform.OS === 'ios' ? 'apple' : 'google', productId: UNLOCK_PRODUCT_ID, proof };
}

export const purchases: Purchases = {
  async getProduct() {
    return { id: UNLOCK_PRODUCT_ID, price: await NativePurchases.price(UNLOCK_PRODUCT_ID) };
  },

  async buy() {
    const { status, proof } = await NativePurchases.buy(UNLOCK_PRODUCT_ID);
    return status === 'purchased' ? { status, purchase: purchaseOf(proof) } : { status };
  },

  async restore() {
    const proof = await NativePurchases.restore(UNLOCK_PRODUCT_ID);
    return proof ? purchaseOf(proof) : null;
  },

  async entitlement() {
    const proof = await NativePurchases.proof(UNLOCK_PRODUCT_ID);
    return proof ? purchaseOf(proof) : null;
  },

  onChange(listener) {
    const subscription = NativePurchases.onChange(listener);
    return () => subscription.remove();
  },
};
