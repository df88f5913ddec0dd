import { SPEAKING_RATE, type Synthesizer } from '@journal/core/voice/speaker.ts';

/** A browser lists its voices a moment after it is first asked, and says nothing if it has none. */
const VOICES_WITHIN_MS = 1500;

export const synthesizer: Synthesizer = {
  async voices() {
    if (speechSynthesis.getVoices().length === 0) {
      await new Promise((resolve) => {
        speechSynthesis.addEventListener('voiceschanged', resolve, { once: true });
        setTimeout(resolve, VOICES_WITHIN_MS);
      });
    }
    return speechSynthesis.getVoices().map((voice) => ({
      id: voice.voiceURI,
      language: voice.lang,
      onDevice: voice.localService,
      quality: voice.default ? 'good' : 'plain',
    }));
  },

  speak: (text, voiceId) =>
    new Promise((resolve, reject) => {
      const voice = speechSynthesis.getVoices().find((one) => one.voiceURI === voiceId && one.localService);
      if (!voice) return reject(new Error('The voice has gone.'));
      const utterance = new SpeechSynthesisUtterance(text);
      Object.assign(utterance, { voice, lang: voice.lang, rate: SPEAKING_RATE });
      utterance.onend = () => resolve();
      utterance.onerror = ({ error }) =>
        error === 'canceled' || error === 'interrupted' ? resolve() : reject(new Error(error));
      speechSynthesis.speak(utterance);
    }),

  hush: () => speechSynthesis.cancel(),
};
