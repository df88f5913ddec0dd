/** A browser has no store. Premium bought on a phone arrives by signing in. */
export function storeBilling(): null {
  return null;
}
