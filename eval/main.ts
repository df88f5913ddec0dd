import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { InputError, type EvalOptions } from './rows.ts';

const COMMANDS = new Map<string, () => Promise<{ run(options: EvalOptions): void | Promise<void> }>>([
  ['care', () => import('./care.ts')],
  ['guard', () => import('./guard.ts')],
  ['questions', () => import('./questions.ts')],
  ['search', () => import('./search.ts')],
]);

const { values, positionals } = parseArgs({ options: { rows: { type: 'boolean' } }, strict: false });
const [name = '', file, ...extra] = positionals;
const load = COMMANDS.get(name);

try {
  if (!load || extra.length > 0 || Object.keys(values).some((option) => option !== 'rows')) {
    throw new InputError(`Usage: npm run eval -- ${[...COMMANDS.keys()].join('|')} [FILE] [--rows]`);
  }
  // npm runs scripts from the project's root; a relative path means the folder the command was typed in.
  const path = file && resolve(process.env.INIT_CWD ?? '.', file);
  await (await load()).run({ file: path, rows: values.rows === true });
} catch (error) {
  if (!(error instanceof InputError)) throw error;
  console.error(error.message);
  process.exitCode = 2;
}
