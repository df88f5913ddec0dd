import { sampleExport, sampleJournal, sampleSession } from '@journal/core/testing/sample-journal.ts';
import {
  chooseFile,
  daysAgo,
  download,
  firstBackup,
  importSessions,
  openBackup,
  row,
  typePhrase,
} from './archive-steps.ts';
import { expect, test } from './fixtures.ts';
import { begin, button, openTab } from './steps.ts';

const ANOTHER_PHRASE = `${'abandon '.repeat(11)}about`;

test('ten years backed up in one browser profile are restored whole in another', async ({
  page,
  browser,
  baseURL,
}) => {
  test.slow();
  const sessions = sampleJournal({ count: 3650, lastDay: daysAgo(1) });
  await begin(page);
  await importSessions(page, sessions);
  await button(page, 'Your journal has no backup yet').click();
  await page.context().setOffline(true);
  const { phrase, backup } = await firstBackup(page);
  await expect(page.getByRole('alert')).toContainText('3,650 sessions');
  await button(page, 'Back').click();
  await expect(button(page, 'Your journal has no backup yet')).toHaveCount(0);
  await openTab(page, 'Settings');
  await expect(row(page, 'Backup and export')).toContainText('Last backup made on');

  await using profile = await browser.newContext({ baseURL, timezoneId: 'America/Los_Angeles' });
  const other = await profile.newPage();
  await begin(other);
  await openTab(other, 'Archive');
  await button(other, 'Restore from a backup').click();
  await chooseFile(other, backup);
  await typePhrase(other, ANOTHER_PHRASE);
  await expect(other.getByText('made with a different recovery phrase')).toBeVisible();
  await typePhrase(other, `  ${phrase.toUpperCase().replaceAll(' ', '\n ')}`);
  await expect(other.getByRole('progressbar', { name: 'Importing' })).toBeVisible();
  await expect(other.getByText('3,650 sessions added.')).toBeVisible({ timeout: 60_000 });
  await chooseFile(other, await download(other, 'Back up now'));
  await expect(other.getByRole('alert')).toHaveText('0 sessions added. 3,650 sessions already here.');
  expect(JSON.parse(String(await download(other, 'Export as JSON'))).sessions).toEqual(sessions);
});

test('closing the page in the middle of an import leaves the journal as it was', async ({ page }) => {
  await begin(page);
  await importSessions(page, [sampleSession(daysAgo(1), ['Here before.'], { id: 'before' })]);
  await openBackup(page);
  // Large enough that SQLite has begun to write to the file well before the end.
  await chooseFile(page, sampleExport(sampleJournal({ count: 6000, lastDay: daysAgo(1) })));
  await page.waitForFunction(
    () => {
      const isFarAlong = Number(document.querySelector('[role=progressbar]')?.ariaValueNow) >= 65;
      // Nothing more reaches the database, so the import cannot finish before the reload.
      if (isFarAlong) Worker.prototype.postMessage = () => undefined;
      return isFarAlong;
    },
    null,
    { timeout: 60_000 },
  );
  await page.reload();
  await openBackup(page);
  expect(JSON.parse(String(await download(page, 'Export as JSON'))).sessions).toMatchObject([
    { id: 'before' },
  ]);
});

test('a file that cannot be imported is refused by name', async ({ page }) => {
  await begin(page);
  await openBackup(page);
  const { backup } = await firstBackup(page);
  const json = Buffer.from(sampleExport([sampleSession(daysAgo(1), ['Words.'])])).toString();
  for (const [content, cause] of [
    [backup.subarray(0, -5), 'cut off'],
    [backup.with(-5, backup.at(-5)! ^ 1), 'damaged'],
    [json.replace('"version":1', '"version":9'), 'newer version'],
    [await download(page, 'Export as Markdown'), 'not a backup or a JSON export'],
  ] as const) {
    await chooseFile(page, content);
    await expect(page.getByRole('alert')).toContainText(new RegExp(`${cause}.*Nothing was changed`));
  }
  await button(page, 'Back').click();
  await openTab(page, 'Archive');
  await expect(page.getByText('Nothing here yet')).toBeVisible();
});

test('a second look at the phrase keeps the words typed so far', async ({ page }) => {
  const words = page.getByRole('textbox', { name: 'Your twelve words' });
  await begin(page);
  await openBackup(page);
  await button(page, 'Back up now').click();
  await button(page, 'I have written them down').click();
  await words.fill('the first few');
  await button(page, 'Show the words again').click();
  await button(page, 'I have written them down').click();
  await expect(words).toHaveValue('the first few');
});

test('the browser is asked to keep the journal once there is something in it', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => !!(sessionStorage.asked = 'yes');
  });
  await begin(page);
  await button(page, 'Start').click();
  await expect.poll(() => page.evaluate(() => sessionStorage.asked)).toBe('yes');
});

test('Delete all data offers the phrase, then leaves no word in the browser’s storage', async ({ page }) => {
  const stored = () =>
    page.evaluate(async () => {
      async function read(handle): Promise<string> {
        if (handle.kind === 'file') return (await handle.getFile()).text();
        return (await Promise.all((await Array.fromAsync(handle.values())).map(read))).join();
      }
      return JSON.stringify(localStorage) + (await read(await navigator.storage.getDirectory()));
    });
  await begin(page);
  await importSessions(page, [sampleSession(daysAgo(1), ['The marzipan secret.'])]);
  await openBackup(page);
  const { phrase } = await firstBackup(page);
  const traces = async () => [(await stored()).includes('marzipan'), (await stored()).includes(phrase)];
  expect(await traces()).toEqual([true, true]);

  await button(page, 'Back').click();
  await button(page, 'Delete all data').click();
  await expect(page.getByText('It does not cancel a subscription')).toBeVisible();
  await button(page, 'Show recovery phrase').click();
  await expect(page.getByRole('listitem').last()).toContainText(phrase.split(' ')[11]!);
  await button(page, 'Close').click();
  await expect(button(page, 'Delete everything')).toBeDisabled();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('delete');
  await button(page, 'Delete everything').click();
  await button(page, 'Continue').click();
  await openTab(page, 'Archive');
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  expect(await traces()).toEqual([false, false]);
});

test('a journal that has been cut short says so, and what is left can be saved', async ({ page }) => {
  await begin(page);
  await importSessions(page, sampleJournal({ count: 300, lastDay: daysAgo(1) }));
  await page.route('/closed', (route) =>
    route.fulfill({ contentType: 'text/html', body: 'The app is closed.' }),
  );
  await page.goto('/closed');
  await expect(() =>
    page.evaluate(async () => {
      async function cut(handle): Promise<void> {
        if (handle.kind === 'directory')
          return void (await Promise.all((await Array.fromAsync(handle.values())).map(cut)));
        const { size } = await handle.getFile();
        if (size < 500_000) return;
        const writable = await handle.createWritable({ keepExistingData: true });
        await writable.truncate(size - 40 * 4096);
        await writable.close();
      }
      await cut(await navigator.storage.getDirectory());
    }),
  ).toPass();
  await page.goto('/');
  await expect(page.getByText('Part of the journal cannot be read')).toBeVisible();
  const rescued = JSON.parse(String(await download(page, 'Save what can be read')));
  expect(rescued.sessions.length).toBeGreaterThan(200);
});
