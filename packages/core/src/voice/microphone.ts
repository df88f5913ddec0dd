import type { Recognizer } from './recognizer.ts';
import type { SpeechModel } from './speech-model.ts';

const OBSTACLES = ['unsupported', 'no-language', 'needs-download', 'denied', 'no-microphone'] as const;

/** What keeps the microphone from opening at all. */
export type MicrophoneObstacle = (typeof OBSTACLES)[number];

export function isObstacle(problem: string | null): problem is MicrophoneObstacle {
  return OBSTACLES.some((obstacle) => obstacle === problem);
}

export type Clearance = { language: string } | { obstacle: MicrophoneObstacle };

/** The only way to a language to listen in. Permission is never asked for where it could not be used. */
export async function clearMicrophone(
  recognizer: Recognizer,
  model: SpeechModel,
  permission: 'ask' | 'look',
): Promise<Clearance> {
  const status = await model.check();
  if (status.kind === 'unsupported' || status.kind === 'no-language') return { obstacle: status.kind };
  let access = await recognizer.access();
  if (access !== 'granted' && permission === 'ask') access = await recognizer.requestAccess();
  if (access !== 'granted') return { obstacle: access === 'no-microphone' ? access : 'denied' };
  return status.kind === 'ready' ? { language: status.language } : { obstacle: 'needs-download' };
}
