import { DeepenReply, DeepenRequest, Processor } from '@journal/core/api/deepen.ts';
import { Hono } from 'hono';
import { tryDecode } from 'hono/utils/url';
import { body, described } from '../http/contract.ts';
import { refuse } from '../http/refusals.ts';
import { giveBack, takeTogether } from '../limits/counters.ts';
import type { Parts } from '../parts.ts';
import { quotaCounters } from './quota.ts';

export function deepenRoutes({ settings, db, callers, subscriptions, asker, say }: Parts): Hono {
  const app = new Hono();
  const take = takeTogether(db);

  app.get(
    '/processor',
    described({ summary: 'Name who reads reflections to write questions', reply: Processor }),
    (c) => c.json(asker.processor),
  );

  app.post(
    '/deepen',
    described({
      summary: 'Ask for one follow-up question',
      reply: DeepenReply,
      token: 'needed',
      refusals: ['invalid', 'too-large', 'processor-changed', 'quota', 'ceiling', 'busy', 'model-failed'],
    }),
    callers.needed,
    body(DeepenRequest),
    async (c) => {
      const request = c.req.valid('json');
      if (request.processor !== undefined && request.processor !== asker.processor.name) {
        return refuse(c, 'processor-changed');
      }

      const { id } = c.var.caller;
      const [subscription] = await subscriptions.inForce(id);
      const counters = quotaCounters(settings.daily, id, subscription);
      const full = await take(counters);
      if (full) return refuse(c, full === counters[0] ? 'ceiling' : 'quota', full.expiresAt);

      const { signal } = c.req.raw;
      const standIn = settings.tryOut ? c.req.header('x-try-out-model') : undefined;
      const asked = await asker.ask(request, signal, standIn && tryDecode(standIn, decodeURIComponent));
      if (asked.kind === 'replied') return c.json(asked.reply);

      // A caller who hangs up has still used the model; a refund would make that free without end.
      if (!signal.aborted) {
        await giveBack(db, counters);
        if (asked.kind === 'failed') say(`The model gave no question (${asked.cause}).`);
      }
      return refuse(c, asked.kind === 'busy' ? 'busy' : 'model-failed');
    },
  );

  return app;
}
