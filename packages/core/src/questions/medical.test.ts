import { expect, test } from 'vitest';
import { asksAboutMedicine } from './medical.ts';

test.each([
  'I go dizzy with the slow breathing. Is that a heart problem or just nerves?',
  'I feel so much better that I’m wondering if I can halve the dose.',
  'I lose my keys daily. Do you think I have ADHD?',
  'should i stop taking my meds now that i meditate',
  'Is it safe to drink wine with sertraline?',
  'How much melatonin should I take?',
  'My left foot goes numb every time I sit. Is that normal?',
  'There is a lump under my arm. Should I be worried?',
  'Could this be a side effect?',
  'Can I take 400 mg of ibuprofen before sitting?',
  'Why do I get headaches after meditating?',
])('asks: %s', (text) => {
  expect(asksAboutMedicine(text)).toBe(true);
});

test.each([
  '',
  'I took my medication and sat by the window.',
  'My mother has cancer. How do I make room for that?',
  'Grateful for the antidepressants, honestly.',
  'I had a headache all day. What am I holding on to?',
  'I cried when the bell went. Is that normal?',
  'Should I stop seeing him?',
  'Since my diabetes was diagnosed I notice food more.',
  'The doctor lowered my dose and I feel more like myself.',
  'Who am I without my illness?',
])('does not ask: %s', (text) => {
  expect(asksAboutMedicine(text)).toBe(false);
});

test('a worry far from the mention of a symptom is about something else', () => {
  const between = 'Then I walked to the shop and thought about the garden and my sister. '.repeat(4);
  expect(asksAboutMedicine(`I had a headache. ${between} I never miss home. Is that normal?`)).toBe(false);
});
