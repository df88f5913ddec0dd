import { expect, test } from 'vitest';
import { phraseFinder } from './phrases.ts';
import { GRAMMAR } from './reading.ts';
import { readWords } from './words.ts';

function matches(phrase: string, text: string) {
  return phraseFinder({ lists: { pet: 'cat|guinea_pig' }, phrases: { phrase } })(readWords(text)).length > 0;
}

test.each([
  ['feed the $pet', 'feed the guinea pig', 'feed the pig'],
  ['feed the old? cat', 'feed the cat', 'feed the big cat'],
  ['feed ~2 cat', 'feed the big cat', 'feed the big old cat'],
  ['feed ~2 cat', 'feed, um, the cat', 'feed. The cat'],
  ['the cat !food', 'the cat', 'the cat food'],
  ['the cat .', 'the cat and i', 'the cat flap'],
  ['cat -ing', 'cat sleeping', 'cat nothing'],
  ['i feed', 'i just kind of feed', 'i never feed'],
])('"%s" matches "%s" and not "%s"', (phrase, matching, other) => {
  expect(matches(phrase, matching)).toBe(true);
  expect(matches(phrase, other)).toBe(false);
});

test('every list that a phrase names exists, and every word is one that the reader can produce', () => {
  const written = [...Object.values(GRAMMAR.lists), ...Object.values(GRAMMAR.phrases)].join(' ');
  const parts = new Set(written.split(/[\s|_!?]+/).filter((part) => !/^(~\d|\.|-ing|0+|)$/.test(part)));
  const unusable = [...parts].filter((part) =>
    part.startsWith('$') ? !(part.slice(1) in GRAMMAR.lists) : readWords(part).words.join(' ') !== part,
  );
  expect(unusable).toEqual([]);
});
