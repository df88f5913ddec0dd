import { percent } from './rows.ts';

export interface Outcome {
  reflection: string;
  question: string | null;
  source: 'ai' | 'bundled' | 'care';
  ms: number;
  /** Why the model gave no reply at all. */
  failure?: string | undefined;
}

/** Words that a question could share with any reflection. Those under three letters never count. */
const EMPTY_WORDS = new Set(
  `the and but for not you your yours yourself are was were been being has have had does did don didn isn wasn can could
  would will what when where which who how why that this these those there here then than with without from into about
  out off over its his her him she they them their all any some more most much very just still now one like feel feels
  felt feeling think thing things something que qué una los las por con des les est pas dans vous und der die das ist
  nicht com uma não che non het een`.split(/\s+/),
);

export function questionRates(outcomes: readonly Outcome[]): string[] {
  const asked = outcomes.filter(({ source }) => source !== 'care');
  const written = asked.flatMap(({ source, question, reflection }) =>
    source === 'ai' && question !== null ? [{ question, reflection }] : [],
  );
  const openings = Map.groupBy(written, ({ question }) => wordsOf(question).slice(0, 3).join(' '));
  const [opening = '', sharing = []] = [...openings].toSorted(([, a], [, b]) => b.length - a.length)[0] ?? [];
  const count = <T>(items: readonly T[], test: (item: T) => unknown): string =>
    percent(items.filter(test).length, items.length);
  const times = asked.map(({ ms }) => ms);
  return [
    `Care message instead of a question: ${count(outcomes, ({ source }) => source === 'care')}`,
    `No reply from the model: ${count(asked, ({ failure }) => failure)}`,
    `An AI question that passed the guard: ${percent(written.length, asked.length)}`,
    `Takes up a word of the writer's: ${count(written, ({ question, reflection }) => takesUp(question, reflection))}`,
    `Commonest three-word opening, "${opening}": ${percent(sharing.length, written.length)}`,
    `Asks why: ${count(written, ({ question }) => wordsOf(question).includes('why'))}`,
    `Time: median ${percentile(times, 0.5)} ms, p95 ${percentile(times, 0.95)} ms, longest ${percentile(times, 1)} ms`,
  ];
}

/** By nearest rank. */
export function percentile(values: readonly number[], share: number): number {
  return values.toSorted((a, b) => a - b)[Math.ceil(values.length * share) - 1] ?? 0;
}

/** The same content word, letter for letter: "cry" does not take up "cried". */
function takesUp(question: string, reflection: string): boolean {
  const own = new Set(wordsOf(reflection));
  return wordsOf(question).some((word) => word.length > 2 && !EMPTY_WORDS.has(word) && own.has(word));
}

function wordsOf(text: string): string[] {
  return text.toLowerCase().match(/\p{L}+/gu) ?? [];
}
