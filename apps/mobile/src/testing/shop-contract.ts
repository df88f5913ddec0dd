import type { Purchase, Shop } from '@journal/core/account/world.ts';

export interface ShopUnderTest {
  shop: Shop;
  nextPurchase(result: 'cancelled' | 'pending' | 'failed'): void;
  approvePending(): Promise<void>;
  cutOff(): void;
}

const MONTHLY = 'premium.monthly';

/** What core relies on from any store. */
export function shopContract(create: () => ShopUnderTest) {
  function open() {
    const subject = create();
    const watched: Purchase[] = [];
    subject.shop.watch((purchase) => watched.push(purchase));
    return { ...subject, watched };
  }

  test('offers come in the order asked for, without those that it does not sell', async () => {
    expect(await open().shop.offers(['premium.yearly', 'unknown', MONTHLY])).toMatchObject([
      { id: 'premium.yearly', price: '$39.99', period: { unit: 'year', count: 1 } },
      { id: MONTHLY, price: '$4.99', period: { unit: 'month', count: 1 } },
    ]);
  });

  test('a purchase comes once, stays unfinished until it is finished, and can then be restored', async () => {
    const { shop, watched } = open();
    expect(await shop.receipts()).toEqual([]);
    const { receipt, finish } = (await shop.buy(MONTHLY)) as Purchase;
    expect(await shop.unfinished()).toMatchObject([{ receipt }]);
    await finish();
    expect(await shop.unfinished()).toEqual([]);
    expect(await shop.receipts()).toEqual([receipt]);
    expect(watched).toEqual([]);
  });

  test.each(['cancelled', 'pending', 'failed'] as const)(
    'a %s purchase leaves nothing to grant',
    async (result) => {
      const { shop, nextPurchase, watched } = open();
      nextPurchase(result);
      expect(await shop.buy(MONTHLY)).toBe(result);
      expect([await shop.unfinished(), await shop.receipts(), watched]).toEqual([[], [], []]);
    },
  );

  test('a pending purchase reaches the watcher when it is approved', async () => {
    const { shop, nextPurchase, approvePending, watched } = open();
    nextPurchase('pending');
    await shop.buy(MONTHLY);
    await approvePending();
    expect(watched.map(({ receipt }) => receipt)).toEqual(await shop.receipts());
    expect(watched).toHaveLength(1);
  });

  test('cut off, it says so and never rejects', async () => {
    const { shop, cutOff } = open();
    cutOff();
    expect(await shop.offers([MONTHLY])).toBe('unreachable');
    expect(await shop.receipts()).toBe('unreachable');
    expect(await shop.buy(MONTHLY)).toBe('failed');
    expect(await shop.unfinished()).toEqual([]);
  });
}
