import { createStore } from '@journal/core/store.ts';
import { settle } from '@journal/core/testing/clock.ts';
import { testCore } from '@journal/core/testing/test-core.ts';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { App } from './App';
import { renderApp, showCore } from './testing/render-app';
import * as texts from './ui/Text';

const press = async (name) => {
  await fireEvent.press(await screen.findByRole('button', { name }));
  await act(settle);
};
const type = (text) => fireEvent.changeText(screen.getByLabelText('Your reflection'), text);

async function atReflect(options?) {
  const core = await testCore(options);
  await core.reachReflect();
  return showCore(core);
}

afterEach(() => jest.restoreAllMocks());

test('a whole session can be done by role and label alone', async () => {
  const core = await renderApp({ settings: { disclaimerAccepted: false, consent: { state: 'unasked' } } });
  const { prompt } = core.today.get();
  await press('Continue');
  expect(screen.getByRole('heading', { name: prompt.text })).toBeOnTheScreen();
  await fireEvent.press(screen.getByRole('radio', { name: '3 minutes' }));
  await press('Start');
  await press('Pause');
  await press('Resume');
  await act(() => core.world.clock.advance(180_000));

  await type('The kettle was loud.');
  await press('Send');
  await press('Allow AI questions');
  await act(core.followUps.idle);
  expect(screen.getByRole('heading', { name: 'What stays with you from moment 1?' })).toBeOnTheScreen();
  expect(screen.getByText('Asked by AI')).toBeOnTheScreen();
  expect(screen.getByText('Turns left: 1')).toBeOnTheScreen();

  await press('Finish');
  expect(screen.getByText('Impermanence · 3 min · 6 January 2027')).toBeOnTheScreen();
  expect(screen.getByText('The kettle was loud.')).toBeOnTheScreen();
  await press('Done');
  expect(screen.getByRole('button', { name: 'Sit again' })).toBeOnTheScreen();
});

test('the countdown is read only on request', async () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  const core = await renderApp();
  await press('Start');
  core.world.clock.jump(77_000);
  await act(() => core.world.clock.advance(1000));
  expect(screen.getByText('3:42', { includeHiddenElements: true })).toBeTruthy();
  expect(screen.queryByText('3:42')).toBeNull();
  expect(announce).not.toHaveBeenCalled();
  await press('Time left');
  expect(announce.mock.calls).toEqual([['3 minutes and 42 seconds left']]);
});

test('focus moves to a new question', async () => {
  const core = await atReflect();
  const focus = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mockClear();
  await act(() => core.reflect('The kettle was loud.'));
  expect(focus.mock.calls.map(([target, event]) => [target.props.children, event])).toEqual([
    ['What stays with you from moment 1?', 'focus'],
  ]);
});

test('a keystroke in a long draft renders nothing outside the field', async () => {
  await atReflect();
  await type('word '.repeat(700));
  await act(settle);
  const renders = jest.spyOn(texts, 'Text');
  await type('word '.repeat(701));
  await act(settle);
  expect(renders).not.toHaveBeenCalled();
  // Emptying the field disables Send, which shows that renders are being counted.
  await type('');
  expect(renders).toHaveBeenCalled();
});

test('a render error is caught, and the draft is still there', async () => {
  const core = await atReflect();
  await type('Half a thought');
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { Text } = texts;
  const broken = jest.spyOn(texts, 'Text').mockImplementation((props) => {
    if (props.children === 'Keep this one on my phone') throw new Error('Broken');
    return Text(props);
  });
  await act(async () => core.practice.draft.keepOnPhone(true));
  expect(screen.getByRole('heading', { name: 'This screen could not be shown' })).toBeOnTheScreen();
  broken.mockRestore();
  await press('Try again');
  expect(screen.getByLabelText('Your reflection')).toHaveDisplayValue('Half a thought');
});

test('a full disk is said plainly, and the words stay in the field', async () => {
  const core = await atReflect();
  const [{ page_count }] = await core.world.driver.all('PRAGMA page_count');
  await core.world.driver.exec(`PRAGMA max_page_count = ${page_count}`);
  const text = '川の水が増えていた。'.repeat(390);
  await type(text);
  await press('Send');
  expect(screen.getByText(/This device is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your reflection')).toHaveDisplayValue(text);
});

test('after 40 days away, Today reads as it does on any day', async () => {
  const core = await testCore();
  await core.reachReflect();
  await core.practice.finish();
  core.practice.done();
  await showCore(core);
  const wordsAfter = async (days) => {
    core.world.clock.jump(days * 86_400_000);
    await act(core.today.refresh);
    return screen.getAllByText(/./).length;
  };
  expect(await wordsAfter(40)).toBe(await wordsAfter(1));
  expect(screen.queryByText(/missed|streak|welcome back|days ago/i)).toBeNull();
});

test('a journal from a newer app gets a message', async () => {
  await render(<App launched={createStore({ kind: 'newer' })} />);
  expect(screen.getByRole('heading', { name: 'This journal needs a newer app' })).toBeOnTheScreen();
});
