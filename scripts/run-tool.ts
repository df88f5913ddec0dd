import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { findPackageJSON } from 'node:module';
import { dirname, join } from 'node:path';
import { ROOT } from './paths.ts';

export interface ToolOptions {
  cwd?: string;
  env?: Record<string, string | undefined>;
}

export interface ToolResult {
  ok: boolean;
  /** Standard output and standard error, interleaved. */
  output: string;
}

/** The script behind a package's command. Running it with Node needs no shell, on Windows too. */
export function commandOf(packageName: string, command = packageName): string {
  const manifest = findPackageJSON(packageName, import.meta.url);
  if (!manifest) throw new Error(`${packageName} is not installed.`);
  const { bin } = JSON.parse(readFileSync(manifest, 'utf8')) as { bin: string | Record<string, string> };
  const script = typeof bin === 'string' ? bin : bin[command];
  if (!script) throw new Error(`${packageName} has no command named ${command}.`);
  return join(dirname(manifest), script);
}

export async function runNode(args: string[], { cwd = ROOT, env }: ToolOptions = {}): Promise<ToolResult> {
  const child = spawn(process.execPath, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  }
  const [code] = await once(child, 'close');
  return { ok: code === 0, output };
}
