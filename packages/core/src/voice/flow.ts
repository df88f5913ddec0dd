import type { Failure } from '../session/session.ts';
import type { DictationProblem } from './dictation.ts';

/** Why the flow needs eyes and hands again. */
export type Halt = 'care' | 'consent' | 'no-voice' | 'not-saved' | DictationProblem | { failure: Failure };

/** The steps that make or take sound, and so wait while the app is away. */
type Audible =
  /** The bell that ended the sitting fades, and the person is invited to speak. */
  | { name: 'bell' }
  | { name: 'asking' }
  /** `cued`: the soft cue has sounded, and nothing has been said since. */
  | { name: 'listening'; cued: boolean }
  | { name: 'cue' };

export type Step =
  | { name: 'off' }
  | { name: 'prompt' }
  | { name: 'sitting' }
  | Audible
  | { name: 'sending' }
  | { name: 'closing' }
  | { name: 'suspended' }
  | { name: 'halted'; why: Halt };

export type FlowEvent =
  | { type: 'session-began' }
  | { type: 'question-sitting-began' }
  | { type: 'sitting-ended'; unnoticed: boolean }
  /** The step's speech or bell is over. */
  | { type: 'fell-quiet' }
  | { type: 'words-heard' }
  | { type: 'silence-lasted' }
  | { type: 'tapped' }
  | { type: 'question-came' }
  | { type: 'limit-reached' }
  | { type: 'trouble-came'; why: Halt }
  | { type: 'app-left' }
  /** The person took over, or the session is over. */
  | { type: 'released' };

export interface Surroundings {
  /** In front and unlocked. */
  present: boolean;
  hasWords: boolean;
}

export const OFF: Step = { name: 'off' };
const SUSPENDED: Step = { name: 'suspended' };
const LISTENING: Step = { name: 'listening', cued: false };

export function isRunning(step: Step): boolean {
  return step.name !== 'off' && step.name !== 'halted';
}

function isAudible(step: Step): step is Audible {
  return ['bell', 'asking', 'listening', 'cue'].includes(step.name);
}

/** Returns the same object when the event changes nothing. */
export function nextStep(step: Step, event: FlowEvent, around: Surroundings): Step {
  const next = follow(step, event, around.hasWords);
  return isAudible(next) && !around.present ? SUSPENDED : next;
}

function follow(step: Step, event: FlowEvent, hasWords: boolean): Step {
  if (event.type === 'session-began') return { name: 'prompt' };
  if (event.type === 'released') return OFF;
  if (!isRunning(step)) return step;

  switch (event.type) {
    case 'question-sitting-began':
      return { name: 'sitting' };
    case 'sitting-ended':
      return event.unnoticed ? SUSPENDED : { name: 'bell' };
    case 'fell-quiet':
      if (step.name === 'prompt') return { name: 'sitting' };
      if (step.name === 'cue') return { name: 'listening', cued: true };
      return step.name === 'bell' || step.name === 'asking' ? LISTENING : step;
    case 'words-heard':
      if (step.name === 'closing') return { name: 'sending' };
      return step.name === 'listening' ? LISTENING : step;
    case 'silence-lasted':
      if (step.name !== 'listening') return step;
      if (!step.cued) return { name: 'cue' };
      return { name: hasWords ? 'sending' : 'closing' };
    case 'tapped':
      if (step.name === 'suspended') return { name: 'asking' };
      return hasWords && (step.name === 'listening' || step.name === 'cue') ? { name: 'sending' } : step;
    case 'question-came':
      return step.name === 'sending' ? { name: 'asking' } : step;
    case 'limit-reached':
      return step.name === 'sending' ? { name: 'closing' } : step;
    case 'trouble-came':
      if (event.why === 'interrupted') return SUSPENDED;
      // Send runs the care check on a text of any length, so it has the last word on one that is too long.
      if (event.why === 'too-long' && step.name === 'listening') return { name: 'sending' };
      return { name: 'halted', why: event.why };
    case 'app-left':
      return step.name === 'prompt' ? { name: 'sitting' } : step;
  }
}
