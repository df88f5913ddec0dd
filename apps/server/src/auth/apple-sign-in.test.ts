import { generateKeyPairSync } from 'node:crypto';
import { UnsecuredJWT } from 'jose';
import { expect, test } from 'vitest';
import { MINUTE } from '../durations.ts';
import { APP_ID } from '../testing/mock-apple.ts';
import { advance, world } from '../testing/world.ts';

test('the same Apple user reaches the same account, and adopts what was bought signed out', async () => {
  const { signInWithApple, anonymous, verify, apple, isPremium } = await world();
  const token = await anonymous();
  await verify(token, (await apple.sell()).receipt);
  const first = (await signInWithApple({}, undefined, token)).body;
  const second = (await signInWithApple()).body;
  expect(second.account).toEqual({ id: first.account.id, method: 'apple' });
  expect(await isPremium(second.token)).toBe(true);
  expect((await signInWithApple({ sub: 'someone-else' })).body.account.id).not.toBe(first.account.id);
});

test.each([
  ['another app', { aud: 'app.other' }],
  ['another issuer', { iss: 'https://issuer.example' }],
  ['an expired token', { exp: 1 }],
  ['no expiry', { exp: undefined }],
  ['no nonce', { nonce: undefined }],
  ['a nonce that we never issued', { nonce: 'invented' }],
  ['no user', { sub: undefined }],
])('%s is refused', async (_, claims) => {
  const { signInWithApple } = await world();
  expect(await signInWithApple(claims)).toMatchObject({ status: 400, body: { error: 'apple-rejected' } });
});

test("a token needs Apple's signature, and its nonce works once, for ten minutes", async () => {
  const { post, apple } = await world();
  const issue = async () => (await post('/auth/apple/nonce')).body.nonce;
  const show = async (identityToken: string) => (await post('/auth/apple', { identityToken })).status;
  const nonce = await issue();
  const stranger = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey;
  const unsigned = new UnsecuredJWT({
    iss: 'https://appleid.apple.com',
    aud: APP_ID,
    sub: 'a',
    nonce,
  }).setExpirationTime('5m');

  expect(await show(await apple.identityToken({ nonce }, stranger))).toBe(400);
  expect(await show(unsigned.encode())).toBe(400);
  const genuine = await apple.identityToken({ nonce });
  expect([await show(genuine), await show(genuine)]).toEqual([200, 400]);

  const stale = await issue();
  advance(10 * MINUTE);
  expect(await show(await apple.identityToken({ nonce: stale }))).toBe(400);
});

test('Apple being unreachable is not reported as a refusal', async () => {
  const { signInWithApple, apple } = await world();
  apple.state.down = true;
  expect(await signInWithApple()).toMatchObject({ status: 503, body: { error: 'unavailable' } });
});

test("deleting the account revokes Apple's token, which a later sign-in without a code has not lost", async () => {
  const server = await world();
  await server.signInWithApple({}, 'code');
  const { token } = (await server.signInWithApple()).body;
  expect((await server.delete('/auth/account', { token })).body).toEqual({ revokeWithApple: false });
  expect(server.apple.state.revoked).toEqual(['refresh-for-code']);
});

test.each([
  ['Apple is down', 'code'],
  ['no token is held', undefined],
])('when %s the account is still deleted, and the person is told to revoke', async (_, code) => {
  const server = await world();
  const { token } = (await server.signInWithApple({}, code)).body;
  server.apple.state.down = true;
  expect((await server.delete('/auth/account', { token })).body).toEqual({ revokeWithApple: true });
  expect(await server.db.selectFrom('accounts').selectAll().execute()).toEqual([]);
});
