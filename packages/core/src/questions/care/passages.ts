import { NO_BREAK, STOP, wordSet, type Words } from './words.ts';

/** The words from `start` up to, but not including, `end`. */
export interface Passage {
  start: number;
  end: number;
}

const LONG_CLAUSE = 14;
const LONGEST_CLAUSE = 26;
const PASSAGE_WORDS = 32;
const CLAUSE_STARTERS = wordSet('i and but so because my');

/** Where each sentence ends. One that runs on is cut at a likely joint. */
function clauseEnds({ words, breaks }: Words): number[] {
  const ends: number[] = [];
  let length = 0;
  for (let at = 0; at < words.length; at++) {
    const pause = breaks[at] as number;
    const atJoint =
      ++length >= LONG_CLAUSE && (pause !== NO_BREAK || CLAUSE_STARTERS.has(words[at + 1] ?? ''));
    if (pause >= STOP || atJoint || length >= LONGEST_CLAUSE || at === words.length - 1) {
      ends.push(at + 1);
      length = 0;
    }
  }
  return ends;
}

/** Overlapping runs of a few sentences. Each is judged alone, so one telling line is not drowned by a long text. */
export function passagesOf(text: Words): Passage[] {
  const ends = clauseEnds(text);
  const passages: Passage[] = [];
  let start = 0;
  let reached = 0;
  for (const clauseEnd of ends) {
    const before = reached;
    while ((ends[reached] ?? Infinity) - start <= PASSAGE_WORDS) reached++;
    if (reached > before) passages.push({ start, end: ends[reached - 1] as number });
    start = clauseEnd;
  }
  return passages;
}
