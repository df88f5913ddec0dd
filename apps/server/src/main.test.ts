import { expect, test, vi } from 'vitest';
import { launch } from './testing/process.ts';
import { MODEL_REPLY, productionServer, productionSettings } from './testing/production.ts';
import { tryOutServer } from './testing/world.ts';

async function refusal(env: Record<string, string>): Promise<string> {
  const attempt = await launch(env);
  if (attempt.url) await attempt.stop();
  expect(await attempt.exited).toBe(1);
  return attempt.output();
}

test('a misconfigured server names all that is wrong in one line', async () => {
  expect(await refusal({ ...productionSettings(), SECRET: '', MODEL: 'stand-in' })).toMatch(
    /^Cannot start: SECRET must be set\. MODEL=stand-in .*\n$/,
  );
});

test('a port in use gets one line', async () => {
  const { port } = new URL((await tryOutServer()).url);
  expect(await refusal({ ...productionSettings(), PORT: port })).toMatch(
    new RegExp(`^Port ${port} is already in use.*\n$`),
  );
});

test('production refuses a database that has held test purchases, and one made with another secret', async () => {
  const settings = productionSettings();
  const { dataDir } = await tryOutServer({ SECRET: settings.SECRET });
  expect(await refusal({ ...settings, DATA_DIR: dataDir })).toMatch(
    /^This database was made for trying the app out.*\n$/,
  );
  expect(await refusal({ TRY_OUT: '1', MODEL: 'stand-in', DATA_DIR: dataDir })).toMatch(
    /^SECRET is not the one.*\n$/,
  );
});

test('production has no inbox, test store or stand-in', async () => {
  const server = await productionServer((c) => c.json(MODEL_REPLY));
  expect((await server.get('/try-out/inbox')).status).toBe(404);
  expect((await server.post('/try-out/purchase', { productId: 'premium.monthly' })).status).toBe(404);
  expect((await server.get('/openapi.json')).text).not.toContain('try-out');

  const token = await server.anonymous();
  const { body } = await server.deepen(token, {}, { 'x-try-out-model': 'care' });
  expect(body).toEqual({ question: 'What did the rain leave you with?' });
  const { receipt } = (
    await (await tryOutServer()).post('/try-out/purchase', { productId: 'premium.monthly' })
  ).body;
  expect((await server.post('/entitlements/verify', receipt, { token })).status).toBe(503);
});

test('on SIGTERM it takes no new connection, finishes the question in flight, and exits cleanly', async () => {
  const [asked, released] = [Promise.withResolvers<void>(), Promise.withResolvers<void>()];
  const server = await productionServer(async (c) => {
    asked.resolve();
    await released.promise;
    return c.json(MODEL_REPLY);
  });
  const inFlight = server.deepen(await server.anonymous());
  await asked.promise;
  const stopped = server.stop();
  await vi.waitFor(() => expect(server.get('/health')).rejects.toThrow(), 10_000);
  released.resolve();
  expect((await inFlight).status).toBe(200);
  expect(await stopped).toBe(0);
});
