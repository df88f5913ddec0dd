import type { CategoryId } from '../prompts/categories.ts';
import type { Session } from '../session/session.ts';
import type { Sql } from '../storage/database.ts';
import { BREAK, wordsOf } from './search/words.ts';

/** The category is a token too, so that filtering by a rare one reads no more than a page. */
export function categoryToken(category: CategoryId): string {
  return `§${category}`;
}

/** A session's row in the index: its words, folded here, for FTS5 to split at the spaces. */
export function indexText(session: Session): string {
  const texts = [
    session.promptText,
    ...session.turns.flatMap((turn) => [turn.reflectionText, turn.aiQuestion ?? '']),
  ];
  const readings = texts.flatMap((text) => {
    const words = wordsOf(text);
    const forms = words.map(({ form }) => form).join(' ');
    const hasArticles = words.some(({ form, stem }) => form !== stem);
    return hasArticles ? [forms, words.map(({ stem }) => stem).join(' ')] : [forms];
  });
  return [categoryToken(session.category), ...readings].join(` ${BREAK} `);
}

export async function indexSession(tx: Sql, key: number, session: Session): Promise<void> {
  await tx.all('INSERT INTO search (rowid, body) VALUES (?, ?)', [key, indexText(session)]);
}

export async function unindexSession(tx: Sql, key: number): Promise<void> {
  await tx.all('DELETE FROM search WHERE rowid = ?', [key]);
}

/**
 * For changes to many rows. Removing one row's words in place takes tens of milliseconds; rewriting the
 * index once afterwards removes them all just as surely, and leaves it in its fastest shape.
 */
export async function rewritingIndex(tx: Sql, change: () => Promise<void>): Promise<void> {
  await tx.exec("INSERT INTO search (search, rank) VALUES ('secure-delete', 0), ('automerge', 0)");
  await change();
  await tx.exec(`
    INSERT INTO search (search) VALUES ('optimize');
    INSERT INTO search (search, rank) VALUES ('secure-delete', 1), ('automerge', 4);
  `);
}

/** FTS5 finds its pages by keys cut from their first words, and its secure delete leaves those keys alone. */
export async function renewPageKeys(tx: Sql): Promise<void> {
  // An index of one segment would be left as it is, so a passing row gives it a second.
  const passing = Number.MIN_SAFE_INTEGER;
  await rewritingIndex(tx, () => tx.exec(`INSERT INTO search (rowid, body) VALUES (${passing}, '${BREAK}')`));
  await unindexSession(tx, passing);
}
