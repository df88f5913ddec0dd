import * as fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import type { SettingsValues } from '../settings/settings.ts';
import { settle, testClock } from '../testing/clock.ts';
import { launch, testCore, testWorld, type TestCore } from '../testing/test-core.ts';

const MINUTE = 60_000;
const DAY = 86_400_000;

async function sit(minutes: number, settings: Partial<SettingsValues> = {}) {
  const core = await testCore({ settings });
  const { clock, bells } = core.world;
  const began = clock.now();
  await core.practice.start(core.today.get().prompt, minutes * 60);
  await settle();
  const seconds = (at: number) => (at - began) / 1000;
  return {
    core,
    clock,
    timer: core.practice.timer,
    heard: () => bells.signals().map(({ by, kind, at }) => `${by} ${kind} ${seconds(at)}`),
    pending: () => bells.pending().map(({ kind, at }) => `${kind} ${seconds(at)}`),
  };
}

async function lockPhone({ world }: TestCore, ms: number) {
  world.foreground.set(false);
  await settle();
  world.clock.jump(ms);
  world.foreground.set(true);
  await settle();
}

afterEach(() => void vi.unstubAllEnvs());

describe('with the app open', () => {
  it('rings at 5, 10 and 15 of 20 minutes, then one different last bell', async () => {
    const { clock, heard } = await sit(20, { intervalMinutes: 5 });
    await clock.advance(30 * MINUTE);
    expect(heard()).toEqual(['app interval 300', 'app interval 600', 'app interval 900', 'app closing 1200']);
  });

  it.each([0, 10])('rings one opening bell after %i s of settling, which is not counted', async (settle) => {
    const { core, clock, timer, heard } = await sit(1, { openingBell: true, settleSeconds: settle });
    timer.pause();
    timer.resume();
    await clock.advance(2 * MINUTE);
    expect(heard()).toEqual([`app opening ${settle}`, `app closing ${settle + 60}`]);
    expect(core.practice.session.get()?.elapsedSeconds).toBe(60);
  });

  it('takes the scheduled bell away on pause and moves it on resume', async () => {
    const { clock, timer, heard, pending } = await sit(5);
    expect(pending()).toEqual(['closing 300']);
    await clock.advance(MINUTE);
    timer.pause();
    await clock.advance(10 * MINUTE);
    expect(pending()).toEqual([]);
    timer.resume();
    await settle();
    expect(pending()).toEqual(['closing 900']);
    await clock.advance(10 * MINUTE);
    expect(heard()).toEqual(['app closing 900']);
  });

  it.each([false, true])('rings once on an early end and cancels the rest (paused: %s)', async (paused) => {
    const { core, clock, timer, heard } = await sit(20, { intervalMinutes: 5 });
    await clock.advance(20_000);
    if (paused) timer.pause();
    await timer.endEarly();
    await lockPhone(core, 30 * MINUTE);
    expect(heard()).toEqual(['app closing 20']);
  });

  it('rings only the last bell when the clock is set past several', async () => {
    const { clock, heard } = await sit(20, { intervalMinutes: 5 });
    clock.jump(60 * MINUTE);
    await clock.advance(MINUTE);
    expect(heard()).toEqual(['app closing 3603']);
  });

  it('repeats no bell when the clock is set back', async () => {
    const { core, clock } = await sit(10, { intervalMinutes: 5, openingBell: true });
    await clock.advance(6 * MINUTE);
    clock.jump(-60 * MINUTE);
    await clock.advance(90 * MINUTE);
    expect(core.world.bells.signals().map(({ kind }) => kind)).toEqual(['opening', 'interval', 'closing']);
  });

  it('ends a minute with a question with the closing bell alone', async () => {
    const { core, clock, heard } = await sit(1, { openingBell: true });
    await clock.advance(MINUTE);
    core.practice.sitWithQuestion();
    await clock.advance(2 * MINUTE);
    expect(heard()).toEqual(['app opening 0', 'app closing 60', 'app closing 120']);
  });

  it('keeps the screen awake while the time runs, and only then', async () => {
    const { core, clock, timer } = await sit(1);
    const seen = [core.world.bells.awake];
    for (const step of [timer.pause, timer.resume, () => clock.advance(MINUTE)]) {
      await step();
      await settle();
      seen.push(core.world.bells.awake);
    }
    expect(seen).toEqual([true, false, true, false]);
  });

  it('reaches Reflect when the system refuses everything', async () => {
    const core = await testCore();
    const refuse = () => Promise.reject(new Error('refused'));
    Object.assign(core.world.bells, { play: refuse, prepare: refuse, keepAwake: refuse });
    Object.assign(core.world.bells.alarms, { schedule: refuse, permission: refuse });
    await core.practice.start(core.today.get().prompt, 60);
    await core.world.clock.advance(MINUTE);
    expect(core.practice.session.get()?.status).toBe('reflecting');
    expect(core.world.bells.signals()).toMatchObject([{ kind: 'closing', audible: false }]);
  });

  it('lets the microphone wait for the fade, and for silence', async () => {
    const { bells, world } = await testCore();
    const done: string[] = [];
    void bells.ring('closing').then(() => done.push('faded'));
    void bells.quiet().then(() => done.push('quiet'));
    await world.clock.advance(5999);
    expect(done).toEqual([]);
    await world.clock.advance(4000);
    expect(done).toEqual(['faded']);
    await world.clock.advance(1);
    expect(done).toEqual(['faded', 'quiet']);
  });
});

