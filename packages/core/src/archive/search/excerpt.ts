import type { Term } from './query.ts';
import { wordsOf, type Word } from './words.ts';

const LEAD_IN = 40;
const LENGTH = 150;

/** A stretch of the original text, in its original spelling. */
export interface Piece {
  text: string;
  marked: boolean;
}

type Span = [start: number, end: number];

interface Matches {
  text: string;
  words: Word[];
  /** In order of their starts. */
  spans: Span[];
  termsFound: number;
}

/** The whole text, with what matches marked. */
export function highlight(text: string, terms: Term[]): Piece[] {
  return cut(findMatches(text, terms), 0, text.length);
}

/** A few lines of whichever text holds the most terms, the earliest on a tie. Empty if none holds any. */
export function excerpt(texts: string[], terms: Term[]): Piece[] {
  let best: Matches | undefined;
  for (const text of texts) {
    const matches = findMatches(text, terms);
    if (matches.termsFound > (best?.termsFound ?? 0)) best = matches;
    if (matches.termsFound === terms.length) break;
  }
  const first = best?.spans[0];
  if (!best || !first) return [];

  const { text, words } = best;
  const from = first[0] - LEAD_IN;
  const start = from <= 0 ? 0 : (words.find((word) => word.start >= from)?.start ?? 0);
  const to = Math.max(start + LENGTH, first[1]);
  const end = to >= text.length ? text.length : (words.findLast((word) => word.end <= to)?.end ?? to);
  const ellipsis = { text: '…', marked: false };
  return [
    ...(start > 0 ? [ellipsis] : []),
    ...cut(best, start, end),
    ...(end < text.length ? [ellipsis] : []),
  ];
}

function findMatches(text: string, terms: Term[]): Matches {
  const words = wordsOf(text);
  const spans: Span[] = [];
  const found = new Set<Term>();
  words.forEach(({ start }, at) => {
    for (const term of terms) {
      const last = words[at + term.forms.length - 1];
      if (!last || !standsAt(words, at, term)) continue;
      spans.push([start, last.end]);
      found.add(term);
    }
  });
  return { text, words, spans, termsFound: found.size };
}

function standsAt(words: Word[], at: number, { forms, isPrefix }: Term): boolean {
  return forms.every((wanted, offset) => {
    const { form, stem } = words[at + offset]!;
    return isPrefix && offset === forms.length - 1
      ? form.startsWith(wanted) || stem.startsWith(wanted)
      : form === wanted || stem === wanted;
  });
}

function cut({ text, spans }: Matches, start: number, end: number): Piece[] {
  const pieces: Piece[] = [];
  let at = start;
  const takeUntil = (until: number, marked: boolean): void => {
    const stop = Math.min(until, end);
    if (stop <= at) return;
    pieces.push({ text: text.slice(at, stop).replace(/\s+/g, ' '), marked });
    at = stop;
  };
  for (const [from, to] of spans) {
    takeUntil(from, false);
    takeUntil(to, true);
  }
  takeUntil(end, false);
  return pieces;
}
