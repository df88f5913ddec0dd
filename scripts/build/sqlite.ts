import { copyFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { MOBILE } from '../paths.ts';

/** Puts SQLite beside the journal's worker, which Metro does not bundle, as one small module and its wasm. */
export async function placeSqlite(): Promise<void> {
  const folder = join(MOBILE, 'public/sqlite');
  await build({
    stdin: { contents: "export { default } from '@sqlite.org/sqlite-wasm';", resolveDir: MOBILE },
    outfile: join(folder, 'index.mjs'),
    bundle: true,
    minify: true,
    format: 'esm',
    logLevel: 'error',
  });
  const wasm = fileURLToPath(import.meta.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'));
  await copyFile(wasm, join(folder, 'sqlite3.wasm'));
}
