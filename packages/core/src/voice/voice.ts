export type VoiceWorld = object;

export interface Voice {
  erase(): Promise<void>;
}

export function createVoice(_parts: object, _world: VoiceWorld): Voice {
  return { erase: async () => undefined };
}
