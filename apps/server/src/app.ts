import { Hono } from 'hono';
import { openAPIRouteHandler } from 'hono-openapi';
import { HTTPException } from 'hono/http-exception';
import { routePath } from 'hono/route';
import * as v from 'valibot';
import { authRoutes } from './auth/routes.ts';
import { deepenRoutes } from './deepen/routes.ts';
import { entitlementRoutes } from './entitlements/routes.ts';
import { describeFailure } from './failure.ts';
import { described } from './http/contract.ts';
import { limitBody } from './http/limit-body.ts';
import { refuse } from './http/refusals.ts';
import { webApp } from './http/web-app.ts';
import { pageRoutes } from './pages/routes.ts';
import type { Parts } from './parts.ts';
import { reportRoutes } from './reports/routes.ts';

const Health = v.object({ status: v.literal('ok') });

export function createApp(parts: Parts, tryOutRoutes: Hono | undefined): Hono {
  const { db, settings, say } = parts;
  const app = new Hono();

  app.use(limitBody);
  app.notFound((c) => refuse(c, 'not-found'));
  // Hono's own handler would print the error, and with it whatever the error quotes.
  app.onError((error, c) => {
    if (error instanceof HTTPException || c.req.raw.signal.aborted) return refuse(c, 'invalid');
    say(`${c.req.method} ${routePath(c)} failed (${describeFailure(error)}).`);
    return refuse(c, 'internal');
  });

  app.get(
    '/health',
    described({ summary: 'Check the server and its database', reply: Health, refusals: ['unavailable'] }),
    (c) =>
      db
        .selectFrom('installation')
        .select('id')
        .execute()
        .then(
          () => c.json({ status: 'ok' }),
          () => refuse(c, 'unavailable'),
        ),
  );
  app.route('/', deepenRoutes(parts));
  app.route('/', reportRoutes(parts));
  app.route('/auth', authRoutes(parts));
  app.route('/entitlements', entitlementRoutes(parts));
  app.route('/', pageRoutes(parts));
  if (tryOutRoutes) app.route('/try-out', tryOutRoutes);

  app.get(
    '/openapi.json',
    openAPIRouteHandler(app, {
      defaultValidationErrorResponse: false,
      documentation: {
        info: {
          title: 'Guided Reflection Journal',
          description: 'Questions, sign-in and Premium.',
          version: '1',
        },
        components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
      },
    }),
  );
  if (settings.webDir) app.route('/', webApp(settings.webDir));
  return app;
}
