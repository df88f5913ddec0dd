import { InboxReply, TestPlansReply } from '@journal/core/api/try-out.ts';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { tryOutServer } from '../testing/world.ts';

async function bought(forged?: boolean) {
  const server = await tryOutServer();
  const token = await server.anonymous();
  const [plan] = v.parse(TestPlansReply, (await server.get('/try-out/plans')).body).plans;
  const { receipt } = (await server.post('/try-out/purchase', { productId: plan!.id, forged })).body;
  const verified = await server.post('/entitlements/verify', receipt, { token });
  return { ...server, token, receipt, verified };
}

test('a purchase in one profile is restored in another by signing in, with mail from the local inbox', async () => {
  const { askForMail, get, redeem, post, token, log } = await bought();
  async function signIn(anonymous?: string) {
    const { verifier } = await askForMail('ana@mail.example');
    await askForMail('ben@mail.example');
    const { code } = v.parse(InboxReply, (await get('/try-out/inbox?to=Ana@mail.example')).body).messages[0]!;
    expect(log.join()).toContain(code);
    return (await redeem(verifier, code, anonymous)).body.token;
  }
  await signIn(token);
  expect(
    (await post('/entitlements/restore', { receipts: [] }, { token: await signIn() })).body.entitlements,
  ).toHaveLength(1);
});

test('each event reaches the entitlement as a signed notification', async () => {
  const { post, get, token, receipt } = await bought();
  for (const [event, expected] of [
    ['cancel', [{ renews: false }]],
    ['expire', []],
    ['renew', [{ state: 'active', renews: true }]],
    ['grace', [{ state: 'grace' }]],
    ['refund', []],
  ] as const) {
    expect((await post('/try-out/event', { receipt, event })).status).toBe(204);
    expect((await get('/entitlements', { token })).body.entitlements, event).toMatchObject(expected);
  }
  expect((await post('/try-out/event', { receipt, event: 'outage' })).status).toBe(204);
  expect((await post('/entitlements/verify', receipt, { token })).body.error).toBe('store-unavailable');
});

test('the real verifier refuses a forged receipt', async () => {
  expect((await bought(true)).verified.body.error).toBe('invalid-receipt');
});

test('tokens and receipts outlive a restart', async () => {
  const { stop, dataDir, token, receipt } = await bought();
  await stop();
  const { post } = await tryOutServer({ DATA_DIR: dataDir });
  expect((await post('/entitlements/verify', receipt, { token })).body.receipt).toBe('active');
});
