import * as v from 'valibot';
import { Receipt } from './entitlements.ts';

// These routes exist only on a server started with the try-out switch.

export const InboxMessage = v.object({
  to: v.string(),
  subject: v.string(),
  code: v.string(),
  /** Null in a mail that carries only a code. */
  link: v.nullable(v.string()),
  receivedAt: v.string(),
});
export type InboxMessage = v.InferOutput<typeof InboxMessage>;

/** Newest first. */
export const InboxReply = v.object({ messages: v.array(InboxMessage) });
export type InboxReply = v.InferOutput<typeof InboxReply>;

export const TestPlansReply = v.object({
  plans: v.array(v.object({ id: v.string(), price: v.string(), period: v.picklist(['month', 'year']) })),
});
export type TestPlansReply = v.InferOutput<typeof TestPlansReply>;

export const TestPurchaseRequest = v.object({
  productId: v.pipe(v.string(), v.maxLength(200)),
  /** Signs with an authority that the server does not trust. */
  forged: v.optional(v.boolean()),
});
export type TestPurchaseRequest = v.InferOutput<typeof TestPurchaseRequest>;

export const TestPurchaseReply = v.object({ receipt: Receipt });
export type TestPurchaseReply = v.InferOutput<typeof TestPurchaseReply>;

/** `outage` makes the store unreachable for this subscription until its next event. */
export const TEST_STORE_EVENTS = ['renew', 'cancel', 'grace', 'expire', 'refund', 'outage'] as const;
export type TestStoreEvent = (typeof TEST_STORE_EVENTS)[number];

export const TestEventRequest = v.object({ receipt: Receipt, event: v.picklist(TEST_STORE_EVENTS) });
export type TestEventRequest = v.InferOutput<typeof TestEventRequest>;
