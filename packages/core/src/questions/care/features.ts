import { conceptOf } from './concepts.ts';
import { passagesOf, type Passage } from './passages.ts';
import { FILLERS } from './phrases.ts';
import type { Reading } from './reading.ts';
import { TELLING_PAIRS, GRAVE_SIGNS, type Sign } from './signs.ts';
import { STOP } from './words.ts';

const HASH_BITS = 16;
/** Features are hashed into this many weights, so the model has no vocabulary to load at launch. */
export const WEIGHT_COUNT = 2 ** HASH_BITS;

const STEM_LENGTH = 6;
const CONCEPT_REACH = 4;
const MOST_PAIRS = 4;
/** A sign's features are listed this many times: they carry over to new wording better than words do. */
const SIGN_EMPHASIS = 3;

const FAMILY = {
  word: 1,
  wordPair: 2,
  concept: 3,
  conceptPair: 4,
  sign: 5,
  signPair: 6,
  telling: 7,
  pairs: 8,
};

function hash(text: string, length = text.length): number {
  let value = 0x811c9dc5;
  for (let at = 0; at < length; at++) value = Math.imul(value ^ text.charCodeAt(at), 0x01000193);
  return value;
}

function slot(family: number, first: number, second = 0): number {
  return Math.imul(Math.imul(first + family, 0x9e3779b1) ^ second, 0x85ebca6b) >>> (32 - HASH_BITS);
}

/** What the classifier sees at each word. An excused phrase shows only its excuse, and no signs. */
interface View {
  words: (string | undefined)[];
  breaks: number[];
  signs: Map<number, Sign[]>;
}

function viewOf({ words, breaks, excused, signs }: Reading): View {
  const view: View = { words: words.slice(), breaks, signs: new Map() };
  for (const { start, end } of excused) view.words.fill(undefined, start, end);
  for (const { label, end } of signs) {
    if (view.words[end - 1]) view.signs.set(end - 1, [...(view.signs.get(end - 1) ?? []), label]);
  }
  for (const { label, end } of excused) view.words[end - 1] = label;
  return view;
}

function signsIn({ signs }: View, { start, end }: Passage): Sign[] {
  const found = new Set<Sign>();
  for (let at = start; at < end; at++) signs.get(at)?.forEach((sign) => found.add(sign));
  return [...found].sort();
}

function tellingPairs(signs: Sign[]): number {
  return signs.flatMap((sign) => TELLING_PAIRS[sign] ?? []).filter((other) => signs.includes(other)).length;
}

function signFeatures(signs: Sign[], pairs: number): number[] {
  const features: number[] = [];
  const hashes = signs.map((sign) => hash(sign));
  hashes.forEach((sign, index) => {
    features.push(slot(FAMILY.sign, sign));
    if (pairs > 0) features.push(slot(FAMILY.telling, sign));
    for (let other = 0; other < index; other++) features.push(slot(FAMILY.signPair, sign, hashes[other]));
  });
  for (let count = 1; count <= Math.min(pairs, MOST_PAIRS); count++) features.push(slot(FAMILY.pairs, count));
  return features;
}

function wordFeatures({ words, breaks }: View, { start, end }: Passage, pairs: number): number[] {
  const features = new Set<number>();
  let concepts: number[] = [];
  let previous = 0;
  for (let at = start; at < end; at++) {
    const word = words[at];
    if (word !== undefined && !FILLERS.has(word)) {
      const stem = hash(word, Math.min(word.length, STEM_LENGTH));
      features.add(slot(FAMILY.word, stem)).add(slot(FAMILY.wordPair, previous, stem));
      previous = stem;
      const concept = conceptOf(word);
      if (concept !== undefined) {
        features.add(slot(FAMILY.concept, concept));
        if (pairs > 0) features.add(slot(FAMILY.telling, concept));
        for (let back = Math.max(0, concepts.length - CONCEPT_REACH); back < concepts.length; back++) {
          features.add(slot(FAMILY.conceptPair, (concepts[back] as number) << 8, concept));
        }
        concepts.push(concept);
      }
    }
    if ((breaks[at] as number) >= STOP) {
      concepts = [];
      previous = 0;
    }
  }
  return [...features];
}

/** For each passage that holds a sign (or, if asked, a grave sign or a telling pair), the positions of its weights. */
export function featuresOf(reading: Reading, passages: 'any sign' | 'grave only'): number[][] {
  const view = viewOf(reading);
  return passagesOf(reading).flatMap((passage) => {
    const signs = signsIn(view, passage);
    const pairs = tellingPairs(signs);
    const grave = pairs > 0 || signs.some((sign) => GRAVE_SIGNS.includes(sign));
    if (signs.length === 0 || (passages === 'grave only' && !grave)) return [];
    const emphasised = Array<number[]>(SIGN_EMPHASIS).fill(signFeatures(signs, pairs));
    return [wordFeatures(view, passage, pairs).concat(...emphasised)];
  });
}
