import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { PROMPTS } from './catalogue.ts';
import { CATEGORY_IDS } from './categories.ts';

const prompts = CATEGORY_IDS.flatMap((category) => PROMPTS[category]);
const texts = prompts.map(({ text }) => text);
const wordsOf = (text: string) => text.toLowerCase().match(/[a-z’]+/g) ?? [];

test('a leap year has no repeat: 61 prompts in each category', () => {
  expect(CATEGORY_IDS.map((category) => PROMPTS[category].length)).toEqual([61, 61, 61, 61, 61, 61]);
  expect(new Set(texts).size).toBe(366);
  expect(new Set(prompts.map(({ id }) => id)).size).toBe(366);
});

test('an id, which journals store, keeps its prompt', () => {
  // Mending a prompt's wording changes this digest and is fine. Moving or removing a prompt is not.
  const digest = createHash('sha256').update(JSON.stringify(prompts)).digest('hex').slice(0, 16);
  expect(digest).toMatchInlineSnapshot(`"2f924739da046757"`);
});

test('no two prompts share most of their telling words', () => {
  const uses = Map.groupBy(
    texts.flatMap((text) => [...new Set(wordsOf(text))]),
    (word) => word,
  );
  const telling = texts.map((text) => new Set(wordsOf(text).filter((word) => uses.get(word)!.length < 20)));
  const alike = telling.flatMap((one, at) =>
    telling.slice(0, at).flatMap((other, otherAt) => {
      const shared = one.intersection(other).size;
      return shared > 1 && shared / one.union(other).size >= 0.4 ? [[texts[at], texts[otherAt]]] : [];
    }),
  );
  expect(alike).toEqual([]);
});

test('prompts fit a small phone in large type', () => {
  expect(texts.filter((text) => text.length > 85 || wordsOf(text).length > 18)).toEqual([]);
  expect(texts.filter((text) => wordsOf(text).length < 16).length).toBeGreaterThan(0.95 * texts.length);
});

test('each ends in a question that yes or no cannot answer, and quotes nobody', () => {
  const closed = /(?:^|\. )(?:Is|Are|Was|Were|Do|Does|Did|Have|Has|Can|Could|Will|Would|Should) [^.]*\?$/;
  expect(texts.filter((text) => !text.endsWith('?') || closed.test(text) || /["“!']/.test(text))).toEqual([]);
});

test.each([
  [1, 0.34],
  [2, 0.08],
  [3, 0.04],
])('no opening of %i words begins more than %f of the prompts', (length, share) => {
  const openings = Map.groupBy(texts, (text) => wordsOf(text).slice(0, length).join(' '));
  expect([...openings].filter(([, group]) => group.length > share * texts.length)).toEqual([]);
});
