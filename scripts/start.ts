import { join } from 'node:path';
import { BuildFailed } from './build/expo-export.ts';
import { buildWeb } from './build/web.ts';
import { ROOT } from './paths.ts';

try {
  process.env.WEB_DIR = await buildWeb('try-out', console.log);
} catch (error) {
  if (!(error instanceof BuildFailed)) throw error;
  console.error(error.message);
  process.exit(1);
}
process.env.TRY_OUT = '1';
process.env.DATA_DIR ||= join(ROOT, 'data');

// In this process, so that signals and the exit code are the server's own.
await import('../apps/server/src/main.ts');
