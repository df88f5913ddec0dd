export function OlderSessionsScreen(): null {
  return null;
}
