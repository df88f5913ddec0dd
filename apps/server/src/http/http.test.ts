import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { dirname, join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { scratchFolder } from '../testing/scratch.ts';
import { tryOutServer } from '../testing/world.ts';
import { MAX_BODY_BYTES } from './limit-body.ts';

test.each([
  ['declared', { 'content-length': '1000000000' }, 1],
  ['chunked', {}, MAX_BODY_BYTES + 1],
])('an oversized %s body gets 413 before it has all been sent', async (_, length, bytes) => {
  const { url } = await tryOutServer();
  const call = request(`${url}/reports`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...length },
  });
  call.write(' '.repeat(bytes));
  const [response] = await once(call, 'response');
  call.on('error', () => {}).destroy();
  expect(response.statusCode).toBe(413);
});

describe('the web app', () => {
  const BUNDLE = '/static/index-0123456789abcdef0123456789abcdef.js';

  async function served(env = {}) {
    const folder = scratchFolder();
    const files = {
      '/outside.txt': 'private',
      '/web/build.json': '{"release":false}',
      '/web/index.html': 'first page',
      '/web/sqlite.wasm': 'wasm',
      '/web/service-worker.js': 'worker',
      [`/web${BUNDLE}`]: 'plain',
      [`/web${BUNDLE}.br`]: brotliCompressSync('from the twin'),
    };
    for (const [name, content] of Object.entries(files)) {
      mkdirSync(dirname(join(folder, name)), { recursive: true });
      writeFileSync(join(folder, name), content);
    }
    return tryOutServer({ WEB_DIR: join(folder, 'web'), ...env });
  }

  test("answers its screens' addresses with its first page, but not a missing file or API route", async () => {
    const { get } = await served();
    for (const path of ['/', '/archive/12', '/try-out']) expect((await get(path)).text).toBe('first page');
    for (const path of [
      '/missing.js',
      '/auth/missing',
      '/deepen',
      '/try-out/missing',
      '/..%2foutside.txt',
      BUNDLE.replace('0', '1'),
    ]) {
      const { status, headers } = await get(path);
      expect([path, status, headers.get('cache-control')]).toEqual([path, 404, 'no-store']);
    }
  });

  test('has its hashed files cached for good and the rest checked each time', async () => {
    const { get } = await served();
    const bundle = await get(BUNDLE, { headers: { 'accept-encoding': 'br' } });
    expect(bundle.text).toBe('from the twin');
    expect(bundle.headers.get('cache-control')).toContain('immutable');
    for (const path of ['/', '/service-worker.js', '/sqlite.wasm']) {
      const { headers } = await get(path);
      expect(headers.get('cache-control')).toBe('no-cache');
      expect((await get(path, { headers: { 'if-none-match': headers.get('etag')! } })).status).toBe(304);
    }
    expect((await get('/sqlite.wasm')).headers.get('content-type')).toBe('application/wasm');
  });

  test('and every page allow no inline script, other host or framing', async () => {
    const { get } = await served();
    for (const path of ['/', '/privacy', '/terms', '/auth/link', '/delete-account']) {
      const policy = (await get(path)).headers.get('content-security-policy');
      expect(policy, path).toMatch(/script-src 'self'( 'wasm-unsafe-eval')?;.*frame-ancestors 'none'/);
      expect(policy, path).not.toMatch(/\*|https?:/);
    }
  });

  test("and the pages state this server's own processor, quotas, operator and app", async () => {
    const fingerprint = Array(32).fill('AB').join(':');
    const { get } = await served({
      QUOTA_PREMIUM: '321',
      OPERATOR_NAME: 'Still <Water>',
      APP_ID: 'org.example.journal',
      APPLE_TEAM_ID: 'TEAM123456',
      ANDROID_FINGERPRINTS: fingerprint,
    });
    expect((await get('/privacy')).text).toContain((await get('/processor')).body.keeps);
    expect((await get('/terms')).text).toMatch(/321\s+a\s+day[^]*Still &lt;Water&gt;/);
    expect((await get('/.well-known/apple-app-site-association')).text).toContain(
      'TEAM123456.org.example.journal',
    );
    expect((await get('/.well-known/assetlinks.json')).body[0].target.sha256_cert_fingerprints).toEqual([
      fingerprint,
    ]);
  });
});
