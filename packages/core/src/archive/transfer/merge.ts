import { produce } from 'immer';
import { isOpen, isWaiting, IS_OPEN_SQL, type Session } from '../../session/session.ts';
import { fail } from '../../session/turns.ts';
import type { Sql } from '../../storage/database.ts';
import { markWordsRemoved } from '../compaction.ts';
import { writeSessions } from './bulk-write.ts';

export interface MergeCounts {
  added: number;
  /** The file's copy was newer, and replaced the one here. */
  updated: number;
  /** The copy here was newer, and stayed. */
  kept: number;
  unchanged: number;
}

/** From 0 to 1. */
export type Progress = (done: number) => void;

interface Version {
  updatedAt: string;
  turnCount: number;
}

/** Of two copies of a session, the newer wins whole. */
export async function mergeSessions(tx: Sql, sessions: Session[], progress: Progress): Promise<MergeCounts> {
  const rows = await tx.all<Version & { id: string; key: number; inHand: number }>(
    `SELECT id, key, updated_at AS updatedAt, ${IS_OPEN_SQL} AS inHand,
     (SELECT count(*) FROM turns WHERE session_id = sessions.id) AS turnCount FROM sessions`,
  );
  const stored = new Map(rows.map((row) => [row.id, row]));
  const takenKeys = new Set(rows.map(({ key }) => key));
  const counts = { added: 0, updated: 0, kept: 0, unchanged: 0 };
  const replacedKeys: number[] = [];

  const winners = newestCopies(sessions).filter((session) => {
    const here = stored.get(session.id);
    const order = here ? (here.inHand ? -1 : compare(versionOf(session), here)) : 1;
    counts[!here ? 'added' : order > 0 ? 'updated' : order < 0 ? 'kept' : 'unchanged'] += 1;
    if (here && order > 0) replacedKeys.push(here.key);
    return order > 0;
  });
  for (const key of replacedKeys) takenKeys.delete(key);

  // In order of time, the search for a free key never goes over the same ground twice.
  let lastKey = -Infinity;
  const keyed = winners
    .map((session) => ({ key: Date.parse(session.startedAt), session: settled(session) }))
    .sort((a, b) => a.key - b.key)
    .map(({ key, session }) => {
      lastKey = Math.max(key, lastKey + 1);
      while (takenKeys.has(lastKey)) lastKey += 1;
      return { key: lastKey, session };
    });

  await writeSessions(tx, keyed, replacedKeys, progress);
  if (counts.updated > 0) await markWordsRemoved(tx);
  return counts;
}

function versionOf({ updatedAt, turns }: Session): Version {
  return { updatedAt, turnCount: turns.length };
}

/** On a tie the fuller copy wins: one rescued from a damaged journal may have lost turns. */
function compare(a: Version, b: Version): number {
  return Date.parse(a.updatedAt) - Date.parse(b.updatedAt) || a.turnCount - b.turnCount;
}

/** A file put together by hand can hold a session twice. */
function newestCopies(sessions: Session[]): Session[] {
  const newest = new Map<string, Session>();
  for (const session of sessions) {
    const other = newest.get(session.id);
    if (!other || compare(versionOf(session), versionOf(other)) > 0) newest.set(session.id, session);
  }
  return [...newest.values()];
}

/** Nothing that was under way elsewhere is under way here. */
function settled(session: Session): Session {
  if (!isOpen(session) && !isWaiting(session)) return session;
  return produce(session, (left) => {
    for (const turn of left.turns) if (turn.aiStatus === 'pending') fail(turn, 'interrupted');
    if (left.status === 'sitting') left.status = 'abandoned';
    if (left.status === 'reflecting') left.status = 'completed';
  });
}
