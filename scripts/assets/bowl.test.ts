import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { BELL_SECONDS, FADED_SHARE } from '../../packages/core/src/bells/ringer.ts';
import { MOBILE } from '../paths.ts';
import { SAMPLE_RATE } from './bowl.ts';

const loudest = (samples: Int16Array) =>
  samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);

describe.each(Object.entries(BELL_SECONDS))('the %s bell that ships', (kind, seconds) => {
  const file = Uint8Array.from(readFileSync(join(MOBILE, `assets/sounds/${kind}.wav`)));
  const samples = new Int16Array(file.buffer, 44);

  it('lasts as long as the app waits for it', () => {
    expect(samples.length / SAMPLE_RATE).toBe(seconds);
  });

  it('has fallen by 30 dB when the microphone may open, and ends without a click', () => {
    expect(loudest(samples.subarray(samples.length * FADED_SHARE))).toBeLessThan(
      loudest(samples) * 10 ** (-30 / 20),
    );
    expect(loudest(samples.subarray(-16))).toBeLessThan(2);
  });
});
