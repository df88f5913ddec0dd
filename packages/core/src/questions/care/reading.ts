import { DELIBERATE, INJURY, OWN, TOPIC, UNOWNED } from './english.ts';
import { HARMLESS } from './harmless.ts';
import { SIGNS, type Sign } from './signs.ts';
import { LISTS } from './lists.ts';
import { OTHER_LANGUAGES } from './other-languages.ts';
import { phraseFinder, type Found } from './phrases.ts';
import { excuseFor, signHolds, type Concern, type Excuse } from './scope.ts';
import { readWords, type Words } from './words.ts';

export interface Reading extends Words {
  /** Phrases that call for care whatever else the text says. */
  disclosures: Found<Concern>[];
  /** Phrases of concern that their sentence explains away. */
  excused: Found<Excuse>[];
  signs: Found<Sign>[];
}

export const GRAMMAR = {
  lists: LISTS,
  phrases: {
    own: OWN,
    unowned: UNOWNED,
    topic: TOPIC,
    injury: INJURY,
    deliberate: DELIBERATE,
    otherLanguage: OTHER_LANGUAGES,
    harmless: HARMLESS,
    ...SIGNS,
  },
};

let findPhrases: ((text: Words) => Found<Concern | Sign | 'harmless'>[]) | undefined;

export function read(text: string): Reading {
  const words = readWords(text);
  const found = (findPhrases ??= phraseFinder(GRAMMAR))(words);
  const harmless = new Uint8Array(words.words.length);
  for (const { label, start, end } of found) if (label === 'harmless') harmless.fill(1, start, end);

  const reading: Reading = { ...words, disclosures: [], excused: [], signs: [] };
  for (const { label, start, end } of found) {
    if (label === 'harmless') continue;
    if (isSign(label)) {
      if (!harmless[end - 1] && signHolds(words, { label, start, end }))
        reading.signs.push({ label, start, end });
    } else {
      const excuse = harmless[end - 1] ? 'harmless' : excuseFor(words, { label, start, end });
      if (excuse) reading.excused.push({ label: excuse, start, end });
      else reading.disclosures.push({ label, start, end });
    }
  }
  return reading;
}

function isSign(label: string): label is Sign {
  return label in SIGNS;
}
