import { globSync } from 'node:fs';
import { Hono } from 'hono';
import type { Parts } from '../parts.ts';
import { deleteAccountRoutes } from './delete-account.ts';
import { page } from './page.ts';
import { privacy } from './privacy.ts';
import { SIGN_IN_LINK_SCRIPT, signInLink } from './sign-in-link.ts';
import { stylesheet } from './style.ts';
import { terms } from './terms.ts';

export function pageRoutes(parts: Parts): Hono {
  const { settings, asker } = parts;
  const { webDir, appId, appleTeamId, androidFingerprints } = settings;
  const [serif] = webDir ? globSync('assets/**/Newsreader?400Regular.*.{ttf,woff2}', { cwd: webDir }) : [];
  const css = stylesheet(serif && `/${serif.replaceAll('\\', '/')}`);

  const app = new Hono()
    .get('/privacy', (c) => page(c, 'Privacy', privacy(settings.operator, asker.processor)))
    .get('/terms', (c) => page(c, 'Terms', terms(settings)))
    .get('/auth/link', (c) => page(c, 'Sign in', signInLink(webDir !== undefined)))
    .route('/delete-account', deleteAccountRoutes(parts))
    .get('/pages/style.css', (c) => c.body(css, 200, { 'Content-Type': 'text/css; charset=utf-8' }))
    .get('/pages/sign-in-link.js', (c) =>
      c.body(SIGN_IN_LINK_SCRIPT, 200, { 'Content-Type': 'text/javascript' }),
    );

  // With these two files a phone opens the mail's link straight in the app.
  if (appleTeamId) {
    app.get('/.well-known/apple-app-site-association', (c) =>
      c.json({
        applinks: { details: [{ appIDs: [`${appleTeamId}.${appId}`], components: [{ '/': '/auth/link' }] }] },
      }),
    );
  }
  if (androidFingerprints) {
    app.get('/.well-known/assetlinks.json', (c) =>
      c.json([
        {
          relation: ['delegate_permission/common.handle_all_urls'],
          target: {
            namespace: 'android_app',
            package_name: appId,
            sha256_cert_fingerprints: androidFingerprints,
          },
        },
      ]),
    );
  }
  return app;
}
