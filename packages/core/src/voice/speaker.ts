import type { Clock } from '../time/clock.ts';
import { baseLanguage, sameTag } from './languages.ts';

/** A little slower than the voice's own pace. */
export const SPEAKING_RATE = 0.9;
/** Far slower than any voice, so that only an engine that has hung runs out of time. */
const MS_PER_CHARACTER = 200;
const WARM_UP_MS = 10_000;

export interface SystemVoice {
  id: string;
  language: string;
  onDevice: boolean;
  quality: 'novelty' | 'plain' | 'good';
}

export interface Synthesizer {
  voices(): Promise<SystemVoice[]>;
  /** Resolves when the speech ends or is hushed. Rejects rather than use any other voice. */
  speak(text: string, voiceId: string): Promise<void>;
  hush(): void;
}

export interface Speaker {
  hasVoice(): Promise<boolean>;
  /** False when it could not be said with a voice on the device. */
  say(text: string): Promise<boolean>;
  hush(): void;
}

/** A question can quote the journal, so a network voice is never a fallback. The app's words are English. */
export function chooseVoice(voices: SystemVoice[], deviceTag: string): SystemVoice | undefined {
  const rank = (voice: SystemVoice): number =>
    (voice.quality === 'novelty' ? 0 : 4) +
    (sameTag(voice.language, deviceTag) ? 2 : 0) +
    (voice.quality === 'good' ? 1 : 0);
  return voices
    .filter((voice) => voice.onDevice && baseLanguage(voice.language) === 'en')
    .sort((one, other) => rank(other) - rank(one))[0];
}

export function createSpeaker(synthesizer: Synthesizer, clock: Clock, deviceLanguage: () => string): Speaker {
  let hushes = 0;
  let speaking = false;

  const findVoice = async (): Promise<SystemVoice | undefined> =>
    chooseVoice(await synthesizer.voices().catch(() => []), deviceLanguage());

  function hush(): void {
    hushes += 1;
    if (speaking) synthesizer.hush();
    speaking = false;
  }

  return {
    hush,
    hasVoice: async () => (await findVoice()) !== undefined,
    async say(text) {
      const turn = hushes;
      const voice = await findVoice();
      if (!voice || turn !== hushes) return false;
      speaking = true;
      return new Promise((resolve) => {
        const cancel = clock.after(WARM_UP_MS + text.length * MS_PER_CHARACTER, () => settle(false));
        function settle(said: boolean): void {
          cancel();
          if (turn === hushes && !said) hush();
          if (turn === hushes) speaking = false;
          resolve(said);
        }
        synthesizer.speak(text, voice.id).then(
          () => settle(true),
          () => settle(false),
        );
      });
    },
  };
}
