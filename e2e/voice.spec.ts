import { expectAccessible } from './access.ts';
import { expect, test } from './fixtures.ts';
import { begin, button, field, reachReflect } from './steps.ts';
import { standInForSpeech } from './voice-stand-ins.ts';

const START = 'Start the microphone';
const OFFER = 'Download your language to dictate';

test('acceptance 9: microphone denied', async ({ page }) => {
  const speech = await standInForSpeech(page, { microphone: 'denied' });
  await begin(page);
  await reachReflect(page);
  await button(page, START).click();
  await expect(page.getByRole('alert')).toContainText('The microphone is not allowed');
  await expect(page.getByRole('alert')).toContainText('site settings');
  await expect(field(page)).toBeFocused();
  await page.keyboard.type('Typed instead');
  await expect(field(page)).toHaveValue('Typed instead');
  expect(await speech.starts()).toEqual([]);
});

for (const model of ['cloud-only', 'unavailable'] as const) {
  test(`a browser whose recognizer is ${model} never starts it, and offers typing`, async ({ page }) => {
    const speech = await standInForSpeech(page, { model });
    await begin(page);
    await reachReflect(page);
    await button(page, START).click();
    await expect(page.getByRole('alert')).toContainText('the microphone stays off');
    await expect(field(page)).toBeFocused();
    expect(await speech.starts()).toEqual([]);
  });
}

test('dictation is live, local and editable, and outlasts a restart and a reload', async ({ page }) => {
  const speech = await standInForSpeech(page);
  await begin(page);
  await reachReflect(page);
  await button(page, START).click();
  await expect(page.getByText('Listening on this device')).toBeVisible();
  const halo = page.getByTestId('voice-halo').first();
  const restingWidth = (await halo.boundingBox())!.width;

  await speech.partial('I miss');
  await expect(field(page)).toHaveValue('I miss');
  let sounds = 0;
  await expect(async () => {
    await speech.partial(`I miss ${(sounds += 1)}`);
    expect((await halo.boundingBox())!.width).toBeGreaterThan(restingWidth);
  }).toPass({ intervals: [100] });
  await speech.final('I miss Shawn.');
  await speech.partial(' Most days');
  await speech.die('no-speech');
  await expect.poll(speech.isOpen).toBe(true);
  await speech.partial('at dusk');
  await expect(field(page)).toHaveValue('I miss Shawn. Most days at dusk');

  await field(page).fill('I miss Siân. Most days at dusk');
  await button(page, START).click();
  await expect.poll(speech.isOpen).toBe(true);
  await speech.partial('and at dawn');
  await button(page, 'Stop the microphone').click();
  expect(await speech.starts()).toEqual([true, true, true]);
  await page.reload();
  await expect(field(page)).toHaveValue('I miss Siân. Most days at dusk and at dawn');
});

test('the last words of a long dictation stay in view', async ({ page }) => {
  const speech = await standInForSpeech(page);
  await begin(page);
  await reachReflect(page);
  await button(page, START).click();
  await expect.poll(speech.isOpen).toBe(true);
  await speech.partial('and the rain went on '.repeat(100));
  await expect.poll(() => field(page).evaluate((area) => area.scrollTop)).toBeGreaterThan(0);
});

test.describe(() => {
  test.use({ reducedMotion: 'reduce' });

  test('the offer, the notice and the open microphone are accessible', async ({ page }) => {
    const speech = await standInForSpeech(page, { model: 'downloadable' });
    await begin(page);
    await expect(button(page, OFFER)).toBeVisible();
    await expectAccessible(page, 'Today with the offer');
    await reachReflect(page);
    await button(page, START).click();
    await expect(button(page, 'Download')).toBeVisible();
    await expectAccessible(page, 'Reflect with a notice');
    await button(page, 'Download').click();
    await button(page, START).click();
    await expect.poll(speech.isOpen).toBe(true);
    await expectAccessible(page, 'Reflect, listening');
  });
});

test('the language is offered ahead of the first reflection', async ({ page }) => {
  const speech = await standInForSpeech(page, { model: 'downloadable' });
  await begin(page);
  await button(page, OFFER).click();
  await expect(page.getByText(/your language/i)).toHaveCount(0);
  await reachReflect(page);
  await button(page, START).click();
  await expect.poll(speech.starts).toEqual([true]);
});

test('an offer put off is made again at the microphone', async ({ page }) => {
  const speech = await standInForSpeech(page, { model: 'downloadable' });
  await begin(page);
  await button(page, 'Not now').click();
  await expect(button(page, OFFER)).toHaveCount(0);
  await reachReflect(page);
  await button(page, START).click();
  await expect(button(page, 'Download')).toBeVisible();
  await expect(field(page)).toBeFocused();
  expect(await speech.starts()).toEqual([]);
});
