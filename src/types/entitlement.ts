import { z } from 'zod';

export const FREE_SCAN_LIMIT = 3;

export const planIdSchema = z.enum(['monthly', 'annual']);
export type PlanId = z.infer<typeof planIdSchema>;

export const entitlementSchema = z.object({
  isPremium: z.boolean(),
  plan: planIdSchema.nullable(),
  expiresAt: z.iso.datetime().nullable(),
  freeUsed: z.int().min(0),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const DEFAULT_ENTITLEMENT: Entitlement = {
  isPremium: false,
  plan: null,
  expiresAt: null,
  freeUsed: 0,
};

export const storeNameSchema = z.enum(['app_store', 'google_play']);
export type StoreName = z.infer<typeof storeNameSchema>;

/** `receipt` is a StoreKit transaction JWS or a Play purchase token. */
export const storeReceiptSchema = z.object({
  store: storeNameSchema,
  receipt: z.string().min(1),
});
export type StoreReceipt = z.infer<typeof storeReceiptSchema>;
