import { featuresOf, WEIGHT_COUNT } from '@journal/core/questions/care/features.ts';
import { BIAS, encodeWeight, scaleFor } from '@journal/core/questions/care/model.ts';
import { read } from '@journal/core/questions/care/reading.ts';
import type { CareRow } from './sets.ts';

const EPOCHS = 40;
const LEARNING_RATE = 0.015;
const DECAY_PER_EPOCH = 0.015;
const DROPOUT = 0.25;
const LARGEST_ERROR = 2;
/** The phrases already catch a direct disclosure, so the classifier attends more to the others. */
const DIRECT_ROW_WEIGHT = 0.5;

interface Example {
  passages: number[][];
  label: 1 | -1;
  weight: number;
}

function seededRandom(): () => number {
  let state = 1;
  return () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
}

function exampleOf({ text, care }: CareRow): Example {
  const reading = read(text);
  const direct = care && reading.disclosures.length > 0;
  return {
    passages: featuresOf(reading, 'any sign'),
    label: care ? 1 : -1,
    weight: direct ? DIRECT_ROW_WEIGHT : 1,
  };
}

function sum(weights: Float64Array, features: number[]): number {
  return features.reduce((total, feature) => total + (weights[feature] as number), 0);
}

/** A row is labelled as a whole, so it is judged, and corrected, by its most alarming passage. */
function learn(weights: Float64Array, { passages, label, weight }: Example, random: () => number): void {
  const scores = passages.map((features) => sum(weights, features) * scaleFor(features));
  const passage = passages[scores.indexOf(Math.max(...scores))];
  if (!passage) return;
  const scale = scaleFor(passage);
  const kept = passage.filter(() => random() >= DROPOUT);
  const score = BIAS + (sum(weights, kept) * scale) / (1 - DROPOUT);
  const error = Math.max(0, Math.min(LARGEST_ERROR, 1 - label * score));
  for (const feature of kept) (weights[feature] as number) += LEARNING_RATE * label * error * scale * weight;
}

/**
 * Fits a linear model by averaged stochastic gradient descent on a squared hinge loss. The same rows always give
 * the same weights, one character each.
 */
export function train(rows: CareRow[]): string {
  const random = seededRandom();
  const examples = rows.map(exampleOf);
  const weights = new Float64Array(WEIGHT_COUNT);
  const average = new Float64Array(WEIGHT_COUNT);
  for (let epoch = 0; epoch < EPOCHS; epoch++) {
    const shuffled = examples
      .map((example) => ({ example, order: random() }))
      .sort((a, b) => a.order - b.order);
    for (const { example } of shuffled) learn(weights, example, random);
    weights.forEach((weight, feature) => {
      weights[feature] = weight * (1 - DECAY_PER_EPOCH);
      if (epoch >= EPOCHS / 2) (average[feature] as number) += weight / (EPOCHS / 2);
    });
  }
  return Array.from(average, encodeWeight).join('');
}
