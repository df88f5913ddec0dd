import * as v from 'valibot';

export const MAX_RESTORED_RECEIPTS = 10;

export const Store = v.picklist(['apple', 'google']);
export type Store = v.InferOutput<typeof Store>;

export const Receipt = v.object({
  store: Store,
  /** A StoreKit 2 signed transaction, or a Play purchase token. */
  token: v.pipe(v.string(), v.minLength(1), v.maxLength(12_000)),
});
export type Receipt = v.InferOutput<typeof Receipt>;

export const ProductsReply = v.object({
  /** In the order to show them. Prices come from the store. */
  products: v.array(v.object({ id: v.string() })),
  /** AI questions a day on each plan. */
  quotas: v.object({ free: v.number(), premium: v.number() }),
});
export type ProductsReply = v.InferOutput<typeof ProductsReply>;

export const Entitlement = v.object({
  id: v.literal('premium'),
  store: Store,
  productId: v.string(),
  /** `grace`: a renewal payment failed and the store is still trying. */
  state: v.picklist(['active', 'grace']),
  expiresAt: v.pipe(v.string(), v.isoTimestamp()),
  renews: v.boolean(),
});
export type Entitlement = v.InferOutput<typeof Entitlement>;

/** Only entitlements in force are listed, so an empty list is the free plan. */
export const EntitlementsReply = v.object({ entitlements: v.array(Entitlement) });
export type EntitlementsReply = v.InferOutput<typeof EntitlementsReply>;

export const VerifyReply = v.object({
  ...EntitlementsReply.entries,
  /** What this receipt is worth now. A pending purchase must not be finished with the store. */
  receipt: v.picklist(['active', 'pending', 'ended']),
});
export type VerifyReply = v.InferOutput<typeof VerifyReply>;

export const RestoreRequest = v.object({
  receipts: v.pipe(v.array(Receipt), v.maxLength(MAX_RESTORED_RECEIPTS)),
});
export type RestoreRequest = v.InferOutput<typeof RestoreRequest>;
