import { SESSION_COLUMNS, TURN_COLUMNS } from '../session/records.ts';
import type { Session, Turn } from '../session/session.ts';
import type { Sql, SqlValue } from '../storage/database.ts';

/** A session as a list shows it, without its words. */
export interface Entry extends Pick<Session, 'id' | 'date' | 'category' | 'promptText' | 'elapsedSeconds'> {
  /** Its place in time, from which the next page continues. */
  key: number;
  turnCount: number;
}

export const ENTRY_COLUMNS = `key, id, date, category, prompt_text AS promptText, elapsed_seconds AS elapsedSeconds,
  (SELECT count(*) FROM turns WHERE session_id = sessions.id) AS turnCount`;

export interface KeyedSession {
  key: number;
  session: Session;
}

/** The sessions that `clause` selects, with their turns, in two queries however many they are. */
export async function loadSessions(sql: Sql, clause: string, params: SqlValue[]): Promise<KeyedSession[]> {
  const rows = await sql.all<Omit<Session, 'turns'> & { key: number }>(
    `SELECT key, ${SESSION_COLUMNS} FROM sessions ${clause}`,
    params,
  );
  const turnsOf = new Map(rows.map(({ id }): [string, Turn[]] => [id, []]));
  const turns = await sql.all<Turn & { sessionId: string }>(
    `SELECT session_id AS sessionId, ${TURN_COLUMNS} FROM turns
     WHERE session_id IN (SELECT value FROM json_each(?)) ORDER BY session_id, position`,
    [JSON.stringify([...turnsOf.keys()])],
  );
  for (const { sessionId, ...turn } of turns) turnsOf.get(sessionId)?.push(turn);
  return rows.map(({ key, ...row }) => ({ key, session: { ...row, turns: turnsOf.get(row.id) ?? [] } }));
}
