export type BellsWorld = object;

export interface Bells {
  erase(): Promise<void>;
}

export function createBells(_parts: object, _world: BellsWorld): Bells {
  return { erase: async () => undefined };
}
