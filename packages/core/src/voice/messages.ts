import { CARE_MESSAGE, FAILURE_MESSAGES, urgentAdvice } from '../follow-up/messages.ts';
import type { DictationProblem } from './dictation.ts';
import type { Halt } from './flow.ts';
import type { HandsFreeObstacle } from './hands-free.ts';

export type VoiceProblem = DictationProblem | HandsFreeObstacle | 'unreachable' | 'not-saved';

export const VOICE_MESSAGES: Record<VoiceProblem, string> = {
  unsupported:
    'Speech cannot be turned into text here without sending your voice away, so the microphone stays off.',
  'no-language':
    'This device cannot turn your language into text by itself, so the microphone stays off. Your voice is never sent away.',
  'needs-download':
    'To speak your reflections, download your language once. Your voice stays on this device.',
  denied: 'The microphone is not allowed for this app.',
  'no-microphone': 'No microphone was found.',
  interrupted: 'Listening was interrupted. What was heard is saved.',
  failed: 'The microphone stopped working. What was heard is saved.',
  'too-long': 'Listening has stopped, because this is more than can be sent at once. Every word is saved.',
  'no-voice':
    'Hands-free needs an English reading voice that works without the internet, and none answered on this device.',
  consent: 'Hands-free needs your answer first on whether AI may read your words.',
  unreachable: 'The server could not be reached to say who would read your words. Try later.',
  'not-saved': 'This could not be saved just now. Your words are still on the screen.',
};

/** A bell fades slowly, and closed eyes need to know when the microphone opens. */
export const INVITATION = 'Speak when you are ready.';

const HANDED_BACK = 'Hands-free has stopped. You can carry on from the screen.';

export function spokenHalt(why: Halt): string {
  if (why === 'care') {
    const { opening, nobodyContacted } = CARE_MESSAGE;
    return `${opening} ${urgentAdvice(undefined)} Ways to reach someone are on the screen. ${nobodyContacted}`;
  }
  return `${typeof why === 'string' ? VOICE_MESSAGES[why] : FAILURE_MESSAGES[why.failure]} ${HANDED_BACK}`;
}
