export type BellsWorld = object;

export type BellKind = 'opening' | 'interval' | 'closing' | 'cue';

export interface Bells {
  /** Resolves when the strike has faded enough to open the microphone. */
  ring(kind: BellKind): Promise<void>;
  /** Resolves once no bell is sounding. */
  quiet(): Promise<void>;
  /** Cancels every scheduled notification. */
  erase(): Promise<void>;
}

export function createBells(_parts: object, _world: BellsWorld): Bells {
  return { ring: async () => undefined, quiet: async () => undefined, erase: async () => undefined };
}
