import { createApi } from '@journal/core/api/client.ts';
import { testClock } from '@journal/core/testing/clock.ts';
import { scriptedServer } from '@journal/core/testing/server.ts';
import { shopContract } from '../testing/shop-contract';
import { openSwitches } from './switches';
import { testShop } from './test-shop';

// The browser tests run this store against the real server.
shopContract(() => {
  const server = scriptedServer();
  const plans = [
    { id: 'premium.monthly', price: '$4.99', period: 'month' },
    { id: 'premium.yearly', price: '$39.99', period: 'year' },
  ];
  server.routes['/try-out/plans'] = () => Response.json({ plans });
  server.routes['/try-out/purchase'] = () => Response.json({ receipt: { store: 'apple', token: 'signed' } });
  const switches = openSwitches({ getItem: () => null, setItem: () => undefined });
  const shop = testShop(createApi(server.fetch, testClock()), switches);
  return {
    shop,
    nextPurchase: (purchase) => switches.update({ purchase }),
    approvePending: shop.approve,
    cutOff() {
      server.online = false;
      switches.update({ restore: 'unreachable' });
    },
  };
});
