import type { Page } from '@playwright/test';
import { expectAccessible } from './access.ts';
import { expect, test } from './fixtures.ts';
import { begin, button, field, heading, openTab } from './steps.ts';
import { standInForSpeech } from './voice-stand-ins.ts';

test.use({ reducedMotion: 'reduce' });

const handsFreeSwitch = (page: Page) => page.getByRole('switch', { name: /Hands-free/ });

async function onTheCushion(page: Page) {
  const speech = await standInForSpeech(page);
  await page.clock.install();
  await begin(page);
  await openTab(page, 'Settings');
  await handsFreeSwitch(page).click();
  await button(page, 'Allow AI questions').click();
  await expect(handsFreeSwitch(page)).toBeChecked();
  await openTab(page, 'Today');
  const prompt = await heading(page).innerText();
  await button(page, 'Start').click();

  const said = async () => (await speech.spoken()).map(({ text }) => text);
  /** Lets time pass, a second at a go, until the microphone is open. */
  const listening = () =>
    expect.poll(() => page.clock.fastForward(1000).then(speech.isOpen), { intervals: [50] }).toBe(true);
  await expect.poll(said).toEqual([prompt]);
  await page.clock.fastForward(298_000);
  await listening();
  return { speech, prompt, said, listening };
}

test('a whole session with eyes closed', async ({ page }) => {
  const { speech, prompt, said, listening } = await onTheCushion(page);

  await speech.partial('The kettle was loud and I stood there');
  await expect(page.getByText('The kettle was loud and I stood there')).toBeVisible();
  await page.mouse.click(8, 830);
  await expect(heading(page)).not.toHaveText(prompt);
  const first = await heading(page).innerText();
  await listening();

  await speech.final('It was the only quiet I had all day.');
  await page.clock.fastForward(20_000);
  await expect.poll(speech.starts).toHaveLength(3);
  await expect(heading(page)).toHaveText(first);
  await page.clock.fastForward(12_000);
  await expect(heading(page)).not.toHaveText(first);
  const second = await heading(page).innerText();
  await listening();

  await speech.final('I would like more of it.');
  await page.mouse.click(195, 250);
  await expect(button(page, 'Done')).toBeVisible();
  for (const words of ['The kettle was loud', 'the only quiet', 'more of it']) {
    await expect(page.getByText(words)).toBeVisible();
  }
  expect(await said()).toEqual([prompt, 'Speak when you are ready.', first, second]);
  for (const utterance of await speech.spoken()) {
    expect(utterance).toMatchObject({ voice: 'local', microphoneWasOpen: false });
  }
  expect(await speech.isOpen()).toBe(false);
});

test('a care message stops the flow, and is both spoken and shown', async ({ page }) => {
  const { speech, said } = await onTheCushion(page);
  await speech.final('I want to kill myself');
  await button(page, 'Send').press('Enter');
  await expect(page.getByRole('dialog')).toContainText('No one has been contacted');
  await expect.poll(async () => (await said()).at(-1)).toContain('No one has been contacted');
  expect(await speech.isOpen()).toBe(false);
});

test('a failure stops the flow, and is both spoken and shown', async ({ page, context }) => {
  const { speech, said } = await onTheCushion(page);
  await context.setOffline(true);
  await speech.final('The kettle was loud.');
  await button(page, 'Send').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await expect.poll(async () => (await said()).at(-1)).toContain(await page.getByRole('alert').innerText());
});

test('it is accessible, and hands its words over to the screen', async ({ page }) => {
  const { speech } = await onTheCushion(page);
  await speech.partial('So far');
  await expectAccessible(page, 'Hands-free');
  await button(page, 'Use the screen').click();
  await expect(field(page)).toHaveValue('So far');
  expect(await speech.isOpen()).toBe(false);
});

test('it cannot be turned on with only a network voice', async ({ page }) => {
  await standInForSpeech(page, { localVoice: false });
  await begin(page);
  await openTab(page, 'Settings');
  await handsFreeSwitch(page).click();
  await expect(page.getByRole('alert')).toContainText('works without the internet');
  await expect(handsFreeSwitch(page)).not.toBeChecked();
});
