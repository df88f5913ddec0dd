import { FAILURE_MESSAGES } from '@journal/core/follow-up/messages.ts';
import { settle } from '@journal/core/testing/clock.ts';
import { testCore } from '@journal/core/testing/test-core.ts';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AccessibilityInfo, Linking, Platform, TextInput } from 'react-native';
import { CoreContext } from '../../core-context';
import { showCore } from '../../testing/render-app';
import { MicButton } from './Microphone';

// React Native's stand-in for TextInput lacks this method of the real one.
Object.assign(TextInput.prototype, { setSelection: jest.fn() });

async function press(name: string, role = 'button') {
  await fireEvent.press(screen.getByRole(role, { name }));
  await act(settle);
}

async function atReflect() {
  const core = await testCore();
  await core.reachReflect();
  return { core, recognizer: core.world.voice.recognizer };
}

test('a denied microphone is explained, with a link to settings', async () => {
  const { core, recognizer } = await atReflect();
  recognizer.answer = 'denied';
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await showCore(core);
  await press('Start the microphone');
  expect(screen.getByText(/not allowed for this app. You can type instead/)).toBeOnTheScreen();
  await press('Open settings', 'link');
  expect(openSettings).toHaveBeenCalled();
});

test('nothing is announced while it listens, not even a question that arrives', async () => {
  const { core, recognizer } = await atReflect();
  await showCore(core);
  await press('Start the microphone');
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  const focus = jest.spyOn(AccessibilityInfo, 'sendAccessibilityEvent').mockClear();
  await act(async () => recognizer.say('The rain on the roof'));
  expect(screen.getByDisplayValue('The rain on the roof')).toBeOnTheScreen();

  const reply = Promise.withResolvers<Response>();
  core.world.script.routes['/deepen'] = () => reply.promise;
  await press('Send');
  await press('Start the microphone');
  await act(async () => reply.resolve(Response.json({ question: 'What did the rain bring back?' })));
  expect(await screen.findByText('What did the rain bring back?')).toBeOnTheScreen();
  expect(screen.getByText('Listening on this phone')).toBeOnTheScreen();
  expect([announce.mock.calls.length, focus.mock.calls.length]).toEqual([0, 0]);
});

test('loudness and words move the halo without rendering the button again', async () => {
  const { core, recognizer } = await atReflect();
  const rendered = jest.fn();
  await render(
    <CoreContext value={core}>
      <Profiler id="microphone" onRender={rendered}>
        <MicButton onUseKeyboard={jest.fn()} />
      </Profiler>
    </CoreContext>,
  );
  await press('Start the microphone');
  expect(screen.getAllByTestId('voice-halo')).toHaveLength(2);
  rendered.mockClear();
  for (let level = 0; level <= 1; level += 0.1)
    await act(async () => recognizer.emit({ type: 'level', level }));
  await act(async () => recognizer.say('one two three'));
  expect(rendered).not.toHaveBeenCalled();
});

test('a failed request is told to a screen reader, but only once the microphone has closed', async () => {
  const { core } = await atReflect();
  core.world.script.online = false;
  await core.reflect('The rain on the roof');
  void core.voice.dictation.listen();
  await settle();
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  await showCore(core);
  const notice = () => screen.getByText(FAILURE_MESSAGES.unreachable);
  expect(notice().props['aria-live']).toBeUndefined();
  expect(announce).not.toHaveBeenCalled();

  await press('Stop the microphone');
  expect(notice().props['aria-live']).toBe('polite');
  expect(announce.mock.calls).toEqual(Platform.OS === 'ios' ? [[FAILURE_MESSAGES.unreachable]] : []);
});
