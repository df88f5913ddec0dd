import { cpSync, readFileSync } from 'node:fs';
import { findPackageJSON } from 'node:module';
import { dirname, join, relative } from 'node:path';
import { ROOT } from '../paths.ts';

// Types, source maps, llama.cpp's sources (for compiling it locally) and nested packages, which come by name.
const LEFT_OUT = /\.(d\.[cm]?ts|map)$|^llama[\\/]gitRelease\.bundle$|^node_modules$/;

/** Copies an installed package and what it requires, but nothing optional, into `target`/node_modules. */
export function carryPackage(name: string, target: string): void {
  const manifests = new Set([findPackageJSON(name, import.meta.url)!]);
  for (const manifest of manifests) {
    const folder = dirname(manifest);
    cpSync(folder, join(target, relative(ROOT, folder)), {
      recursive: true,
      filter: (path) => !LEFT_OUT.test(relative(folder, path)),
    });
    const { dependencies = {} } = JSON.parse(readFileSync(manifest, 'utf8')) as { dependencies?: object };
    for (const needed of Object.keys(dependencies)) manifests.add(findPackageJSON(needed, manifest)!);
  }
}
