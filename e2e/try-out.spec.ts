import type { Page } from '@playwright/test';
import { expectAccessible } from './access.ts';
import { goPremium, inTools, premiumSwitch } from './account-steps.ts';
import { expect, test } from './fixtures.ts';
import { begin, button, heading, openTab, reachReflect, send } from './steps.ts';

test.use({ reducedMotion: 'reduce' });

const choose = (page: Page, group: string, name: string) =>
  page.getByRole('radiogroup', { name: group }).getByRole('radio', { name }).click();

test('a purchase that fails, is forged, cancelled or pending gives no Premium until it is approved', async ({
  page,
}) => {
  await begin(page);
  const results = {
    Fails: 'could not complete',
    'Forged receipt': 'could not be verified',
    Cancelled: null,
    Pending: 'waiting for approval',
  };
  for (const [result, words] of Object.entries(results)) {
    await inTools(page, () => choose(page, 'A purchase', result));
    await button(page, /Choose a category, locked$/).click();
    await button(page, 'Buy').click();
    await expect(button(page, 'Buy')).toBeEnabled();
    if (words) await expect(page.getByRole('alert')).toContainText(words);
    else await expect(page.getByRole('alert')).toHaveCount(0);
    await button(page, 'Close').click();
  }
  await inTools(page, async () => {
    await expect(premiumSwitch(page)).not.toBeChecked();
    await button(page, 'Approve the pending purchase').click();
    await expect(premiumSwitch(page)).toBeChecked();
  });
});

test('store events reach the plan through the server', async ({ page }) => {
  await begin(page);
  await goPremium(page);
  await inTools(page, async () => {
    await expectAccessible(page, 'Try-out tools');
    const events = {
      Refund: false,
      Renew: true,
      'Stop renewing': true,
      Expire: false,
      'Fail a payment': true,
    };
    for (const [event, checked] of Object.entries(events)) {
      await button(page, event).click();
      await expect(page.getByText(`Sent: ${event}.`)).toBeVisible();
      await expect(premiumSwitch(page)).toBeChecked({ checked });
    }
  });
  await openTab(page, 'Settings');
  await expect(page.getByText(/A payment did not go through/)).toBeVisible();
});

test('sign-in can be made to fail, and its mail is read in the local inbox', async ({ page }) => {
  const failing = page.getByRole('switch', { name: 'Sign-in fails' });
  async function askForMail() {
    await openTab(page, 'Settings');
    await button(page, /^Sign in/).click();
    await page.getByRole('textbox', { name: 'Email address' }).fill('reader@example.com');
    await button(page, 'Email me a link').click();
  }
  await begin(page);
  await inTools(page, () => failing.click());
  await askForMail();
  await expect(page.getByRole('alert')).toHaveText("Can't reach sign-in, try later");
  await button(page, 'Back').click();

  await inTools(page, () => failing.click());
  await askForMail();
  await button(page, 'Find the email in the Try-out tools').click();
  const mail = await button(page, /^reader@example\.com/)
    .first()
    .innerText();
  await button(page, 'Back').click();
  await page.getByRole('textbox', { name: 'Code' }).fill(/Code ([\d ]+)/.exec(mail)![1]!);
  await button(page, 'Sign in').click();
  await expect(heading(page)).toHaveText('You are signed in');
});

test('the moved date survives a reload, and the model can be made to fail', async ({ page }) => {
  await begin(page);
  const before = await heading(page).innerText();
  await inTools(page, async () => {
    await button(page, 'Day on').click();
    await choose(page, 'The model', 'Error');
  });
  await expect(heading(page)).not.toHaveText(before);
  const moved = await heading(page).innerText();
  await page.reload();
  await expect(heading(page)).toHaveText(moved);

  await reachReflect(page);
  await send(page, 'The kettle took a long time this morning.');
  await button(page, 'Allow AI questions').click();
  await expect(button(page, 'Retry')).toBeVisible();
});
