import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { listFiles } from './files.ts';

// Brotli's top quality saves another tenth and takes a hundred times as long.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } };

/** Writes the `.br` and `.gz` twins that the server sends to browsers that accept them. */
export async function compressFolder(folder: string): Promise<void> {
  const files = listFiles(folder, ['**/*.{js,mjs,wasm,ttf,wav}']).map((file) => join(folder, file));
  await Promise.all(
    files.map(async (file) => {
      const bytes = await readFile(file);
      await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, BROTLI));
      await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
    }),
  );
}
