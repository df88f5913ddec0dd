export function RescueAction(_props: { world: import('@journal/core/core.ts').World }): null {
  return null;
}
