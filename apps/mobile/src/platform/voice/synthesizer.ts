import { SPEAKING_RATE, type Synthesizer, type SystemVoice } from '@journal/core/voice/speaker.ts';
import * as Speech from 'expo-speech';

/** iOS lists its joke voices, and its robotic screen-reader ones, among the others. */
const NOVELTY = /^com\.apple\.(speech\.synthesis|eloquence)\./;

function qualityOf({ identifier, quality }: Speech.Voice): SystemVoice['quality'] {
  if (NOVELTY.test(identifier)) return 'novelty';
  return quality === Speech.VoiceQuality.Enhanced ? 'good' : 'plain';
}

/** iOS speaks only on the device. On Android, patches/expo-speech neither lists nor uses a network voice. */
export const synthesizer: Synthesizer = {
  voices: async () =>
    (await Speech.getAvailableVoicesAsync()).map((voice) => ({
      id: voice.identifier,
      language: voice.language,
      onDevice: true,
      quality: qualityOf(voice),
    })),

  speak: (text, voice) =>
    new Promise((resolve, reject) =>
      Speech.speak(text, {
        voice,
        rate: SPEAKING_RATE,
        // Dictation leaves the app's audio session set for recording, in which speech is barely audible.
        useApplicationAudioSession: false,
        onDone: () => resolve(),
        onStopped: () => resolve(),
        onError: reject,
      }),
    ),

  hush: () => void Speech.stop(),
};
