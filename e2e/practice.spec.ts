import { expect, test } from './fixtures.ts';
import {
  ask,
  begin,
  button,
  field,
  finish,
  heading,
  openTab,
  reachReflect,
  send,
  steerModel,
} from './steps.ts';

const KETTLE = 'The kettle was loud and I stood there until it finished.';

test('acceptance 1: fresh install', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('not a substitute for medical or therapeutic care')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(page.getByText('Impermanence')).toBeVisible();
  await expect(heading(page)).toHaveText(/[?.]$/);
  await expect(page.getByRole('radio', { name: '5 minutes', exact: true })).toBeChecked();
  await openTab(page, 'Archive');
  await expect(page.getByText(/Nothing here yet/)).toBeVisible();
});

test('acceptance 2: category rotation', async ({ page }) => {
  await page.clock.install({ time: '2027-03-01T09:00:00Z' });
  await begin(page);
  const first = await heading(page).innerText();
  await page.clock.setSystemTime('2027-03-02T09:00:00Z');
  await page.reload();
  await expect(page.getByText('Gratitude')).toBeVisible();
  const second = await heading(page).innerText();
  expect(second).not.toBe(first);
  await page.reload();
  await expect(heading(page)).toHaveText(second);
});

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  test(
    reducedMotion === 'reduce'
      ? 'with Reduce Motion a minute is still, and still a minute'
      : 'acceptance 3: timer',
    async ({ page }) => {
      await page.emulateMedia({ reducedMotion });
      await page.clock.install({ time: '2027-03-01T09:00:00Z' });
      await begin(page);
      await page.getByRole('radio', { name: 'Custom length' }).click();
      await page.getByRole('textbox', { name: /Minutes/ }).fill('61');
      await button(page, 'Set length').click();
      await expect(page.getByText('Choose a whole number from 1 to 60.')).toBeVisible();
      await page.getByRole('textbox', { name: /Minutes/ }).fill('1');
      await button(page, 'Set length').click();
      await page.clock.pauseAt('2027-03-01T10:00:00Z');
      await button(page, 'Start').click();
      await expect(page.getByText('1:00')).toBeVisible();

      if (reducedMotion === 'reduce') {
        expect(await page.evaluate(() => document.getAnimations().length)).toBe(0);
      } else {
        const width = () =>
          page
            .getByTestId('ripple')
            .first()
            .evaluate((ring) => ring.getBoundingClientRect().width);
        const before = await width();
        await expect.poll(width).toBeGreaterThan(before + 5);
      }
      await page.clock.fastForward(59_000);
      await expect(page.getByText('0:01')).toBeVisible();
      await page.clock.fastForward(1000);
      await button(page, 'Finish').click();
      await expect(page.getByText('Impermanence · 1 min · 1 March 2027')).toBeVisible();
    },
  );
}

test('acceptance 4: end early', async ({ page }) => {
  await page.clock.install({ time: '2027-03-01T09:00:00Z' });
  await begin(page);
  await page.clock.pauseAt('2027-03-01T10:00:00Z');
  await button(page, 'Start').click();
  await expect(page.getByText('5:00')).toBeVisible();
  await page.clock.fastForward(20_000);
  await button(page, 'End early').click();
  await button(page, 'Finish').click();
  await expect(page.getByText('Impermanence · 20 s · 1 March 2027')).toBeVisible();
  await button(page, 'Done').click();
  await expect(button(page, 'Sit again')).toBeVisible();
});

test('acceptance 5: free turn limit', async ({ page }) => {
  await begin(page);
  await reachReflect(page);
  await expect(page.getByText('Turns left: 2')).toBeVisible();
  const first = await ask(page, KETTLE, { first: true });
  const second = await ask(page, 'I think I wanted a reason to stand still.');
  await expect(page.getByText('Turns left: 0')).toBeVisible();
  await send(page, 'And then I made the tea.');
  await expect(button(page, /Premium keeps the questions coming/)).toBeVisible();
  await expect(heading(page)).toHaveText(second);
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await button(page, 'Finish').click();
  for (const text of [KETTLE, first, second, 'And then I made the tea.'])
    await expect(page.getByText(text)).toBeVisible();
  await expect(page.getByText('Not from AI')).toHaveCount(2);
});

test('acceptance 7: question format', async ({ page }) => {
  await steerModel(page, 'reply:You should relax more.');
  await begin(page);
  await reachReflect(page);
  expect(await ask(page, KETTLE, { first: true })).toMatch(/\?$/);
  await expect(page.getByText('Asked by the app')).toBeVisible();
  await expect(page.getByText('You should relax more')).toHaveCount(0);
  await expect(page.getByText('Turns left: 2')).toBeVisible();
});

test('acceptance 10: offline send', async ({ page, context }) => {
  await begin(page);
  await reachReflect(page);
  await context.setOffline(true);
  await send(page, KETTLE);
  await expect(page.getByText(/could not be reached. Your words are saved/)).toBeVisible();
  await context.setOffline(false);
  await button(page, 'Retry').click();
  await button(page, 'Allow AI questions').click();
  await expect(page.getByText('Turns left: 1')).toBeVisible();
  await expect(heading(page)).toHaveText(/\?$/);
  await expect(button(page, 'Retry')).toHaveCount(0);
});

test('a reload keeps the question and the draft, and the session ends up in the archive', async ({
  page,
}) => {
  await begin(page);
  const prompt = await heading(page).innerText();
  await reachReflect(page);
  const question = await ask(page, KETTLE, { first: true });
  await field(page).fill('<b>Half</b> a thought');
  await button(page, 'Sit with this').click();
  await expect(heading(page)).toHaveText(question);
  await button(page, 'End early').click();
  await page.reload();
  await expect(heading(page)).toHaveText(question);
  await expect(field(page)).toHaveValue('<b>Half</b> a thought');
  await finish(page);
  await openTab(page, 'Archive');
  await page.getByRole('button', { name: prompt }).click();
  await expect(page.getByText('<b>Half</b> a thought')).toBeVisible();
});

test('a sitting cut short by a reload can be reflected on', async ({ page }) => {
  await begin(page);
  await button(page, 'Start').click();
  await button(page, 'Pause').click();
  await page.reload();
  await button(page, 'Reflect on it').click();
  await expect(field(page)).toBeVisible();
});

test('Back pauses a sitting, and asks before leaving words', async ({ page }) => {
  await begin(page);
  await button(page, 'Start').click();
  await expect(button(page, 'Pause')).toBeVisible();
  await page.evaluate(() => history.back());
  await expect(button(page, 'Resume')).toBeVisible();
  await button(page, 'End early').click();
  await field(page).fill(KETTLE);
  await page.evaluate(() => history.back());
  await button(page, 'Stay').click();
  await expect(field(page)).toHaveValue(KETTLE);
});

test('a second tab waits for the first, then takes over', async ({ page, context }) => {
  await begin(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(heading(second)).toHaveText('Your journal is open in another tab');
  await page.close();
  await expect(button(second, 'Start')).toBeVisible();
});

test('over 4,000 characters Send says by how much, and nothing is cut', async ({ page }) => {
  await begin(page);
  await reachReflect(page);
  await field(page).fill('a'.repeat(4012));
  await button(page, 'Send').click();
  await expect(page.getByText('This is 12 characters too long to send.')).toBeVisible();
  await expect(field(page)).toHaveValue('a'.repeat(4012));
});
