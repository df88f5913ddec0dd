/** Keeps Apple's native module out of the web build, where it is never offered. */
export function AppleButton(): null {
  return null;
}
