import type { Page } from '@playwright/test';
import { expect, test } from './fixtures.ts';
import { begin, button, field, openTab } from './steps.ts';
import { setTabHidden } from './visibility.ts';

const MINUTE = 60_000;
const BELLS_BY_SECONDS: Record<number, string> = { 8: 'opening', 5: 'interval', 10: 'closing' };

/** Each sound that the page really decodes and starts, known by its length. */
async function listen(page: Page) {
  const rung: string[] = [];
  await page.exposeFunction('heard', (seconds: number) => rung.push(BELLS_BY_SECONDS[Math.round(seconds)]!));
  await page.addInitScript(`{
    const { start } = AudioBufferSourceNode.prototype;
    AudioBufferSourceNode.prototype.start = function () {
      heard(this.buffer.duration);
      start.call(this);
    };
  }`);
  await page.clock.install({ time: '2027-03-01T09:00:00Z' });
  await begin(page);
  return () => rung;
}

async function start(page: Page) {
  await openTab(page, 'Today');
  await page.clock.pauseAt('2027-03-01T10:00:00Z');
  await button(page, 'Start').click();
  await expect(button(page, 'Pause')).toBeVisible();
}

async function choose(page: Page, role: 'switch' | 'radio', name: string, checked = true) {
  const control = page.getByRole(role, { name });
  await control.click();
  await expect(control).toBeChecked({ checked });
}

test('settling, an opening bell, an interval bell, and a last bell that reaches Reflect', async ({
  page,
}) => {
  const rung = await listen(page);
  await openTab(page, 'Settings');
  await choose(page, 'switch', 'Opening bell');
  await choose(page, 'radio', '10 seconds');
  await choose(page, 'radio', 'Every 3 min');
  await start(page);
  await expect(page.getByText('Settling', { exact: true })).toBeVisible();
  expect(rung()).toEqual([]);
  await page.clock.fastForward(10_000);
  await expect.poll(rung).toEqual(['opening']);
  await page.clock.fastForward(3 * MINUTE);
  await expect.poll(rung).toEqual(['opening', 'interval']);
  await page.clock.fastForward(2 * MINUTE);
  await expect(field(page)).toBeVisible();
  await expect.poll(rung).toEqual(['opening', 'interval', 'closing']);
  await button(page, 'Finish').click();
  await expect(page.getByText(/· 5 min ·/)).toBeVisible();
});

test('a hidden tab rings on time, and not again on return', async ({ page }) => {
  const rung = await listen(page);
  await start(page);
  await setTabHidden(page, true);
  await page.clock.fastForward(5 * MINUTE);
  await expect.poll(rung).toEqual(['closing']);
  await setTabHidden(page, false);
  await page.clock.fastForward(MINUTE);
  await button(page, 'Finish').click();
  await expect(button(page, 'Done')).toBeVisible();
  expect(rung()).toEqual(['closing']);
});

test('the bell can be heard from Settings, and with Chime off a sitting ends in silence', async ({
  page,
}) => {
  const rung = await listen(page);
  await openTab(page, 'Settings');
  await button(page, 'Hear the bell').click();
  await expect.poll(rung).toEqual(['closing']);
  await choose(page, 'switch', 'Chime', false);
  await start(page);
  await button(page, 'End early').click();
  await button(page, 'Finish').click();
  await expect(button(page, 'Done')).toBeVisible();
  expect(rung()).toEqual(['closing']);
});

test('a hidden clock shows the time only when asked', async ({ page }) => {
  await listen(page);
  await openTab(page, 'Settings');
  await choose(page, 'switch', 'Hide the clock');
  await start(page);
  await expect(page.getByText('5:00')).toBeHidden();
  await button(page, 'Time left').click();
  await expect(page.getByText('5:00')).toBeVisible();
});

test('the screen is held awake for the sitting, and again after a look at another tab', async ({ page }) => {
  await page.addInitScript(`
    window.held = 0;
    navigator.wakeLock.request = async () => (held++, { release: () => held-- });
  `);
  const held = () => page.evaluate('held');
  await listen(page);
  await start(page);
  await expect.poll(held).toBe(1);
  await setTabHidden(page, true);
  await expect.poll(held).toBe(0);
  await setTabHidden(page, false);
  await expect.poll(held).toBe(1);
  await button(page, 'Pause').click();
  await expect.poll(held).toBe(0);
});
