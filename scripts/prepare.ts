// npm runs this after installing in a clone, and again when it packs one for someone installing from a git URL.
import { realpathSync } from 'node:fs';
import { ROOT } from './paths.ts';

// npm does not run `prepack` for a git URL. That case alone is an install on behalf of another folder.
const installingInto = process.env.npm_config_local_prefix;
if (installingInto && realpathSync(installingInto) !== realpathSync(ROOT)) await import('./package/build.ts');
