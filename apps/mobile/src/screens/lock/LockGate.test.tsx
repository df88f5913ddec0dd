import { settle } from '@journal/core/testing/clock.ts';
import { testCore } from '@journal/core/testing/test-core.ts';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';
import { showCore } from '../../testing/render-app';

const WORDS = 'Something I have told nobody';
const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

async function lockedOverADraft() {
  const core = await testCore({ settings: { appLock: true } });
  await core.reachReflect();
  await showCore(core);
  await fireEvent.changeText(screen.getByLabelText('Your reflection'), WORDS);
  core.world.lock.answer = async () => 'refused';
  await act(async () => {
    core.world.foreground.set(false);
    core.world.foreground.set(true);
    await settle();
  });
  return core;
}

test('after Cancel a screen reader finds nothing behind the lock, and the draft is there on unlocking', async () => {
  const core = await lockedOverADraft();
  expect(screen.getByText(/It did not open/)).toBeVisible();
  expect(screen.queryByDisplayValue(WORDS)).toBeNull();
  expect(screen.queryByText(core.today.get().prompt.text)).toBeNull();
  expect(screen.getAllByRole('button')).toHaveLength(2);

  core.world.lock.answer = async () => 'owner';
  await press('Unlock');
  expect(await screen.findByDisplayValue(WORDS)).toBeVisible();
});

test('Back leaves the app and stays locked', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const exit = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
  const core = await lockedOverADraft();
  const [, newest] = listen.mock.calls.at(-1)!;
  expect(newest({} as never)).toBe(true);
  expect(exit).toHaveBeenCalled();
  expect(core.lock.locked.get()).toBe(true);
});

test('support is within reach without unlocking', async () => {
  await lockedOverADraft();
  await press('Need support now?');
  expect(screen.getByRole('heading', { name: 'Someone to talk to' })).toBeOnTheScreen();
});

test('a question that arrives behind the lock is not read out until it opens', async () => {
  const core = await lockedOverADraft();
  const focus = jest.spyOn(AccessibilityInfo, 'sendAccessibilityEvent').mockClear();
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  await act(() => core.reflect(WORDS));
  expect(focus).not.toHaveBeenCalled();
  expect(announce).not.toHaveBeenCalled();

  core.world.lock.answer = async () => 'owner';
  await act(core.lock.unlock);
  expect(focus).toHaveBeenCalled();
});

test('a screen that appears behind the lock does not take Back', async () => {
  const core = await lockedOverADraft();
  const listen = jest.spyOn(BackHandler, 'addEventListener').mockClear();
  await act(core.practice.finish);
  expect(listen).not.toHaveBeenCalled();
});
