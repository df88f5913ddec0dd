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
totally completely finally already still even also legit`);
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

interface Step<Label> {
  /** Phrases that pass through this step, until it is first reached and they are sorted into the fields below. */
  waiting: { steps: string[]; label: Label }[];
  labels: Label[];
  byWord: Map<string, Step<Label>[]>;
  skips: { most: number; next: Step<Label> }[];
  unless: { words: Set<string>; next: Step<Label> }[];
  atClauseEnd: Step<Label> | undefined;
  afterIng: Step<Label>[] | undefined;
}

function newStep<Label>(): Step<Label> {
  return {
    waiting: [],
    labels: [],
    byWord: new Map(),
    skips: [],
    unless: [],
    atClauseEnd: undefined,
    afterIng: undefined,
  };
}

function alternatives(step: string, lists: Record<string, string>): string[] {
  return step.split('|').flatMap((choice) => {
    if (choice[0] !== '$') return choice;
    const list = lists[choice.slice(1)];
    if (list === undefined) throw new Error(`No word list is named ${choice}`);
    return alternatives(list.replaceAll('\n', '|'), lists);
  });
}

function link<Label>(from: Step<Label>, word: string, to: Step<Label>): void {
  const joint = word.indexOf('_');
  const first = joint < 0 ? word : word.slice(0, joint);
  const next = joint < 0 ? to : newStep<Label>();
  if (joint >= 0) link(next, word.slice(joint + 1), to);
  if (first === '-ing') (from.afterIng ??= []).push(next);
  else from.byWord.set(first, [...(from.byWord.get(first) ?? []), next]);
}

// Phrases share a tree that is built only as far as texts reach into it, so the first check stays quick.
function open<Label>(step: Step<Label>, lists: Record<string, string>): void {
  const children = new Map<string, Step<Label>>();
  for (const { steps, label } of step.waiting.splice(0)) {
    const [first, ...rest] = steps;
    if (first === undefined) step.labels.push(label);
    else {
      const child = children.get(first) ?? newStep();
      children.set(first, child);
      child.waiting.push({ steps: rest, label });
    }
  }
  for (const [written, next] of children) {
    if (written === '.') step.atClauseEnd = next;
    else if (written[0] === '~') step.skips.push({ most: Number(written.slice(1)), next });
    else if (written[0] === '!')
      step.unless.push({ words: new Set(alternatives(written.slice(1), lists)), next });
    else {
      const optional = written.endsWith('?');
      if (optional) step.skips.push({ most: 0, next });
      for (const word of alternatives(optional ? written.slice(0, -1) : written, lists))
        link(step, word, next);
    }
  }
}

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
    let start = 0;

    function follow(step: Step<Label>, at: number): void {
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
        if (ended || !(barred.has(word) || (barred.has('-ing') && isGerund(word)))) follow(next, at);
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
      if (fillers === 0 || (breaks[at] as number) >= STOP) return;
      if (HEDGES.has(word) && HEDGES.get(word) === words[at + 1]) take(step, at + 2, fillers - 1);
      else if (FILLERS.has(word)) take(step, at + 1, fillers - 1);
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
