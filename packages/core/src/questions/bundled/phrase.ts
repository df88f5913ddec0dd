import { AFTER_A_NOUN, FEELING, HARM, IMAGE, KIN, LOSS, QUALITY, THING } from './vocabulary.ts';

export interface Phrase {
  kind: 'likeness' | 'feeling' | 'thing';
  text: string;
}

const NOUN_ENDS = `(?=\\s*(?:[.,;:!?—…]|$)| ${AFTER_A_NOUN}\\b)`;
const LIKENESS = new RegExp(`\\blike an? (?:${QUALITY} )?(?:${THING}|${IMAGE})(?=\\s*(?:[.,;!—…]|$))`, 'g');
const NAMED_THING = new RegExp(`\\b(?:the|my(?: ${KIN}'s)?) (?:${QUALITY} ){0,2}${THING}s?${NOUN_ENDS}`, 'g');
const DEGREE = '(?:(?:just|so|very|really|quite|a bit|a little|mostly|strangely|oddly) ){0,2}';
const OWN_FEELING = new RegExp(
  `(?:^|(?:^|, |\\b(?:and|but|so|today|now) )(?:i (?:feel|felt|am|was)|i'?m(?: feeling)?|feeling) )${DEGREE}(${FEELING})` +
    '(?=\\s*(?:[.,;!—…]|$)| (?:and|but|today|about|of|when|because)\\b)',
  'g',
);

const PAIN = new RegExp(`\\b(?:${HARM}|${LOSS})\\b`, 'i');
/** "I feel like a weed" is a verdict on oneself, and "would like a coffee" is no comparison. */
const NO_LIKENESS =
  /\b(?:i|i'?m|me|myself|we|you|he|she|they|would|not|never|nothing)\b(?!.*\bit\b)|n't\b|^feel/;
const IDIOM =
  /out of the woods|over the moon|under the sun|(?:to|saw|see|seen|in) the light|in the same boat|the green light|before the storm|face the music|my cup|in the mirror/;

/** Errs toward yes: a gentle question after a light reflection costs little. */
export function tellsOfPain(reflection: string): boolean {
  return PAIN.test(reflection);
}

/**
 * Phrases of the writer's that can be handed back with confidence, the most telling first.
 * Only listed words are ever picked, so nothing cruel or garbled is echoed; most reflections yield few or none.
 */
export function phrasesOf(reflection: string): Phrase[] {
  const text = reflection.toLowerCase().replace(/’/g, "'");
  // People tend to arrive at what matters, so later sentences come first.
  const sentences = (text.match(/[^.!?\n]+[.!?]?/g) ?? []).map((sentence) => sentence.trim()).reverse();
  const found = (pattern: RegExp, among: string[]): RegExpExecArray[] =>
    among.flatMap((sentence) => [...sentence.matchAll(pattern)]);

  const likenesses = found(LIKENESS, sentences)
    .filter(({ input, index }) => !NO_LIKENESS.test(input.slice(Math.max(0, index - 80), index)))
    .map(([words]): Phrase => ({ kind: 'likeness', text: words }));
  const feelings = found(OWN_FEELING, sentences).map(([, word = '']): Phrase => ({
    kind: 'feeling',
    text: word,
  }));
  const things = found(
    NAMED_THING,
    sentences.filter((sentence) => !IDIOM.test(sentence)),
  )
    .map(([words]): Phrase => ({ kind: 'thing', text: words.replace(/^my /, 'your ').replace("'", '’') }))
    .sort((one, other) => other.text.split(' ').length - one.text.split(' ').length);
  return [...likenesses, ...feelings, ...things];
}
