import type { Bells } from '../bells/bells.ts';
import type { Consent } from '../follow-up/consent.ts';
import { MEDICAL_LINE } from '../follow-up/messages.ts';
import { asksAboutMedicine } from '../questions/medical.ts';
import type { Practice } from '../session/practice.ts';
import { currentQuestion, FAILURES, type Turn } from '../session/session.ts';
import type { Store } from '../store.ts';
import type { Clock } from '../time/clock.ts';
import type { Dictation } from './dictation.ts';
import type { FlowEvent, Halt, Step } from './flow.ts';
import { INVITATION, spokenHalt } from './messages.ts';
import type { Speaker } from './speaker.ts';

/** How long a silence lasts before the cue, and after it. Finding the first words takes longest. */
export const SILENCE_MS = { beforeWords: 45_000, afterWords: 20_000, afterCue: 12_000 };
/** For the room, and a wireless speaker, to fall quiet after the voice. */
export const ECHO_MS = 500;

export interface StepParts {
  clock: Clock;
  practice: Practice;
  consent: Pick<Consent, 'asking'>;
  bells: Pick<Bells, 'ring' | 'quiet'>;
  present: Store<boolean>;
  dictation: Dictation;
  speaker: Speaker;
  hasWords(): boolean;
  findObstacle(): Promise<Halt | null>;
}

/** One stay in one step. Once the flow has moved on, its reports are ignored. */
export interface Stay {
  report(event: FlowEvent): void;
  /** Resolves with `work`, unless the flow has moved on by then. */
  during<Result>(work: Promise<Result>): Promise<Result>;
  onLeave(cleanUp: () => void): void;
}

const trouble = (why: Halt): FlowEvent => ({ type: 'trouble-came', why });

/** Does what a step stands for. Every sound waits for the microphone to close first. */
export async function perform(step: Step, stay: Stay, parts: StepParts): Promise<void> {
  const { practice, bells, dictation, speaker, present } = parts;
  if (step.name === 'off') return;
  if (step.name === 'listening') return listen(step.cued, stay, parts);
  await stay.during(dictation.stop());
  stay.onLeave(speaker.hush);

  switch (step.name) {
    case 'prompt': {
      const obstacle = await stay.during(parts.findObstacle());
      return obstacle ? stay.report(trouble(obstacle)) : ask(stay, parts);
    }
    case 'asking':
      return ask(stay, parts);
    case 'bell':
      return say(INVITATION, stay, parts);
    case 'cue':
      await bells.ring('cue');
      return stay.report({ type: 'fell-quiet' });
    case 'sending':
      return send(stay, parts);
    case 'closing':
      // The recognizer can hand over words as it closes, and those deserve their question.
      if (parts.hasWords()) return stay.report({ type: 'words-heard' });
      await practice.finish();
      return present.get() ? bells.ring('closing') : undefined;
    case 'halted':
      return explain(step.why, stay, parts);
  }
}

/** The message lasts until the person takes over, so that an opened microphone never hears it. */
async function explain(why: Halt, stay: Stay, parts: StepParts): Promise<void> {
  const { practice, dictation, consent, bells, speaker, present } = parts;
  for (const touched of [dictation.listening, practice.draft, consent.asking]) {
    stay.onLeave(touched.subscribe(() => stay.report({ type: 'released' })));
  }
  stay.onLeave(present.subscribe(speaker.hush));
  await stay.during(bells.quiet());
  if (present.get()) await speaker.say(spokenHalt(why));
}

async function ask(stay: Stay, parts: StepParts): Promise<void> {
  const session = parts.practice.session.get();
  if (!session) return;
  const medical = asksAboutMedicine(session.turns.at(-1)?.reflectionText ?? '');
  const question = currentQuestion(session);
  return say(medical ? `${MEDICAL_LINE} ${question}` : question, stay, parts);
}

async function say(text: string, stay: Stay, { bells, speaker, clock }: StepParts): Promise<void> {
  await stay.during(bells.quiet());
  if (!(await stay.during(speaker.say(text)))) return stay.report(trouble('no-voice'));
  stay.onLeave(clock.after(ECHO_MS, () => stay.report({ type: 'fell-quiet' })));
}

async function listen(cued: boolean, stay: Stay, parts: StepParts): Promise<void> {
  const { clock, practice, dictation } = parts;
  let cancel = (): void => undefined;

  function countSilence(): void {
    cancel();
    const uncued = parts.hasWords() ? SILENCE_MS.afterWords : SILENCE_MS.beforeWords;
    cancel = clock.after(cued ? SILENCE_MS.afterCue : uncued, () => stay.report({ type: 'silence-lasted' }));
  }

  countSilence();
  stay.onLeave(() => cancel());
  stay.onLeave(practice.draft.subscribe(cued ? () => stay.report({ type: 'words-heard' }) : countSilence));
  stay.report(trouble((await dictation.listen()) ?? 'interrupted'));
}

async function send(stay: Stay, { practice, consent }: StepParts): Promise<void> {
  // A new processor needs a new consent, which cannot be given with the eyes shut.
  stay.onLeave(consent.asking.subscribe(() => stay.report(trouble('consent'))));
  const result = await stay.during(practice.send());
  if (result === 'empty') return stay.report({ type: 'question-came' });
  if (result !== 'saved') return stay.report(trouble(result === 'too-long' ? result : 'not-saved'));

  function reportOutcome(): void {
    const turn = practice.session.get()?.turns.at(-1);
    if (turn && turn.aiStatus !== 'pending') stay.report(outcomeOf(turn));
  }
  stay.onLeave(practice.session.subscribe(reportOutcome));
  reportOutcome();
}

function outcomeOf({ aiQuestion, reason }: Turn): FlowEvent {
  if (aiQuestion !== null) return { type: 'question-came' };
  if (reason === 'limit') return { type: 'limit-reached' };
  if (reason === 'care') return trouble('care');
  return trouble({ failure: FAILURES.find((failure) => failure === reason) ?? 'no-reply' });
}
