import type { Account } from '@journal/core/api/auth.ts';
import type { QuestionReport } from '@journal/core/api/deepen.ts';
import type { Store } from '@journal/core/api/entitlements.ts';
import type { Kysely } from 'kysely';

// Times are milliseconds since 1970. Flags are integers, which both databases read alike.
type Flag = 0 | 1;

export interface SubscriptionRow {
  /** A keyed hash of the store and the reference. */
  id: string;
  store: Store;
  /** What the store knows the subscription by, encrypted. */
  reference: string;
  /** An account's id or an anonymous token's. Null once a newer purchase has replaced this one. */
  owner: string | null;
  owned_since: number;
  product_id: string;
  state: 'active' | 'grace' | 'pending' | 'ended';
  renews: Flag;
  sandbox: Flag;
  expires_at: number;
  /** When the store gave this state. */
  as_of: number;
}

export interface Tables {
  installation: { id: 1; secret_hash: string; try_out: Flag };
  counters: { key: string; count: number; expires_at: number };
  accounts: { id: string; method: Account['method']; identity_hash: string; apple_token: string | null };
  sessions: { token_hash: string; account_id: string; expires_at: number };
  mail_codes: {
    challenge_hash: string;
    email_hash: string;
    code_hash: string;
    link_hash: string;
    tries: number;
    expires_at: number;
  };
  apple_nonces: { nonce_hash: string; expires_at: number };
  subscriptions: SubscriptionRow;
  reports: { id: string; question: string; reason: QuestionReport['reason']; expires_at: number };
}

export type Database = Kysely<Tables>;
