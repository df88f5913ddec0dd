import { openCore, type Core, type World } from '../core.ts';
import type { Session } from '../session/session.ts';
import type { SettingsValues } from '../settings/settings.ts';
import type { Secrets } from '../storage/secrets.ts';
import { createStore, type WritableStore } from '../store.ts';
import { timestamp } from '../time/clock.ts';
import { testAccountWorld } from './account-world.ts';
import { testArchiveWorld } from './archive-world.ts';
import { testBellsWorld } from './bells-world.ts';
import { settle, testClock, type TestClock } from './clock.ts';
import { testLockWorld } from './lock-world.ts';
import { nodeDriver } from './node-driver.ts';
import { scriptedServer, type ScriptedServer } from './server.ts';
import { testVoiceWorld } from './voice-world.ts';

export interface TestWorld extends World {
  clock: TestClock;
  foreground: WritableStore<boolean>;
  /** What `server` answers with, unless a test hands in a `server` of its own. */
  script: ScriptedServer;
  account: ReturnType<typeof testAccountWorld>;
  archive: ReturnType<typeof testArchiveWorld>;
  bells: ReturnType<typeof testBellsWorld>;
  lock: ReturnType<typeof testLockWorld>;
  voice: ReturnType<typeof testVoiceWorld>;
}

export interface TestCore extends Core {
  world: TestWorld;
  setPremium(premium: boolean): Promise<void>;
  /** Starts today's prompt and ends the sitting at once, arriving at Reflect. */
  reachReflect(): Promise<void>;
  /** Types and sends a reflection, and waits for whatever follows. */
  reflect(text: string): Promise<Session>;
  /** Kills the app and launches it again on the same journal. */
  relaunch(): Promise<TestCore>;
}

interface TestOptions extends Partial<TestWorld> {
  premium?: boolean;
  /** Unless given here, the disclaimer is accepted and consent is granted. */
  settings?: Partial<SettingsValues>;
}

function memorySecrets(): Secrets {
  const values = new Map<string, string>();
  return {
    get: async (name) => values.get(name) ?? null,
    set: async (name, value) => void values.set(name, value),
    remove: async (name) => void values.delete(name),
  };
}

export function testWorld(given: Partial<TestWorld> = {}): TestWorld {
  const script = given.script ?? scriptedServer();
  const shared = {
    script,
    clock: given.clock ?? testClock(),
    foreground: given.foreground ?? createStore(true),
    server: given.server ?? script.fetch,
  };
  return {
    ...shared,
    driver: given.driver ?? nodeDriver(),
    newId: () => process.getBuiltinModule('node:crypto').randomUUID(),
    secrets: memorySecrets(),
    serverUrl: 'https://journal.example',
    region: () => 'US',
    account: testAccountWorld(),
    archive: testArchiveWorld(),
    bells: testBellsWorld(shared),
    lock: testLockWorld(),
    voice: testVoiceWorld(shared),
    ...given,
  };
}

/** A whole real core on real SQLite. */
export async function testCore({ premium, settings, ...given }: TestOptions = {}): Promise<TestCore> {
  const core = await launch(testWorld(given));
  const consent = { state: 'granted', processor: core.world.script.processor } as const;
  await core.settings.update({ disclaimerAccepted: true, consent, ...settings });
  if (premium) await core.setPremium(true);
  return core;
}

export async function launch(world: TestWorld): Promise<TestCore> {
  let killed = false;
  const never = new Promise<never>(() => undefined);
  const opened = await openCore({
    ...world,
    driver: {
      exec: (sql) => (killed ? never : world.driver.exec(sql)),
      all: (sql, params) => (killed ? never : world.driver.all(sql, params)),
    },
  });
  if (opened.kind !== 'open') throw new Error(`The journal did not open: ${JSON.stringify(opened)}`);
  const { core } = opened;
  const { practice } = core;

  return {
    ...core,
    world,
    setPremium: (premium) =>
      core.settings.update({ entitlement: { premium, checkedAt: timestamp(world.clock), userId: null } }),
    async reachReflect() {
      await practice.start(core.today.get().prompt, 300);
      await practice.timer.endEarly();
    },
    async reflect(text) {
      practice.draft.write(text, 'typed');
      await practice.send();
      await core.followUps.idle();
      return practice.session.get()!;
    },
    async relaunch() {
      killed = true;
      await settle();
      world.clock.dropTimers();
      await world.driver.exec('ROLLBACK').catch(() => undefined);
      // Fresh devices, since the dead app's listeners are still attached to the old ones.
      const { driver, clock, script, server, secrets, newId } = world;
      return launch(testWorld({ driver, clock, script, server, secrets, newId }));
    },
  };
}
