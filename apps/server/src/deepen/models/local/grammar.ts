import { CARE_SIGNAL } from '../instruction.ts';

const MAX_WORDS_AFTER_OPENING = 18;

/** The shape of a question: one of the openings, then words of the vocabulary. With none, an opening is all of it. */
export interface Shape {
  openings: readonly string[];
  vocabulary: readonly string[];
  /** Whether the care signal may stand in the question's place. */
  careLine: boolean;
}

/** GBNF that yields one question of this shape, or the care signal, and nothing else. */
export function grammarOf({ openings, vocabulary, careLine }: Shape): string {
  const care = careLine ? ` | ${literal(CARE_SIGNAL)}` : '';
  if (vocabulary.length === 0) return `root ::= ${oneOf(openings)}${care}`;
  return [
    `root ::= ${oneOf(openings)} (","? " " (word | quote)){1,${MAX_WORDS_AFTER_OPENING}} "?"${care}`,
    `quote ::= "\\"" word (" " word){0,5} "\\""`,
    `word ::= ${oneOf(vocabulary)}`,
  ].join('\n');
}

/** Splits off the words that every reply of a shape begins with. A model reads words faster than it writes them. */
export function withoutLead(shape: Shape): { lead: string; rest: Shape } {
  const { openings, vocabulary, careLine } = shape;
  if (careLine) return { lead: '', rest: shape };
  const [first = [], ...others] = openings.map((opening) => opening.split(' '));
  const differs = first.findIndex((word, index) => others.some((other) => other[index] !== word));
  // Something is always left for the model to write.
  const shared = differs >= 0 ? differs : first.length - Number(vocabulary.length === 0);
  const lead = first.slice(0, shared).join(' ');
  return { lead, rest: { ...shape, openings: openings.map((opening) => opening.slice(lead.length)) } };
}

/** Alternatives as a tree of shared beginnings, since llama.cpp tries every token against each open branch. */
function oneOf(texts: readonly string[]): string {
  const distinct = new Set(texts);
  if (distinct.size === 1) return literal(texts[0]!);
  const branches = Map.groupBy(distinct, ([first = '']) => first);
  const optional = branches.delete('');
  const rules = [...branches].map(
    ([first, group]) => `${literal(first)} ${oneOf(group.map((text) => text.slice(first.length)))}`,
  );
  return `(${rules.join(' | ')})${optional ? '?' : ''}`;
}

/** Only words and our own openings get here, so there is no control character that GBNF would read otherwise. */
function literal(text: string): string {
  return JSON.stringify(text);
}
