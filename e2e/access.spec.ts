import { sampleJournal } from '@journal/core/testing/sample-journal.ts';
import { expectAccessible } from './access.ts';
import { daysAgo, importSessions, openBackup, row } from './archive-steps.ts';
import { expect, test } from './fixtures.ts';
import { begin, button, field, heading, openTab, reachReflect, send, steerModel } from './steps.ts';

test.use({ reducedMotion: 'reduce' });
test.describe.configure({ timeout: 180_000 });

async function visit(page, name, opener, closer = 'Close') {
  await opener.click();
  await expectAccessible(page, name);
  await button(page, closer).click();
}

test('every screen of a session is accessible', async ({ page, context }) => {
  await page.goto('/');
  await button(page, 'Continue').waitFor();
  await expectAccessible(page, 'Disclaimer');
  await button(page, 'Continue').click();
  await button(page, 'Start').waitFor();
  await expectAccessible(page, 'Today');
  await visit(page, 'Custom length', page.getByRole('radio', { name: 'Custom length' }), 'Cancel');
  await button(page, 'Start').click();
  await button(page, 'Pause').waitFor();
  await expectAccessible(page, 'Timer');
  await button(page, 'End early').click();

  await send(page, 'The kettle was loud.');
  await button(page, 'Allow AI questions').waitFor();
  await expectAccessible(page, 'Consent');
  await button(page, 'Allow AI questions').click();
  await visit(page, 'Report', button(page, 'Report this question'), 'Cancel');
  await visit(page, 'What is sent', button(page, 'What is sent'));
  await visit(page, 'Support', button(page, 'Need support now?'));
  await steerModel(page, 'error');
  await send(page, 'Then I made the tea.');
  await button(page, 'Retry').waitFor();
  await expectAccessible(page, 'Reflect');
  await send(page, 'I want to kill myself.');
  await expectAccessible(page, 'Care');
  await button(page, 'Keep writing').click();
  await button(page, 'Finish').click();
  await button(page, 'Done').waitFor();
  await expectAccessible(page, 'Summary');

  const second = await context.newPage();
  await second.goto('/');
  await heading(second).waitFor();
  await expectAccessible(second, 'Open elsewhere');
});

test('every screen of the archive and settings is accessible', async ({ page }) => {
  await begin(page);
  await openTab(page, 'Archive');
  await page.getByText('Nothing here yet').waitFor();
  await expectAccessible(page, 'Empty archive');
  const sessions = sampleJournal({ count: 25, lastDay: daysAgo(1), seed: 3 });
  await importSessions(page, sessions);
  const latest = row(page, sessions.at(-1).promptText).first();
  await latest.waitFor();
  await expectAccessible(page, 'Archive');
  await latest.click();
  await button(page, 'Delete').waitFor();
  await expectAccessible(page, 'Session Detail');
  await visit(page, 'Edit', button(page, 'Edit reflection 1'), 'Cancel');
  await visit(page, 'Delete', button(page, 'Delete'), 'Cancel');
  await button(page, 'Back').click();

  await openTab(page, 'Settings');
  await expectAccessible(page, 'Settings');
  await visit(page, 'Older sessions', row(page, 'Delete older sessions'), 'Back');
  await visit(page, 'Delete all data', row(page, 'Delete all data'), 'Back');
  await openBackup(page);
  await expectAccessible(page, 'Backup');
  await button(page, 'Back up now').click();
  await button(page, 'I have written them down').waitFor();
  await expectAccessible(page, 'Recovery phrase');
});

test('a whole session can be done with the keyboard alone', async ({ page }) => {
  async function press(target, key = 'Enter') {
    await target.waitFor();
    for (let tabs = 0; tabs < 20; tabs++) {
      if (await target.evaluate((element) => element === document.activeElement)) break;
      await page.keyboard.press('Tab');
    }
    await expect(target).toBeFocused();
    await page.keyboard.press(key);
  }

  await page.goto('/');
  await press(button(page, 'Continue'));
  await press(page.getByRole('radio', { name: '10 minutes' }), 'Space');
  await press(button(page, 'Start'));
  await expect(page.getByText(/^(10:00|9:5\d)$/)).toBeVisible();
  await press(button(page, 'End early'));
  await press(field(page), 'T');
  await page.keyboard.type('he kettle was loud.');
  const prompt = await heading(page).innerText();
  await press(button(page, 'Send'));
  await press(button(page, 'Allow AI questions'));
  await expect(page.getByText('Turns left: 1')).toBeVisible();
  await expect(heading(page)).not.toHaveText(prompt);
  await expect(heading(page)).toBeFocused();

  await press(button(page, 'Need support now?'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Need support now?')).toBeFocused();
  await press(button(page, 'Finish'));
  await press(button(page, 'Done'));
  await press(page.getByRole('tab', { name: 'Archive' }));
  await press(row(page, prompt));
  await expect(page.getByText('The kettle was loud.')).toBeVisible();
});

test('with a keyboard covering half of a small phone, the field and Send stay in view', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await begin(page);
  await reachReflect(page);
  await field(page).fill('A long reflection. '.repeat(100));
  await page.setViewportSize({ width: 320, height: 380 });
  await expect(field(page)).toBeInViewport({ ratio: 0.99 });
  await expect(button(page, 'Send')).toBeInViewport({ ratio: 1 });
});
