import type { Practice } from '../session/practice.ts';
import { excessLength } from '../session/turns.ts';
import { createSignal, createStore, type Signal, type Store } from '../store.ts';
import type { Clock } from '../time/clock.ts';
import { clearMicrophone, type MicrophoneObstacle } from './microphone.ts';
import { runRecognizer, type RecognizerRun } from './recognizer-run.ts';
import type { Recognizer } from './recognizer.ts';
import type { SpeechModel } from './speech-model.ts';
import { reduceTranscript, textOf, transcriptAfter, type TranscriptEvent } from './transcript.ts';

const RESTART_MS = 200;
const MAX_FALSE_STARTS = 5;
/** A run that lasts this long was working, however it ended. */
const HEALTHY_RUN_MS = 4000;
/** A permission dialog answers a moment before the app is back in front. */
const RETURN_MS = 600;
/** Time for a screen reader to say the button's new name, which would otherwise be taken down. */
const SCREEN_READER_MS = 1500;
/** Browsers report no loudness, so words count as sound everywhere. */
const WORD_LEVEL = 0.8;

export type DictationProblem = MicrophoneObstacle | 'interrupted' | 'failed' | 'too-long';

const SILENCES = ['no-speech', 'speech-timeout'];
const LASTING_ERRORS: Record<string, DictationProblem> = {
  'not-allowed': 'denied',
  'service-not-allowed': 'no-language',
  'language-not-supported': 'no-language',
  interrupted: 'interrupted',
};

/** Speech into the draft. It goes on through any silence, until it is stopped or the person types. */
export interface Dictation {
  /** True from the tap until the microphone has closed. */
  readonly listening: Store<boolean>;
  /** True once the recognizer is taking words, a moment after `listening`. */
  readonly hearing: Store<boolean>;
  readonly problem: Store<DictationProblem | null>;
  /** Loudness from 0 to 1, many times a second. */
  readonly level: Signal<number>;
  /** Resolves when the microphone has closed again, with the reason if that was a problem. */
  listen(): Promise<DictationProblem | null>;
  /** Resolves when the last words are in the draft; at once when not listening. */
  stop(): Promise<void>;
}

export interface DictationParts {
  clock: Clock;
  practice: Pick<Practice, 'draft' | 'session' | 'timer'>;
  present: Store<boolean>;
  recognizer: Recognizer;
  model: SpeechModel;
  screenReaderIsOn(): Promise<boolean>;
}

/** From one tap on the microphone until it closes. */
interface Spell {
  wanted: boolean;
  run?: RecognizerRun;
}

export function createDictation(parts: DictationParts): Dictation {
  const { clock, practice, present, recognizer, model } = parts;
  const { draft } = practice;
  const listening = createStore(false);
  const hearing = createStore(false);
  const problem = createStore<DictationProblem | null>(null);
  const level = createSignal<number>();
  let current: { spell: Spell; closed: Promise<DictationProblem | null> } | null = null;

  const wait = (ms: number): Promise<void> => new Promise((resolve) => clock.after(ms, resolve));
  const mayListen = (): boolean =>
    present.get() && practice.session.get()?.status === 'reflecting' && !practice.timer.sitting.get();

  function close(spell: Spell): void {
    spell.wanted = false;
    if (current?.spell === spell) hearing.set(false);
    if (spell.run) spell.run.stop();
    else finish(spell, null);
  }

  function finish(spell: Spell, reason: DictationProblem | null): DictationProblem | null {
    if (current?.spell !== spell) return null;
    current = null;
    problem.set(reason);
    hearing.set(false);
    listening.set(false);
    return reason;
  }

  async function open(spell: Spell): Promise<DictationProblem | null> {
    const cleared = await clearMicrophone(recognizer, model, 'ask');
    if ('obstacle' in cleared) return cleared.obstacle;
    if (await parts.screenReaderIsOn()) await wait(SCREEN_READER_MS);
    if (!present.get()) await wait(RETURN_MS);
    if (!spell.wanted || !mayListen()) return null;
    if (excessLength(draft.get().text) === 0) {
      const reason = await takeDown(spell, cleared.language);
      if (reason) return reason;
    }
    return excessLength(draft.get().text) > 0 ? 'too-long' : null;
  }

  async function takeDown(spell: Spell, language: string): Promise<DictationProblem | null> {
    let transcript = transcriptAfter(draft.get().text);
    let edited = false;

    function hear(event: TranscriptEvent): void {
      if (edited) return;
      transcript = reduceTranscript(transcript, event);
      const text = textOf(transcript);
      if (text === draft.get().text) return;
      draft.write(text, 'voice');
      level.emit(WORD_LEVEL);
      if (excessLength(text) > 0) close(spell);
    }

    // A recognizer keeps revising its phrase, and would write over a correction. So typing ends dictation.
    function review(): void {
      edited ||= draft.get().text !== textOf(transcript);
      if (edited || !mayListen()) close(spell);
    }

    const watched = [draft, present, practice.session, practice.timer.sitting];
    const subscriptions = watched.map((store) => store.subscribe(review));
    try {
      return await keepRunning(spell, language, hear);
    } finally {
      subscriptions.forEach((unsubscribe) => unsubscribe());
    }
  }

  async function keepRunning(
    spell: Spell,
    language: string,
    hear: (event: TranscriptEvent) => void,
  ): Promise<DictationProblem | null> {
    let falseStarts = 0;
    while (spell.wanted) {
      const began = clock.now();
      spell.run = runRecognizer(recognizer, clock, language, (event) => {
        if (event.type === 'started') return hearing.set(spell.wanted);
        if (event.type === 'level') return level.emit(event.level);
        falseStarts = 0;
        hear({ ...event, at: clock.now() });
      });
      const error = await spell.run.ended;
      spell.run = undefined;
      hear({ type: 'ended' });
      if (!spell.wanted) break;
      const lasting = LASTING_ERRORS[error ?? ''];
      if (lasting === 'no-language') model.forget();
      if (lasting) return lasting;
      const worked =
        SILENCES.includes(error ?? '') || (error !== 'no-start' && clock.now() - began >= HEALTHY_RUN_MS);
      falseStarts = worked ? 0 : falseStarts + 1;
      if (falseStarts === MAX_FALSE_STARTS) return 'failed';
      await wait(RESTART_MS * 2 ** Math.max(0, falseStarts - 1));
    }
    return null;
  }

  async function stop(): Promise<void> {
    if (!current) return;
    const { spell, closed } = current;
    close(spell);
    if (spell.run) await closed;
  }

  async function listen(): Promise<DictationProblem | null> {
    if (current && !current.spell.wanted) await current.closed;
    if (current) return current.closed;
    const spell: Spell = { wanted: true };
    // Whatever a system's speech service throws, the microphone stays shut and the person can type.
    const closed = open(spell)
      .catch(() => 'failed' as const)
      .then((reason) => finish(spell, reason));
    current = { spell, closed };
    problem.set(null);
    listening.set(true);
    return closed;
  }

  // A problem belongs to the words that it came with.
  practice.session.subscribe(() => problem.set(null));
  draft.subscribe(() => {
    if (problem.get() === 'too-long' && excessLength(draft.get().text) === 0) problem.set(null);
  });

  return { listening, hearing, problem, level, listen, stop };
}