describe('with the phone locked', () => {
  it.each([0, 300, 60 * MINUTE])('rings once, on time, when unlocked %i ms after the end', async (late) => {
    const { core, clock, heard } = await sit(20);
    await lockPhone(core, 20 * MINUTE + late);
    await clock.advance(MINUTE);
    expect(heard()).toEqual(['system closing 1200']);
    expect(core.practice.session.get()).toMatchObject({ status: 'reflecting', elapsedSeconds: 1200 });
  });

  it('leaves the bell with the system when the app still runs behind the lock screen', async () => {
    const { core, clock, heard } = await sit(1);
    core.world.foreground.set(false);
    await clock.advance(2 * MINUTE);
    core.world.foreground.set(true);
    await clock.advance(MINUTE);
    expect(heard()).toEqual(['system closing 60']);
  });

  it('vibrates without a sound when the chime is off', async () => {
    const { core, clock } = await sit(10, { chime: false, intervalMinutes: 5 });
    await clock.advance(6 * MINUTE);
    await lockPhone(core, 5 * MINUTE);
    expect(core.world.bells.signals()).toMatchObject([
      { by: 'app', kind: 'interval', audible: false },
      { by: 'system', kind: 'closing', audible: false },
    ]);
  });

  it('vibrates three times where a notification can have no pattern', async () => {
    const core = await testCore();
    core.world.bells.alarms.vibrateInPatterns = false;
    await core.practice.start(core.today.get().prompt, 60);
    await lockPhone(core, MINUTE);
    expect(core.world.bells.signals().map(({ audible }) => audible)).toEqual([false, false, true]);
  });

  it('leaves a killed sitting its bells until the app is opened again', async () => {
    const { core, clock, heard, pending } = await sit(20, { intervalMinutes: 5 });
    const { driver, bells, foreground } = core.world;
    foreground.set(false);
    clock.dropTimers();
    clock.jump(6 * MINUTE);
    await launch(testWorld({ driver, clock, bells }));
    await clock.advance(0);
    expect(heard()).toEqual(['system interval 300']);
    expect(pending()).toEqual([]);
  });

  it('holds at most 64 alarms, giving up the furthest reminders and no bell', async () => {
    const { pending } = await sit(60, { intervalMinutes: 1, reminderTime: '07:00' });
    expect(pending()).toHaveLength(64);
    expect(pending().filter((alarm) => !alarm.startsWith('reminder'))).toHaveLength(60);
  });

  it('gives every bell exactly once, whatever the pausing and locking', async () => {
    const step = fc.tuple(fc.constantFrom('sit', 'lock', 'pause'), fc.integer({ min: 0, max: 90 }));
    await fc.assert(
      fc.asyncProperty(fc.array(step, { maxLength: 10 }), async (steps) => {
        const { core, clock, timer } = await sit(3, {
          intervalMinutes: 1,
          openingBell: true,
          settleSeconds: 10,
        });
        for (const [what, seconds] of steps) {
          if (what === 'pause') timer.pause();
          await (what === 'lock' ? lockPhone(core, seconds * 1000) : clock.advance(seconds * 1000));
          timer.resume();
        }
        await clock.advance(4 * MINUTE);
        const kinds = core.world.bells.signals().map(({ kind }) => kind);
        expect(kinds).toEqual(['opening', 'interval', 'interval', 'closing']);
      }),
      { seed: 5, numRuns: 40 },
    );
  });
});

describe('permission', () => {
  it('is known before the sitting, and again after a visit to the system settings', async () => {
    const core = await testCore();
    Object.assign(core.world.bells, { permission: 'unasked', answer: 'blocked' });
    await core.world.clock.advance(0);
    expect(core.bells.permission.get()).toBe('unasked');
    await core.bells.allow();
    expect(core.bells.permission.get()).toBe('blocked');
    core.world.bells.permission = 'granted';
    await lockPhone(core, 1000);
    expect(core.bells.permission.get()).toBe('granted');
  });
});

describe('the daily reminder', () => {
  async function reminded(time: string, zone = 'UTC', start?: string) {
    vi.stubEnv('TZ', zone);
    const core = await testCore({ clock: testClock(start) });
    await core.bells.remindAt(time);
    await settle();
    const times = () => core.world.bells.pending().map(({ at }) => new Date(at).toISOString().slice(5, 16));
    return { core, times };
  }

  it('comes once a day, beginning with the next such time', async () => {
    expect((await reminded('18:30')).times().slice(0, 2)).toEqual(['01-06T18:30', '01-07T18:30']);
    expect((await reminded('07:00')).times().slice(0, 2)).toEqual(['01-07T07:00', '01-08T07:00']);
  });

  it('is skipped on a day already sat, and never interrupts the sitting', async () => {
    const { core } = await reminded('09:02');
    await core.practice.start(core.today.get().prompt, 300);
    await lockPhone(core, 5 * MINUTE);
    await core.practice.finish();
    core.practice.done();
    await core.bells.remindAt('18:00');
    await lockPhone(core, DAY + DAY / 2);
    expect(core.world.bells.signals()).toMatchObject([
      { kind: 'closing' },
      { kind: 'reminder', at: Date.parse('2027-01-07T18:00Z') },
    ]);
  });

  it('keeps its hour across the change to summer time', async () => {
    const { times } = await reminded('07:00', 'Europe/London', '2027-03-26T12:00:00Z');
    expect(times().slice(0, 2)).toEqual(['03-27T07:00', '03-28T06:00']);
  });

  it('stops when turned off', async () => {
    const { core, times } = await reminded('18:30');
    await core.bells.remindAt(null);
    await settle();
    expect(times()).toEqual([]);
  });

  it('goes with Delete all data', async () => {
    const { core, times } = await reminded('18:30');
    await core.eraseEverything();
    await settle();
    expect(times()).toEqual([]);
  });
});
