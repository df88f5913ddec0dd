import { testCore } from '@journal/core/testing/test-core.ts';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderApp, showCore } from '../../testing/render-app';

test('Today names each missing permission before the sitting, and Start still works', async () => {
  const core = await testCore();
  Object.assign(core.world.bells, { permission: 'unasked', answer: 'inexact' });
  await core.world.clock.advance(0);
  await showCore(core);
  expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  await fireEvent.press(screen.getByRole('button', { name: 'Allow notifications' }));
  expect(await screen.findByText(/may come minutes late/)).toBeVisible();
  core.world.bells.answer = 'granted';
  await fireEvent.press(screen.getByRole('button', { name: 'Allow alarms' }));
  await waitFor(() => expect(screen.queryByText(/phone locked/)).toBeNull());
});

test('the reminder is set with the system’s time picker', async () => {
  const core = await renderApp();
  const evening = new Date(2001, 0, 15, 21, 5);
  await fireEvent.press(screen.getByRole('tab', { name: /Settings/ }));
  await fireEvent.press(screen.getByRole('switch', { name: /Daily reminder/ }));
  if (Platform.OS === 'ios') {
    await fireEvent(await screen.findByLabelText('Remind me at'), 'valueChange', {}, evening);
  } else {
    const open = jest.mocked(DateTimePickerAndroid.open);
    await fireEvent.press(await screen.findByRole('button', { name: /Remind me at/ }));
    await act(async () => open.mock.calls[0]![0].onValueChange!({} as never, evening));
  }
  await waitFor(() => {
    const first = new Date(core.world.bells.pending()[0]!.at);
    expect([first.getHours(), first.getMinutes()]).toEqual([21, 5]);
  });
});
