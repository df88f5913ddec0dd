import type { Store } from '@journal/core/api/entitlements.ts';
import type { SubscriptionRow } from '../database/schema.ts';

/** A subscription as its store sees it now. */
export interface Standing {
  reference: string;
  productId: string;
  state: SubscriptionRow['state'];
  renews: boolean;
  sandbox: boolean;
  expiresAt: number;
  asOf: number;
  /** When the person last chose to buy, as opposed to being renewed. */
  boughtAt: number;
  /** The earlier purchase that this one continues. `retired` once it must no longer count. */
  predecessor?: { reference: string; retired: boolean };
  /** Present while the store waits to hear that the purchase was delivered. */
  acknowledge?: () => Promise<void>;
}

export type Notice = { id: string; reference: string } | 'ignored' | 'rejected';

/** One store. Undefined means that it holds no such subscription of ours; an outage rejects. */
export interface Storefront {
  /** A receipt is only a snapshot, so the store is always asked for the present state. */
  check(receipt: string): Promise<Standing | undefined>;
  recheck(reference: string): Promise<Standing | undefined>;
  /** Authenticates a notification and says which subscription changed. */
  read(notification: string, bearerToken: string): Promise<Notice>;
}

/** A store's libraries are loaded when it is first needed. A store that is not set up is absent. */
export type Storefronts = Partial<Record<Store, () => Promise<Storefront>>>;
