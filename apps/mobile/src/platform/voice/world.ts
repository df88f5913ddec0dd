import type { VoiceWorld } from '@journal/core/voice/voice.ts';

export function voiceWorld(): VoiceWorld {
  return {} as VoiceWorld;
}
