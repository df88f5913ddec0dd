import type { Settings } from '../settings/settings.ts';
import { createStore, type Store } from '../store.ts';
import type { Clock } from '../time/clock.ts';

/** Android answers just before the app returns from its passcode screen. An older answer opens nothing. */
const PROOF_LASTS_MS = 3000;

/** `no-passcode`: the device has no lock of its own to ask with. */
export type Proof = 'owner' | 'refused' | 'no-passcode';

export interface LockWorld {
  /** A phone asks for biometrics or its passcode. A browser asks for a passkey, and only after a tap. */
  readonly method: 'phone' | 'passkey';
  available(): Promise<boolean>;
  /** Proves the owner for the first time. In a browser this makes the passkey. */
  enrol(): Promise<Proof>;
  verify(): Promise<Proof>;
  /** Told whether the lock is on, to hide the app in the app switcher. */
  protect(on: boolean): Promise<void>;
}

export interface Lock {
  readonly locked: Store<boolean>;
  /** The last try at the lock screen failed or was cancelled. */
  readonly refused: Store<boolean>;
  readonly method: LockWorld['method'];
  available(): Promise<boolean>;
  unlock(): Promise<void>;
  /** Unlocks by enrolling again, so that a deleted passkey does not cost the journal. */
  renew(): Promise<void>;
  /** Only the owner can turn the lock on or off. False when nothing changed. */
  turn(on: boolean): Promise<boolean>;
}

interface LockParts {
  clock: Clock;
  settings: Settings;
  foreground: Store<boolean>;
}

export function createLock({ clock, settings, foreground }: LockParts, world: LockWorld): Lock {
  let on = settings.get().appLock;
  const locked = createStore(on);
  const refused = createStore(false);
  let asking = false;
  // Not set by leaving for the system's own passcode screen, or Cancel there would ask again for ever.
  let askOnArrival = on;
  let provedAwayAt: number | null = null;

  const protect = (): void => void world.protect(on).catch(() => undefined);

  async function ask(how: 'enrol' | 'verify'): Promise<Proof> {
    if (asking) return 'refused';
    asking = true;
    const proof = await world[how]().catch((): Proof => 'refused');
    asking = false;
    // Taking the passcode off a phone needs the passcode. Staying shut would lose the journal for good.
    if (proof === 'owner' || (proof === 'no-passcode' && how === 'verify')) {
      provedAwayAt = foreground.get() ? null : clock.now();
      locked.set(false);
    }
    refused.set(locked.get());
    return proof;
  }

  function leave(): void {
    askOnArrival = !asking;
    refused.set(false);
    locked.set(true);
  }

  function arrive(): void {
    if (provedAwayAt !== null && Math.abs(clock.now() - provedAwayAt) > PROOF_LASTS_MS) leave();
    provedAwayAt = null;
    // Android forgets this when it builds the app's window anew.
    protect();
    if (askOnArrival && locked.get() && world.method === 'phone') void ask('verify');
    askOnArrival = false;
  }

  function follow(): void {
    if (on) (foreground.get() ? arrive : leave)();
  }

  foreground.subscribe(follow);
  if (on) clock.after(0, follow);

  settings.subscribe(() => {
    if (settings.get().appLock === on) return;
    on = !on;
    if (!on) locked.set(false);
    protect();
  });

  return {
    locked,
    refused,
    method: world.method,
    available: () => world.available().catch(() => false),
    unlock: async () => void (await ask('verify')),
    renew: async () => void (await ask('enrol')),
    async turn(wanted) {
      const proof = await ask(wanted ? 'enrol' : 'verify');
      if (proof === 'refused' || (wanted && proof === 'no-passcode')) return false;
      await settings.update({ appLock: wanted });
      return true;
    },
  };
}
