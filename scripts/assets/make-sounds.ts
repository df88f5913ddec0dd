import { writeFileSync } from 'node:fs';
import { SAMPLE_RATE, strikeBowl, toWav } from './bowl.ts';

function save(name: string, wave: Float64Array): void {
  writeFileSync(new URL(`../../apps/mobile/assets/sounds/${name}.wav`, import.meta.url), toWav(wave));
}

for (const kind of ['opening', 'interval', 'closing', 'cue'] as const) save(kind, strikeBowl(kind));
// iOS vibrates only for a notification that has a sound.
save('silence', new Float64Array(SAMPLE_RATE / 4));
