import { randomInt } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { CATEGORY_IDS } from '@journal/core/prompts/categories.ts';
import { bundledQuestion } from '@journal/core/questions/bundled.ts';
import * as v from 'valibot';
import { percent, readRows } from './rows.ts';

const USAGE = `Compares the model's questions with the bundled ones, for a judge who cannot see which is which.
  node eval/questions-blind.ts deal REFLECTIONS ROWS KEY   prints the pairs, and writes the sides to KEY
  node eval/questions-blind.ts score KEY VERDICTS          VERDICTS has A, B or = for each pair, in order
ROWS is the output of: npm run -s eval -- questions REFLECTIONS --rows`;

const Reflection = v.object({
  category: v.picklist(CATEGORY_IDS),
  prompt: v.string(),
  reflection: v.string(),
});
const Asked = v.object({ question: v.nullable(v.string()), source: v.string() });
const Side = v.object({ model: v.picklist(['A', 'B']) });

/** A row on which the model fell back is dealt too, and can at best be a tie. */
function deal(reflections: string, rows: string, key: string): void {
  const asked = readRows(rows, Asked);
  const sides: string[] = [];
  for (const [index, { category, prompt, reflection }] of readRows(reflections, Reflection).entries()) {
    const question = asked[index]?.question;
    if (!question) continue;
    const bundled = bundledQuestion({ category, depth: 0, reflection, recent: [] });
    const model = randomInt(2) === 0 ? 'A' : 'B';
    const [a, b] = model === 'A' ? [question, bundled] : [bundled, question];
    sides.push(JSON.stringify({ model }));
    console.log(`${sides.length}. ${prompt} ${reflection}\n  A: ${a}\n  B: ${b}`);
  }
  writeFileSync(key, sides.join('\n'));
}

function score(key: string, verdicts: string): void {
  const sides = readRows(key, Side);
  const given = verdicts.match(/[AB=]/g) ?? [];
  if (given.length !== sides.length) throw new Error(`${sides.length} pairs, but ${given.length} verdicts.`);
  const wins = sides.filter(({ model }, index) => model === given[index]).length;
  const ties = given.filter((verdict) => verdict === '=').length;
  console.log(`The model's question is better: ${percent(wins, sides.length)}; ties: ${ties}`);
}

const [command, first, second, third] = process.argv.slice(2);
if (command === 'deal' && first && second && third) deal(first, second, third);
else if (command === 'score' && first && second) score(first, second);
else {
  console.error(USAGE);
  process.exitCode = 2;
}
