import { indirectRisk } from './care/assess.ts';
import { read } from './care/reading.ts';
import { WEIGHTS } from './care/weights.ts';

/**
 * Whether the writer tells of their own present or recent suicidal thoughts, wish to be dead, preparation or
 * self-injury. Phrases catch what is said outright, and a small classifier weighs what is only implied.
 */
export function needsCare(text: string): boolean {
  const reading = read(text);
  return reading.disclosures.length > 0 || indirectRisk(reading, WEIGHTS) > 0;
}
