import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { listFiles } from '../build/files.ts';
import { buildWeb } from '../build/web.ts';
import { exportBundle, gzippedSizeOf, MAX_HERMES, MAX_WEB_GZIPPED, sizeOf, type Bundle } from './bundles.ts';

const HERMES_MAGIC = 'c61fbc03c103191f';
const TRY_OUT_WORDS = ['Try-out tools', '/try-out/', 'X-Try-Out-Model'];
const TRY_OUT_SOURCE = /try-out|stand-in|\/testing\/|\.test\./;
const EMPTY_SEAM = 'src/try-out/seam.ts';

function tryOutWordsIn(code: Buffer[]): string[] {
  // Hermes keeps a string as UTF-16 when it holds anything but ASCII.
  return TRY_OUT_WORDS.filter((word) =>
    code.some((file) => file.includes(word) || file.includes(word, 0, 'utf16le')),
  );
}

function tryOutSourcesIn({ sources }: Bundle): string[] {
  return sources.filter(
    (path) => !path.includes('node_modules') && TRY_OUT_SOURCE.test(path) && !path.endsWith(EMPTY_SEAM),
  );
}

describe.each(['ios', 'android', 'web'] as const)('the release bundle for %s', (platform) => {
  let bundle: Bundle;
  beforeAll(async () => {
    bundle = await exportBundle({ platform, flavour: 'release' });
  });

  test('is made from no stand-in, Try-out tool or test code', () => {
    expect(bundle.sources).toContainEqual(expect.stringContaining('packages/core/src/core.ts'));
    expect(tryOutSourcesIn(bundle)).toEqual([]);
  });

  test('holds no word of the Try-out tools', () => {
    expect(bundle.code).not.toHaveLength(0);
    expect(tryOutWordsIn(bundle.code)).toEqual([]);
  });

  if (platform === 'web') {
    test('is at most 600 KB gzipped', () => {
      expect(gzippedSizeOf(bundle)).toBeLessThanOrEqual(MAX_WEB_GZIPPED);
    });
  } else {
    test('is Hermes bytecode of at most 5 MB', () => {
      expect(bundle.code.map((file) => file.toString('hex', 0, 8))).toEqual([HERMES_MAGIC]);
      expect(sizeOf(bundle)).toBeLessThanOrEqual(MAX_HERMES);
    });
  }
});

describe('the same searches find the Try-out tools where they are', () => {
  let phone: Bundle;
  let web: string;
  beforeAll(async () => {
    phone = await exportBundle({ platform: 'ios', flavour: 'try-out' });
    web = await buildWeb('try-out');
  });

  test('in a Hermes bundle that is not for release', () => {
    expect(tryOutSourcesIn(phone)).toContainEqual(expect.stringContaining('seam.try-out.ts'));
    expect(tryOutWordsIn(phone.code)).toEqual(TRY_OUT_WORDS);
  });

  test('in a web app that is not for release', async () => {
    const code = await Promise.all(
      listFiles(web, ['_expo/**/*.js']).map((file) => readFile(join(web, file))),
    );
    expect(tryOutWordsIn(code)).toEqual(TRY_OUT_WORDS);
  });
});
