import type { Plan } from '../account/plan.ts';
import { HISTORY_TURNS, type DeepenRequest } from '../api/deepen.ts';
import { needsCare } from '../questions/care.ts';
import type { Session, Turn } from '../session/session.ts';
import { excessLength } from '../session/turns.ts';

/** Infinity on Premium. Bundled questions and failed requests do not count. */
export function turnsLeft(session: Session, plan: Plan): number {
  const used = session.turns.filter((turn) => turn.aiStatus === 'ok').length;
  return Math.max(0, plan.aiQuestionsPerSession - used);
}

/** Everything that leaves the phone for one question. The preview on Reflect shows this same value. */
export function buildRequest(
  session: Session,
  reflection: string,
  index = session.turns.length,
): DeepenRequest {
  return {
    prompt: session.promptText,
    turns: session.turns
      .slice(0, index)
      .filter(hasBeenSent)
      .slice(-HISTORY_TURNS)
      // An edit may have changed the words since they were sent.
      .filter((turn) => excessLength(turn.reflectionText) === 0 && !needsCare(turn.reflectionText))
      .map((turn) => ({ reflection: turn.reflectionText, question: turn.aiQuestion })),
    reflection: reflection.trim(),
  };
}

function hasBeenSent(turn: Turn): boolean {
  return turn.aiStatus === 'ok' || turn.reason === 'unusable';
}
