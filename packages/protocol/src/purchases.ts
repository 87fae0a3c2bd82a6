import { z } from 'zod';

/** The one product, under the same id in both stores. */
export const UNLOCK_PRODUCT_ID = 'app.fudemichi.unlimited';

export const purchaseRequestSchema = z.object({
  store: z.enum(['apple', 'google']),
  /** Apple's signed transaction, or Google's purchase token. */
  proof: z
    .string()
    .max(20_000)
    .regex(/^\w[!-~]*$/, 'Send the proof as the store gave it'),
});

/** Only `refused` takes the unlock away. `unverified` means "cannot verify now; ask again later". */
export const purchaseVerdictSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('valid') }),
  z.object({
    status: z.literal('refused'),
    reason: z.enum(['not_genuine', 'wrong_product', 'refunded']),
  }),
  z.object({
    status: z.literal('unverified'),
    reason: z.enum(['not_configured', 'store_unavailable', 'pending']),
  }),
]);

export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;
export type PurchaseVerdict = z.infer<typeof purchaseVerdictSchema>;
