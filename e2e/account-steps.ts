import { expect, type Page } from '@playwright/test';
import { row } from './archive-steps.ts';
import { button, openTab } from './steps.ts';

/** From any tab: buys Premium on the Paywall, and ends on Settings. */
export async function goPremium(page: Page) {
  await openTab(page, 'Settings');
  await row(page, /^Premium/).click();
  await button(page, 'Buy').click();
  await button(page, 'Continue').click();
}

/** From any tab: opens the Try-out tools, does something there, and ends on Settings. */
export async function withTools(page: Page, use: () => Promise<unknown>) {
  await openTab(page, 'Settings');
  await row(page, 'Try-out tools').click();
  await use();
  await button(page, 'Back').click();
}

/** On the sign-in screen: asks for a mail, and returns it. */
export async function requestMail(page: Page, address: string) {
  await page.getByRole('textbox', { name: 'Email address' }).fill(address);
  await button(page, 'Email me a link').click();
  await expect(page.getByText('Look in your email')).toBeVisible();
  const inbox = await page.request.get('/try-out/inbox', { params: { to: address } });
  return (await inbox.json()).messages[0];
}

export async function signInWithCode(page: Page, address: string) {
  const { code } = await requestMail(page, address);
  await page.getByRole('textbox', { name: '8-digit code' }).fill(code);
  await button(page, 'Sign in').click();
  await expect(page.getByText('You are signed in')).toBeVisible();
}
