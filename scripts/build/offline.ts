import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { MOBILE } from '../paths.ts';
import { hashFiles, listFiles } from './files.ts';

async function compile(name: string, folder: string, define: Record<string, string> = {}): Promise<void> {
  const entryPoints = [join(MOBILE, 'offline', `${name}.ts`)];
  await build({ entryPoints, outdir: folder, bundle: true, minify: true, define });
}

/** Gives an exported web app the service worker that stores it. The development server runs without one. */
export async function addOfflineCopy(folder: string): Promise<void> {
  await compile('register', folder);
  const files = listFiles(folder);
  const version = hashFiles(folder, files);

  const page = join(folder, 'index.html');
  const tag = `<script src="/register.js" data-build="${version}" defer></script>`;
  await writeFile(page, (await readFile(page, 'utf8')).replace('</body>', `${tag}</body>`));

  const paths = files.filter((file) => file !== 'index.html').map((file) => encodeURI(`/${file}`));
  await compile('service-worker', folder, { BUILD: JSON.stringify({ version, files: paths }) });
}
