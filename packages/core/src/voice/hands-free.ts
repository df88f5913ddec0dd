import type { Consent } from '../follow-up/consent.ts';
import { isOpen } from '../session/session.ts';
import type { Settings } from '../settings/settings.ts';
import { ignoreStorageError } from '../storage/database.ts';
import { createStore, type Store } from '../store.ts';
import { perform, type Stay, type StepParts } from './flow-steps.ts';
import { isRunning, nextStep, OFF, type FlowEvent, type Step } from './flow.ts';
import { clearMicrophone, type MicrophoneObstacle } from './microphone.ts';
import type { Recognizer } from './recognizer.ts';
import type { SpeechModel } from './speech-model.ts';

/** A sitting that ran out longer ago than this ended while the app slept, and nobody expects a microphone. */
const UNNOTICED_MS = 5000;

export type HandsFreeObstacle = MicrophoneObstacle | 'no-voice' | 'consent';

/** Prompt, silence, speech and question as one flow, with no need to look. */
export interface HandsFree {
  readonly step: Store<Step>;
  /** What would keep the flow from starting now. It asks the person nothing. */
  findObstacle(): Promise<HandsFreeObstacle | null>;
  /** Asks for the microphone and for consent, and turns the setting on only if all is in place. */
  turnOn(): Promise<HandsFreeObstacle | 'unreachable' | null>;
  /** Sends what has been said, or carries on after a suspension. */
  tap(): void;
  /** Hands the rest of this session to the screen. */
  leave(): void;
}

export interface HandsFreeParts extends Omit<StepParts, 'hasWords' | 'findObstacle'> {
  settings: Settings;
  consent: Consent;
  recognizer: Recognizer;
  model: SpeechModel;
}

export function createHandsFree(parts: HandsFreeParts): HandsFree {
  const { practice, settings, consent, dictation, speaker, present } = parts;
  const step = createStore(OFF);
  let cleanUps: (() => void)[] = [];

  const hasWords = (): boolean => practice.draft.get().text.trim() !== '';
  const consentIsOpen = (): boolean => settings.get().consent.state === 'unasked';

  async function deviceObstacle(permission: 'ask' | 'look'): Promise<HandsFreeObstacle | null> {
    if (!(await speaker.hasVoice())) return 'no-voice';
    const cleared = await clearMicrophone(parts.recognizer, parts.model, permission);
    return 'obstacle' in cleared ? cleared.obstacle : null;
  }

  async function findObstacle(): Promise<HandsFreeObstacle | null> {
    return (await deviceObstacle('look')) ?? (consentIsOpen() ? 'consent' : null);
  }

  function dispatch(event: FlowEvent): void {
    const next = nextStep(step.get(), event, { present: present.get(), hasWords: hasWords() });
    if (next === step.get()) return;
    cleanUps.forEach((cleanUp) => cleanUp());
    const own: typeof cleanUps = (cleanUps = []);
    const staying = (): boolean => cleanUps === own;
    const stay: Stay = {
      report: (reported) => (staying() ? dispatch(reported) : undefined),
      during: (work) => work.then((result) => (staying() ? result : new Promise<never>(() => undefined))),
      onLeave: (cleanUp) => (staying() ? void own.push(cleanUp) : cleanUp()),
    };
    step.set(next);
    perform(next, stay, { ...parts, hasWords, findObstacle }).catch((error: unknown) => {
      stay.report({ type: 'trouble-came', why: 'not-saved' });
      ignoreStorageError(error);
    });
  }

  function leave(): void {
    if (isRunning(step.get())) void dictation.stop();
    dispatch({ type: 'released' });
  }

  let wasSitting = false;
  practice.timer.sitting.subscribe(() => {
    const sitting = practice.timer.sitting.get();
    const began = sitting !== null && !wasSitting;
    wasSitting = sitting !== null;
    if (began && sitting.kind === 'question') dispatch({ type: 'question-sitting-began' });
    else if (began && settings.get().handsFree) dispatch({ type: 'session-began' });
  });
  practice.timer.ended.subscribe(({ lateMs }) =>
    dispatch({ type: 'sitting-ended', unnoticed: lateMs > UNNOTICED_MS }),
  );
  practice.session.subscribe(() => {
    const session = practice.session.get();
    if (!session || !isOpen(session)) leave();
  });
  present.subscribe(() => {
    if (!present.get()) dispatch({ type: 'app-left' });
  });

  return {
    step,
    findObstacle,
    leave,
    tap: () => dispatch({ type: 'tapped' }),
    async turnOn() {
      const obstacle = await deviceObstacle('ask');
      if (obstacle) return obstacle;
      if (consentIsOpen() && (await consent.request()) === 'unreachable') return 'unreachable';
      if (consentIsOpen()) return 'consent';
      await settings.update({ handsFree: true });
      return null;
    },
  };
}
