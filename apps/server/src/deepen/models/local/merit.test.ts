import { expect, test } from 'vitest';
import { requestFor } from '../testing/asker.ts';
import { meritOf } from './merit.ts';

const request = requestFor('The sky was low, like a lid.', [
  { reflection: 'Grey.', question: 'What kind of sky is it?' },
]);

test.each([
  ['What is it like under that lid?', 'particular'],
  ['What happens in you when you say "like a lid"?', 'particular'],
  ['What do you notice in that moment?', 'general'],
  ['What happens in you when you say "a low lid"?', 'unusable'],
  ['What is the lid of the lid of the lid like?', 'unusable'],
  ['What is it like to see the lid and the?', 'unusable'],
  ['What is the lid like and what do you do next?', 'unusable'],
  ['What kind of sky is it?', 'unusable'],
  ['What is it like for you to make her do it?', 'unusable'],
  ['What is it like to see the', 'unusable'],
])('%s is %s', (question, merit) => {
  expect(meritOf(question, request)).toBe(merit);
});
