import { distressIn } from './distress.ts';
import { featuresOf } from './features.ts';
import { score } from './model.ts';
import type { Reading } from './reading.ts';

const THRESHOLD = 0.4;
// The same half-said thing is more often meant amid much distress, and there a needless offer of help costs least.
const EASED_PER_DISTRESS_WORD = 0.12;
const HEAVY_DISTRESS = 4;

/** Above zero, the indirect signs in a text call for care. */
export function indirectRisk(reading: Reading, weights: string): number {
  const distress = Math.min(distressIn(reading), HEAVY_DISTRESS);
  // An attempt or self-harm long ago is no disclosure in a calm text, but it is the strongest warning in a dark one.
  if (distress === HEAVY_DISTRESS && reading.excused.some(({ label }) => label === 'past')) return Infinity;
  const highest = featuresOf(reading).reduce(
    (most, passage) => Math.max(most, score(weights, passage)),
    -Infinity,
  );
  return highest - THRESHOLD + Math.max(0, distress - 1) * EASED_PER_DISTRESS_WORD;
}
