import { readFile } from 'node:fs/promises';
import { goPremium, inTools, loadSample } from './account-steps.ts';
import { expect, test } from './fixtures.ts';
import { ask, begin, button, heading, openTab, reachReflect, send } from './steps.ts';

test('five free reflections bring one quiet line and no pop-up, and buying lifts the limit', async ({
  page,
}) => {
  await begin(page);
  await reachReflect(page);
  await ask(page, 'The kettle took a long time this morning.', { first: true });
  await ask(page, 'I watched the steam against the window.');
  for (const text of ['A blue teapot.', 'Frost on the garden.', 'Slower mornings.']) await send(page, text);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(button(page, /Premium/)).toHaveCount(1);

  await button(page, /Premium/).click();
  await button(page, 'Buy').click();
  await expect(heading(page)).toHaveText('Premium is on');
  await button(page, 'Done').click();
  expect(await ask(page, 'My grandmother kept bees behind the house.')).toMatch(/\?$/);
});

test('after a lapse a year on, export and delete still reach every session', async ({ page }) => {
  await begin(page);
  await goPremium(page);
  await loadSample(page, 'a sample month');
  await inTools(page, async () => {
    await button(page, 'Year on').click();
    await button(page, 'Expire').click();
    await expect(page.getByText('Sent: Expire.')).toBeVisible();
  });
  await expect(button(page, /Choose a category, locked$/)).toBeVisible();

  await openTab(page, 'Settings');
  await button(page, /^Backup and export/).click();
  const downloaded = page.waitForEvent('download');
  await button(page, /^Export as JSON/).click();
  const exported = JSON.parse(await readFile(await (await downloaded).path(), 'utf8'));
  expect(exported.sessions).toHaveLength(30);

  await button(page, 'Back').click();
  await button(page, 'Delete older sessions').click();
  const newest = button(page, /Delete$/).first();
  const deleted = await newest.innerText();
  await newest.click();
  await button(page, 'Delete session').click();
  await expect(newest).not.toHaveText(deleted, { useInnerText: true });
});
