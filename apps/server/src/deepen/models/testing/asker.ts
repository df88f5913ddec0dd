import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { DeepenRequest } from '@journal/core/api/deepen.ts';
import { onTestFinished } from 'vitest';
import { openAsker, readModelSettings } from '../../open-asker.ts';

export function requestFor(reflection: string, turns: DeepenRequest['turns'] = []): DeepenRequest {
  return { prompt: 'What did you notice?', turns, reflection };
}

/** A real asker from real settings, closed when the test ends. `said` is what the terminal would show. */
export async function askerFor(env: Record<string, string>, { tryOut = false } = {}) {
  const read = readModelSettings(env, tryOut);
  if ('problems' in read) throw new Error(read.problems.join(' '));
  const said: string[] = [];
  const asker = await openAsker(read.settings, (line) => said.push(line));
  onTestFinished(() => asker.close());
  const ask = (reflection: string, outcome?: string) =>
    asker.ask(requestFor(reflection), new AbortController().signal, outcome);
  return { asker, ask, said };
}

export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'journal-model-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}
