import { readFileSync } from 'node:fs';
import * as v from 'valibot';

export interface EvalOptions {
  /** A JSON Lines file. Without one, a command measures the project's own set. */
  file: string | undefined;
  /** Print one JSON line for each input row, and nothing else. */
  rows: boolean;
}

/** A fault in what the operator gave, shown as one line. */
export class InputError extends Error {}

export function readRows<Schema extends v.GenericSchema>(
  file: string | URL,
  schema: Schema,
): v.InferOutput<Schema>[] {
  const row = v.pipe(v.string(), v.parseJson(), schema as v.GenericSchema<unknown, v.InferOutput<Schema>>);
  return readText(file)
    .split('\n')
    .flatMap((line, index) => {
      if (line.trim() === '') return [];
      const parsed = v.safeParse(row, line);
      if (parsed.success) return [parsed.output];
      const [issue] = parsed.issues;
      throw new InputError(`${file}, line ${index + 1}: ${v.getDotPath(issue) ?? 'row'}: ${issue.message}`);
    });
}

function readText(file: string | URL): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(file));
  } catch (error) {
    throw new InputError(`Cannot read ${file} as UTF-8 text: ${(error as Error).message}`);
  }
}

export function percent(part: number, whole: number): string {
  return `${whole === 0 ? '-' : `${((100 * part) / whole).toFixed(1)}%`} (${part} of ${whole})`;
}
