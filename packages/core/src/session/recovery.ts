import type { Database } from '../storage/database.ts';
import { deleteDraft, loadDraft, type DraftValue } from './draft.ts';
import type { Journal } from './journal.ts';
import { IS_OPEN_SQL, type Session } from './session.ts';
import { complete, fail, type TurnMaker } from './turns.ts';

export interface Resumed {
  session: Session;
  draft: DraftValue;
}

/** Settles whatever the last run left half done, and returns today's reflection if one was under way. */
export async function recover(db: Database, journal: Journal, maker: TurnMaker): Promise<Resumed | null> {
  const unsettled = await db.read((sql) =>
    sql.all<{ id: string }>(
      `SELECT id FROM sessions WHERE ${IS_OPEN_SQL} UNION SELECT session_id FROM turns WHERE ai_status = 'pending'`,
    ),
  );
  let resumed: Resumed | null = null;
  for (const { id } of unsettled) {
    await db.write(async (tx) => {
      const draft = await loadDraft(tx, id);
      const session = await journal.change(tx, id, (left) => {
        for (const turn of left.turns) if (turn.aiStatus === 'pending') fail(turn, 'interrupted');
        if (left.status === 'sitting') left.status = 'abandoned';
        if (left.status === 'reflecting' && left.date !== maker.clock.today()) complete(left, draft, maker);
      });
      if (session?.status === 'reflecting') resumed = { session, draft };
      else await deleteDraft(tx, id);
    });
  }
  return resumed;
}
