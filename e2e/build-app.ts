import { buildWeb } from '../scripts/build/web.ts';

/** Builds the app once a run, unless WEB_DIR names a build to test. Workers inherit the setting. */
export default async function buildApp(): Promise<void> {
  process.env.WEB_DIR ??= await buildWeb('try-out', console.log);
}
