import { readdirSync, readFileSync } from 'node:fs';
import type { ServerResponse } from 'node:http';
import { basename } from 'node:path';
import { readGgufFileInfo } from 'node-llama-cpp';
import { expect, test } from 'vitest';
import { scratchFolder } from '../testing/asker.ts';
import { loopback } from '../testing/loopback.ts';
import { tinyCheckpoint, tinyGguf } from '../testing/tiny-checkpoint.ts';
import { fetchModel } from './default-model.ts';

const { checkpoint, contents } = tinyCheckpoint();

/** `spoil` may answer the first request for the weights in its own way. */
async function hub({
  spoil,
  ranges = true,
}: { spoil?(weights: Buffer, response: ServerResponse): void; ranges?: boolean } = {}) {
  const { url, seen } = await loopback(({ path, headers }, response) => {
    const file = contents.get(basename(path))!;
    const from = ranges && /\d+/.exec(headers.range ?? '')?.[0];
    if (spoil && path.endsWith('.safetensors')) {
      spoil(file, response);
      spoil = undefined;
    } else response.writeHead(from ? 206 : 200).end(file.subarray(Number(from || 0)));
  });
  const cacheDir = scratchFolder();
  const said: string[] = [];
  const options = {
    cacheDir,
    hub: url,
    say: (line: string) => said.push(line),
    signal: new AbortController().signal,
  };
  return { seen, said, cacheDir, fetch: () => fetchModel(checkpoint, options) };
}

test('fetches the pinned revision once, says its size, and keeps only a GGUF file', async () => {
  const { fetch, seen, said, cacheDir } = await hub();
  const file = await fetch();

  expect(seen.map(({ path }) => path)).toEqual(
    checkpoint.files.map(({ name }) => `/test/tiny/resolve/${checkpoint.revision}/${name}`),
  );
  expect(said[0]).toMatch(/test\/tiny once \(\d\.\d GB/);
  expect(said).toContain('Downloading [####################] 100%');
  expect(readdirSync(cacheDir)).toEqual([basename(file)]);
  expect((await readGgufFileInfo(file)).totalTensorCount).toBe(11);

  expect(await fetch()).toBe(file);
  expect(seen).toHaveLength(checkpoint.files.length);
});

test('discards weights that differ by one bit, and succeeds on the next start', async () => {
  const { fetch, cacheDir } = await hub({
    spoil: (weights, response) => response.end(weights.map((byte, at) => (at === 5000 ? byte ^ 1 : byte))),
  });
  await expect(fetch()).rejects.toThrow('model.safetensors did not match its pinned SHA-256');
  expect(readdirSync(cacheDir).filter((name) => name.endsWith('.gguf'))).toEqual([]);
  expect(readFileSync(await fetch()).equals(readFileSync(await tinyGguf()))).toBe(true);
});

test.each([true, false])('carries on after a broken download (hub honours ranges: %s)', async (ranges) => {
  const { fetch, seen } = await hub({
    ranges,
    spoil(weights, response) {
      response.writeHead(200, { 'content-length': weights.length }).write(weights.subarray(0, 40_000));
      setTimeout(() => response.destroy(), 500);
    },
  });
  await expect(fetch()).rejects.toThrow();
  expect(readFileSync(await fetch()).equals(readFileSync(await tinyGguf()))).toBe(true);
  expect(seen.slice(checkpoint.files.length).map(({ headers }) => headers.range)).toEqual([
    expect.stringMatching(/^bytes=[1-9]\d*-$/),
  ]);
});
