// Builds what the installable package holds. Node strips no types under node_modules, so it is all JavaScript.
import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { buildWeb } from '../build/web.ts';
import { DIST, SERVER_MAIN } from '../paths.ts';
import { carryPackage } from './carry-package.ts';

const PACKAGE = join(DIST, 'package');
// It finds its own files by path, so it cannot be bundled. As a dependency it would bring its GPU builds,
// since `overrides` do not reach whoever installs this package. So it is carried, and its CPU builds are
// this package's optional dependencies.
const LLAMA = 'node-llama-cpp';
// Bundled CommonJS packages still call `require` for Node's own modules.
const REQUIRE = "const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);";
const OPTIONAL_AND_UNUSED = ['pg-native', 'zod-to-json-schema'];
const FOR_NODE = { bundle: true, platform: 'node', format: 'esm' } as const;

const web = await buildWeb('try-out', console.error);
await rm(PACKAGE, { recursive: true, force: true });
await cp(web, join(PACKAGE, 'web'), { recursive: true });
await build({
  ...FOR_NODE,
  entryPoints: [join(import.meta.dirname, 'cli.ts')],
  outdir: PACKAGE,
  target: 'node20',
  banner: { js: '#!/usr/bin/env node' },
});
await build({
  ...FOR_NODE,
  entryPoints: [SERVER_MAIN],
  outdir: join(PACKAGE, 'server'),
  // What the server loads only when it is set up to use it stays unloaded here too.
  splitting: true,
  external: [LLAMA, ...OPTIONAL_AND_UNUSED],
  banner: { js: REQUIRE },
});
carryPackage(LLAMA, PACKAGE);
