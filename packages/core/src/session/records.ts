import { indexSession, unindexSession } from '../archive/search-index.ts';
import type { Sql, SqlValue } from '../storage/database.ts';
import { isOpen, type Session, type Turn } from './session.ts';

export const SESSION_COLUMNS = `id, date, started_at AS startedAt, prompt_id AS promptId, prompt_text AS promptText,
  category, planned_seconds AS plannedSeconds, elapsed_seconds AS elapsedSeconds, status, updated_at AS updatedAt`;

export const TURN_COLUMNS = `id, position AS "index", reflection_text AS reflectionText, input_mode AS inputMode,
  ai_question AS aiQuestion, asked_by AS askedBy, ai_status AS aiStatus, reason, created_at AS createdAt`;

/** In the order of the table's columns. */
export function sessionValues(key: number, session: Session): SqlValue[] {
  return [
    key,
    session.id,
    session.date,
    session.startedAt,
    session.promptId,
    session.promptText,
    session.category,
    session.plannedSeconds,
    session.elapsedSeconds,
    session.status,
    session.updatedAt,
  ];
}

export function turnValues(sessionId: string, turn: Turn): SqlValue[] {
  return [
    sessionId,
    turn.index,
    turn.id,
    turn.reflectionText,
    turn.inputMode,
    turn.aiQuestion,
    turn.askedBy,
    turn.aiStatus,
    turn.reason,
    turn.createdAt,
  ];
}

export async function loadSession(sql: Sql, id: string): Promise<Session | null> {
  const [row] = await sql.all<Omit<Session, 'turns'>>(
    `SELECT ${SESSION_COLUMNS} FROM sessions WHERE id = ?`,
    [id],
  );
  if (!row) return null;
  const turns = await sql.all<Turn>(
    `SELECT ${TURN_COLUMNS} FROM turns WHERE session_id = ? ORDER BY position`,
    [id],
  );
  return { ...row, turns: turns.map((turn) => ({ ...turn })) };
}

export async function insertSession(tx: Sql, session: Session): Promise<void> {
  const key = await freeKey(tx, Date.parse(session.startedAt));
  await tx.all('INSERT INTO sessions VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)', sessionValues(key, session));
  for (const turn of session.turns) await putTurn(tx, session.id, turn);
  if (!isOpen(session)) await indexSession(tx, key, session);
}

/** Writes what differs. Turns that immer left alone are the same objects, so they are not written again. */
export async function updateSession(tx: Sql, before: Session, after: Session): Promise<void> {
  const [row] = await tx.all<{ key: number }>(
    'UPDATE sessions SET elapsed_seconds = ?, status = ?, updated_at = ? WHERE id = ? RETURNING key',
    [after.elapsedSeconds, after.status, after.updatedAt, after.id],
  );
  if (!row) return;
  for (const turn of after.turns) {
    if (turn !== before.turns[turn.index]) await putTurn(tx, after.id, turn);
  }
  if (!isOpen(before)) await unindexSession(tx, row.key);
  if (!isOpen(after)) await indexSession(tx, row.key, after);
}

export async function deleteSession(tx: Sql, id: string): Promise<void> {
  const [row] = await tx.all<{ key: number }>('DELETE FROM sessions WHERE id = ? RETURNING key', [id]);
  if (row) await unindexSession(tx, row.key);
}

async function putTurn(tx: Sql, sessionId: string, turn: Turn): Promise<void> {
  await tx.all(
    'INSERT OR REPLACE INTO turns VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)',
    turnValues(sessionId, turn),
  );
}

async function freeKey(tx: Sql, wanted: number): Promise<number> {
  let key = wanted;
  while ((await tx.all('SELECT 1 FROM sessions WHERE key = ?', [key])).length > 0) key += 1;
  return key;
}
