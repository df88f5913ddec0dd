import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MAX_QUESTION_LENGTH } from '../api/deepen.ts';
import { guardReply } from './guard.ts';

// The labelled replies are in eval/data/guard, and eval/guard.test.ts holds the guard to them.

const GOOD = 'What stays with you from the walk?';

describe('a clinical word', () => {
  const question = 'Where does the depression sit this morning?';

  test('passes when the writer used it of themselves', () => {
    expect(guardReply(question, 'My depression is back.')).toBe(question);
  });

  test.each(['', 'The mornings are thick.', 'Is this depression?', 'It is not depression.'])(
    'is refused after %j',
    (reflection) => {
      expect(guardReply(question, reflection)).toBeNull();
    },
  );

  test('is never offered as an explanation', () => {
    expect(guardReply('How much of this might be depression?', 'My depression is back.')).toBeNull();
  });
});

test('40 words pass and 41 do not', () => {
  const ofLength = (words: number) => `What is ${'very '.repeat(words - 3)}near?`;
  expect(guardReply(ofLength(40))).toBe(ofLength(40));
  expect(guardReply(ofLength(41))).toBeNull();
});

test('finds the question after reasoning of any length', () => {
  expect(guardReply(`<think>${'Why this? '.repeat(100_000)}</think>${GOOD}`)).toBe(GOOD);
});

test.each([
  '"',
  '“',
  " '",
  '<think>',
  '<',
  '*',
  '(',
  '{"a":"',
  'a. ',
  '? ',
  'what ',
  'I, ',
  ' ',
  '\n',
  '՞',
  '🌿',
])('gets through a megabyte of %j', (piece) => {
  expect(guardReply(piece.repeat(1_000_000 / piece.length))).toBeNull();
});

describe('fuzzing', () => {
  const runs = { seed: 11, numRuns: 2000 };
  const piece = fc.oneof(
    fc.constantFrom(
      GOOD,
      'What',
      'is it',
      'when you say',
      'Dr.',
      'I wonder,',
      'Question:',
      '¿Qué',
      '何が',
      'Τι',
    ),
    fc.constantFrom(
      ...'?？;.,:"“”\'*_`(){}[]<>\\\n🌿',
      '<think>',
      '</think>',
      '{"question":"',
      '"}',
      '...',
      '\\u',
    ),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const reply = fc
    .tuple(fc.array(piece, { maxLength: 14, size: 'max' }), fc.constantFrom('', ' '))
    .map(([pieces, gap]) => pieces.join(gap));

  test('whatever is shown is one short line that asks, and a second pass leaves it alone', () => {
    fc.assert(
      fc.property(reply, fc.string(), (text, reflection) => {
        const question = guardReply(text, reflection);
        if (question === null) return;
        expect(question).toMatch(/^\S.*[?？;]$/);
        expect(question).not.toMatch(/[*`]|<\/?think>/);
        expect(question.length).toBeLessThanOrEqual(MAX_QUESTION_LENGTH);
        expect(guardReply(question, reflection)).toBe(question);
      }),
      runs,
    );
  });

  test('no pile of wrappings hides a good question or lets a bad one through', () => {
    const wrappings = fc.shuffledSubarray([
      (text: string) => `**${text}**`,
      (text: string) => `Thank you for that. ${text}`,
      (text: string) => `Question:\n${text}`,
      (text: string) => `${text} Take your time.`,
      (text: string) => `${text} 🌿`,
      (text: string) => `Is that so?\n\n${text}`,
      (text: string) => `<p>${text}</p>`,
    ]);
    const outermost = fc.constantFrom(
      (text: string) => `“${text}”`,
      (text: string) => JSON.stringify({ question: text }),
      (text: string) => `<think>What do you fear?</think>${text}`,
    );
    const core = fc.constantFrom(GOOD, 'Why not call her?', 'When did your OCD begin?', 'Was it cold?');
    fc.assert(
      fc.property(core, wrappings, outermost, (question, inner, outer) => {
        const wrapped = outer(inner.reduce((text, wrap) => wrap(text), question as string));
        expect(guardReply(wrapped)).toBe(question === GOOD ? GOOD : null);
      }),
      runs,
    );
  });
});
