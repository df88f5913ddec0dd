import { InboxReply } from '@journal/core/api/try-out.ts';
import { expect, type Page } from '@playwright/test';
import * as v from 'valibot';
import { button, openTab } from './steps.ts';

export const premiumSwitch = (page: Page) => page.getByRole('switch', { name: /^Premium/ });

/** From any tab: opens the Try-out tools, does something there, and goes to Today. */
export async function inTools(page: Page, use: () => Promise<unknown>) {
  await openTab(page, 'Settings');
  await button(page, 'Try-out tools').click();
  await use();
  await button(page, 'Back').click();
  await openTab(page, 'Today');
}

/** Buys a test subscription, through the server's real verifier. */
export const goPremium = (page: Page) =>
  inTools(page, async () => {
    await premiumSwitch(page).click();
    await expect(premiumSwitch(page)).toBeChecked();
  });

export const endPremium = (page: Page) =>
  inTools(page, async () => {
    await premiumSwitch(page).click();
    await expect(premiumSwitch(page)).not.toBeChecked();
  });

/** One session a day, ending yesterday. */
export const loadSample = (page: Page, span: 'a sample month' | 'ten sample years') =>
  inTools(page, async () => {
    await button(page, new RegExp(`^Load ${span}`)).click();
    await expect(page.getByText(/^Added [\d,]+ sessions/)).toBeVisible({ timeout: 60_000 });
  });

/** On the sign-in screen: asks for a mail, and returns it from the local inbox. */
export async function askForMail(page: Page, address: string) {
  await page.getByRole('textbox', { name: 'Email address' }).fill(address);
  await button(page, 'Email me a link').click();
  await expect(page.getByRole('textbox', { name: 'Code' })).toBeVisible();
  const inbox = await page.request.get('/try-out/inbox', { params: { to: address } });
  return v.parse(InboxReply, await inbox.json()).messages[0]!;
}

export async function signInByCode(page: Page, address: string) {
  const { code } = await askForMail(page, address);
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await button(page, 'Sign in').click();
}
