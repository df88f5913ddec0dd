import { expect, test } from './fixtures.ts';
import { ask, begin, reachReflect, send } from './steps.ts';

test.use({ serverSettings: { QUOTA_FREE: '1' } });

test('a reached quota is explained in plain words', async ({ page }) => {
  await begin(page);
  await reachReflect(page);
  await ask(page, 'The kettle took a long time this morning.', { first: true });
  await send(page, 'I watched the steam against the window.');
  await expect(page.getByText(/all of today’s AI questions\. Your words are saved/).first()).toBeVisible();
});
