import { readFile } from 'node:fs/promises';
import type { Session } from '@journal/core/session/session.ts';
import { sampleExport } from '@journal/core/testing/sample-journal.ts';
import { addDays } from '@journal/core/time/days.ts';
import { expect, type Page } from '@playwright/test';
import { button, openTab } from './steps.ts';

export const daysAgo = (days: number) => addDays(new Date().toISOString().slice(0, 10), -days);
export const row = (page: Page, words: string | RegExp) => page.getByRole('button', { name: words });
export const searchField = (page: Page) => page.getByRole('textbox', { name: 'Search your reflections' });

export async function openBackup(page: Page) {
  await openTab(page, 'Settings');
  await row(page, 'Backup and export').click();
}

export async function chooseFile(page: Page, content: Uint8Array | string) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), row(page, 'Import a file').click()]);
  await chooser.setFiles({
    name: 'chosen',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

/** Imports these sessions as a person would, and ends on the Archive. */
export async function importSessions(page: Page, sessions: Session[]) {
  await openBackup(page);
  await chooseFile(page, sampleExport(sessions));
  await expect(page.getByRole('alert')).toContainText('added', { timeout: 60_000 });
  await button(page, 'Back').click();
  await openTab(page, 'Archive');
}

export async function download(page: Page, action: string) {
  const [file] = await Promise.all([page.waitForEvent('download'), row(page, action).click()]);
  return readFile(await file.path());
}

/** The first backup, which shows a phrase and has it typed back. */
export async function firstBackup(page: Page) {
  await button(page, 'Back up now').click();
  await expect(page.getByRole('listitem')).toHaveCount(12);
  const phrase = (await page.getByRole('listitem').allInnerTexts())
    .join(' ')
    .match(/[a-z]+/g)!
    .join(' ');
  await button(page, 'I have written them down').click();
  await page.getByRole('textbox', { name: 'Your twelve words' }).fill(phrase);
  return { phrase, backup: await download(page, 'Confirm and back up') };
}

export async function typePhrase(page: Page, phrase: string) {
  await page.getByRole('textbox', { name: 'Your twelve words' }).fill(phrase);
  await button(page, 'Restore').click();
}
