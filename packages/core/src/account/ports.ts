import type { AppleSignInRequest } from '../api/auth.ts';
import type { Receipt } from '../api/entitlements.ts';

export interface StorePlan {
  id: string;
  /** As the store formats it, in the person's currency. */
  price: string;
  /** "month", "year", "3 months". */
  period: string;
}

export interface Purchase {
  receipt: Receipt;
  /** Tells the store that it was delivered. Until then the store offers it again at each launch. */
  finish(): Promise<void>;
}

export type Bought =
  { kind: 'bought'; purchase: Purchase } | { kind: 'cancelled' | 'pending' | 'already-owned' | 'failed' };

/** The phone's store. Everything but `buy` and `watch` rejects when the store cannot be reached. */
export interface Billing {
  plans(ids: string[]): Promise<StorePlan[]>;
  buy(id: string): Promise<Bought>;
  /** Purchases that arrive by themselves: renewals, approvals, and any left unfinished. */
  watch(listener: (purchase: Purchase) => void): void;
  /** The newest receipt of each subscription. It may ask for a password, so only after a tap. */
  receipts(): Promise<Receipt[]>;
  manage(productId: string | null): Promise<void>;
}

export interface AccountWorld {
  /** Null where there is no store, as in a browser. */
  billing: Billing | null;
  /** Null where Sign in with Apple is not offered. */
  appleSignIn: ((nonce: string) => Promise<AppleSignInRequest | 'cancelled' | 'failed'>) | null;
  /** Lower-case hex. */
  sha256(text: string): Promise<string>;
  /** Hands over the secret of each sign-in link that opens the app. The listener says whether it worked. */
  onSignInLink(listener: (secret: string) => Promise<boolean>): void;
}
