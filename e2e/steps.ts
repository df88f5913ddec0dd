import { expect, type Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const field = (page: Page) => page.getByRole('textbox', { name: 'Your reflection' });
export const heading = (page: Page) => page.getByRole('heading', { level: 1 });
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** A first launch, as far as Today. */
export async function begin(page: Page) {
  await page.goto('/');
  await button(page, 'Continue').click();
  await expect(button(page, 'Start')).toBeVisible();
}

/** From Today, through a sitting ended at once. */
export async function reachReflect(page: Page) {
  await button(page, /^(Start|Sit again)$/).click();
  await button(page, 'End early').click();
  await expect(field(page)).toBeVisible();
}

export async function send(page: Page, text: string) {
  await field(page).fill(text);
  await button(page, 'Send').click();
  await expect(field(page)).toHaveValue('');
}

/** Sends a reflection and returns the question that it draws. `first` also gives consent. */
export async function ask(page: Page, text: string, { first = false } = {}) {
  const before = await heading(page).innerText();
  await send(page, text);
  if (first) await button(page, 'Allow AI questions').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(heading(page)).not.toHaveText(before);
  return heading(page).innerText();
}

export async function finish(page: Page) {
  await button(page, 'Finish').click();
  await button(page, 'Done').click();
}

/** Makes the server's stand-in model misbehave: `error`, `empty`, `care`, or `reply:` and its exact words. */
export function steerModel(page: Page, outcome: string) {
  return page.route('**/deepen', (route) =>
    route.continue({
      headers: { ...route.request().headers(), 'x-try-out-model': encodeURIComponent(outcome) },
    }),
  );
}
