import * as v from 'valibot';
import type { CategoryId } from '../prompts/categories.ts';
import type { Day } from '../time/days.ts';

export const MIN_SECONDS = 60;
export const MAX_SECONDS = 3600;
export const PlannedSeconds = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(MIN_SECONDS),
  v.maxValue(MAX_SECONDS),
);

export const INPUT_MODES = ['voice', 'typed'] as const;
export const ASKERS = ['ai', 'app', 'stand-in'] as const;
export const AI_STATUSES = ['pending', 'ok', 'failed', 'skipped'] as const;
export const SKIP_REASONS = ['limit', 'care', 'kept', 'unsent', 'unusable'] as const;
export const FAILURES = ['unreachable', 'quota', 'ceiling', 'no-reply', 'interrupted'] as const;

export type InputMode = (typeof INPUT_MODES)[number];
export type AskedBy = (typeof ASKERS)[number];
export type SkipReason = (typeof SKIP_REASONS)[number];
export type Failure = (typeof FAILURES)[number];

export interface Turn {
  id: string;
  index: number;
  reflectionText: string;
  inputMode: InputMode;
  /** The follow-up question, whoever asked it. */
  aiQuestion: string | null;
  askedBy: AskedBy | null;
  aiStatus: (typeof AI_STATUSES)[number];
  /** Why the turn was skipped or failed. */
  reason: SkipReason | Failure | null;
  createdAt: string;
}

export interface Session {
  id: string;
  date: Day;
  startedAt: string;
  promptId: string;
  promptText: string;
  category: CategoryId;
  plannedSeconds: number;
  elapsedSeconds: number;
  status: 'sitting' | 'reflecting' | 'completed' | 'abandoned';
  updatedAt: string;
  turns: Turn[];
}

/** The two states of a session that is still in progress, as SQL that matches the `sessions_open` index. */
export const IS_OPEN_SQL = "status IN ('sitting', 'reflecting')";

export function isOpen(session: Session): boolean {
  return session.status === 'sitting' || session.status === 'reflecting';
}

/** The latest turn that drew a question, if any has. */
export function lastAnswered(session: Session): Turn | undefined {
  return session.turns.findLast((turn) => turn.aiQuestion !== null);
}

export function currentQuestion(session: Session): string {
  return lastAnswered(session)?.aiQuestion ?? session.promptText;
}

export function isWaiting(session: Session): boolean {
  return session.turns.some((turn) => turn.aiStatus === 'pending');
}

export function hadCare(session: Session): boolean {
  return session.turns.some((turn) => turn.reason === 'care');
}

/** Nothing is offered for sale in a session that has had a care message. */
export function showsPremiumNudge(session: Session): boolean {
  return session.turns.at(-1)?.reason === 'limit' && !hadCare(session);
}
