import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { name, version } from '../../package.json';
import { becomesHealthy, freePort } from '../browser/local-server.ts';
import { ROOT } from '../paths.ts';

// A newcomer's shell: the machine's own Node, and nothing that `npm run` added for this project.
const env = {
  ...Object.fromEntries(
    Object.entries(process.env).filter(([key]) => !/^(npm_|NODE_ENV$|INIT_CWD$)/.test(key)),
  ),
  PATH: process.env
    .PATH!.split(delimiter)
    .filter((folder) => !folder.includes('node_modules'))
    .join(delimiter),
};

async function run(cwd: string, command: string, ...args: string[]): Promise<string> {
  return (await promisify(execFile)(command, args, { cwd, env })).stdout.trim();
}

const SOURCES = {
  'a tarball': async (folder: string): Promise<string> => {
    await run(ROOT, 'npm', 'pack', '--pack-destination', folder);
    return join(folder, `${name}-${version}.tgz`);
  },
  'a git URL (the last commit)': async (): Promise<string> => `git+${pathToFileURL(ROOT).href}`,
};

describe.each(Object.entries(SOURCES))('installed from %s', (_, source) => {
  let folder: string;
  beforeAll(async () => {
    folder = mkdtempSync(join(tmpdir(), 'journal-install-'));
    writeFileSync(join(folder, 'package.json'), '{}');
    await run(folder, 'npm', 'install', await source(folder));
  });
  afterAll(() => rmSync(folder, { recursive: true }));

  const npx = (...args: string[]): Promise<string> => run(folder, 'npx', '--no', '--', name, ...args);

  test('it explains itself', async () => {
    expect(await npx('--version')).toBe(version);
    expect(await npx('--help')).toContain('DATA_DIR');
    await expect(npx('--prot')).rejects.toMatchObject({ code: 2, stderr: expect.stringContaining('--help') });
  });

  test('it serves the app and the API, keeps its data at home, and stops when asked', async () => {
    const port = await freePort();
    const url = `http://127.0.0.1:${port}`;
    const command = spawn(join(folder, 'node_modules/.bin', name), {
      env: { ...env, HOME: folder, PORT: String(port), MODEL: 'stand-in' },
      stdio: 'inherit',
    });
    onTestFinished(() => void command.kill());
    expect(await becomesHealthy(url, () => command.exitCode === null)).toBe(true);

    const page = await (await fetch(url)).text();
    const script = /src="(\/_expo[^"]+)"/.exec(page)?.[1];
    for (const path of [script, '/sqlite/sqlite3.wasm', '/service-worker.js', '/privacy', '/try-out/plans']) {
      expect((await fetch(url + path)).status, path).toBe(200);
    }
    const minted = await fetch(`${url}/auth/anonymous`, { method: 'POST' });
    expect(await minted.json()).toEqual({ token: expect.any(String) });
    expect(existsSync(join(folder, `.${name}`))).toBe(true);

    command.kill();
    expect(await once(command, 'exit')).toEqual([0, null]);
    await expect(fetch(url)).rejects.toThrow();
  });

  test('the engine of the local model loads, and no GPU build came with it', async () => {
    const load = `const { getLlama } = await import('node-llama-cpp');
      console.log((await getLlama({ build: 'never' })).buildType);`;
    const server = join(folder, 'node_modules', name, 'dist/package/server');
    const node = join(folder, 'node_modules/node/bin/node');
    expect(await run(server, node, '--eval', load)).toBe('prebuilt');
    expect(readdirSync(join(folder, 'node_modules/@node-llama-cpp')).join()).not.toMatch(/cuda|vulkan/);
  });
});
