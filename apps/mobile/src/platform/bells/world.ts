import type { BellsWorld } from '@journal/core/bells/bells.ts';

export function bellsWorld(): BellsWorld {
  return {} as BellsWorld;
}
