import { MAX_REFLECTION_LENGTH } from '../api/deepen.ts';
import { needsCare } from '../questions/care.ts';
import { timestamp, type Clock } from '../time/clock.ts';
import type { DraftValue } from './draft.ts';
import type { Failure, Session, SkipReason, Turn } from './session.ts';

export interface TurnMaker {
  clock: Clock;
  newId(): string;
}

/** How many characters must go before this text can be sent. */
export function excessLength(text: string): number {
  return Math.max(0, text.trim().length - MAX_REFLECTION_LENGTH);
}

/** Adds the draft to the session as a pending turn. */
export function addTurn(session: Session, draft: DraftValue, maker: TurnMaker): Turn {
  const turn: Turn = {
    id: maker.newId(),
    index: session.turns.length,
    reflectionText: draft.text.trim(),
    inputMode: draft.inputMode,
    aiQuestion: null,
    askedBy: null,
    aiStatus: 'pending',
    reason: null,
    createdAt: timestamp(maker.clock),
  };
  session.turns.push(turn);
  return turn;
}

export function skip(turn: Turn, reason: SkipReason): void {
  turn.aiStatus = 'skipped';
  turn.reason = reason;
}

export function fail(turn: Turn, failure: Failure): void {
  turn.aiStatus = 'failed';
  turn.reason = failure;
}

/** Closes a session. Unsent words become its last turn, whatever their length. */
export function complete(session: Session, draft: DraftValue, maker: TurnMaker): void {
  session.status = 'completed';
  if (draft.text.trim() === '') return;
  const unsent = draft.keepOnPhone ? 'kept' : 'unsent';
  skip(addTurn(session, draft, maker), needsCare(draft.text) ? 'care' : unsent);
}
