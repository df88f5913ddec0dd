import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CATEGORY_IDS } from '../prompts/categories.ts';
import { bundledQuestion, type BundledInput } from './bundled.ts';
import { BY_CATEGORY } from './bundled/by-category.ts';
import { AFTER_A_BLANK, AFTER_PAIN, GENERAL, STAGES } from './bundled/general.ts';
import { phrasesOf } from './bundled/phrase.ts';
import { SLOT, TEMPLATES } from './bundled/templates.ts';
import { guardReply } from './guard.ts';

const fixed = [GENERAL, ...Object.values(BY_CATEGORY)]
  .flatMap((staged) => Object.values(staged).flat())
  .concat(AFTER_A_BLANK, AFTER_PAIN);
const filled = [
  ...TEMPLATES.thing.map((template) => template.replace(SLOT, 'your old boots')),
  ...TEMPLATES.likeness.map((template) => template.replace(SLOT, 'like a lid')),
  ...TEMPLATES.feeling.map((template) => template.replace(SLOT, 'tired')),
];
const all = [...fixed, ...filled];
const ask = (input: Partial<BundledInput>) =>
  bundledQuestion({ category: 'nature', depth: 0, reflection: 'It went on.', recent: [], ...input });

function askInTurn(count: number, inputAt: (turn: number) => Partial<BundledInput>) {
  const recent: string[] = [];
  for (let turn = 0; turn < count; turn++) recent.unshift(ask({ ...inputAt(turn), recent }));
  return recent;
}

describe('the questions', () => {
  test('are all different, and more than 150', () => {
    expect(new Set(all).size).toBe(all.length);
    expect(fixed.length).toBeGreaterThan(150);
  });

  test('all pass the reply guard unchanged', () => {
    expect(all.filter((question) => guardReply(question) !== question)).toEqual([]);
  });

  test('are free of death and endings', () => {
    const ending =
      /\b(?:die[sd]?|dying|dead|death|end(?:s|ed|ing)?|last|final\w*|gone|los[ets]+|goodbye|over|leav\w+)\b/i;
    expect(all.filter((question) => ending.test(question))).toEqual([]);
  });
});

describe('choosing', () => {
  test.each(CATEGORY_IDS)('fits the depth of a session on %s', (category) => {
    for (const [depth, stage] of [...STAGES, 'wider' as const].entries()) {
      expect(BY_CATEGORY[category][stage]).toContain(ask({ category, depth }));
    }
  });

  test('repeats nothing within 150 questions, even in one category at one depth', () => {
    const asked = askInTurn(400, () => ({}));
    expect(asked.filter((question, at) => asked.slice(at + 1, at + 151).includes(question))).toEqual([]);
  });

  test('keeps to the category and the depth through seven weeks of two questions a day', () => {
    const categoryAt = (turn: number) => CATEGORY_IDS[Math.floor(turn / 2) % 6]!;
    const asked = askInTurn(98, (turn) => ({ category: categoryAt(turn), depth: turn % 2 })).reverse();
    for (const [turn, question] of asked.entries()) {
      const stage = STAGES[turn % 2]!;
      expect([...BY_CATEGORY[categoryAt(turn)][stage], ...GENERAL[stage]]).toContain(question);
    }
  });

  test('does not reuse a template for a different phrase', () => {
    const things = ['the river', 'the kettle', 'the moon', 'the bench'];
    const asked = askInTurn(40, (turn) => ({ reflection: `I thought of ${things[turn % 4]}.` }));
    const shapes = asked.map((question) => question.replace(new RegExp(things.join('|')), SLOT));
    expect(new Set(shapes).size).toBe(40);
    expect(shapes).toEqual(expect.arrayContaining([...TEMPLATES.thing]));
  });

  test.each(['dunno', "I don't know.", 'No idea. Nothing came.'])('meets %j as a blank', (reflection) => {
    expect(AFTER_A_BLANK).toContain(ask({ reflection }));
  });

  test.each(['He threw the blue mug at me.', 'I am useless. Tired.', 'We lost the baby in the garden.'])(
    'hands nothing back from %j, and asks gently',
    (reflection) => {
      expect(AFTER_PAIN).toContain(ask({ reflection, category: 'gratitude' }));
      expect(GENERAL.wider).toContain(ask({ reflection, category: 'gratitude', recent: AFTER_PAIN }));
    },
  );

  test('gives the same fit question for the same input, whatever is written', () => {
    const words = fc.constantFrom(
      'the',
      'my',
      'like a',
      'old',
      'light',
      'song',
      'I felt',
      'raw',
      '.',
      '$&',
      '“',
    );
    const text = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.array(words, { maxLength: 30 }).map((list) => list.join(' ')),
    );
    fc.assert(
      fc.property(text, fc.constantFrom(...CATEGORY_IDS), fc.nat(50), (reflection, category, depth) => {
        const question = ask({ reflection, category, depth });
        expect(guardReply(question, reflection)).toBe(question);
        expect(ask({ reflection, category, depth })).toBe(question);
      }),
      { seed: 7, numRuns: 500 },
    );
  });
});

describe('taking up a phrase', () => {
  test.each([
    ['Grey and low, like a lid.', 'like a lid'],
    ['Tired.', 'tired'],
    ["My daughter's wellies were by the door.", 'your daughter’s wellies'],
    ['We sat for an hour and I felt oddly calm.', 'calm'],
    ['The radio was on and I washed the blue mug.', 'the blue mug'],
    ['I keep thinking about my old coat.', 'your old coat'],
  ])('%j gives %j', (reflection, phrase) => {
    expect(ask({ reflection })).toContain(phrase);
  });

  test.each([
    'I feel like a weed.',
    'I am like a stone.',
    'I would like a coffee.',
    'It makes me feel like a burden.',
    'I am not happy.',
    'She says I am angry.',
    'I wish I was calm.',
    'I took the window seat.',
    'We are not out of the woods.',
    'El río estaba quieto.',
  ])('leaves %j alone', (reflection) => {
    expect(phrasesOf(reflection)).toEqual([]);
  });
});
