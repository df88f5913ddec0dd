import type { Lock } from '../lock/lock.ts';
import type { Store } from '../store.ts';
import { createDictation, type Dictation } from './dictation.ts';
import { createHandsFree, type HandsFree, type HandsFreeParts } from './hands-free.ts';
import { presence } from './presence.ts';
import type { Recognizer } from './recognizer.ts';
import { createSpeaker, type Synthesizer } from './speaker.ts';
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
  handsFree: HandsFree;
}

interface VoiceParts extends Pick<HandsFreeParts, 'clock' | 'settings' | 'practice' | 'consent' | 'bells'> {
  foreground: Store<boolean>;
  lock: Pick<Lock, 'locked'>;
}

export function createVoice(parts: VoiceParts, world: VoiceWorld): Voice {
  const present = presence(parts.foreground, parts.lock.locked);
  const model = createSpeechModel(world.recognizer, world.language);
  const speaker = createSpeaker(world.synthesizer, parts.clock, world.language);
  const shared = { ...parts, ...world, present, model };
  const dictation = createDictation(shared);
  return { model, dictation, handsFree: createHandsFree({ ...shared, dictation, speaker }) };
}
