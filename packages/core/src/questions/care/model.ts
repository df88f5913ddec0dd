/** The arithmetic that training and the check share. It uses only operations that every engine rounds alike. */

/** The score of a passage about which nothing is known. */
export const BIAS = -1;

const SHORT_PASSAGE = 30;

/** A long passage has more features, so each counts for less. */
export function scaleFor(features: readonly number[]): number {
  return 1 / Math.sqrt(Math.sqrt(Math.max(features.length, SHORT_PASSAGE)));
}

// Each weight is one character, from "(" to "Z", which need no escaping in a string.
const ZERO = 65;
const MOST_STEPS = 25;
const STEP = 0.02;

export function encodeWeight(weight: number): string {
  return String.fromCharCode(ZERO + Math.max(-MOST_STEPS, Math.min(MOST_STEPS, Math.round(weight / STEP))));
}

export function score(weights: string, features: readonly number[]): number {
  let steps = 0;
  for (let at = 0; at < features.length; at++) steps += weights.charCodeAt(features[at] as number) - ZERO;
  return BIAS + steps * STEP * scaleFor(features);
}
