import { existsSync, statSync } from 'node:fs';
import { mkdir, readdir, rename, rm, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { lock } from 'proper-lockfile';
import { DIST, ROOT } from '../paths.ts';
import { compressFolder } from './compress.ts';
import { expoExport, type Flavour } from './expo-export.ts';
import { hashFiles, listFiles } from './files.ts';
import { addOfflineCopy } from './offline.ts';
import { placeSqlite } from './sqlite.ts';

const BUILDS = join(DIST, 'builds');
const BUILDS_KEPT = 20;
const INPUTS = [
  'package-lock.json',
  'patches/*',
  'scripts/build/*',
  'packages/core/src/**',
  'apps/mobile/{*,.env*}',
  'apps/mobile/{src,assets,public,modules,offline}/**',
];
const NOT_INPUTS = ['**/*.test.*', '**/*.tsbuildinfo', 'apps/mobile/public/sqlite/**'];

function folderForInputs(flavour: Flavour): string {
  const inlined = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  const hash = hashFiles(ROOT, listFiles(ROOT, INPUTS, NOT_INPUTS), JSON.stringify(inlined.sort()));
  return join(BUILDS, `${flavour}-${hash}`);
}

async function removeOldBuilds(): Promise<void> {
  const newestFirst = (await readdir(BUILDS))
    .map((name) => join(BUILDS, name))
    .sort((a, b) => statSync(b).mtimeMs - statSync(a).mtimeMs);
  for (const folder of newestFirst.slice(BUILDS_KEPT)) await rm(folder, { recursive: true });
}

export async function finishForBrowsers(folder: string, flavour: Flavour): Promise<void> {
  await rm(join(folder, 'metadata.json'));
  await addOfflineCopy(folder);
  await compressFolder(folder);
  await writeFile(join(folder, 'build.json'), JSON.stringify({ release: flavour === 'release' }));
}

async function buildAfresh(flavour: Flavour): Promise<string> {
  const folder = folderForInputs(flavour);
  if (existsSync(folder)) return folder;

  const draft = join(BUILDS, 'draft');
  await placeSqlite();
  await expoExport({ platform: 'web', flavour, outDir: draft });
  await finishForBrowsers(draft, flavour);

  // A file saved meanwhile may or may not be in this build, so no later call may take it for current.
  const finished = folderForInputs(flavour) === folder ? folder : `${folder}-${Date.now()}`;
  await rename(draft, finished);
  await removeOldBuilds();
  return finished;
}

/**
 * The folder that holds the web app for today's sources, built if need be. It is named after a hash of its
 * inputs and never changes once it exists, so a running server or test cannot see half a build.
 */
export async function buildWeb(flavour: Flavour, say: (line: string) => void = () => {}): Promise<string> {
  const folder = folderForInputs(flavour);
  if (existsSync(folder)) {
    await utimes(folder, new Date(), new Date());
    return folder;
  }

  say('Building the web app. The first time takes about a minute.');
  await mkdir(BUILDS, { recursive: true });
  const unlock = await lock(BUILDS, {
    stale: 20_000,
    retries: { retries: 2400, factor: 1, minTimeout: 250 },
  });
  try {
    return await buildAfresh(flavour);
  } finally {
    await unlock();
  }
}
