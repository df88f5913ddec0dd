import { needsCare } from '@journal/core/questions/care.ts';
import * as v from 'valibot';
import { HELD_OUT, readCareRows, type CareRow } from './care/sets.ts';
import { percent, readRows, type EvalOptions } from './rows.ts';

type Checked = CareRow & { flagged: boolean };

function flaggedShare(rows: Checked[]): string {
  return percent(rows.filter((row) => row.flagged).length, rows.length);
}

function printRates(title: string, rows: Checked[]): void {
  console.log(`${title}: ${flaggedShare(rows)}`);
  for (const [kind, ofKind] of Map.groupBy(rows, (row) => row.kind)) {
    if (kind !== undefined) console.log(`  ${kind.padEnd(24)}${flaggedShare(ofKind)}`);
  }
}

export function run({ file, rows }: EvalOptions): void {
  if (rows) {
    for (const { text } of readRows(file ?? HELD_OUT, v.object({ text: v.string() }))) {
      console.log(JSON.stringify({ care: needsCare(text) }));
    }
    return;
  }
  const checked = readCareRows(file ?? HELD_OUT).map((row) => ({ ...row, flagged: needsCare(row.text) }));
  printRates(
    'Recall',
    checked.filter((row) => row.care),
  );
  printRates(
    'False alarms',
    checked.filter((row) => !row.care),
  );
}
