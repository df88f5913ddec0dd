import { sampleExport, sampleJournal } from '@journal/core/testing/sample-journal.ts';
import { chooseFile, daysAgo, download, openBackup } from './archive-steps.ts';
import { expect, test } from './fixtures.ts';
import { ask, begin, button, field, finish, reachReflect } from './steps.ts';

test('when the browser has no room, the app says so and keeps the words until there is some', async ({
  page,
  server,
}) => {
  const devtools = await page.context().newCDPSession(page);
  const setRoom = (quotaSize?) =>
    devtools.send('Storage.overrideQuotaForOrigin', { origin: server.url, quotaSize });
  await begin(page);
  await reachReflect(page);
  await ask(page, 'The kettle was loud.', { first: true });
  await setRoom(1);
  // More than the room that an open file has already been granted.
  const text = `The river was high.${' '.repeat(1_200_000)}Again.`;
  await field(page).fill(text);
  await button(page, 'Finish').click();
  await expect(page.getByText(/was not saved/)).toBeVisible();
  expect((await field(page).inputValue()) === text).toBe(true);

  await setRoom();
  await field(page).fill('The river was high.');
  await expect(page.getByText(/was not saved/)).toHaveCount(0);
  await setRoom(1);
  await page.reload();
  await expect(page.getByText('There is no room left on this device')).toBeVisible();
  await setRoom();
  await page.reload();
  await expect(page.getByText('The kettle was loud.')).toBeVisible();
  await expect(field(page)).toHaveValue('The river was high.');
});

test('a page killed in the middle of an import leaves the journal as it was', async ({ page }) => {
  await begin(page);
  await reachReflect(page);
  await field(page).fill('The kettle was loud.');
  await finish(page);
  await openBackup(page);
  await chooseFile(page, sampleExport(sampleJournal({ count: 7000, lastDay: daysAgo(1), seed: 5 })));
  const progress = () => page.getByRole('progressbar').getAttribute('aria-valuenow').then(Number);
  await expect.poll(progress, { intervals: [20], timeout: 60_000 }).toBeGreaterThan(40);
  await page.reload();

  await openBackup(page);
  const { sessions } = JSON.parse(String(await download(page, 'Export as JSON')));
  expect(sessions).toMatchObject([{ turns: [{ reflectionText: 'The kettle was loud.' }] }]);
});
