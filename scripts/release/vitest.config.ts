import { defineConfig } from 'vitest/config';

// Apart from the unit tests, because it bundles the whole app four times.
export default defineConfig({
  test: { include: ['scripts/release/*.check.ts'], hookTimeout: 900_000, testTimeout: 60_000 },
});
