import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CHECKS } from './checks/checks.ts';
import { describeTally } from './checks/tally.ts';

// Each runner has workers of its own, so more lanes only make tests slow and flaky.
const LANES = 2;

const asked = process.argv.slice(2);
if (asked.some((name) => !Object.hasOwn(CHECKS, name))) {
  console.error(`Usage: npm test -- [${Object.keys(CHECKS).join(' ')}]`);
  process.exit(2);
}

const waiting = Object.entries(CHECKS).filter(([name]) => asked.length === 0 || asked.includes(name));
const reports = await mkdtemp(join(tmpdir(), 'journal-reports-'));
const total = { passed: 0, failed: 0, skipped: 0 };
const failedChecks: string[] = [];

async function runLane(): Promise<void> {
  for (let next = waiting.shift(); next; next = waiting.shift()) {
    const [name, check] = next;
    const started = performance.now();
    console.log(`      ${name} is running`);
    const { passed, failed, skipped, output } = await check(join(reports, `${name}.json`));
    const seconds = Math.round((performance.now() - started) / 1000);

    total.passed += passed;
    total.failed += failed;
    total.skipped += skipped;
    if (failed > 0) {
      failedChecks.push(name);
      console.log(output);
    }
    const counts = `${passed} of ${passed + failed}${skipped > 0 ? `, ${skipped} skipped` : ''}`;
    console.log(`${failed > 0 ? 'FAIL' : 'ok  '}  ${name}: ${counts} (${seconds} s)`);
  }
}

await Promise.all(Array.from({ length: LANES }, runLane));
await rm(reports, { recursive: true });

if (failedChecks.length > 0) {
  console.log(`\nRun the failed checks again with: npm test -- ${failedChecks.join(' ')}`);
  process.exitCode = 1;
}
console.log(`\n${describeTally(total)}`);
