import { render, screen } from '@testing-library/react-native';
import { Keyboard, Platform } from 'react-native';
import { Sheet } from './Sheet';

const sheet = (title: string) => (
  <Sheet title={title} onClose={jest.fn()}>
    {null}
  </Sheet>
);

test('a sheet opens over another, on iOS without a Modal, of which it shows only the first', async () => {
  await render(
    <>
      {sheet('What is sent')}
      {sheet('You deserve support')}
    </>,
  );
  expect(screen.getByRole('heading', { name: 'You deserve support' })).toBeOnTheScreen();
  const modals = screen.container.queryAll(({ type }) => type === 'Modal');
  expect(modals).toHaveLength(Platform.OS === 'ios' ? 0 : 2);
});

test('keys stop reaching the field behind a sheet', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await render(sheet('What is sent'));
  expect(dismiss).toHaveBeenCalled();
});
