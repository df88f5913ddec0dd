import type { AccountWorld, Billing, Bought, Purchase } from '../account/ports.ts';
import type { Receipt } from '../api/entitlements.ts';

export interface TestAccountWorld extends AccountWorld {
  billing: Billing;
  /** What the store answers to the next Buy. */
  nextBuy: Bought;
  /** What the store lists for a Restore. */
  owned: Receipt[];
  /** A purchase that the store sends by itself. */
  deliver(purchase: Purchase): void;
  openLink(secret: string): Promise<boolean>;
}

export function testAccountWorld(): TestAccountWorld {
  const world: TestAccountWorld = {
    nextBuy: { kind: 'cancelled' },
    owned: [],
    deliver: () => undefined,
    openLink: async () => false,
    billing: {
      plans: async (ids) =>
        ids.map((id) => ({ id, price: '€4', period: id.includes('year') ? 'year' : 'month' })),
      buy: async () => world.nextBuy,
      watch: (listener) => void (world.deliver = listener),
      receipts: async () => world.owned,
      manage: async () => undefined,
    },
    appleSignIn: null,
    sha256: async (text) => process.getBuiltinModule('node:crypto').hash('sha256', text),
    onSignInLink: (listener) => void (world.openLink = listener),
  };
  return world;
}
