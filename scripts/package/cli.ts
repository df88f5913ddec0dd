// The installed command. It is compiled for Node 20 and hands over to the Node 24 that the package depends on.
import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { homedir } from 'node:os';
import { fileURLToPath } from 'node:url';
import { dirname, join } from 'node:path';
import { description, name, version } from '../../package.json';

const DATA_DIR = join(homedir(), `.${name}`);
const HELP = `${description}

Usage: ${name} [--help] [--version]

Serves the app and its API, and prints the address to open. The journal itself is kept by the browser,
for that address, so keep to one port.

Settings, as environment variables:
  PORT       4747 by default
  HOST       127.0.0.1 by default
  DATA_DIR   accounts and quotas, never reflections; ${DATA_DIR} by default
  MODEL      local (the default, downloaded once), stand-in, or a hosted provider: see docs/models.md`;

function refuse(message: string, exitCode: number): never {
  console.error(message);
  process.exit(exitCode);
}

function findNode(): string {
  const folder = dirname(createRequire(import.meta.url).resolve('node/package.json'));
  const own = join(folder, 'bin', process.platform === 'win32' ? 'node.exe' : 'node');
  if (existsSync(own)) return own;
  // Node 24 arrives through an install script, which npm may have been told to skip.
  if (parseInt(process.versions.node) >= 24) return process.execPath;
  refuse(
    'Node 24 is missing. Use Node 24, or allow the install script of "node" and run: npm rebuild node',
    1,
  );
}

function serve(): void {
  const here = dirname(fileURLToPath(import.meta.url));
  const server = spawn(findNode(), [join(here, 'server/main.js')], {
    stdio: 'inherit',
    env: {
      ...process.env,
      DATA_DIR: process.env.DATA_DIR || DATA_DIR,
      TRY_OUT: '1',
      WEB_DIR: join(here, 'web'),
    },
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const)
    process.on(signal, () => server.kill(signal));
  server.on('exit', (code) => process.exit(code ?? 1));
}

const args = process.argv.slice(2);
if (args.includes('--help') || args.includes('-h')) console.log(HELP);
else if (args.includes('--version') || args.includes('-v')) console.log(version);
else if (args.length > 0) refuse(`Unknown argument ${args[0]}. See ${name} --help.`, 2);
else serve();
