import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { expectAccessible } from './access.ts';
import { askForMail, endPremium, goPremium, inTools, signInByCode } from './account-steps.ts';
import { expect, test } from './fixtures.ts';
import { ask, begin, button, heading, openTab, reachReflect } from './steps.ts';

test.use({ reducedMotion: 'reduce' });

const newAddress = () => `${randomUUID()}@example.com`;
const says = (page: Page, words: string) =>
  expect(page.getByRole('alert').filter({ hasText: words })).toBeVisible();
const status = (page: Page) => page.getByText('Premium status').locator('../..');

async function openSignIn(page: Page) {
  await openTab(page, 'Settings');
  await button(page, /^Sign in/).click();
}

async function signIn(page: Page, address: string) {
  await openSignIn(page);
  await signInByCode(page, address);
  await button(page, 'Done').click();
}

async function buyOnPaywall(page: Page) {
  await button(page, /Choose a category, locked$/).click();
  await page.getByRole('radio', { name: /^Yearly/ }).click();
  await button(page, 'Buy').click();
  await expect(heading(page)).toHaveText('Premium is on');
  await button(page, 'Done').click();
}

test('acceptance 6: Premium turns', async ({ page }) => {
  await begin(page);
  await goPremium(page);
  await reachReflect(page);
  const reflections = [
    'The kettle took a long time this morning.',
    'I watched the steam against the window.',
    'My grandmother kept a blue teapot.',
    'The garden was white with frost.',
    'I want slower mornings this winter.',
  ];
  for (const [turn, text] of reflections.entries()) {
    const answered = page.waitForResponse('**/deepen');
    const shown = await ask(page, text, { first: turn === 0 });
    expect(await (await answered).json()).toMatchObject({ question: shown });
  }
});

test('acceptance 11: restore, of a purchase made in another browser profile', async ({
  page,
  browser,
  baseURL,
}) => {
  const address = newAddress();
  const first = await browser.newPage({ baseURL, serviceWorkers: 'block' });
  await begin(first);
  await buyOnPaywall(first);
  await signIn(first, address);
  await first.close();

  await begin(page);
  await openTab(page, 'Settings');
  await expect(status(page)).toContainText('Free');
  await button(page, 'Restore Purchases').click();
  await expect(heading(page)).toHaveText('Sign in to restore');
  await signInByCode(page, address);
  await says(page, 'Premium restored');
  await expectAccessible(page, 'Signed in');
  await button(page, 'Done').click();
  await expect(status(page)).toContainText('Renews on');

  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(status(page)).toContainText('Free');
});

test('Restore says that nothing was found only when it could look', async ({ page, context }) => {
  await begin(page);
  await signIn(page, newAddress());
  await context.setOffline(true);
  await button(page, 'Restore Purchases').click();
  await says(page, 'could not be checked');
  await context.setOffline(false);
  await button(page, 'Restore Purchases').click();
  await says(page, 'No active subscription found');

  await button(page, 'Delete account').click();
  await expect(page.getByRole('dialog')).toContainText('does not cancel a subscription');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete account' }).click();
  await says(page, 'Your account is deleted');
  await expect(button(page, /^Sign in/)).toBeVisible();
});

test('the link still signs in after a mail scanner has opened it', async ({ page, context, browser }) => {
  await begin(page);
  await openSignIn(page);
  await expectAccessible(page, 'Sign in');
  const { link } = await askForMail(page, newAddress());
  await expectAccessible(page, 'Code');

  const scanner = await browser.newPage({ serviceWorkers: 'block' });
  await scanner.goto(link!);
  await scanner.getByRole('link', { name: 'Continue in this browser' }).click();
  await button(scanner, 'Continue').click();
  await openTab(scanner, 'Settings');
  await says(scanner, 'works only where you asked for it');
  await scanner.close();
  await expect(heading(page)).toHaveText('Check your email');

  const mailTab = await context.newPage();
  await mailTab.goto(link!);
  await expect(mailTab.getByRole('status')).toContainText('You are signed in');
  await expect(heading(page)).toHaveText('You are signed in');
});

test('the link signs in on a cold start, and leaves the address bar', async ({ page, baseURL }) => {
  await begin(page);
  await openSignIn(page);
  const { link } = await askForMail(page, newAddress());
  await page.goto(link!);
  await page.getByRole('link', { name: 'Continue in this browser' }).click();
  await openTab(page, 'Settings');
  await expect(page.getByText('Signed in by email')).toBeVisible();
  expect(page.url()).toBe(`${baseURL}/`);
});

test('the locked category opens the Paywall, and with Premium it changes the prompt', async ({ page }) => {
  await begin(page);
  const prompt = await heading(page).innerText();
  await button(page, /Choose a category, locked$/).click();
  await expect(
    page.getByText(/Up to 500 AI questions a day.*2 a session and 20 a day.*need your words to be sent/),
  ).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Monthly $4.99 a month' })).toBeChecked();
  await expect(page.getByText(/renews automatically unless you cancel/)).toBeVisible();
  await expectAccessible(page, 'Paywall');
  await button(page, 'Close').click();

  await buyOnPaywall(page);
  await button(page, /Choose a category$/).click();
  await page.getByRole('radio', { name: 'Nature' }).click();
  await expect(button(page, /^Nature\. Choose/)).toBeVisible();
  await expect(heading(page)).not.toHaveText(prompt);

  await endPremium(page);
  await inTools(page, () => button(page, 'Day on').click());
  await expect(button(page, /Choose a category, locked$/)).toBeVisible();
});

test('a subscriber whose Premium is paused is told so on the Paywall, and can check again', async ({
  page,
  context,
}) => {
  await begin(page);
  await goPremium(page);
  await context.setOffline(true);
  await inTools(page, () => button(page, 'Year on').click());
  await button(page, /Choose a category, locked$/).click();
  await expect(page.getByText('There is no need to buy again.')).toBeVisible();
  await context.setOffline(false);
  await button(page, 'Check now').click();
  await expect(page.getByRole('heading', { name: 'Premium is on' })).toBeVisible();
});

test('offline, Premium holds for seven days and returns with the connection', async ({ page }) => {
  const offline = page.getByRole('switch', { name: 'Offline' });
  await begin(page);
  await goPremium(page);
  await inTools(page, async () => {
    await offline.click();
    await button(page, 'Week on').click();
    await button(page, 'Day back').click();
  });
  await page.reload();
  await expect(button(page, /Choose a category$/)).toBeVisible();

  await inTools(page, () => button(page, 'Day on').click());
  await openTab(page, 'Settings');
  await expect(status(page)).toContainText('Paused');

  await inTools(page, () => offline.click());
  await page.reload();
  await expect(button(page, /Choose a category$/)).toBeVisible();
});
