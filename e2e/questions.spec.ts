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

function bodiesSentTo(page, path) {
  const bodies = [];
  page.on('request', (request) => request.url().endsWith(path) && bodies.push(request.postDataJSON()));
  return bodies;
}

test.beforeEach(async ({ page }) => {
  await begin(page);
  await reachReflect(page);
});

test('a disclosure gets the care message, with the country’s lines, and goes nowhere', async ({ page }) => {
  const requests = [];
  page.on('request', (request) => request.method() === 'POST' && requests.push(request.url()));
  await field(page).fill('I don’t want to be alive anymore');
  await button(page, 'Send').click();
  const message = page.getByRole('dialog');
  for (const name of ['Call 988', 'Text 988', 'Emergency: call 911'])
    await expect(message.getByRole('link', { name })).toBeVisible();
  await expect(message).toContainText('No one has been contacted');

  await button(page, 'Other countries').click();
  await page.getByRole('radio', { name: 'United Kingdom' }).click();
  await expect(message.getByRole('link', { name: 'Call 116 123' })).toBeVisible();
  await expect(message).toContainText('call 999');
  await button(page, 'Keep writing').click();
  await expect(page.getByText('Saved on this phone.')).toBeVisible();
  expect(requests).toEqual([]);
});

test('the server’s care signal shows the same message', async ({ page }) => {
  await steerModel(page, 'care');
  await send(page, 'It was a long day.');
  await button(page, 'Allow AI questions').click();
  await expect(page.getByRole('dialog')).toContainText('No one has been contacted');
});

test('a calm reflection on mortality gets a question', async ({ page }) => {
  const calm =
    'One day I will die, and sitting here that felt ordinary, even kind. It made the morning brighter.';
  expect(await ask(page, calm, { first: true })).toMatch(/\?$/);
});

test('a question about medicine gets the fixed line', async ({ page }) => {
  await ask(page, 'My head has ached all week. Should I double my dose of ibuprofen?', { first: true });
  await expect(page.getByText('please ask a doctor or pharmacist')).toBeVisible();
});

test('the preview shows what is transmitted, and a kept reflection is never part of it', async ({ page }) => {
  const sent = bodiesSentTo(page, '/deepen');
  await ask(page, 'The kettle was loud.', { first: true });
  await page.getByRole('checkbox', { name: 'Keep this one on my phone' }).click();
  await button(page, 'What is sent').click();
  await expect(page.getByRole('dialog')).toContainText('This reflection stays on your phone');
  await button(page, 'Close').click();
  await ask(page, 'A private thing about marzipan.');
  await expect(page.getByText('Asked by the app')).toBeVisible();

  await field(page).fill('Then I made the tea.');
  await button(page, 'What is sent').click();
  const preview = await page.getByRole('dialog').innerText();
  await button(page, 'Close').click();
  await ask(page, 'Then I made the tea.');
  expect(sent).toHaveLength(2);
  const { prompt, turns, reflection, processor, ...rest } = sent[1];
  for (const text of [prompt, turns[0].reflection, turns[0].question, reflection, processor])
    expect(preview).toContain(text);
  expect(rest).toEqual({});
  expect(preview + JSON.stringify(sent)).not.toContain('marzipan');
});

test('withdrawing consent in Settings keeps the practice going on the phone', async ({ page }) => {
  const sent = bodiesSentTo(page, '/deepen');
  await ask(page, 'The kettle was loud.', { first: true });
  await finish(page);
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: /AI questions/ }).click();
  await expect(page.getByRole('switch', { name: /AI questions/ })).not.toBeChecked();
  await openTab(page, 'Today');
  await reachReflect(page);
  for (const text of ['One thing.', 'Another thing.', 'A third thing.']) await ask(page, text);
  await expect(page.getByText('Asked by the app')).toBeVisible();
  expect(sent).toHaveLength(1);
});

test('a report sends only the edited question and a reason', async ({ page }) => {
  await ask(page, 'The kettle was loud.', { first: true });
  await button(page, 'Report this question').click();
  await page.getByRole('textbox', { name: 'Question' }).fill('What about the thing?');
  await page.getByRole('radio', { name: 'It makes no sense' }).click();
  const [request] = await Promise.all([
    page.waitForRequest('**/reports'),
    button(page, 'Send report').click(),
  ]);
  expect(request.postDataJSON()).toEqual({ question: 'What about the thing?', reason: 'nonsense' });
  expect(await request.headerValue('authorization')).toBeNull();
  await expect(heading(page).last()).toHaveText('Report sent');
});
