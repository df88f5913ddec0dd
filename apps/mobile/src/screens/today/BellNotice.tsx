export function BellNotice(): null {
  return null;
}
