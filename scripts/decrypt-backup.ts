import { readFileSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline/promises';
import { text } from 'node:stream/consumers';
import { inspectBackup, isBackup, openBackup } from '@journal/core/archive/transfer/backup-format.ts';
import { readPhrase } from '@journal/core/archive/transfer/phrase.ts';
import { explainRefusal } from '@journal/core/archive/transfer/refusal.ts';
import { webCipher } from '@journal/core/archive/transfer/web-cipher.ts';

const USAGE = `Usage: npm run decrypt -- BACKUP [OUTPUT]
Turns a backup into a JSON export, written to OUTPUT or else to standard output.
The recovery phrase is asked for, or read from standard input.`;

function stop(message: string): never {
  console.error(message);
  process.exit(1);
}

function orStop<Result>(touchFile: () => Result): Result {
  try {
    return touchFile();
  } catch (error) {
    stop((error as Error).message);
  }
}

/** Never an argument, which would stay in the shell's history. */
async function askForPhrase(): Promise<string> {
  if (!process.stdin.isTTY) return text(process.stdin);
  using terminal = createInterface({ input: process.stdin, output: process.stderr });
  return await terminal.question('Recovery phrase: ');
}

const args = process.argv.slice(2);
// npm runs scripts from the project's root; a relative path means the folder the command was typed in.
const [input, output] = args.map((path) => resolve(process.env.INIT_CWD ?? '.', path));
if (!input || args.length > 2 || args.some((arg) => arg.startsWith('-'))) stop(USAGE);

const bytes = new Uint8Array(orStop(() => readFileSync(input)));
if (!isBackup(bytes)) stop('This is not an encrypted backup from this journal.');
const fault = inspectBackup(bytes);
if (fault) stop(explainRefusal(fault));

const typed = readPhrase(await askForPhrase());
if (typed.kind === 'mistyped') stop(typed.explanation);
const opened = await openBackup(bytes, typed.phrase, webCipher);
if (opened.kind === 'refused') stop(explainRefusal(opened));

// Readable by its owner alone, and never over a file that is already there.
if (output) orStop(() => writeFileSync(output, opened.plain, { flag: 'wx', mode: 0o600 }));
else process.stdout.write(opened.plain);
