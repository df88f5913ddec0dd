import type { Plan } from '../../account/plan.ts';
import type { CategoryId } from '../../prompts/categories.ts';
import type { Database, Sql } from '../../storage/database.ts';
import type { Store } from '../../store.ts';
import { loadSessions, type Entry, type KeyedSession } from '../entries.ts';
import { categoryToken } from '../search-index.ts';
import { excerpt, highlight, type Piece } from './excerpt.ts';
import { parseQuery, phraseOf, type Term } from './query.ts';

export const SEARCH_PAGE = 30;

export interface SearchRequest {
  query: string;
  category?: CategoryId | null;
  /** The last hit of the page before. */
  after?: Pick<Entry, 'key'>;
  limit?: number;
}

export interface Hit extends Entry {
  prompt: Piece[];
  /** Empty when only the prompt matched. */
  excerpt: Piece[];
}

export interface Search {
  /** Newest first. Finds nothing on a plan without search. */
  search(request: SearchRequest): Promise<Hit[]>;
}

export function createSearch(db: Database, plan: Store<Plan>): Search {
  return {
    async search(request) {
      if (!plan.get().canSearch) return [];
      const found = await db.read(async (sql) => {
        const keys = JSON.stringify(await findKeys(sql, request));
        return loadSessions(sql, 'WHERE key IN (SELECT value FROM json_each(?)) ORDER BY key DESC', [keys]);
      });
      const terms = parseQuery(request.query);
      return found.map((keyed) => hitOf(keyed, terms));
    },
  };
}

/** The index's rowid is the session's start time, so newest first needs no sorting and stops at a page. */
export async function findKeys(sql: Sql, request: SearchRequest): Promise<number[]> {
  const { query, category, after, limit = SEARCH_PAGE } = request;
  const phrases = parseQuery(query).map(phraseOf);
  if (category && (phrases.length > 0 || query.trim() === '')) phrases.push(`"${categoryToken(category)}"`);
  if (phrases.length === 0) return [];
  // FTS5 ignores a bound on the rowid unless it is an integer, and some drivers bind every number as a real.
  const rows = await sql.all<{ key: number }>(
    `SELECT rowid AS key FROM search WHERE search MATCH ? AND rowid < CAST(? AS INTEGER)
     ORDER BY rowid DESC LIMIT ?`,
    [phrases.join(' '), after?.key ?? Number.MAX_SAFE_INTEGER, limit],
  );
  return rows.map(({ key }) => key);
}

function hitOf({ key, session }: KeyedSession, terms: Term[]): Hit {
  const { id, date, category, promptText, elapsedSeconds, turns } = session;
  const texts = [
    ...turns.map((turn) => turn.reflectionText),
    ...turns.flatMap((turn) => turn.aiQuestion ?? []),
  ];
  return {
    key,
    id,
    date,
    category,
    promptText,
    elapsedSeconds,
    turnCount: turns.length,
    prompt: highlight(promptText, terms),
    excerpt: excerpt(texts, terms),
  };
}
