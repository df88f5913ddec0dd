import type { ApiResult } from '../api/client.ts';
import type { DeepenReply } from '../api/deepen.ts';
import { bundledQuestion } from '../questions/bundled.ts';
import { guardReply } from '../questions/guard.ts';
import type { Failure, Session, SkipReason, Turn } from '../session/session.ts';
import { fail, skip } from '../session/turns.ts';
import type { Sql } from '../storage/database.ts';

const REMEMBERED_QUESTIONS = 150;

/** What becomes of a turn. */
export type Outcome =
  | { kind: 'asked'; question: string; by: 'ai' | 'stand-in' }
  | { kind: 'skipped'; reason: SkipReason }
  | { kind: 'failed'; failure: Failure };

export function outcomeOf(result: ApiResult<DeepenReply>, written: string): Outcome {
  if (result.kind === 'unreachable') return { kind: 'failed', failure: 'unreachable' };
  if (result.kind === 'refused') {
    const { error } = result;
    return { kind: 'failed', failure: error === 'quota' || error === 'ceiling' ? error : 'no-reply' };
  }
  const reply = result.value;
  if (reply.care) return { kind: 'skipped', reason: 'care' };
  if (reply.question?.trim() === '') return { kind: 'failed', failure: 'no-reply' };
  const question = reply.question && guardReply(reply.question, written);
  if (!question) return { kind: 'skipped', reason: 'unusable' };
  return { kind: 'asked', question, by: reply.ai === false ? 'stand-in' : 'ai' };
}

export function applyOutcome(
  session: Session,
  turn: Turn,
  outcome: Outcome,
  recent: readonly string[],
): void {
  if (outcome.kind === 'failed') return fail(turn, outcome.failure);
  if (outcome.kind === 'asked') {
    turn.aiStatus = 'ok';
    turn.reason = null;
    turn.aiQuestion = outcome.question;
    turn.askedBy = outcome.by;
    return;
  }
  skip(turn, outcome.reason);
  if (outcome.reason === 'care' || outcome.reason === 'limit') return;
  const { category } = session;
  turn.aiQuestion = bundledQuestion({ category, depth: turn.index, reflection: turn.reflectionText, recent });
  turn.askedBy = 'app';
}

/** Newest first, so that the app does not ask the same thing again for weeks. */
export async function recentBundledQuestions(sql: Sql): Promise<string[]> {
  const rows = await sql.all<{ ai_question: string | null }>(
    "SELECT ai_question FROM turns WHERE asked_by = 'app' ORDER BY created_at DESC LIMIT ?",
    [REMEMBERED_QUESTIONS],
  );
  return rows.flatMap((row) => row.ai_question ?? []);
}
