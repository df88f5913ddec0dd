import { produce } from 'immer';
import type { Database, Transaction } from '../storage/database.ts';
import { createSignal, createStore, type Signal, type Store } from '../store.ts';
import type { Clock } from '../time/clock.ts';
import { deleteSession, insertSession, loadSession, updateSession } from './records.ts';
import { isOpen, type Session } from './session.ts';

/** The one way in which stored sessions change, so that the index and every screen follow. */
export interface Journal {
  load(id: string): Promise<Session | null>;
  add(tx: Transaction, session: Session): Promise<void>;
  /** Applies an immer recipe. Null when the session has been deleted. */
  change(tx: Transaction, id: string, recipe: (session: Session) => void): Promise<Session | null>;
  remove(tx: Transaction, id: string): Promise<void>;
  /** For a bulk change made with SQL of its own. */
  announce(): void;
  /** Each change to a session, as it is committed. */
  readonly saved: Signal<{ before: Session; after: Session }>;
  /** Goes up whenever the archive would look different. */
  readonly revision: Store<number>;
}

export function createJournal(db: Database, clock: Clock): Journal {
  const saved = createSignal<{ before: Session; after: Session }>();
  const revision = createStore(0);
  const announce = (): void => revision.set(revision.get() + 1);

  return {
    load: (id) => db.read((sql) => loadSession(sql, id)),

    async add(tx, session) {
      await insertSession(tx, session);
      tx.afterCommit(announce);
    },

    async change(tx, id, recipe) {
      const before = await loadSession(tx, id);
      if (!before) return null;
      const changed = produce(before, (session) => void recipe(session));
      if (changed === before) return before;
      // Always later than before, whatever the clock did: an import keeps the newer copy.
      const updatedAt = new Date(Math.max(clock.now(), Date.parse(before.updatedAt) + 1)).toISOString();
      const after = { ...changed, updatedAt };
      await updateSession(tx, before, after);
      tx.afterCommit(() => {
        saved.emit({ before, after });
        if (!isOpen(before) || !isOpen(after)) announce();
      });
      return after;
    },

    async remove(tx, id) {
      await deleteSession(tx, id);
      tx.afterCommit(announce);
    },

    announce,
    saved,
    revision,
  };
}
