export function HandsFree(): null {
  return null;
}
