import { describe, expect, it } from 'vitest';
import { settle } from '../testing/clock.ts';
import { testCore, type TestCore } from '../testing/test-core.ts';
import type { Proof } from './lock.ts';

function answer({ world }: TestCore, proof: Proof) {
  world.lock.answer = async () => proof;
}

async function leaveAndReturn({ world }: TestCore) {
  world.foreground.set(false);
  world.foreground.set(true);
  await settle();
}

async function withLock(proof: Proof) {
  const core = await testCore({ settings: { appLock: true } });
  answer(core, proof);
  return core;
}

describe('the app lock', () => {
  it('asks nothing while it is off', async () => {
    const core = await testCore();
    await leaveAndReturn(core);
    expect(core.lock.locked.get()).toBe(false);
    expect(core.world.lock).toMatchObject({ timesAsked: 0, hiddenInSwitcher: false });
  });

  it('is turned on and off by the owner alone', async () => {
    const core = await testCore();
    const tries = [
      [true, 'refused', false],
      [true, 'no-passcode', false],
      [true, 'owner', true],
      [false, 'refused', true],
      [false, 'owner', false],
    ] as const;
    for (const [wanted, proof, result] of tries) {
      answer(core, proof);
      await core.lock.turn(wanted);
      expect([core.settings.get().appLock, core.world.lock.hiddenInSwitcher]).toEqual([result, result]);
    }
  });

  it('is shut from the first moment of a launch, and then asks by itself', async () => {
    const core = await (await withLock('owner')).relaunch();
    expect(core.lock.locked.get()).toBe(true);
    await core.world.clock.advance(0);
    expect(core.lock.locked.get()).toBe(false);
    expect(core.world.lock.hiddenInSwitcher).toBe(true);
  });

  it('stays shut after Cancel, and keeps the draft for when it opens', async () => {
    const core = await withLock('refused');
    await core.reachReflect();
    core.practice.draft.write('Half a thought', 'typed');
    await leaveAndReturn(core);
    expect([core.lock.locked.get(), core.lock.refused.get()]).toEqual([true, true]);
    answer(core, 'owner');
    await core.lock.unlock();
    expect([core.lock.locked.get(), core.lock.refused.get()]).toEqual([false, false]);
    expect(core.practice.draft.get().text).toBe('Half a thought');
  });

  it('stays shut when the system fails', async () => {
    const core = await withLock('owner');
    core.world.lock.answer = () => Promise.reject(new Error('no activity'));
    await leaveAndReturn(core);
    expect(core.lock.locked.get()).toBe(true);
  });

  it('never silences the bell', async () => {
    const core = await withLock('refused');
    await core.practice.start(core.today.get().prompt, 60);
    await leaveAndReturn(core);
    await core.world.clock.advance(60_000);
    expect(core.lock.locked.get()).toBe(true);
    expect(core.world.bells.signals()).toMatchObject([{ kind: 'closing', audible: true }]);
  });

  it.each([
    { proof: 'owner', awayMs: 200, locked: false, timesAsked: 1 },
    { proof: 'refused', awayMs: 200, locked: true, timesAsked: 1 },
    { proof: 'owner', awayMs: 60_000, locked: true, timesAsked: 2 },
  ] as const)(
    'follows a passcode screen outside the app: %o',
    async ({ proof, awayMs, locked, timesAsked }) => {
      const core = await withLock(proof);
      const { foreground, lock, clock } = core.world;
      lock.answer = async () => (await settle(), foreground.set(false), proof);
      await leaveAndReturn(core);
      await clock.advance(awayMs);
      answer(core, 'refused');
      foreground.set(true);
      await settle();
      expect([core.lock.locked.get(), lock.timesAsked]).toEqual([locked, timesAsked]);
    },
  );

  it('opens when the owner has taken the passcode off the phone', async () => {
    const core = await withLock('no-passcode');
    await leaveAndReturn(core);
    expect(core.lock.locked.get()).toBe(false);
  });

  it('goes with Delete all data', async () => {
    const core = await withLock('refused');
    await core.eraseEverything();
    await leaveAndReturn(core);
    expect([core.lock.locked.get(), core.world.lock.hiddenInSwitcher]).toEqual([false, false]);
  });
});
