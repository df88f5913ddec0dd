export function MicButton(_props: { onUseKeyboard(): void }): null {
  return null;
}
export function MicStatus(): null {
  return null;
}
export function MicNotice(): null {
  return null;
}
