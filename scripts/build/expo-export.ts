import { MOBILE } from '../paths.ts';
import { commandOf, runNode } from '../run-tool.ts';

export type Flavour = 'try-out' | 'release';

export interface ExportOptions {
  platform: 'web' | 'ios' | 'android';
  flavour: Flavour;
  outDir: string;
  project?: string;
  sourceMaps?: boolean;
}

export class BuildFailed extends Error {}

export async function expoExport(options: ExportOptions): Promise<void> {
  const { platform, flavour, outDir, project = MOBILE, sourceMaps } = options;
  const args = ['export', '--platform', platform, '--output-dir', outDir];
  if (sourceMaps) args.push('--source-maps');
  const { ok, output } = await runNode([commandOf('expo'), ...args], {
    cwd: project,
    env: {
      TRY_OUT: flavour === 'try-out' ? '1' : '0',
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
    },
  });
  if (!ok) throw new BuildFailed(`The ${platform} app did not build.\n${output}`);
}
