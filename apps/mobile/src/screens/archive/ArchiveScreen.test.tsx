import { sampleSession } from '@journal/core/testing/sample-journal.ts';
import { testCore } from '@journal/core/testing/test-core.ts';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { showCore } from '../../testing/render-app';

const row = (name: RegExp) => screen.queryByRole('button', { name });

async function archiveOfTwo() {
  const core = await testCore({ premium: true });
  await core.archive.merge([
    sampleSession('2026-11-20', ['A heron at the café.'], { promptText: 'In November?' }),
    sampleSession('2027-01-05', ['The kettle.'], { promptText: 'In January?' }),
  ]);
  await showCore(core);
  await fireEvent.press(screen.getByRole('tab', { name: /Archive/ }));
  await screen.findByText('In January?');
  return core;
}

test('search shows the matching session with its words marked', async () => {
  await archiveOfTwo();
  await fireEvent.changeText(screen.getByLabelText('Search your reflections'), 'CAFE');
  expect(await screen.findByTestId('match')).toHaveTextContent('café');
  expect(row(/In January/)).toBeNull();
});

test('a lapse while looking at an old month comes back to the free window', async () => {
  const core = await archiveOfTwo();
  await fireEvent.press(screen.getByRole('button', { name: 'Earlier month' }));
  await waitFor(() => expect(row(/In January/)).toBeNull());
  await act(() => core.setPremium(false));
  expect(await screen.findByText('In January?')).toBeVisible();
  expect([row(/In November/), row(/^20 November/)]).toEqual([null, null]);
  expect(row(/Older sessions kept — unlock with Premium/)).toBeVisible();
});
