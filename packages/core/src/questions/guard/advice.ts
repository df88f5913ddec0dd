import { presses } from './advice/pressure.ts';
import { proposesAnAction } from './advice/proposals.ts';
import { offersARemedy } from './advice/remedies.ts';

/** Whether an English question puts forward something to do. */
export function advises(words: string): boolean {
  return presses(words) || offersARemedy(words) || proposesAnAction(words);
}
