import { sampleSession } from '@journal/core/testing/sample-journal.ts';
import { testCore } from '@journal/core/testing/test-core.ts';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { showCore } from '../../testing/render-app';

const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));
const type = (text: string) => fireEvent.changeText(screen.getByLabelText('Your reflection'), text);

async function editing() {
  const core = await testCore();
  const session = sampleSession('2027-01-05', ['I lied to Marguerite.'], { promptText: 'What is unsaid?' });
  Object.assign(session.turns[0]!, { aiQuestion: 'What would Marguerite say?', askedBy: 'ai' });
  await core.archive.merge([session]);
  await showCore(core);
  await fireEvent.press(screen.getByRole('tab', { name: /Archive/ }));
  await press(/What is unsaid/);
  await press('Edit reflection 1');
  return core;
}

test('editing a reflection offers to remove the question that quoted it', async () => {
  await editing();
  await type('I lied to a friend.');
  await fireEvent.press(screen.getByRole('switch', { name: /Remove the question that quoted it/ }));
  await press('Save');
  expect(await screen.findByText('I lied to a friend.')).toBeVisible();
  await waitFor(() => expect(screen.queryByText(/Marguerite/)).toBeNull());
});

test('typed changes survive Cancel, an empty text and a full disk', async () => {
  const core = await editing();
  await type(' ');
  await press('Save');
  expect(await screen.findByText(/needs at least a word/)).toBeVisible();

  const long = 'A great many words. '.repeat(2000);
  await type(long);
  await press('Cancel');
  await press('Keep editing');
  await core.world.driver.exec('PRAGMA max_page_count = 1');
  await press('Save');
  expect(await screen.findByText(/could not be saved/)).toBeVisible();
  expect(screen.getByLabelText('Your reflection')).toHaveDisplayValue(long);
});
