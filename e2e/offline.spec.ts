import { appendFile, cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { startLocalServer } from '../scripts/browser/local-server.ts';
import { addOfflineCopy } from '../scripts/build/offline.ts';
import { expect, test } from './fixtures.ts';
import { begin, button, field, finish, heading, openTab, reachReflect } from './steps.ts';

test.use({ serviceWorkers: 'allow' });

const WORDS = 'The kettle ticked as it cooled.';

async function visitOnce(page: Page) {
  await begin(page);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
}

async function keepASession(page: Page) {
  await expect(button(page, 'Start')).toBeVisible();
  const prompt = await heading(page).innerText();
  await reachReflect(page);
  await field(page).fill(WORDS);
  await finish(page);
  await page.reload();
  await openTab(page, 'Archive');
  await page.getByRole('button', { name: prompt }).click();
  await expect(page.getByText(WORDS)).toBeVisible();
}

function storedPaths(page: Page) {
  return page.evaluate(async () => {
    const opened = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(opened.map((cache) => cache.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
}

test('after one visit the app opens and keeps a session with the server stopped', async ({
  page,
  server,
}) => {
  await visitOnce(page);
  await server.stop();
  await page.reload();
  await keepASession(page);
});

test('after one visit the app opens and keeps a session with the network off', async ({ page, context }) => {
  await visitOnce(page);
  await context.setOffline(true);
  await page.reload();
  await keepASession(page);
});

test("neither the API nor the server's pages are ever stored", async ({ page, server }) => {
  await visitOnce(page);
  const before = await storedPaths(page);
  const reach = (path: string) =>
    page.evaluate(
      (url) =>
        fetch(url).then(
          ({ ok }) => ok,
          () => false,
        ),
      path,
    );
  await page.goto('/privacy');
  await page.goto('/');
  expect([await reach('/health'), await reach('/processor')]).toEqual([true, true]);
  expect(await storedPaths(page)).toEqual(before);

  await server.stop();
  expect([await reach('/health'), await reach('/processor')]).toEqual([false, false]);
});

test('an update shows whole at the next launch, and is then what opens offline', async ({
  browser,
}, info) => {
  const folder = info.outputPath('web');
  await cp(process.env.WEB_DIR!, folder, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });
  const server = await startLocalServer({ WEB_DIR: folder });
  const page = await browser.newPage({ baseURL: server.url, serviceWorkers: 'allow' });
  const cacheNames = () => page.evaluate(() => caches.keys());
  async function expectUpdated() {
    await page.reload();
    await expect(button(page, 'Start')).toBeVisible();
    await expect(page).toHaveTitle('Updated');
    const worker = page.workers().findLast((each) => each.url().endsWith('/journal-worker.js'));
    expect(await worker?.evaluate('globalThis.updated')).toBe(true);
  }

  try {
    await visitOnce(page);
    const [oldCache] = await cacheNames();

    const index = join(folder, 'index.html');
    const unmarked = (await readFile(index, 'utf8')).replace(/<script src="\/register\.js".*?<\/script>/, '');
    await writeFile(index, unmarked.replace(/<title>.*?</, '<title>Updated<'));
    await appendFile(join(folder, 'journal-worker.js'), '\nglobalThis.updated = true;');
    await addOfflineCopy(folder);
    await server.stop();
    await server.start();
    await expectUpdated();

    await expect.poll(cacheNames).not.toContain(oldCache);
    await server.stop();
    await expectUpdated();
  } finally {
    await page.close();
    await server.dispose();
  }
});
