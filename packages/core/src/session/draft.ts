import { ignoreStorageError, type Database, type Sql, type Transaction } from '../storage/database.ts';
import { createStore, type Store } from '../store.ts';
import type { InputMode } from './session.ts';

export interface DraftValue {
  text: string;
  inputMode: InputMode;
  keepOnPhone: boolean;
}

const EMPTY: DraftValue = { text: '', inputMode: 'typed', keepOnPhone: false };

/** The words not yet sent. Unlike everything else they are shown first and saved straight after. */
export interface Draft extends Store<DraftValue> {
  /** A draft counts as spoken once any of it was. */
  write(text: string, inputMode: InputMode): void;
  keepOnPhone(keep: boolean): void;
}

export interface DraftControl extends Draft {
  attach(sessionId: string | null, value?: DraftValue): void;
  /** Hands the words to a turn that is saved in this same transaction. */
  take(tx: Transaction): Promise<DraftValue>;
}

export function createDraft(db: Database): DraftControl {
  const draft = createStore(EMPTY);
  let sessionId: string | null = null;
  let saveIsQueued = false;

  // However fast the keys come, one save waits in the queue, and it writes the newest text.
  function set(value: DraftValue): void {
    draft.set(value);
    if (saveIsQueued) return;
    saveIsQueued = true;
    db.write(async (tx) => {
      saveIsQueued = false;
      if (sessionId !== null) await saveDraft(tx, sessionId, draft.get());
    }).catch((error: unknown) => {
      saveIsQueued = false;
      ignoreStorageError(error);
    });
  }

  return {
    get: draft.get,
    subscribe: draft.subscribe,
    write(text, inputMode) {
      const before = draft.get();
      const wasSpoken = before.inputMode === 'voice' && text !== '';
      set({ ...before, text, inputMode: wasSpoken ? 'voice' : inputMode });
    },
    keepOnPhone: (keep) => set({ ...draft.get(), keepOnPhone: keep }),
    attach(id, value = EMPTY) {
      sessionId = id;
      draft.set(value);
    },
    async take(tx) {
      const taken = draft.get();
      await deleteDraft(tx, sessionId);
      tx.afterCommit(() => {
        // Words that arrived while the turn was being saved begin the next draft.
        const latest = draft.get();
        const rest = latest.text.startsWith(taken.text) ? latest.text.slice(taken.text.length) : latest.text;
        draft.set(rest.trim() === '' ? EMPTY : { ...latest, text: rest.trimStart() });
      });
      return taken;
    },
  };
}

export async function loadDraft(sql: Sql, sessionId: string): Promise<DraftValue> {
  const [row] = await sql.all<{ text: string; input_mode: InputMode; keep_on_phone: number }>(
    'SELECT text, input_mode, keep_on_phone FROM drafts WHERE session_id = ?',
    [sessionId],
  );
  return row ? { text: row.text, inputMode: row.input_mode, keepOnPhone: row.keep_on_phone === 1 } : EMPTY;
}

export async function deleteDraft(sql: Sql, sessionId: string | null): Promise<void> {
  await sql.all('DELETE FROM drafts WHERE session_id = ?', [sessionId]);
}

async function saveDraft(sql: Sql, sessionId: string, value: DraftValue): Promise<void> {
  await sql.all('INSERT OR REPLACE INTO drafts VALUES (?, ?, ?, ?)', [
    sessionId,
    value.text,
    value.inputMode,
    Number(value.keepOnPhone),
  ]);
}
