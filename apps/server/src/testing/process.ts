import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

export const MAIN = join(import.meta.dirname, '../main.ts');

/** Runs a program in its own process with only the given settings, until it prints its address or exits. */
export async function launch(env: Record<string, string>, program = MAIN) {
  const child = spawn(process.execPath, [program], {
    env: { PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(child, 'close').then(([code]) => code as number | null);
  const address = Promise.withResolvers<string>();
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (text) => {
      output += text;
      const url = / is at (\S+)\n/.exec(output)?.[1];
      if (url) address.resolve(url);
    });
  }
  return {
    /** Empty if it never started. */
    url: await Promise.race([address.promise, exited.then(() => '')]),
    pid: child.pid!,
    exited,
    output: () => output,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
