import type { Journal } from '../session/journal.ts';
import type { Session, Turn } from '../session/session.ts';
import type { Database, Transaction } from '../storage/database.ts';
import { markWordsRemoved } from './compaction.ts';
import { wordsOf } from './search/words.ts';
import type { Files } from './transfer/files.ts';

export interface Edit {
  turnId: string;
  text: string;
}

/** Reaches every session, whatever the plan. */
export interface Editing {
  edit(sessionId: string, edit: Edit, quotingQuestions: 'keep' | 'remove'): Promise<'saved' | 'empty'>;
  remove(sessionId: string): Promise<void>;
}

export function createEditing(db: Database, journal: Journal, files: Files): Editing {
  async function takeOut(change: (tx: Transaction) => Promise<unknown>): Promise<void> {
    await db.write((tx) => change(tx).then(() => markWordsRemoved(tx)));
    await files.clear();
  }

  return {
    async edit(sessionId, edit, quotingQuestions) {
      if (edit.text.trim() === '') return 'empty';
      await takeOut((tx) =>
        journal.change(tx, sessionId, (session) => {
          for (const turn of quotingQuestions === 'remove' ? turnsQuoting(session, edit) : []) {
            turn.aiQuestion = null;
            turn.askedBy = null;
          }
          const edited = session.turns.find(({ id }) => id === edit.turnId);
          if (edited) edited.reflectionText = edit.text.trim();
        }),
      );
      return 'saved';
    },

    remove: (sessionId) => takeOut((tx) => journal.remove(tx, sessionId)),
  };
}

/**
 * The turns whose questions could give away what an edit takes out: the one that answered the reflection,
 * and any later one that uses a word which the edit removes from the session.
 */
export function turnsQuoting({ promptText, turns }: Session, { turnId, text }: Edit): Turn[] {
  const edited = turns.find(({ id }) => id === turnId);
  if (!edited) return [];
  const formsOf = (words: string): string[] => wordsOf(words).map(({ form }) => form);
  const others = turns.filter(({ id }) => id !== turnId).map((turn) => turn.reflectionText);
  const remaining = new Set([promptText, text, ...others].flatMap(formsOf));
  const removed = new Set(formsOf(edited.reflectionText).filter((form) => !remaining.has(form)));
  return turns
    .slice(edited.index)
    .filter(
      ({ id, aiQuestion, askedBy }) =>
        aiQuestion !== null &&
        (id === turnId || (askedBy !== 'app' && formsOf(aiQuestion).some((form) => removed.has(form)))),
    );
}
