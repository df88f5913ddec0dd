import type { Plan } from '../account/plan.ts';
import type { CategoryId } from '../prompts/categories.ts';
import { IS_OPEN_SQL, type Session } from '../session/session.ts';
import type { Database, SqlValue } from '../storage/database.ts';
import { addDays, type Day } from '../time/days.ts';
import { ENTRY_COLUMNS, loadSessions, type Entry } from './entries.ts';
import { firstDayOf, lastDayOf, monthOf, type Month } from './months.ts';

const FIRST_DAY = '0000-01-01';
const LAST_DAY = '9999-12-31';
const EARLIER_SESSIONS = 20;
const IS_CLOSED = `NOT (${IS_OPEN_SQL})`;

export interface PageRequest {
  /** The last row of the page before. */
  after?: Pick<Entry, 'date' | 'key'>;
  limit: number;
}

/** All that a plan without the whole archive is told of an older session. */
export type OlderEntry = Pick<Entry, 'id' | 'key' | 'date' | 'elapsedSeconds'> & Pick<Session, 'startedAt'>;

export interface CalendarMonth {
  month: Month;
  /** Each day's category is that of its latest session. */
  days: { date: Day; category: CategoryId; sessions: number }[];
  secondsSat: number;
  /** The nearest months that have something to show. */
  previous: Month | null;
  next: Month | null;
}

/** Reads finished sessions, newest first. Only `older` looks beyond the plan's window. */
export interface Listing {
  list(request: PageRequest & { until?: Day }): Promise<Entry[]>;
  /** The latest month with a session, at or before `until`. */
  calendar(until?: Month): Promise<CalendarMonth | null>;
  years(): Promise<string[]>;
  session(id: string): Promise<Session | null>;
  /** Sessions with words in them that began before this one, on the same prompt. */
  earlier(session: Pick<Session, 'promptId' | 'startedAt' | 'id'>): Promise<Session[]>;
  older(request: PageRequest): Promise<OlderEntry[]>;
}

export function windowStart(plan: Plan, today: Day): Day {
  return plan.archiveDays === null ? FIRST_DAY : addDays(today, 1 - plan.archiveDays);
}

export function createListing(db: Database, firstVisibleDay: () => Day): Listing {
  const all = <Row>(statement: string, params: SqlValue[]): Promise<Row[]> =>
    db.read((sql) => sql.all<Row>(statement, params));

  function page<Row>(columns: string, from: Day, until: Day, { after, limit }: PageRequest): Promise<Row[]> {
    const last = after && after.date <= until ? after : { date: until, key: Number.MAX_SAFE_INTEGER };
    return all<Row>(
      `SELECT ${columns} FROM sessions WHERE date BETWEEN ? AND ? AND (date < ? OR key < ?) AND ${IS_CLOSED}
       ORDER BY date DESC, key DESC LIMIT ?`,
      [from, last.date, last.date, last.key, limit],
    );
  }

  async function nearestMonth(from: Day, until: Day, order: 'ASC' | 'DESC'): Promise<Month | null> {
    const [row] = await all<{ date: Day }>(
      `SELECT date FROM sessions WHERE date BETWEEN max(?, ?) AND ? AND ${IS_CLOSED} ORDER BY date ${order} LIMIT 1`,
      [from, firstVisibleDay(), until],
    );
    return row ? monthOf(row.date) : null;
  }

  return {
    list: ({ until = LAST_DAY, ...request }) => page(ENTRY_COLUMNS, firstVisibleDay(), until, request),

    async older(request) {
      const firstVisible = firstVisibleDay();
      if (firstVisible === FIRST_DAY) return [];
      const columns = 'id, key, date, started_at AS startedAt, elapsed_seconds AS elapsedSeconds';
      return page(columns, FIRST_DAY, addDays(firstVisible, -1), request);
    },

    async calendar(until) {
      const month =
        (await nearestMonth(FIRST_DAY, until ? lastDayOf(until) : LAST_DAY, 'DESC')) ??
        (await nearestMonth(FIRST_DAY, LAST_DAY, 'ASC'));
      if (!month) return null;
      // Beside max(), SQLite takes a bare column from the row that has the maximum.
      const days = await all<CalendarMonth['days'][number] & { seconds: number }>(
        `SELECT date, category, max(key), count(*) AS sessions, sum(elapsed_seconds) AS seconds FROM sessions
         WHERE date BETWEEN max(?, ?) AND ? AND ${IS_CLOSED} GROUP BY date`,
        [firstDayOf(month), firstVisibleDay(), lastDayOf(month)],
      );
      return {
        month,
        days: days.map(({ date, category, sessions }) => ({ date, category, sessions })),
        secondsSat: days.reduce((sum, { seconds }) => sum + seconds, 0),
        previous: await nearestMonth(FIRST_DAY, addDays(firstDayOf(month), -1), 'DESC'),
        next: await nearestMonth(addDays(lastDayOf(month), 1), LAST_DAY, 'ASC'),
      };
    },

    async years() {
      const years: string[] = [];
      let month = await nearestMonth(FIRST_DAY, LAST_DAY, 'DESC');
      while (month) {
        const year = month.slice(0, 4);
        years.push(year);
        month = await nearestMonth(FIRST_DAY, addDays(`${year}-01-01`, -1), 'DESC');
      }
      return years;
    },

    async session(id) {
      const [found] = await db.read((sql) =>
        loadSessions(sql, `WHERE id = ? AND date >= ? AND ${IS_CLOSED}`, [id, firstVisibleDay()]),
      );
      return found?.session ?? null;
    },

    async earlier({ id, promptId, startedAt }) {
      const found = await db.read((sql) =>
        loadSessions(
          sql,
          `WHERE prompt_id = ? AND key <= ? AND id != ? AND date >= ? AND ${IS_CLOSED}
           AND EXISTS (SELECT 1 FROM turns WHERE session_id = sessions.id) ORDER BY key DESC LIMIT ?`,
          [promptId, Date.parse(startedAt), id, firstVisibleDay(), EARLIER_SESSIONS],
        ),
      );
      return found.map(({ session }) => session);
    },
  };
}
