import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages/core,apps/server,eval,scripts}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
