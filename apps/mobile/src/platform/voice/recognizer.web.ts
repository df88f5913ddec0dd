import type { MicrophoneAccess, Recognizer } from '@journal/core/voice/recognizer.ts';

// TypeScript's DOM types have the events, but not the recognizer or its on-device additions.
interface BrowserRecognition {
  lang: string;
  processLocally: boolean;
  continuous: boolean;
  interimResults: boolean;
  onstart: (() => void) | null;
  onresult: ((event: SpeechRecognitionEvent) => void) | null;
  onerror: ((event: SpeechRecognitionErrorEvent) => void) | null;
  onend: (() => void) | null;
  start(): void;
  stop(): void;
  abort(): void;
}

interface LocalOptions {
  langs: string[];
  processLocally: true;
}

declare const SpeechRecognition: {
  new (): BrowserRecognition;
  prototype: BrowserRecognition;
  available(options: LocalOptions): Promise<'available' | 'downloadable' | 'downloading' | 'unavailable'>;
  install(options: LocalOptions): Promise<boolean>;
};

const locally = (language: string): LocalOptions => ({ langs: [language], processLocally: true });

const ACCESS: Record<PermissionState, MicrophoneAccess> = {
  granted: 'granted',
  denied: 'denied',
  prompt: 'unasked',
};

/** expo-speech-recognition's web module ignores the on-device option, so it is never used. */
export const recognizer: Recognizer = {
  async models(wanted) {
    if (typeof SpeechRecognition === 'undefined' || !('processLocally' in SpeechRecognition.prototype))
      return null;
    const statuses = await Promise.all(
      wanted.map((language) => SpeechRecognition.available(locally(language))),
    );
    return {
      installed: wanted.filter((_, at) => statuses[at] === 'available'),
      downloadable: wanted.filter(
        (_, at) => statuses[at] === 'downloadable' || statuses[at] === 'downloading',
      ),
    };
  },

  async download(language) {
    if (!(await SpeechRecognition.install(locally(language))))
      throw new Error('The browser declined the download.');
  },

  access: async () => ACCESS[(await navigator.permissions.query({ name: 'microphone' })).state],

  async requestAccess() {
    if ((await recognizer.access()) === 'denied') return 'denied';
    try {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      stream.getTracks().forEach((track) => track.stop());
      return 'granted';
    } catch (error) {
      return error instanceof DOMException && error.name === 'NotAllowedError' ? 'denied' : 'no-microphone';
    }
  },

  listen(lang, onEvent) {
    const recognition = new SpeechRecognition();
    Object.assign(recognition, { lang, processLocally: true, continuous: true, interimResults: true });
    let finals = 0;
    recognition.onstart = () => onEvent({ type: 'started' });
    recognition.onerror = ({ error }) => onEvent({ type: 'failed', code: error });
    recognition.onend = () => onEvent({ type: 'ended' });
    // Each event lists every final so far, and then the pieces of the phrase in progress.
    recognition.onresult = ({ results }) => {
      const pieces = Array.from(results, (result) => ({
        text: result[0]?.transcript ?? '',
        final: result.isFinal,
      }));
      for (; pieces[finals]?.final; finals += 1) onEvent({ type: 'heard', ...pieces[finals]! });
      const unsettled = pieces.slice(finals).map(({ text }) => text);
      onEvent({ type: 'heard', text: unsettled.join(''), final: false });
    };
    recognition.start();
    return {
      stop: () => recognition.stop(),
      abort: () => recognition.abort(),
      detach: () => Object.assign(recognition, { onstart: null, onresult: null, onerror: null, onend: null }),
    };
  },
};
