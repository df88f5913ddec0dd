export function SpeechNotice(): null {
  return null;
}
