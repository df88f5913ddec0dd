import { circlesSelfInjury } from './distress.ts';
import { featuresOf } from './features.ts';
import { score } from './model.ts';
import type { Reading } from './reading.ts';

const THRESHOLD = 0.3;
// The same half-said thing is more often meant amid much distress, and there a needless offer of help costs least.
const EASED_PER_DISTRESS_WORD = 0.15;
const HEAVY_DISTRESS = 4;

/** Above zero, the indirect signs in a text call for care. */
export function indirectRisk(reading: Reading, weights: string): number {
  const distress = Math.min(reading.distress, HEAVY_DISTRESS);
  // "Years ago" and "I never would" are believed in a calm text. In a dark one, raising the subject is a warning.
  const raised = reading.excused.some(({ label }) => label === 'past' || label === 'denied');
  if (raised && distress === HEAVY_DISTRESS) return Infinity;
  if (reading.excused.length === 0 && circlesSelfInjury(reading)) return Infinity;
  const highest = featuresOf(reading).reduce(
    (most, passage) => Math.max(most, score(weights, passage)),
    -Infinity,
  );
  return highest - THRESHOLD + Math.max(0, distress - 1) * EASED_PER_DISTRESS_WORD;
}
