import type { Failure } from '../session/session.ts';

// Shown on screen, and spoken in a hands-free session.

export const CARE_MESSAGE = {
  title: 'You deserve support',
  opening:
    'It sounds like you may be carrying something very painful. If you are thinking about suicide or hurting yourself, a person can be with you in a way that an app cannot. You do not need the right words.',
  /** For a second message in one session, so that the same words are not repeated. */
  again:
    'This still sounds heavy, and you do not have to hold it alone. People call these lines at every stage, also when they are not sure that it is bad enough.',
  trusted: 'It can also help to tell someone you trust, or a doctor.',
  nobodyContacted: 'Your reflection is saved on this phone. No one has been contacted.',
} as const;

export function urgentAdvice(emergencyNumber: string | undefined): string {
  const number = emergencyNumber ?? 'your local emergency number';
  return `If you might hurt yourself, call ${number}, move away from anything you could use, and ask someone to be with you.`;
}

export const MEDICAL_LINE = 'For anything about symptoms or medicine, please ask a doctor or pharmacist.';

export const FAILURE_MESSAGES: Record<Failure, string> = {
  unreachable: 'No question came, because the server could not be reached. Your words are saved.',
  quota: 'You have had all of today’s AI questions. Your words are saved, and there will be more tomorrow.',
  ceiling: 'The service has asked all the AI questions it can for today. Your words are saved.',
  'no-reply': 'No question came this time. Your words are saved.',
  interrupted: 'This was interrupted before a question came. Your words are saved.',
};
