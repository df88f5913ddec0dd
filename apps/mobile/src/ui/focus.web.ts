import type { TextInstance } from 'react-native';

export function moveFocusTo(text: TextInstance): void {
  // Someone who is already typing their answer keeps their place.
  const active = document.activeElement;
  if (active instanceof HTMLTextAreaElement && active.value !== '') return;
  const element = text as unknown as HTMLElement;
  element.tabIndex = -1;
  // A moment later, so that a sheet can first note which control to give focus back to.
  queueMicrotask(() => element.focus({ preventScroll: true }));
}

export function spaceBarPresses(press: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      press();
    },
  };
}
