// The first step of `npm start` and `npm test`. It runs before anything is installed, on whichever Node the
// machine has, so it is plain JavaScript with no dependencies. It brings the Node 24 that runs the rest.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const root = new URL('..', import.meta.url);
const at = (path) => new URL(path, root);
const packagesIn = (lockFile) => JSON.parse(readFileSync(at(lockFile), 'utf8')).packages;

// npm writes this record last, so an interrupted install leaves none.
const INSTALLED = 'node_modules/.package-lock.json';
const OWN_NODE = `node_modules/node/bin/node${process.platform === 'win32' ? '.exe' : ''}`;

function matchesLockFile() {
  const installed = packagesIn(INSTALLED);
  return Object.entries(packagesIn('package-lock.json')).every(
    ([path, wanted]) =>
      !path.includes('node_modules/') ||
      (path in installed
        ? installed[path].version === wanted.version
        : wanted.optional || wanted.devOptional),
  );
}

function npm(...args) {
  console.error('Installing dependencies. The first time takes a few minutes.');
  const command = [process.env.npm_execpath, ...args, '--include=dev', '--ignore-scripts=false'];
  const { status } = spawnSync(process.env.npm_node_execpath, [...command, '--loglevel=error'], {
    cwd: root,
    stdio: ['ignore', process.stderr, process.stderr],
  });
  if (status !== 0) process.exit(status ?? 1);
}

if (!existsSync(at(INSTALLED)) || !existsSync(at(OWN_NODE))) npm('ci');
// Not `ci`, which would delete the Node that is running this; Windows refuses that.
else if (!matchesLockFile()) npm('install', '--no-save');
