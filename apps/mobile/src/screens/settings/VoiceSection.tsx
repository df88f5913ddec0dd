export function VoiceSection(): null {
  return null;
}
