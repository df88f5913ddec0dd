import { mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expoExport, type ExportOptions } from '../build/expo-export.ts';
import { listFiles } from '../build/files.ts';
import { DIST } from '../paths.ts';

export const MAX_WEB_GZIPPED = 600_000;
export const MAX_HERMES = 5_000_000;

export interface Bundle {
  /** Every script, or the Hermes bytecode. */
  code: Buffer[];
  /** The path of every source file that went into it. */
  sources: string[];
}

type SourceMap = { sources: string[] } | { sections: { map: SourceMap }[] };

function sourcesOf(map: SourceMap): string[] {
  return 'sections' in map ? map.sections.flatMap((section) => sourcesOf(section.map)) : map.sources;
}

export async function exportBundle(options: Pick<ExportOptions, 'platform' | 'flavour'>): Promise<Bundle> {
  await mkdir(DIST, { recursive: true });
  const outDir = await mkdtemp(join(DIST, 'export-'));
  const read = (pattern: string): Promise<Buffer[]> =>
    Promise.all(listFiles(outDir, [`_expo/${pattern}`]).map((file) => readFile(join(outDir, file))));
  try {
    await expoExport({ ...options, outDir, sourceMaps: true });
    const maps = (await read('**/*.map')).map((map) => JSON.parse(map.toString()) as SourceMap);
    return {
      code: await read(options.platform === 'web' ? '**/*.js' : '**/*.hbc'),
      sources: maps.flatMap(sourcesOf).map((path) => path.replaceAll('\\', '/')),
    };
  } finally {
    await rm(outDir, { recursive: true, force: true });
  }
}

export function sizeOf({ code }: Bundle): number {
  return code.reduce((sum, file) => sum + file.length, 0);
}

export function gzippedSizeOf({ code }: Bundle): number {
  return code.reduce((sum, file) => sum + gzipSync(file).length, 0);
}
