import type { Settings } from '../settings/settings.ts';
import type { Clock } from '../time/clock.ts';
import type { BellKind, BellsWorld } from './world.ts';

/** The length of each sound. The script that synthesises them reads it from here. */
export const BELL_SECONDS: Record<BellKind, number> = { opening: 8, interval: 5, closing: 10, cue: 1.5 };

/** By this share of its length a bell is far softer than a voice. */
export const FADED_SHARE = 0.6;

const VIBRATION_MS = 2500;

export interface Ringer {
  /** Resolves when the strike has faded enough to open the microphone. */
  ring(kind: BellKind): Promise<void>;
  /** Resolves once no bell is sounding. */
  quiet(): Promise<void>;
}

export function createRinger(clock: Clock, settings: Settings, world: BellsWorld): Ringer {
  const sounding = new Set<Promise<void>>();
  const wait = (ms: number): Promise<void> => new Promise((resolve) => clock.after(ms, resolve));

  return {
    ring(kind) {
      const { chime } = settings.get();
      const soundMs = BELL_SECONDS[kind] * 1000;
      const lengthMs = chime ? soundMs : Math.min(soundMs, VIBRATION_MS);
      // iOS does not tell an app that it is muted, so every bell vibrates too.
      world.vibrate(kind);
      // A sound can be refused, as during a call. The vibration has marked the moment.
      if (chime) world.play(kind).catch(() => undefined);
      const over: Promise<void> = wait(lengthMs).then(() => void sounding.delete(over));
      sounding.add(over);
      return wait(chime ? lengthMs * FADED_SHARE : lengthMs);
    },
    async quiet() {
      while (sounding.size > 0) await Promise.all(sounding);
    },
  };
}
