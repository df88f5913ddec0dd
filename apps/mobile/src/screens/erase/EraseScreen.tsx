export function EraseScreen(): null {
  return null;
}
