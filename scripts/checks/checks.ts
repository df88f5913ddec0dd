import { readFileSync } from 'node:fs';
import { MOBILE } from '../paths.ts';
import { commandOf, runNode, type ToolOptions } from '../run-tool.ts';
import { tallyJest, tallyPlaywright, type Tally } from './tally.ts';

export interface Outcome extends Tally {
  output: string;
}

/** `report` is a path where the check may have its runner write a JSON report. */
export type Check = (report: string) => Promise<Outcome>;

async function whole(args: string[]): Promise<Outcome> {
  const { ok, output } = await runNode(args);
  return { passed: ok ? 1 : 0, failed: ok ? 0 : 1, skipped: 0, output };
}

/** A runner that crashes, leaves no report or finds no tests counts as one failure. */
export async function runTests(
  args: string[],
  report: string,
  tally: (report: never) => Tally,
  options?: ToolOptions,
): Promise<Outcome> {
  const { ok, output } = await runNode(args, options);
  let counts: Tally;
  try {
    counts = tally(JSON.parse(readFileSync(report, 'utf8')) as never);
  } catch {
    return { passed: 0, failed: 1, skipped: 0, output: `${output}\nThe runner left no report.` };
  }
  if (counts.passed + counts.failed === 0) return { ...counts, failed: 1, output: `${output}\nNo test ran.` };
  return { ...counts, failed: ok ? counts.failed : Math.max(counts.failed, 1), output };
}

function vitest(...args: string[]): Check {
  const command = [commandOf('vitest'), 'run', ...args, '--reporter=default', '--reporter=json'];
  return (report) => runTests([...command, `--outputFile.json=${report}`], report, tallyJest);
}

function jest(platform: string): Check {
  const command = [commandOf('jest'), '--ci', '--selectProjects', platform, '--json'];
  return (report) => runTests([...command, `--outputFile=${report}`], report, tallyJest, { cwd: MOBILE });
}

function playwright(report: string): Promise<Outcome> {
  const command = [commandOf('@playwright/test', 'playwright'), 'test', '--forbid-only'];
  return runTests([...command, '--reporter=list,json'], report, tallyPlaywright, {
    env: { PLAYWRIGHT_JSON_OUTPUT_FILE: report },
  });
}

const TYPESCRIPT_PROJECTS = ['.', 'apps/mobile', 'apps/mobile/offline', 'bench/empty-app'];
const SOURCES = ['packages', 'apps', 'e2e', 'eval', 'bench', 'scripts'];

/** The longest comes first, so that the rest run beside it; then the quickest to fail. */
export const CHECKS: Record<string, Check> = {
  browser: playwright,
  format: () => whole([commandOf('prettier'), '--check', '--log-level=warn', '.']),
  lint: () => whole([commandOf('eslint'), '--max-warnings=0', '.']),
  types: () => whole([commandOf('typescript', 'tsc'), '--build', ...TYPESCRIPT_PROJECTS]),
  imports: () => whole([commandOf('dependency-cruiser'), ...SOURCES]),
  unused: () => whole([commandOf('knip'), '--no-progress']),
  unit: vitest(),
  ios: jest('ios'),
  android: jest('android'),
  release: vitest('--config', 'scripts/release/vitest.config.ts'),
};
