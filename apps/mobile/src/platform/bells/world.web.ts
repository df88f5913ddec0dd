import type { Alarms, BellKind, BellsWorld } from '@journal/core/bells/world.ts';
import { Asset } from 'expo-asset';
import { keepAwake } from './keep-awake';
import { SOUNDS, VIBRATIONS } from './signals';

/** Short enough for Safari to count the audio as started by the tap. */
const AFTER_FIRST_FRAME_MS = 150;

/** Web Audio, because unlike an audio element it obeys an iPhone's mute switch. */
function createSpeaker(): Pick<BellsWorld, 'prepare' | 'play'> {
  const decoded = new Map<BellKind, AudioBuffer>();
  let context: AudioContext | undefined;

  async function load(kind: BellKind): Promise<AudioBufferSourceNode> {
    context ??= new AudioContext();
    void context.resume();
    if (!decoded.has(kind)) {
      const response = await fetch(Asset.fromModule(SOUNDS[kind]).uri);
      decoded.set(kind, await context.decodeAudioData(await response.arrayBuffer()));
    }
    return new AudioBufferSourceNode(context, { buffer: decoded.get(kind) });
  }

  return {
    async prepare() {
      // Opening the audio device blocks the page for a moment, so the Timer is drawn first.
      await new Promise((resolve) => setTimeout(resolve, AFTER_FIRST_FRAME_MS));
      await Promise.all([load('closing'), load('interval')]);
    },
    async play(kind) {
      const source = await load(kind);
      source.connect(source.context.destination);
      source.start();
    },
  };
}

function vibrate(kind: BellKind): void {
  // A browser's pattern begins with a pulse, not a wait. Safari and desktop Firefox cannot vibrate.
  navigator.vibrate?.(VIBRATIONS[kind].slice(1));
}

/** One timer a bell, all set at the start: a hidden tab holds a chain of timers back by up to a minute. */
function tabAlarms(play: BellsWorld['play']): Alarms {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  return {
    vibrateInPatterns: true,
    permission: async () => 'granted',
    request: async () => undefined,
    clearDelivered: async () => undefined,
    pendingIds: async () => [...timers.keys()],
    async schedule(id, { kind, audible }, inMs) {
      if (!audible || kind === 'pulse' || kind === 'reminder') return;
      const ring = (): void => {
        timers.delete(id);
        if (document.visibilityState === 'hidden') play(kind).catch(() => undefined);
      };
      timers.set(id, setTimeout(ring, inMs));
    },
    async cancel(id) {
      clearTimeout(timers.get(id));
      timers.delete(id);
    },
  };
}

export function bellsWorld(): BellsWorld {
  const speaker = createSpeaker();
  return { ...speaker, vibrate, keepAwake, alarms: tabAlarms(speaker.play) };
}
