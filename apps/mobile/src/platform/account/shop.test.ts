import { Platform } from 'react-native';
import { shopContract } from '../../testing/shop-contract';
import { deviceShop } from './shop';
import { nativeStore } from './testing/native-store';

// Only the native module is replaced, so expo-iap's own JavaScript runs.
let mockStore: ReturnType<typeof nativeStore>;
jest.mock('expo-iap/build/ExpoIapModule', () => ({
  __esModule: true,
  default: new Proxy({}, { get: (_, name) => Reflect.get(mockStore.module, name) }),
  getNativeModule: () => mockStore.module,
  NATIVE_ERROR_CODES: {},
}));

const ios = Platform.OS === 'ios';
beforeEach(() => void (mockStore = nativeStore()));

shopContract(() => ({
  shop: deviceShop(),
  nextPurchase: (result) => void (mockStore.next = result),
  approvePending: async () => void mockStore.sell('premium.monthly', { id: 'approved' }),
  cutOff: () => void (mockStore.outage = 'network-error'),
}));

test('buys the plan whose price it showed, and names the store on the receipt', async () => {
  const sale = await deviceShop().buy('premium.yearly');
  expect(sale).toMatchObject({ receipt: { store: ios ? 'apple' : 'google', token: 'token-1' } });
  expect(mockStore.requests).toMatchObject([
    ios
      ? { type: 'subs', request: { apple: { sku: 'premium.yearly' } } }
      : { type: 'subs', subscriptionOffers: [{ sku: 'premium.yearly', offerToken: 'base' }] },
  ]);
});

test('a subscription that is already owned is not called a failure', async () => {
  mockStore.next = 'already-owned';
  expect(await deviceShop().buy('premium.monthly')).toBe('already-owned');
});

test('restores the newest of each subscription, also one that is past its date', async () => {
  const renewal = { originalTransactionIdentifierIOS: 'first', expirationDateIOS: 1 };
  if (ios) mockStore.sell('premium.monthly', renewal);
  const { purchaseToken } = mockStore.sell('premium.monthly', ios ? renewal : {});
  expect(await deviceShop().receipts()).toMatchObject([{ token: purchaseToken }]);
});

test('a dismissed password prompt is not a failed restore', async () => {
  mockStore.outage = 'user-cancelled';
  expect(await deviceShop().receipts()).toBe('cancelled');
});

test('connects again after the store drops the connection', async () => {
  const shop = deviceShop();
  await shop.offers(['premium.monthly']);
  mockStore.disconnect();
  expect(await shop.offers(['premium.monthly'])).toBe('unreachable');
  expect(await shop.offers(['premium.monthly'])).toHaveLength(1);
});
