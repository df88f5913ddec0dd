import type { Practice } from '../session/practice.ts';
import type { Store } from '../store.ts';
import type { Clock } from '../time/clock.ts';
import { createDictation, type Dictation } from './dictation.ts';
import { presence } from './presence.ts';
import type { Recognizer } from './recognizer.ts';
import type { Synthesizer } from './speaker.ts';
import { createSpeechModel, type SpeechModel } from './speech-model.ts';

export interface VoiceWorld {
  recognizer: Recognizer;
  synthesizer: Synthesizer;
  /** The device's language, as a tag such as `en-GB`. */
  language(): string;
  screenReaderIsOn(): Promise<boolean>;
}

export interface Voice {
  model: SpeechModel;
  dictation: Dictation;
}

interface VoiceParts {
  clock: Clock;
  practice: Practice;
  foreground: Store<boolean>;
  lock: { locked: Store<boolean> };
}

export function createVoice(parts: VoiceParts, world: VoiceWorld): Voice {
  const present = presence(parts.foreground, parts.lock.locked);
  const model = createSpeechModel(world.recognizer, world.language);
  const dictation = createDictation({ ...parts, ...world, present, model });
  return { model, dictation };
}
