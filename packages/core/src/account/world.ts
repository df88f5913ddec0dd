import type { AppleSignInRequest } from '../api/auth.ts';
import type { Receipt } from '../api/entitlements.ts';

/** A subscription as the store sells it. */
export interface Offer {
  id: string;
  /** In the store's own words and currency. */
  price: string;
  period: { unit: 'day' | 'week' | 'month' | 'year'; count: number };
}

/** Something paid for. The store hands it over again until it is finished. */
export interface Purchase {
  receipt: Receipt;
  finish(): Promise<void>;
}

export type Sale = Purchase | 'cancelled' | 'pending' | 'already-owned' | 'failed';

/** The App Store or Google Play. No call rejects. */
export interface Shop {
  /** As it stands in a sentence: "the App Store". */
  name: string;
  /** In the order asked for, without those that the store does not sell. */
  offers(ids: string[]): Promise<Offer[] | 'unreachable'>;
  buy(id: string): Promise<Sale>;
  /** The newest of each subscription, newest first. May ask for a password, so only on a tap. */
  receipts(): Promise<Receipt[] | 'cancelled' | 'unreachable'>;
  unfinished(): Promise<Purchase[]>;
  /** For purchases that complete outside `buy`: approved later, renewed, or made in the store itself. */
  watch(listener: (purchase: Purchase) => void): void;
  /** Opens the store's own subscriptions page. False if it would not open. */
  manage(): Promise<boolean>;
}

export interface AccountWorld {
  /** Null in a browser. */
  shop: Shop | null;
  /** Null except on iOS. */
  askApple: ((nonce: string) => Promise<AppleSignInRequest | 'cancelled' | 'failed'>) | null;
  /** Hands over each address that opens the app, the one that launched it too. `open` says if it signed in. */
  watchLinks(open: (url: string) => Promise<boolean>): void;
}
