import type { Page } from '@playwright/test';
import { expectAccessible } from './access.ts';
import { expect, test as base } from './fixtures.ts';
import { begin, button, field, heading, openTab, reachReflect } from './steps.ts';
import { setTabHidden } from './visibility.ts';

const WORDS = 'Something I have told nobody';
const LOCKED = 'Your journal is locked';

interface Device {
  recognisesOwner(yes: boolean): Promise<unknown>;
  deletePasskeys(): Promise<unknown>;
}

// A passkey needs a host name. Chromium's virtual authenticator plays the device's own lock.
const test = base.extend<{ device: Device }>({
  server: [
    ({ server }, use) => use({ ...server, url: server.url.replace('127.0.0.1', 'localhost') }),
    { scope: 'worker' },
  ],
  device: async ({ page }, use) => {
    const chromium = await page.context().newCDPSession(page);
    await chromium.send('WebAuthn.enable');
    const id = await chromium.send('WebAuthn.addVirtualAuthenticator', {
      options: { protocol: 'ctap2', transport: 'internal', hasUserVerification: true, isUserVerified: true },
    });
    await use({
      recognisesOwner: (yes) => chromium.send('WebAuthn.setResponseOverrideBits', { ...id, isBadUV: !yes }),
      deletePasskeys: () => chromium.send('WebAuthn.clearCredentials', id),
    });
  },
});

test.use({ reducedMotion: 'reduce' });

const lockSwitch = (page: Page) => page.getByRole('switch', { name: 'App lock' });

async function turnOn(page: Page) {
  await begin(page);
  await openTab(page, 'Settings');
  await lockSwitch(page).click();
  await expect(lockSwitch(page)).toBeChecked();
  await openTab(page, 'Today');
}

async function leaveAndReturn(page: Page) {
  await setTabHidden(page, true);
  await expect(heading(page)).toHaveText(LOCKED);
  await setTabHidden(page, false);
}

test('a failed unlock shows nothing and loses nothing', async ({ page, device }) => {
  await turnOn(page);
  await reachReflect(page);
  const prompt = await heading(page).innerText();
  await field(page).fill(WORDS);
  await leaveAndReturn(page);

  await device.recognisesOwner(false);
  await button(page, 'Unlock').click();
  await expect(page.getByText(/It did not open/)).toBeVisible();
  await page.keyboard.press('Escape');
  await page.evaluate(() => history.back());
  await page.evaluate(() => (location.hash = 'sign-in=abc'));
  const readable = await page.locator('body').ariaSnapshot();
  expect(readable).toContain(LOCKED);
  for (const secret of [WORDS, prompt]) expect(readable).not.toContain(secret);
  expect(await page.locator('body').innerText()).not.toContain(prompt);
  await expectAccessible(page, 'Lock screen');

  await device.recognisesOwner(true);
  await button(page, 'Unlock').click();
  await expect(field(page)).toHaveValue(WORDS);
});

test('a reload is locked, with support in reach, and a deleted passkey can be replaced', async ({
  page,
  device,
}) => {
  await turnOn(page);
  await page.reload();
  await expect(heading(page)).toHaveText(LOCKED);
  await button(page, 'Need support now?').click();
  await button(page, 'Close').click();

  await device.deletePasskeys();
  await button(page, 'Unlock').click();
  await button(page, 'Make a new passkey').click();
  await expect(button(page, 'Start')).toBeVisible();
});

test('an open sheet is covered too, and only the owner can turn the lock off', async ({ page, device }) => {
  await turnOn(page);
  await page.getByRole('radio', { name: 'Custom length' }).click();
  await leaveAndReturn(page);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await button(page, 'Unlock').click();
  await button(page, 'Cancel').click();

  await openTab(page, 'Settings');
  await device.recognisesOwner(false);
  await lockSwitch(page).click();
  await expect(page.getByText('the lock is still on')).toBeVisible();
  await expectAccessible(page, 'Settings, with the lock refused');
  await device.recognisesOwner(true);
  await lockSwitch(page).click();
  await expect(lockSwitch(page)).not.toBeChecked();
  await page.reload();
  await expect(button(page, 'Start')).toBeVisible();
});

base('where no passkey can be made, Settings says so and the lock stays off', async ({ page }) => {
  await begin(page);
  await openTab(page, 'Settings');
  await expect(page.getByText(/cannot make here/)).toBeVisible();
  await lockSwitch(page).click();
  await expect(page.getByText('the lock is still off')).toBeVisible();
});
