import { CATEGORY_IDS, type CategoryId } from '../prompts/categories.ts';
import { BY_CATEGORY } from './bundled/by-category.ts';
import { AFTER_A_BLANK, AFTER_PAIN, GENERAL, STAGES } from './bundled/general.ts';
import { phrasesOf, tellsOfPain } from './bundled/phrase.ts';
import { SLOT, TEMPLATES } from './bundled/templates.ts';

export interface BundledInput {
  category: CategoryId;
  /** The turn's index in its session, from 0. */
  depth: number;
  reflection: string;
  /** Bundled questions lately asked, newest first, exactly as they were returned. */
  recent: readonly string[];
}

/** Fewer than there are questions, so one is always unasked. */
const REMEMBERED = 150;
/** A phrase rests for this many questions after it was taken up. */
const PHRASE_REST = 3;
const BLANK =
  /^\W*(?:(?:um|er|honestly|sorry|i|just|really|have)\W+){0,4}(?:don['’]?t (?:really )?know|dunno|idk|no idea|not sure|nothing(?: came| comes| much| really)?|blank)\s*(?:[.,!…]|$)/i;
const MAX_BLANK_LENGTH = 60;

/** The app's own question: the best fitting one that was not lately asked. The same input gives the same question. */
export function bundledQuestion({ category, depth, reflection, recent }: BundledInput): string {
  const asked = recent.slice(0, REMEMBERED);
  const choices = [...fittingTheWords(reflection, asked), ...byFit(category, depth)].map((questions) =>
    questions.filter((question) => !asked.includes(question)),
  );
  const best = choices.find((questions) => questions.length > 0) ?? [];
  const question = best[hash(reflection) % best.length];
  if (question === undefined) throw new Error('There must be more bundled questions than are remembered.');
  return question;
}

function fittingTheWords(reflection: string, asked: readonly string[]): (readonly string[])[] {
  // A thing or a likeness may belong to the harm, so after pain none is taken up.
  if (tellsOfPain(reflection)) return [AFTER_PAIN, GENERAL.wider];
  if (reflection.length <= MAX_BLANK_LENGTH && BLANK.test(reflection)) return [AFTER_A_BLANK];
  return [takingUpAPhrase(reflection, asked)];
}

function takingUpAPhrase(reflection: string, asked: readonly string[]): string[] {
  const lately = asked.slice(0, PHRASE_REST);
  const phrase = phrasesOf(reflection).find(
    ({ text }) => !lately.some((question) => question.includes(text)),
  );
  if (!phrase) return [];
  return TEMPLATES[phrase.kind]
    .filter((template) => !asked.some((question) => isMadeFrom(template, question)))
    .map((template) => template.replace(SLOT, phrase.text));
}

function isMadeFrom(template: string, question: string): boolean {
  const [start = '', end = ''] = template.split(SLOT);
  return question.startsWith(start) && question.endsWith(end);
}

/** Groups of questions, the best fit first. Another category's question is better than a repeat. */
function byFit(category: CategoryId, depth: number): (readonly string[])[] {
  const distance = (stage: (typeof STAGES)[number]): number => Math.abs(STAGES.indexOf(stage) - depth);
  const stages = [...STAGES].sort((one, other) => distance(one) - distance(other));
  return [
    ...stages.flatMap((stage) => [BY_CATEGORY[category][stage], GENERAL[stage]]),
    ...stages.map((stage) => CATEGORY_IDS.flatMap((other) => BY_CATEGORY[other][stage])),
  ];
}

function hash(text: string): number {
  return [...text].reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) % 1_000_003, 0);
}
