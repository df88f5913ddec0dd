import { QuestionReport } from '@journal/core/api/deepen.ts';
import { Hono } from 'hono';
import { body, described } from '../http/contract.ts';
import type { Parts } from '../parts.ts';
import { saveReport } from './reports.ts';

export function reportRoutes({ db, limits }: Parts): Hono {
  const app = new Hono();
  app.post(
    '/reports',
    described({ summary: 'Report a question, anonymously', refusals: ['invalid', 'rate-limited'] }),
    body(QuestionReport),
    limits.guard('reports'),
    async (c) => {
      await saveReport(db, c.req.valid('json'));
      return c.body(null, 204);
    },
  );
  return app;
}
