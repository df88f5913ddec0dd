import type { BellsWorld } from '../bells/bells.ts';

export function testBellsWorld(_shared: object): BellsWorld {
  return {};
}
