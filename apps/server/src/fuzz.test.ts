import { ErrorReply } from '@journal/core/api/errors.ts';
import * as fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { REFLECTION } from './testing/client.ts';
import { tryOutServer, world } from './testing/world.ts';

// FUZZ_RUNS and FUZZ_SEED ask for a longer or a different run.
const RUN = { numRuns: Number(process.env.FUZZ_RUNS ?? 40), seed: Number(process.env.FUZZ_SEED ?? 1) };

const base64 = (text: string) => Buffer.from(text).toString('base64url');
const oddText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    '',
    '\0',
    '\ud800',
    '__proto__',
    'constructor',
    '..',
    '%',
    "' or 1=1 --",
    'a.'.repeat(5_000),
    ' '.repeat(50_000),
  ),
  fc.tuple(fc.json(), fc.json(), fc.string()).map((parts) => parts.map(base64).join('.')),
);

/** A valid value with some part of it, at any depth, dropped or replaced. */
function bent(value: unknown): fc.Arbitrary<unknown> {
  const replaced = fc.oneof(oddText, fc.jsonValue({ maxDepth: 2 }), fc.constant(undefined));
  if (typeof value !== 'object' || value === null) return fc.oneof(oddText, replaced);
  const parts = Object.entries(value).map(([key, part]) => ({
    weight: 4,
    arbitrary: bent(part).map((changed) => Object.assign(structuredClone(value), { [key]: changed })),
  }));
  return fc.oneof({ weight: 1, arbitrary: replaced }, ...parts);
}

async function fuzz(
  url: string,
  method: string,
  path: string,
  sample: unknown,
  token: string,
  documented: string[],
) {
  const json = bent(sample).map((value) => JSON.stringify(value));
  const body = fc.oneof({ weight: 6, arbitrary: json }, fc.uint8Array(), fc.constant('['.repeat(100_000)));
  const mostly = (usual: string) => fc.oneof({ weight: 8, arbitrary: fc.constant(usual) }, fc.string());
  const property = fc.asyncProperty(
    body,
    mostly(token),
    mostly('application/json'),
    fc.string(),
    async (sent, bearer, type, extra) => {
      const response = await fetch(`${url}${path}?to=${encodeURIComponent(extra)}`, {
        method,
        headers: { authorization: `Bearer ${bearer}`, 'content-type': type, 'x-forwarded-for': extra },
        body: method === 'get' ? undefined : (sent as BodyInit),
      });
      const text = await response.text();
      expect(documented, `${method} ${path}`).toContain(String(response.status));
      expect(response.status, `${method} ${path}`).toBeLessThan(500);
      if (!response.ok) v.parse(ErrorReply, JSON.parse(text));
    },
  );
  await fc.assert(property, RUN);
}

test(
  'no route throws, hangs, or answers with a status that its OpenAPI entry lacks',
  { timeout: 1_500 * RUN.numRuns },
  async () => {
    const [server, tryOut] = [await world({ PROXY_HOPS: '1' }), await tryOutServer()];
    const { apple, google } = server;
    const [appleSale, googleSale] = [await apple.sell(), google.sell()];
    const { receipt } = (await tryOut.post('/try-out/purchase', { productId: 'premium.monthly' })).body;
    const samples: Record<string, unknown> = {
      '/deepen': { ...REFLECTION, turns: [{ reflection: 'Rain.', question: 'What else?' }] },
      '/reports': { question: 'Why?', reason: 'other' },
      '/auth/magic-link': { email: 'ana@mail.example', challenge: '0'.repeat(64) },
      '/auth/magic-link/redeem': {
        verifier: (await server.askForMail('ana@mail.example')).verifier,
        secret: '1',
      },
      '/auth/apple': {
        identityToken: await apple.identityToken({ nonce: 'one' }),
        authorizationCode: 'code',
      },
      '/entitlements/verify': appleSale.receipt,
      '/entitlements/restore': { receipts: [appleSale.receipt, googleSale.receipt] },
      '/entitlements/notifications/apple': await appleSale.change('DID_RENEW', 1),
      '/entitlements/notifications/google': googleSale.change('ACTIVE'),
      '/try-out/purchase': { productId: 'premium.monthly' },
      '/try-out/event': { receipt, event: 'renew' },
    };

    const { paths } = (await tryOut.get('/openapi.json')).body;
    expect(Object.keys(paths)).toEqual(expect.arrayContaining(Object.keys(samples)));
    for (const path of Object.keys(paths)) {
      for (const [method, entry] of Object.entries<{ requestBody?: object; responses: object }>(
        paths[path],
      )) {
        expect(path in samples, `${path} has a sample if it takes a body`).toBe('requestBody' in entry);
        const token = path.endsWith('/google')
          ? await google.pushToken()
          : await server.signIn('ana@mail.example');
        const { url } = path.startsWith('/try-out') ? tryOut : server;
        await fuzz(url, method, path, samples[path], token, Object.keys(entry.responses));
      }
    }
    expect([...server.log, ...tryOut.log].filter((line) => /failed|could not/.test(line))).toEqual([]);
  },
);

test('no page throws on any form or address', { timeout: 1_500 * RUN.numRuns }, async () => {
  const { form, get } = await tryOutServer();
  const fields = fc.dictionary(fc.constantFrom('email', 'verifier', 'secret', '__proto__'), oddText);
  const property = fc.asyncProperty(fields, fc.webPath(), async (sent, path) => {
    const replies = [
      await form('/delete-account', sent),
      await form('/delete-account/confirm', sent),
      await get(path),
    ];
    expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
  });
  await fc.assert(property, RUN);
});
