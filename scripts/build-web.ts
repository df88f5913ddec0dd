import { cp, mkdtemp, rename, rm } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { parseArgs } from 'node:util';
import { lock } from 'proper-lockfile';
import { BuildFailed } from './build/expo-export.ts';
import { buildWeb } from './build/web.ts';
import { DIST, ROOT } from './paths.ts';

const { release } = parseArgs({ options: { release: { type: 'boolean' } } }).values;
const target = join(DIST, release ? 'release' : 'web');

async function publish(build: string): Promise<void> {
  const copy = await mkdtemp(`${target}-`);
  await cp(build, join(copy, 'new'), { recursive: true });
  const unlock = await lock(target, { realpath: false, retries: 10 });
  await rename(target, join(copy, 'old')).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT') throw error;
  });
  await rename(join(copy, 'new'), target);
  await unlock();
  await rm(copy, { recursive: true });
}

try {
  await publish(await buildWeb(release ? 'release' : 'try-out', console.log));
  console.log(`The web app is in ${relative(ROOT, target)}.`);
} catch (error) {
  if (!(error instanceof BuildFailed)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
