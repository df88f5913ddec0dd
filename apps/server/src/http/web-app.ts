import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { etag } from 'hono/etag';

// react-native-web writes style elements as it runs, and SQLite is WebAssembly in a worker.
const POLICY = [
  "default-src 'self'",
  "script-src 'self' 'wasm-unsafe-eval'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "media-src 'self' data: blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

const HASHED_NAME = /[.-][0-9a-f]{16,64}(@\dx)?\.\w+$/;
const FILE_NAME = /\.\w+$/;
const API_PATH = /^\/(auth|entitlements|deepen|reports|pages|\.well-known)(\/|$)|^\/try-out\/./;

/** Serves the built web app. Any other address that could be one of its screens gets its first page. */
export function webApp(root: string): Hono {
  const firstPage = serveStatic({ root, path: 'index.html', precompressed: true });
  const revalidate = etag();

  return new Hono()
    .get('*', async (c, next) => {
      const hashed = HASHED_NAME.test(c.req.path);
      await (hashed ? next() : revalidate(c, next));
      if (c.res.status >= 400) return;
      c.header('Cache-Control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
      c.header('Content-Security-Policy', POLICY);
      c.header('Vary', 'Accept-Encoding');
    })
    .get('*', serveStatic({ root, precompressed: true }))
    .get('*', (c, next) =>
      FILE_NAME.test(c.req.path) || API_PATH.test(c.req.path) ? next() : firstPage(c, next),
    );
}
