import { circlesSelfInjury, distressIn } from './distress.ts';
import { featuresOf } from './features.ts';
import { score } from './model.ts';
import type { Reading } from './reading.ts';
import type { Excuse } from './scope.ts';

const THRESHOLD = 0.35;
/** The same half-said thing is more often meant amid distress, and there a needless offer of help costs least. */
const EASED_PER_DISTRESS_WORD = 0.2;
const CALM = 1;
const LONG_TEXT_WORDS = 40;
const HEAVY_DISTRESS = 4;
const EXCUSES_IN_DOUBT: readonly Excuse[] = ['past', 'denied'];

/** "Years ago" and "I never would" are believed in a calm text. In a dark one, raising the subject is a warning. */
function raisesTheSubject({ excused }: Reading): boolean {
  return excused.some(({ label }) => EXCUSES_IN_DOUBT.includes(label));
}

/** Veiled remarks add up across a text, however far apart they stand. Overlapping phrases are one remark. */
function veiledRemarks({ signs }: Reading): number {
  let remarks = 0;
  let reached = 0;
  for (const { label, start, end } of signs) {
    if (label !== 'veiled') continue;
    if (start >= reached) remarks++;
    reached = Math.max(reached, end);
  }
  return remarks;
}

/** Above zero, what a text implies calls for care. */
export function indirectRisk(reading: Reading, weights: string): number {
  const distress = Math.min(distressIn(reading), HEAVY_DISTRESS);
  const long = reading.words.length > LONG_TEXT_WORDS;
  const warnings = veiledRemarks(reading) + Number(distress > CALM && raisesTheSubject(reading));
  const warningsNeeded = (long && distress > 0) || distress === HEAVY_DISTRESS ? 1 : 2;
  if (warnings >= warningsNeeded) return Infinity;
  if (reading.excused.length === 0 && circlesSelfInjury(reading)) return Infinity;

  const threshold = THRESHOLD - Math.max(0, distress - CALM) * EASED_PER_DISTRESS_WORD;
  // Everyday writing is full of wishes, plans and tiredness, so a calm text is weighed only where it turns grave.
  const troubled = distress > CALM || (distress > 0 && long);
  const passages = featuresOf(reading, troubled ? 'any sign' : 'grave only');
  return passages.reduce(
    (highest, features) => Math.max(highest, score(weights, features) - threshold),
    -Infinity,
  );
}
