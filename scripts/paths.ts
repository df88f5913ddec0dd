import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '..');
export const MOBILE = join(ROOT, 'apps/mobile');
export const DIST = join(ROOT, 'dist');
export const SERVER_MAIN = join(ROOT, 'apps/server/src/main.ts');
