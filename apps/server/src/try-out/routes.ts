import {
  InboxReply,
  TestEventRequest,
  TestPlansReply,
  TestPurchaseReply,
  TestPurchaseRequest,
  type InboxMessage,
} from '@journal/core/api/try-out.ts';
import { Hono } from 'hono';
import { body, described } from '../http/contract.ts';
import { refuse } from '../http/refusals.ts';
import type { Parts } from '../parts.ts';
import { periodOf, type TestStore } from './test-store.ts';

const PRICES = { month: '$4.99', year: '$39.99' };

export function tryOutRoutes(
  { settings, billing }: Parts,
  messages: InboxMessage[],
  store: () => Promise<TestStore>,
): Hono {
  const app = new Hono();

  app.get(
    '/inbox',
    described({ summary: 'List the local inbox, or what it holds for `?to=`', reply: InboxReply }),
    (c) => {
      const to = c.req.query('to')?.trim().toLowerCase();
      return c.json({
        messages: messages.filter((message) => !to || message.to === to),
      } satisfies InboxReply);
    },
  );

  app.get('/plans', described({ summary: "List the test store's prices", reply: TestPlansReply }), (c) => {
    const plans = settings.products.onSale.map((id) => ({
      id,
      price: PRICES[periodOf(id)],
      period: periodOf(id),
    }));
    return c.json({ plans } satisfies TestPlansReply);
  });

  app.post(
    '/purchase',
    described({ summary: 'Buy from the test store', reply: TestPurchaseReply, refusals: ['invalid'] }),
    body(TestPurchaseRequest),
    async (c) => {
      const { productId, forged } = c.req.valid('json');
      if (!settings.products.onSale.includes(productId)) return refuse(c, 'invalid');
      const token = await (await store()).sell(productId, forged);
      return c.json({ receipt: { store: 'apple', token } } satisfies TestPurchaseReply);
    },
  );

  app.post(
    '/event',
    described({
      summary: 'Make something happen to a test subscription',
      refusals: ['invalid', 'invalid-receipt'],
    }),
    body(TestEventRequest),
    async (c) => {
      const { receipt, event } = c.req.valid('json');
      const notification = await (await store()).apply(receipt.token, event);
      if (!notification) return refuse(c, 'invalid-receipt');
      const outcome = await billing.notify('apple', notification, '');
      return outcome === 'done' ? c.body(null, 204) : refuse(c, outcome);
    },
  );

  return app;
}
