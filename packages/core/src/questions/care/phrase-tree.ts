export interface Step<Label> {
  /** Phrases that pass through this step, until it is first reached and they are sorted into the fields below. */
  waiting: { steps: string[]; label: Label }[];
  /** Whether a word is the only way on, as it is from most steps. */
  plain: boolean;
  labels: Label[];
  byWord: Map<string, Step<Label>[]>;
  skips: { most: number; next: Step<Label> }[];
  unless: { words: Set<string>; next: Step<Label> }[];
  atClauseEnd: Step<Label> | undefined;
  afterIng: Step<Label>[] | undefined;
}

export function newStep<Label>(): Step<Label> {
  return {
    waiting: [],
    plain: false,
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
  if (joint >= 0) {
    next.plain = true;
    link(next, word.slice(joint + 1), to);
  }
  if (first === '-ing') (from.afterIng ??= []).push(next);
  else from.byWord.set(first, [...(from.byWord.get(first) ?? []), next]);
}

// Phrases share a tree that is built only as far as texts reach into it, so the first check stays quick.
export function open<Label>(step: Step<Label>, lists: Record<string, string>): void {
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
  step.plain = step.labels.length + step.skips.length + step.unless.length === 0 && !step.atClauseEnd;
}
