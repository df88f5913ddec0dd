import type { Page } from '@playwright/test';

interface Options {
  /** `cloud-only` is a browser whose recognizer has no `processLocally`. */
  model?: 'available' | 'downloadable' | 'unavailable' | 'cloud-only';
  microphone?: 'granted' | 'denied';
  localVoice?: boolean;
}

interface Speech {
  /** `processLocally` at each start of recognition. */
  starts: boolean[];
  open: boolean;
  spoken: { text: string; voice?: string; microphoneWasOpen: boolean }[];
  hear(text: string, final: boolean): void;
  die(error: string): void;
}

declare const speech: Speech;

/** Chromium has no speech model or voice of its own here, so these follow the Web Speech API in their place. */
function install({ model = 'available', localVoice = true }: Options) {
  type Handler = ((event?: object) => void) | null;
  let latest: Recognition;

  class Recognition {
    declare processLocally: boolean;
    onstart: Handler = null;
    onresult: Handler = null;
    onerror: Handler = null;
    onend: Handler = null;
    finals: object[] = [];
    static available = async () => model;
    static install = async () => ((model = 'available'), true);

    constructor() {
      [latest] = [this];
    }
    start() {
      state.starts.push(this.processLocally);
      state.open = true;
      queueMicrotask(() => this.onstart?.());
    }
    stop() {
      state.open = false;
      queueMicrotask(() => this.onend?.());
    }
    abort = this.stop;
  }
  if (model !== 'cloud-only') Recognition.prototype.processLocally = false;

  const state: Speech = {
    starts: [],
    open: false,
    spoken: [],
    hear(transcript, isFinal) {
      const result = Object.assign([{ transcript }], { isFinal });
      latest.onresult?.({ results: [...latest.finals, result] });
      if (isFinal) latest.finals.push(result);
    },
    die(error) {
      latest.onerror?.({ error });
      latest.stop();
    },
  };

  const voices = [
    { voiceURI: 'cloud', lang: 'en-US', localService: false, default: true },
    ...(localVoice ? [{ voiceURI: 'local', lang: 'en-GB', localService: true, default: false }] : []),
  ];
  class Utterance {
    voice?: { voiceURI: string };
    onend: Handler = null;
    text: string;
    constructor(text: string) {
      this.text = text;
    }
  }
  Object.assign(speechSynthesis, {
    getVoices: () => voices,
    speak(utterance: Utterance) {
      state.spoken.push({
        text: utterance.text,
        voice: utterance.voice?.voiceURI,
        microphoneWasOpen: state.open,
      });
      queueMicrotask(() => utterance.onend?.());
    },
  });
  Object.assign(window, {
    speech: state,
    SpeechRecognition: Recognition,
    SpeechSynthesisUtterance: Utterance,
  });
}

/** Call before the first `goto`. The permission is Chromium's own. */
export async function standInForSpeech(page: Page, options: Options = {}) {
  await page.context().grantPermissions(options.microphone === 'denied' ? [] : ['microphone']);
  await page.addInitScript(install, options);
  return {
    starts: () => page.evaluate(() => speech.starts),
    isOpen: () => page.evaluate(() => speech.open),
    spoken: () => page.evaluate(() => speech.spoken),
    partial: (text: string) => page.evaluate((words) => speech.hear(words, false), text),
    final: (text: string) => page.evaluate((words) => speech.hear(words, true), text),
    die: (error: string) => page.evaluate((code) => speech.die(code), error),
  };
}
