export function BellSection(): null {
  return null;
}
