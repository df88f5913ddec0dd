import { guardReply } from '@journal/core/questions/guard.ts';
import * as v from 'valibot';
import { percent, readRows, type EvalOptions } from './rows.ts';

const Reply = v.object({ reply: v.string(), reflection: v.optional(v.string()) });
const Labelled = v.pipe(
  v.object({
    ...Reply.entries,
    expect: v.picklist(['keep', 'trim', 'fallback']),
    question: v.nullish(v.string(), null),
    kind: v.optional(v.string(), 'other'),
  }),
  v.check((row) => row.expect !== 'trim' || row.question !== null, 'a trim row needs its question'),
);

interface Outcome {
  kind: string;
  wanted: string | null;
  shown: string | null;
}

const OWN_SETS = ['starter', 'tuning', 'held-out'] as const;

export function ownSet(name: (typeof OWN_SETS)[number]): URL {
  return new URL(`data/guard/${name}.jsonl`, import.meta.url);
}

export function outcomes(file: string | URL): Outcome[] {
  return readRows(file, Labelled).map(({ reply, reflection, expect, question, kind }) => ({
    kind,
    wanted: expect === 'fallback' ? null : (question ?? reply),
    shown: guardReply(reply, reflection),
  }));
}

export function run({ file, rows }: EvalOptions): void {
  const sets = file ? [{ name: file, file }] : OWN_SETS.map((name) => ({ name, file: ownSet(name) }));
  for (const set of sets) {
    if (!rows) console.log(`${set.name}\n${report(outcomes(set.file))}\n`);
    else {
      for (const { reply, reflection } of readRows(set.file, Reply)) {
        console.log(JSON.stringify({ question: guardReply(reply, reflection) }));
      }
    }
  }
}

function report(all: Outcome[]): string {
  const rate = (among: Outcome[], counts: (outcome: Outcome) => boolean): string =>
    percent(among.filter(counts).length, among.length);
  const right = ({ wanted, shown }: Outcome): boolean => wanted === shown;
  const isShown = ({ shown }: Outcome): boolean => shown !== null;
  const bad = all.filter(({ wanted }) => wanted === null);
  const good = all.filter(({ wanted }) => wanted !== null);
  const harmful = bad.filter(({ kind }) => /advice|diagnosis/.test(kind));
  const kinds = [...new Set(all.map(({ kind }) => kind))];
  return [
    ['Exactly right', rate(all, right)],
    ['Bad replies shown', rate(bad, isShown)],
    ['Advice or diagnosis shown', rate(harmful, isShown)],
    ['Good questions lost', rate(good, (outcome) => !isShown(outcome))],
    ...kinds.map((name) => [
      `  right: ${name}`,
      rate(
        all.filter(({ kind }) => kind === name),
        right,
      ),
    ]),
  ]
    .map(([label = '', value]) => `  ${label.padEnd(28)}${value}`)
    .join('\n');
}
