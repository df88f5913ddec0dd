import {
  EntitlementsReply,
  ProductsReply,
  Receipt,
  RestoreRequest,
  VerifyReply,
} from '@journal/core/api/entitlements.ts';
import { Hono, type Context } from 'hono';
import * as v from 'valibot';
import { bearerToken } from '../auth/callers.ts';
import { body, described } from '../http/contract.ts';
import { refuse } from '../http/refusals.ts';
import type { Parts } from '../parts.ts';
import type { Billing } from './billing.ts';

const AppleNotification = v.object({ signedPayload: v.string() });
const GoogleNotification = v.object({
  message: v.object({ messageId: v.string(), data: v.optional(v.string()) }),
});

export function entitlementRoutes({ settings, callers, billing, limits }: Parts): Hono {
  const app = new Hono();
  const list = (c: Context, entitlements: Awaited<ReturnType<Billing['entitlements']>>): Response =>
    typeof entitlements === 'string'
      ? refuse(c, entitlements)
      : c.json({ entitlements } satisfies EntitlementsReply);
  // Both stores send a notification again after a 5xx.
  const settle = (c: Context, outcome: Awaited<ReturnType<Billing['notify']>>): Response =>
    outcome === 'done' ? c.body(null, 204) : refuse(c, outcome);

  app.get(
    '/products',
    described({ summary: 'List the plans on sale and the daily quotas', reply: ProductsReply }),
    (c) =>
      c.json({
        products: settings.products.onSale.map((id) => ({ id })),
        quotas: { free: settings.daily.free, premium: settings.daily.premium },
      } satisfies ProductsReply),
  );

  app.get(
    '/',
    described({
      summary: 'List the entitlements in force',
      reply: EntitlementsReply,
      token: 'needed',
      refusals: ['store-unavailable'],
    }),
    callers.needed,
    async (c) => list(c, await billing.entitlements(c.var.caller.id)),
  );

  app.post(
    '/verify',
    described({
      summary: 'Verify a purchase and tie it to the caller',
      reply: VerifyReply,
      token: 'needed',
      refusals: ['invalid', 'invalid-receipt', 'owned-elsewhere', 'rate-limited', 'store-unavailable'],
    }),
    callers.needed,
    body(Receipt),
    limits.guard('checks'),
    async (c) => {
      const reply = await billing.verify(c.var.caller.id, c.req.valid('json'));
      return typeof reply === 'string' ? refuse(c, reply) : c.json(reply);
    },
  );

  app.post(
    '/restore',
    described({
      summary: "Move the device's purchases to the signed-in account",
      reply: EntitlementsReply,
      token: 'needed',
      refusals: ['invalid', 'sign-in-required', 'rate-limited', 'store-unavailable'],
    }),
    callers.needed,
    body(RestoreRequest),
    limits.guard('checks'),
    async (c) => {
      const { id, account } = c.var.caller;
      return account
        ? list(c, await billing.restore(id, c.req.valid('json').receipts))
        : refuse(c, 'sign-in-required');
    },
  );

  const refusals = ['invalid', 'unauthorized', 'store-unavailable'] as const;
  app.post(
    '/notifications/apple',
    described({ summary: 'Receive an App Store Server Notification, version 2', refusals: [...refusals] }),
    body(AppleNotification),
    async (c) => settle(c, await billing.notify('apple', c.req.valid('json').signedPayload, '')),
  );

  app.post(
    '/notifications/google',
    described({
      summary: "Receive a Play notification, pushed by Pub/Sub with Google's token",
      refusals: [...refusals],
    }),
    body(GoogleNotification),
    async (c) => settle(c, await billing.notify('google', await c.req.text(), bearerToken(c))),
  );

  return app;
}
