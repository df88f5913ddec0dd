import { randomUUID } from 'node:crypto';
import * as v from 'valibot';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { startLocalServer, type LocalServer } from '../../../../scripts/browser/local-server.ts';
import type { Receipt } from '../api/entitlements.ts';
import { InboxReply, TestPurchaseReply, type TestStoreEvent } from '../api/try-out.ts';
import { testAccountWorld } from '../testing/account-world.ts';
import { settle } from '../testing/clock.ts';
import { testCore, type TestCore } from '../testing/test-core.ts';
import type { Purchase, Shop } from './world.ts';

const DAY = 86_400_000;
const MONTHLY = 'premium.monthly';

let server: LocalServer;
beforeAll(async () => void (server = await startLocalServer({})), 60_000);
afterAll(() => server.dispose());

const post = (path: string, body: object) =>
  fetch(server.url + path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
const newAddress = () => `${randomUUID()}@example.com`;
const isPremium = (core: TestCore) => core.account.plan.get().premium;

/** A whole core on the real server, with a store that sells the server's test receipts. */
async function device(held: Receipt[] = []) {
  const open = new Set<Purchase>();
  const network = { online: true, paths: [] as string[], beforeReply: vi.fn<(path: string) => unknown>() };
  const shop: Shop = {
    name: 'the store',
    offers: async (ids) => ids.map((id) => ({ id, price: '$1', period: { unit: 'month', count: 1 } })),
    async buy(productId) {
      const sold = await post('/try-out/purchase', { productId });
      const { receipt } = v.parse(TestPurchaseReply, await sold.json());
      held.push(receipt);
      const purchase: Purchase = { receipt, finish: async () => void open.delete(purchase) };
      open.add(purchase);
      return purchase;
    },
    receipts: async () => held,
    unfinished: async () => [...open],
    watch: () => undefined,
    manage: async () => true,
  };
  const core = await testCore({
    account: testAccountWorld({ shop }),
    async server(path, init) {
      network.paths.push(path);
      if (!network.online) throw new TypeError('Network request failed');
      const reply = await fetch(server.url + path, init);
      await network.beforeReply(path);
      return reply;
    },
  });
  const happen = (event: TestStoreEvent) => post('/try-out/event', { receipt: held[0], event });
  return { core, account: core.account, shop, held, open, network, happen };
}

async function mailTo(core: TestCore, address = newAddress()) {
  expect(await core.account.signIn.sendMail(address)).toBeNull();
  const inbox = await fetch(`${server.url}/try-out/inbox?to=${address}`);
  return v.parse(InboxReply, await inbox.json()).messages[0]!;
}

async function signIn(core: TestCore, address?: string) {
  expect(await core.account.signIn.enterCode((await mailTo(core, address)).code)).toBeNull();
  await core.account.recheck();
}

describe('tokens', () => {
  test('a device that has never had one asks nothing, at launch or on return', async () => {
    const { core, network } = await device();
    core.world.foreground.set(false);
    core.world.foreground.set(true);
    await (await core.relaunch()).account.recheck();
    expect(network.paths).toEqual([]);
  });

  test('calls made together share one anonymous token, and one that the server disowns is replaced', async () => {
    const { core, network } = await device();
    await core.world.secrets.set('anonymous-token', 'from-another-server');
    const { account } = await core.relaunch();
    const call = () => account.authorizedApi({ method: 'GET', path: '/auth/session', reply: v.unknown() });
    const ok = { kind: 'ok', value: { account: null } };
    expect(await Promise.all([call(), call(), call()])).toEqual([ok, ok, ok]);
    expect(network.paths.filter((path) => path === '/auth/anonymous')).toHaveLength(1);
  });

  test('none enters the journal, and Delete all data removes them', async () => {
    const { core, account } = await device();
    await account.buy(MONTHLY);
    await signIn(core);
    const names = ['account-session', 'anonymous-token', 'sign-in-verifier'];
    const kept = () => Promise.all(names.map((name) => core.world.secrets.get(name)));
    expect(await kept()).toEqual([
      expect.stringContaining('session.'),
      expect.stringContaining('anonymous.'),
      null,
    ]);
    expect(JSON.stringify(await core.world.driver.all('SELECT * FROM settings'))).not.toMatch(
      /session\.|anonymous\./,
    );

    await mailTo(core);
    await core.eraseEverything();
    expect(await kept()).toEqual([null, null, null]);
    expect(isPremium(core)).toBe(false);
  });
});

describe('signing in', () => {
  test('a slip costs no try, a wrong code can be corrected, and five end the attempt', async () => {
    const { core, account } = await device();
    expect(await account.signIn.sendMail('not an address')).toBe('bad-address');
    const first = await mailTo(core);
    for (let tries = 0; tries < 5; tries++) await account.signIn.enterCode('00000000');
    expect(await account.signIn.enterCode(first.code)).toBe('expired');

    const { code } = await mailTo(core);
    for (let tries = 0; tries < 6; tries++)
      expect(await account.signIn.enterCode('123')).toBe('incomplete-code');
    expect(await account.signIn.enterCode('00000000')).toBe('wrong-code');
    expect(await account.signIn.enterCode(` ${code} `)).toBeNull();
    expect(account.signedIn.get()).toMatchObject({ method: 'email' });
  });

  test.each([
    'guidedreflection://sign-in#',
    'https://example.com/auth/link#',
    'https://example.com/#sign-in=',
  ])('the link %s works after a cold start, and the app stays locked', async (form) => {
    const { core } = await device();
    const url = form + (await mailTo(core)).link!.split('#')[1];
    await core.settings.update({ appLock: true });
    const again = await core.relaunch();
    await Promise.all([again.world.account.openLink(url), again.world.account.openLink(url)]);
    expect(again.account.signedIn.get()).not.toBeNull();
    expect(again.account.signIn.linkProblem.get()).toBeNull();
    expect(again.lock.locked.get()).toBe(true);
  });

  test('a link does nothing on a device that did not ask for it', async () => {
    const [asker, other] = [await device(), await device()];
    const { link } = await mailTo(asker.core);
    expect(await other.core.world.account.openLink(link!)).toBe(false);
    expect(other.account.signIn.linkProblem.get()).toBe('asked-elsewhere');
    expect(await asker.core.world.account.openLink(link!)).toBe(true);
  });

  test('an account deleted on another device signs this one out, and takes its Premium', async () => {
    const address = newAddress();
    const [here, there] = [await device(), await device()];
    await here.account.buy(MONTHLY);
    await signIn(here.core, address);
    await signIn(there.core, address);

    there.network.online = false;
    expect(await there.account.deleteAccount()).toBe('unreachable');
    there.network.online = true;
    expect(await there.account.deleteAccount()).toBe('deleted');

    expect(await here.account.deleteAccount()).toBe('signed-out');
    expect(here.account.signedIn.get()).toBeNull();
    await vi.waitFor(() => expect(isPremium(here.core)).toBe(false));
  });

  test('signing out offline gives up Premium and keeps the journal', async () => {
    const { core, account, network } = await device();
    await account.buy(MONTHLY);
    await signIn(core);
    await core.reachReflect();
    network.online = false;
    await account.signOut();
    await settle();
    expect(isPremium(core)).toBe(false);
    expect((await core.relaunch()).practice.session.get()).toMatchObject({ status: 'reflecting' });
  });
});

describe('buying and restoring', () => {
  test('a purchase is finished only once the server has it', async () => {
    const { core, account, network, open } = await device();
    network.online = false;
    expect(await account.buy(MONTHLY)).toBe('unverified');
    expect([isPremium(core), open.size]).toEqual([false, 1]);

    network.online = true;
    core.world.foreground.set(false);
    core.world.foreground.set(true);
    await vi.waitFor(() => expect([isPremium(core), open.size]).toEqual([true, 0]));
  });

  test('a slow recheck does not undo a purchase made meanwhile', async () => {
    const { core, account, network } = await device();
    await signIn(core);
    network.beforeReply.mockImplementation((path) => path === '/entitlements' && account.buy(MONTHLY));
    await account.recheck();
    expect(isPremium(core)).toBe(true);
  });

  test('showing a receipt does not take it from its owner, and restoring does', async () => {
    const owner = await device();
    await owner.account.buy(MONTHLY);
    const other = await device(owner.held);
    const finish = vi.fn(async () => undefined);
    other.shop.buy = async () => ({ receipt: owner.held[0]!, finish });
    expect(await other.account.buy(MONTHLY)).toBe('owned-elsewhere');
    expect(finish).toHaveBeenCalledOnce();

    expect(await other.account.restore()).toBe('sign-in');
    await signIn(other.core);
    expect(await other.account.restore()).toBe('restored');
    await owner.account.recheck();
    expect([isPremium(owner.core), isPremium(other.core)]).toEqual([false, true]);
  });

  test('no failure is reported as nothing found', async () => {
    const buyer = await device();
    await buyer.account.buy(MONTHLY);
    const { core, account, shop, network } = await device(buyer.held);
    await signIn(core);
    await buyer.happen('outage');
    expect(await account.restore()).toBe('unreachable');
    await buyer.happen('expire');
    expect(await account.restore()).toBe('nothing');
    network.online = false;
    expect(await account.restore()).toBe('unreachable');
    network.online = true;
    shop.receipts = async () => 'unreachable';
    expect(await account.restore()).toBe('unreachable');
  });

  test('a refund is learned of at the next launch', async () => {
    const { core, account, happen } = await device();
    await account.buy(MONTHLY);
    await happen('refund');
    const again = await core.relaunch();
    await vi.waitFor(() => expect(isPremium(again)).toBe(false));
  });
});

describe('offline', () => {
  test('Premium holds for exactly seven days, even while the app stays open', async () => {
    const core = await testCore({ premium: true });
    await core.world.clock.advance(7 * DAY);
    expect(isPremium(core)).toBe(true);
    await core.world.clock.advance(1);
    expect(core.account.standing.get()).toBe('unconfirmed');
    expect(isPremium(core)).toBe(false);
  });

  test.each([8 * DAY, -60_000])('a clock that moved by %i ms is noticed on return', async (ms) => {
    const core = await testCore({ premium: true });
    core.world.foreground.set(false);
    core.world.clock.jump(ms);
    core.world.foreground.set(true);
    expect(isPremium(core)).toBe(false);
  });
});
