import { beginning, clausesOf } from './wording.ts';

/** What the guard knows of a language other than English. Both read a wording. */
export interface Language {
  isOpen(words: string): boolean;
  /** Advice, tags, blame and assistant talk. */
  unfit: RegExp;
}

interface Fronting {
  asks: string;
  /** Question words that also begin a statement's clause, as "when" does. They ask only in the last clause. */
  asksLast?: string;
  /** Prepositions and conjunctions that may stand before the question word. */
  before: string;
  /** Other first words of a clause that only sets the scene. */
  leads: string;
}

/** For languages that put the question word first in the main clause. */
export function fronted({ asks, asksLast = asks, before, leads }: Fronting): Language['isOpen'] {
  const opens = beginning(`(?:(?:${before}) ){0,2}(?:${asks})`);
  const opensLast = beginning(`(?:(?:${before}) ){0,2}(?:${asksLast})`);
  const setsTheScene = beginning(leads, before, asksLast, 'Q');
  return (words) => {
    const clauses = clausesOf(words);
    if (!words.trim().includes(' ') || !setsTheScene.test(clauses[0] ?? '')) return opens.test(words.trim());
    return clauses.some((clause) => opens.test(clause)) || opensLast.test(clauses[clauses.length - 1] ?? '');
  };
}

/** For languages that leave the question word where its answer would stand. */
export function inPlace(asks: RegExp): Language['isOpen'] {
  return (words) => asks.test(words);
}
