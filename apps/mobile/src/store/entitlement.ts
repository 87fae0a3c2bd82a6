import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const entitlementSchema = z.object({
  unlimited: z.boolean(),
  product_id: z.string().nullable(),
  verified_at: z.string().nullable(),
});

const FREE: z.infer<typeof entitlementSchema> = {
  unlimited: false,
  product_id: null,
  verified_at: null,
};

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: FREE,
  reducers: {
    unlockGranted(entitlement, { payload: productId }: PayloadAction<string>) {
      entitlement.unlimited = true;
      entitlement.product_id = productId;
    },
  },
});

export const { unlockGranted } = entitlementSlice.actions;
