import type { VoiceWorld } from '../voice/voice.ts';

export function testVoiceWorld(_shared: object): VoiceWorld {
  return {};
}
