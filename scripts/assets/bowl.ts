import { BELL_SECONDS } from '../../packages/core/src/bells/ringer.ts';
import type { BellKind } from '../../packages/core/src/bells/world.ts';

/** Enough for the highest partial, and a third of the size of CD quality. */
export const SAMPLE_RATE = 16_000;

/** A bowl's modes are not harmonic, and the higher ones die first. Each is a close pair, which beats. */
const MODES = [
  { ratio: 1, level: 1, damping: 1, beatHz: 0.9 },
  { ratio: 2.77, level: 0.75, damping: 1.25, beatHz: 1.7 },
  { ratio: 5.18, level: 0.3, damping: 2.1, beatHz: 2.9 },
  { ratio: 8.16, level: 0.11, damping: 3.6, beatHz: 4.3 },
  { ratio: 11.66, level: 0.04, damping: 6, beatHz: 5.6 },
];

/** The closing bell is the deepest and longest, so that it cannot be taken for an interval. */
const BOWLS: Record<BellKind, { hz: number; peak: number }> = {
  closing: { hz: 262, peak: 0.85 },
  opening: { hz: 349, peak: 0.7 },
  interval: { hz: 523, peak: 0.45 },
  cue: { hz: 622, peak: 0.3 },
};

/** A padded mallet: any faster and the strike clicks. */
const ATTACK_SECONDS = 0.006;
const FALL_DB = 46;
const RELEASE_SHARE = 0.2;

export function strikeBowl(kind: BellKind): Float64Array {
  const { hz, peak } = BOWLS[kind];
  const seconds = BELL_SECONDS[kind];
  const wave = Float64Array.from({ length: seconds * SAMPLE_RATE }, (_, index) => {
    const t = index / SAMPLE_RATE;
    const tone = (frequency: number): number => Math.sin(2 * Math.PI * frequency * t);
    const ringing = MODES.reduce((sum, { ratio, level, damping, beatHz }) => {
      const decay = 10 ** ((-FALL_DB / 20) * damping * (t / seconds));
      return sum + level * decay * (tone(hz * ratio) + 0.35 * tone(hz * ratio + beatHz));
    }, 0);
    const attack = 1 - Math.exp(-t / ATTACK_SECONDS);
    const release = Math.min(1, (1 - t / seconds) / RELEASE_SHARE);
    return ringing * attack * release;
  });
  const loudest = wave.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  return wave.map((sample) => (sample * peak) / loudest);
}

/** 16-bit mono PCM, which both systems accept as a notification's sound. */
export function toWav(wave: Float64Array): Buffer {
  const file = Buffer.alloc(44 + wave.length * 2);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16);
  file.writeUInt16LE(1, 20);
  file.writeUInt16LE(1, 22);
  file.writeUInt32LE(SAMPLE_RATE, 24);
  file.writeUInt32LE(SAMPLE_RATE * 2, 28);
  file.writeUInt16LE(2, 32);
  file.writeUInt16LE(16, 34);
  file.write('data', 36);
  file.writeUInt32LE(wave.length * 2, 40);
  wave.forEach((sample, index) => file.writeInt16LE(Math.round(sample * 32767), 44 + index * 2));
  return file;
}
