import type { Clock } from '../time/clock.ts';
import type { MicrophoneAccess, Recognizer, RecognizerEvent, SpeechModels } from '../voice/recognizer.ts';
import type { Synthesizer, SystemVoice } from '../voice/speaker.ts';
import type { VoiceWorld } from '../voice/voice.ts';

export interface TestRecognizer extends Recognizer {
  onDevice: SpeechModels | null;
  permission: MicrophoneAccess;
  /** What the person says when asked for the microphone. */
  answer: MicrophoneAccess;
  /** When false, a test sends `started` and `ended` itself. */
  prompt: boolean;
  open: boolean;
  /** The language of each run so far. */
  runs: string[];
  emit(...events: RecognizerEvent[]): void;
  /** Word by word, and then as a final. */
  say(phrase: string): void;
}

export interface TestSynthesizer extends Synthesizer {
  installed: SystemVoice[];
  said: { text: string; voiceId: string }[];
  speaking: boolean;
}

export interface TestVoiceWorld extends VoiceWorld {
  recognizer: TestRecognizer;
  synthesizer: TestSynthesizer;
  screenReader: boolean;
}

/** How long the test voice takes to say anything. */
export const SPEECH_MS = 2000;

function testRecognizer(): TestRecognizer {
  let listener: ((event: RecognizerEvent) => void) | null = null;
  const soon = (event: RecognizerEvent) =>
    void Promise.resolve().then(() => recognizer.prompt && recognizer.emit(event));
  const recognizer: TestRecognizer = {
    onDevice: { installed: ['en-US'], downloadable: [] },
    permission: 'unasked',
    answer: 'granted',
    prompt: true,
    open: false,
    runs: [],
    models: async () => recognizer.onDevice,
    download: async (language) => void recognizer.onDevice?.installed.push(language),
    access: async () => recognizer.permission,
    requestAccess: async () => (recognizer.permission = recognizer.answer),
    listen(language, onEvent) {
      recognizer.runs.push(language);
      recognizer.open = true;
      listener = onEvent;
      soon({ type: 'started' });
      return {
        stop() {
          recognizer.open = false;
          soon({ type: 'ended' });
        },
        abort: () => void (recognizer.open = false),
        detach: () => void (listener = null),
      };
    },
    emit(...events) {
      for (const event of events) {
        if (event.type === 'ended' || event.type === 'started') recognizer.open = event.type === 'started';
        listener?.(event);
      }
    },
    say(phrase) {
      const words = phrase.split(' ');
      words.forEach((_, at) =>
        recognizer.emit({ type: 'heard', text: words.slice(0, at + 1).join(' '), final: false }),
      );
      recognizer.emit({ type: 'heard', text: phrase, final: true });
    },
  };
  return recognizer;
}

function testSynthesizer(clock: Clock): TestSynthesizer {
  let end = (): void => undefined;
  const synthesizer: TestSynthesizer = {
    installed: [{ id: 'local', language: 'en-US', onDevice: true, quality: 'plain' }],
    said: [],
    speaking: false,
    voices: async () => synthesizer.installed,
    speak: (text, voiceId) =>
      new Promise((resolve) => {
        synthesizer.said.push({ text, voiceId });
        synthesizer.speaking = true;
        const cancel = clock.after(SPEECH_MS, () => end());
        end = () => {
          cancel();
          synthesizer.speaking = false;
          resolve();
        };
      }),
    hush: () => end(),
  };
  return synthesizer;
}

export function testVoiceWorld({ clock }: { clock: Clock }): TestVoiceWorld {
  const world: TestVoiceWorld = {
    screenReader: false,
    recognizer: testRecognizer(),
    synthesizer: testSynthesizer(clock),
    language: () => 'en-US',
    screenReaderIsOn: async () => world.screenReader,
  };
  return world;
}
