import type { Session } from '../session/session.ts';
import type { Sql } from '../storage/database.ts';

export async function indexSession(tx: Sql, key: number, session: Session): Promise<void> {
  const texts = [
    session.promptText,
    ...session.turns.flatMap((turn) => [turn.reflectionText, turn.aiQuestion ?? '']),
  ];
  await tx.all('INSERT INTO search (rowid, body) VALUES (?, ?)', [key, texts.join(' ')]);
}

export async function unindexSession(tx: Sql, key: number): Promise<void> {
  await tx.all('DELETE FROM search WHERE rowid = ?', [key]);
}
