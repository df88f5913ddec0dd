import { defineConfig } from 'vitest/config';

// Apart from `npm test`, because it needs the npm registry and installs everything twice over.
export default defineConfig({
  test: { include: ['scripts/package/*.check.ts'], hookTimeout: 1_200_000, testTimeout: 120_000 },
});
