import { resolve } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { startLocalServer, type LocalServer } from '../scripts/browser/local-server.ts';

interface TestFixtures {
  /** Uncaught errors, and requests to other hosts. A test that expects one takes it out of the list. */
  problems: string[];
}

interface WorkerFixtures {
  /** More settings for the server: `test.use({ serverSettings: { QUOTA_FREE: '1' } })`, at the top of a file. */
  serverSettings: Record<string, string>;
  server: LocalServer;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  serverSettings: [{}, { scope: 'worker', option: true }],

  server: [
    async ({ serverSettings }, use) => {
      const server = await startLocalServer({ WEB_DIR: resolve(process.env.WEB_DIR!), ...serverSettings });
      await use(server);
      await server.dispose();
    },
    { scope: 'worker', timeout: 90_000 },
  ],

  baseURL: async ({ server }, use) => {
    // An earlier test may have stopped it.
    await server.start();
    await use(server.url);
  },

  problems: [
    async ({ context, server }, use) => {
      const problems: string[] = [];
      context.on('weberror', (thrown) => problems.push(`Uncaught: ${thrown.error().stack}`));
      context.on('request', (request) => {
        const { protocol, origin } = new URL(request.url());
        if (protocol.startsWith('http') && origin !== server.url) problems.push(`Requested ${request.url()}`);
      });
      await use(problems);
      expect(problems, 'the page threw, or requested another host').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
