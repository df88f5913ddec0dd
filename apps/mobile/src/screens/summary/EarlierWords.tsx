export function EarlierWords(_props: { session: import('@journal/core/session/session.ts').Session }): null {
  return null;
}
