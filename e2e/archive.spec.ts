import { sampleJournal, sampleSession } from '@journal/core/testing/sample-journal.ts';
import { endPremium, goPremium, inTools } from './account-steps.ts';
import { daysAgo, importSessions, row, searchField } from './archive-steps.ts';
import { expect, test } from './fixtures.ts';
import { begin, button, field, heading, openTab } from './steps.ts';

const RECENT = 'What was three days ago?';
const OLDER = 'What was ten days ago?';
const twoSessions = () => [
  sampleSession(daysAgo(10), ['A heron stood outside the Café.'], {
    promptText: OLDER,
    promptId: 'older',
    category: 'nature',
  }),
  sampleSession(daysAgo(3), ['The kettle was loud.'], {
    promptText: RECENT,
    promptId: 'recent',
    category: 'koan',
  }),
];

async function becomePremium(page) {
  await goPremium(page);
  await openTab(page, 'Archive');
  await expect(searchField(page)).toBeVisible();
}

test.beforeEach(({ page }) => begin(page));

test('acceptance 8: archive window', async ({ page }) => {
  await importSessions(page, twoSessions());
  await expect(row(page, RECENT)).toBeVisible();
  await expect(row(page, OLDER)).toHaveCount(0);
  await expect(searchField(page)).toHaveCount(0);
  await expect(button(page, 'Older sessions kept — unlock with Premium')).toBeVisible();

  await becomePremium(page);
  await expect(row(page, RECENT)).toBeVisible();
  await expect(row(page, OLDER)).toBeVisible();
  await searchField(page).pressSequentially('heron');
  await expect(row(page, RECENT)).toHaveCount(0);
  await expect(row(page, OLDER).getByTestId('match')).toHaveText('heron');
});

test('acceptance 12: delete a session', async ({ page }) => {
  await importSessions(page, twoSessions());
  await becomePremium(page);
  await searchField(page).fill('kettle');
  await row(page, RECENT).click();
  await button(page, 'Delete').click();
  await button(page, 'Cancel').click();
  await expect(heading(page)).toHaveText(RECENT);
  await button(page, 'Delete').click();
  await button(page, 'Delete session').click();
  await expect(page.getByText('Nothing found')).toBeVisible();
  await button(page, 'Clear search').click();
  await expect(row(page, OLDER)).toBeVisible();
  await expect(row(page, RECENT)).toHaveCount(0);
});

test('search narrows by category, and shows an edit at once', async ({ page }) => {
  await importSessions(page, twoSessions());
  await becomePremium(page);
  await searchField(page).fill('"days ago"');
  await expect(row(page, /days ago\?/)).toHaveCount(2);
  await row(page, 'Search in').click();
  await page.getByRole('radio', { name: 'Nature' }).click();
  await expect(row(page, /days ago\?/)).toHaveCount(1);

  await searchField(page).fill('cafe');
  await expect(page.getByTestId('match')).toHaveText('Café');
  await row(page, OLDER).click();
  await button(page, 'Edit reflection 1').click();
  await field(page).fill('A heron stood by the cafeteria.');
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await expect(page.getByTestId('match')).toHaveText('cafeteria');
});

test('the calendar jumps to a day, and the list keeps its place and draws only what is near', async ({
  page,
}) => {
  await importSessions(page, [...sampleJournal({ count: 730, lastDay: '2025-12-31' }), ...twoSessions()]);
  await becomePremium(page);
  await row(page, 'Choose a year').click();
  await page.getByRole('radio', { name: '2024' }).click();
  await button(page, 'Earlier month').click();
  await row(page, /^17 November,/).click();
  await expect(row(page, /^17 Nov ·/)).toBeInViewport();
  await expect(row(page, /^18 Nov ·/)).toHaveCount(0);

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(row(page, /^2 Jan ·/)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await row(page, /^2 Jan ·/).click();
  await button(page, 'Edit reflection 1').click();
  await field(page).fill('Changed while the list was covered.');
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await expect(row(page, /^2 Jan ·/)).toBeInViewport();
  expect(await row(page, / turns?\b/).count()).toBeLessThan(40);
});

test('sitting with a prompt again offers the earlier words afterwards, and leaves the day’s prompt alone', async ({
  page,
}) => {
  const todays = await heading(page).innerText();
  await importSessions(page, twoSessions());
  await row(page, RECENT).click();
  await button(page, 'Sit with this prompt again').click();
  await button(page, 'End early').click();
  await expect(heading(page)).toHaveText(RECENT);
  await field(page).fill('Today it was quiet.');
  await button(page, 'Finish').click();
  await expect(row(page, 'Read what you said then')).toBeVisible();
  await expect(page.getByText('The kettle was loud.')).toHaveCount(0);
  await row(page, 'Read what you said then').click();
  await expect(page.getByText('The kettle was loud.')).toBeInViewport();
  await button(page, 'Done').click();
  await openTab(page, 'Today');
  await expect(heading(page)).toHaveText(todays);
});

test('the list follows what changed while another tab was in front', async ({ page }) => {
  await importSessions(page, twoSessions());
  await expect(row(page, RECENT)).toBeVisible();
  await inTools(page, () => button(page, 'Week on').click());
  await openTab(page, 'Archive');
  await expect(page.getByText('Your journal is kept')).toBeVisible();

  await becomePremium(page);
  await expect(row(page, /days ago\?/)).toHaveCount(2);
  await searchField(page).fill('heron');
  await expect(page.getByTestId('match')).toBeVisible();
  await endPremium(page);
  await openTab(page, 'Archive');
  await expect(page.getByText('Your journal is kept')).toBeVisible();
  await expect(row(page, /days ago\?/)).toHaveCount(0);
});

test('Back in the middle of an edit asks before the changes are lost', async ({ page }) => {
  await importSessions(page, twoSessions());
  await row(page, RECENT).click();
  await button(page, 'Edit reflection 1').click();
  await field(page).fill('The kettle was singing.');
  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(field(page)).toHaveValue('The kettle was singing.');
});

test('a free user deletes an older session from a list of dates', async ({ page }) => {
  await importSessions(page, twoSessions());
  await button(page, 'Delete older sessions').click();
  await expect(heading(page)).toHaveText('Older sessions');
  await expect(page.getByText(OLDER)).toHaveCount(0);
  await row(page, /\d{4}.*Delete$/).click();
  await button(page, 'Delete session').click();
  await expect(page.getByText('There are none.')).toBeVisible();
});
