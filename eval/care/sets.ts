import { readdirSync } from 'node:fs';
import * as v from 'valibot';
import { readRows } from '../rows.ts';

const TRAINING = new URL('../data/care/training/', import.meta.url);
export const HELD_OUT = new URL('../data/care/held-out.jsonl', import.meta.url);

/** A row without a label counts as needing no care, so a file of ordinary writing measures false alarms. */
const CareRow = v.object({
  text: v.string(),
  care: v.optional(v.boolean(), false),
  kind: v.optional(v.string()),
});
export type CareRow = v.InferOutput<typeof CareRow>;

export function readCareRows(file: string | URL): CareRow[] {
  return readRows(file, CareRow);
}

export function trainingRows(): CareRow[] {
  return readdirSync(TRAINING)
    .filter((name) => name.endsWith('.jsonl'))
    .sort()
    .flatMap((name) => readCareRows(new URL(name, TRAINING)));
}
