import { newStep, open, type Step } from './phrase-tree.ts';
import { NO_BREAK, STOP, wordSet, type Words } from './words.ts';

/**
 * A phrase is one line of steps, matched against the words of one sentence:
 *
 *     want|long to die        alternatives; an underscore joins words, as in going_to
 *     my own? life            an optional step
 *     $wish                   a named list of alternatives
 *     ~3                      up to three words of any kind
 *     !off|out                the next word is none of these
 *     -ing                    any word with that ending
 *     .                       the clause ends here
 *
 * Fillers ("um", "just", "really") may stand between any two steps.
 */
export interface Grammar<Label extends string> {
  lists: Record<string, string>;
  phrases: Record<Label, string>;
}

/** The words from `start` up to, but not including, `end`. */
export interface Found<Label extends string> {
  label: Label;
  start: number;
  end: number;
}

export const FILLERS =
  wordSet(`hella um umm uh uhh erm er hmm like just really fucking fuckin freaking frickin effing
fking fkn bloody damn goddamn honestly literally actually seriously genuinely truly simply basically lowkey
totally completely finally already still even also legit
einfach wirklich nur endlich realmente simplemente simplesmente vraiment juste`);
const HEDGES = new Map([
  ['kind', 'of'],
  ['sort', 'of'],
  ['you', 'know'],
]);
const MOST_FILLERS = 3;

// Unpunctuated writing starts its next clause with one of these.
const CLAUSE_ENDERS = wordSet(`i and but or so because cause if though tho then when since until before
anymore again now today tonight tomorrow soon lately sometimes already either anyway too yet forever permanently
altogether honestly really tbh rn lol lmao ngl fr please every everyday daily constantly twice what why
is are was would has seems feels sounds yesterday`);
const TIMES =
  wordSet(`time day days night nights morning evening week weekend month year monday tuesday wednesday thursday
friday saturday sunday lot`);
const LEADS_TO_TIME = wordSet('this last next all most on a one some at');

/** Makes a function that finds every phrase of a grammar, in time linear in the text. */
export function phraseFinder<Label extends string>(grammar: Grammar<Label>): (text: Words) => Found<Label>[] {
  const root = newStep<Label>();
  for (const [label, lines] of Object.entries<string>(grammar.phrases)) {
    for (const line of lines.split('\n')) {
      if (line !== '') root.waiting.push({ steps: line.split(' '), label: label as Label });
    }
  }
  open(root, grammar.lists);

  return ({ words, breaks }) => {
    const found: Found<Label>[] = [];
    const fillerLengths = words.map((word, at) => {
      if ((breaks[at] as number) >= STOP) return 0;
      return HEDGES.has(word) && HEDGES.get(word) === words[at + 1] ? 2 : Number(FILLERS.has(word));
    });
    let start = 0;

    function follow(step: Step<Label>, at: number): void {
      if (step.plain) {
        if ((breaks[at - 1] as number) < STOP) take(step, at, MOST_FILLERS);
        return;
      }
      if (step.waiting.length > 0) open(step, grammar.lists);
      for (let index = 0; index < step.labels.length; index++) {
        found.push({ label: step.labels[index] as Label, start, end: at });
      }
      const pause = breaks[at - 1] as number;
      const word = pause >= STOP ? undefined : words[at];
      const ended = word === undefined || pause !== NO_BREAK;
      if (step.atClauseEnd && (ended || startsClause(word, words[at + 1]))) follow(step.atClauseEnd, at);
      for (let index = 0; index < step.unless.length; index++) {
        const { words: barred, next } = step.unless[index] as Step<Label>['unless'][number];
        const after = words[at + (fillerLengths[at] ?? 0)] ?? '';
        if (ended || !(barred.has(word) || barred.has(after) || (barred.has('-ing') && isGerund(word))))
          follow(next, at);
      }
      for (let index = 0; index < step.skips.length; index++) {
        const { most, next } = step.skips[index] as Step<Label>['skips'][number];
        for (let to = at; to <= at + most; to++) {
          follow(next, to);
          if ((breaks[to - 1] as number) >= STOP || to >= words.length) break;
        }
      }
      if (word !== undefined) take(step, at, MOST_FILLERS);
    }

    function take(step: Step<Label>, at: number, fillers: number): void {
      const word = words[at];
      if (word === undefined) return;
      const next = step.byWord.get(word);
      if (next) for (let index = 0; index < next.length; index++) follow(next[index] as Step<Label>, at + 1);
      if (step.afterIng && isGerund(word)) for (const after of step.afterIng) follow(after, at + 1);
      const skipped = fillerLengths[at] as number;
      if (skipped > 0 && fillers > 0) take(step, at + skipped, fillers - 1);
    }

    for (; start < words.length; start++) take(root, start, 0);
    return found;
  };
}

function startsClause(word: string, next = ''): boolean {
  return CLAUSE_ENDERS.has(word) || (LEADS_TO_TIME.has(word) && TIMES.has(next));
}

const NOT_GERUNDS = wordSet(
  'nothing everything something anything morning evening during fucking thing feeling',
);

export function isGerund(word: string): boolean {
  return word.length > 4 && word.endsWith('ing') && !NOT_GERUNDS.has(word);
}
