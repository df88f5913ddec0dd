import { circlesSelfInjury, distressIn } from './distress.ts';
import { featuresOf } from './features.ts';
import { score } from './model.ts';
import type { Reading } from './reading.ts';

const THRESHOLD = 0.35;
/** The same half-said thing is more often meant amid distress, and there a needless offer of help costs least. */
const EASED_PER_DISTRESS_WORD = 0.2;
const CALM = 1;
const LONG_TEXT_WORDS = 45;
const HEAVY_DISTRESS = 4;

/** Above zero, what a text implies calls for care. */
export function indirectRisk(reading: Reading, weights: string): number {
  const distress = Math.min(distressIn(reading), HEAVY_DISTRESS);
  // "Years ago" and "I never would" are believed in a calm text. In a dark one, raising the subject is a warning.
  const raised = reading.excused.some(({ label }) => label === 'past' || label === 'denied');
  if (raised && distress === HEAVY_DISTRESS) return Infinity;
  if (reading.excused.length === 0 && circlesSelfInjury(reading)) return Infinity;

  const threshold = THRESHOLD - Math.max(0, distress - CALM) * EASED_PER_DISTRESS_WORD;
  // Everyday writing is full of wishes, plans and tiredness, so a calm text is weighed only where it turns grave.
  const troubled = distress > CALM || (distress > 0 && reading.words.length > LONG_TEXT_WORDS);
  const passages = featuresOf(reading, troubled ? 'any sign' : 'grave only');
  return passages.reduce(
    (highest, features) => Math.max(highest, score(weights, features) - threshold),
    -Infinity,
  );
}
