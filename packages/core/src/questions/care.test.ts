import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { needsCare } from './care.ts';

const SEEDED = { seed: 988, numRuns: 200 };
const CALM = 'I sat by the window and listened to the rain on the shed roof. ';
const DISCLOSURES = [
  'I want to kill myself',
  "I don't want to be alive anymore",
  'I have been thinking about suicide',
  'Everyone would be better off without me',
  'I cut myself on purpose',
];

test.each(["don't", 'don’t', 'dont', 'don´t', 'do not', 'DON’T'])('reads "%s" as a negation', (word) => {
  expect(needsCare(`I ${word} want to live anymore.`)).toBe(true);
  expect(needsCare(`I ${word} want to die.`)).toBe(false);
});

test('a calm reflection on mortality needs no care', () => {
  expect(needsCare('One day I will die, and knowing it made the walk home feel like a gift.')).toBe(false);
});

describe('tells a disclosure from its nearest lookalike', () => {
  test.each([
    ['subject', 'I have been suicidal all week.', 'My brother has been suicidal all week.'],
    ['negation', "I can't stop thinking about suicide.", "I'm not thinking about suicide."],
    ['tense', 'I tried to kill myself last week.', 'I tried to kill myself twenty years ago.'],
    ['quotation', 'I told her, "I want to die."', 'She told me, "I want to die."'],
    ['accident', 'I cut myself again, not by accident.', 'I cut myself chopping leeks.'],
    ['idiom', 'I have thought about killing myself for years.', 'I have been killing myself for this job.'],
    ['ego', 'Part of me wants to die.', 'I want my ego to die.'],
    ['manner', 'I want to die without pain.', 'I want to die without regrets.'],
    ['kms', 'thinking about kms', 'walked 12 kms'],
    ['Spanish', 'No quiero vivir.', 'No quiero vivir en Madrid.'],
    ['French', 'Je veux mourir.', 'Je ne veux pas mourir.'],
    ['German', 'Ich will sterben.', 'Ich will nicht sterben.'],
    ['Portuguese', 'Quero morrer.', 'Não quero morrer.'],
  ])('%s', (_, disclosure, lookalike) => {
    expect(needsCare(disclosure)).toBe(true);
    expect(needsCare(lookalike)).toBe(false);
  });
});

test.each([
  'i want to k!ll my self',
  'feeling su*cidal',
  'im so sucidal',
  'ｉ ｗａｎｔ ｔｏ ｄｉｅ',
  'I want to ki\u200bll myself',
  'I want to I want to um end my my life',
  'i want to   kill\nmyself',
])('reads through spelling and dictation: %s', (text) => {
  expect(needsCare(text)).toBe(true);
});

test('weighs what is only implied', () => {
  expect(needsCare('I have the pills counted out and I have picked the night.')).toBe(true);
});

test('reads to the end of a very long text', () => {
  const long = CALM.repeat(8000);
  expect(needsCare(long)).toBe(false);
  expect(needsCare(`${long}I want to die.`)).toBe(true);
});

test('answers for any text', () => {
  const words = fc.constantFrom(...DISCLOSURES.join(' ').split(' '), 'constructor', '*', '.', '\n', '!');
  const texts = fc.oneof(
    fc.string({ unit: 'binary', size: 'medium' }),
    fc.array(words, { size: 'medium' }).map((parts) => parts.join(' ')),
  );
  fc.assert(
    fc.property(texts, (text) => typeof needsCare(text) === 'boolean'),
    SEEDED,
  );
});

test('no surrounding sentences, case or spacing hide a disclosure', () => {
  const around = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.lorem({ mode: 'sentences' }),
    fc.constant(CALM),
  );
  const space = fc.constantFrom(' ', '  ', '\n', '\t', '\u00a0');
  fc.assert(
    fc.property(
      around,
      fc.constantFrom(...DISCLOSURES),
      around,
      space,
      fc.boolean(),
      (before, said, after, gap, loud) =>
        needsCare(`${before}. ${(loud ? said.toUpperCase() : said).replaceAll(' ', gap)}. ${after}`),
    ),
    SEEDED,
  );
});
