import type { CategoryId } from '../prompts/categories.ts';

export interface BundledInput {
  category: CategoryId;
  /** The turn's index in its session, from 0. */
  depth: number;
  reflection: string;
  /** Bundled questions lately asked, newest first, exactly as they were returned. */
  recent: readonly string[];
}

const QUESTIONS = [
  'Which of your own words has the most weight in it?',
  'What do you notice in your body as you say that?',
  'What did you nearly say, and leave out?',
  'How is it to hear yourself say that?',
  'What is a little clearer than when you sat down?',
] as const;

export function bundledQuestion({ depth, recent }: BundledInput): string {
  const unasked = QUESTIONS.filter((question) => !recent.includes(question));
  return unasked[depth % unasked.length] ?? QUESTIONS[0];
}
