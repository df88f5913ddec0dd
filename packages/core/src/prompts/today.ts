import type { Plan } from '../account/plan.ts';
import type { Journal } from '../session/journal.ts';
import type { Session } from '../session/session.ts';
import type { Settings } from '../settings/settings.ts';
import { ignoreStorageError, type Database } from '../storage/database.ts';
import { createStore, type Store } from '../store.ts';
import type { Clock } from '../time/clock.ts';
import type { Day } from '../time/days.ts';
import type { Prompt } from './catalogue.ts';
import type { CategoryId } from './categories.ts';
import { drawPrompt, redrawPrompt, storedPrompt } from './daily.ts';

export interface TodayValue {
  date: Day;
  prompt: Prompt;
  /** A session has been completed on this date. */
  sat: boolean;
  /** A sitting has begun on this date, so its prompt can no longer be swapped. */
  promptIsFixed: boolean;
  /** The date's latest sitting, if the phone cut it short. */
  interrupted: { id: string; elapsedSeconds: number } | null;
}

export interface Today extends Store<TodayValue> {
  /** Null goes back to the rotation. */
  chooseCategory(category: CategoryId | null): Promise<void>;
  /** Looks at the date again, unless a session is in hand. */
  refresh(): Promise<void>;
}

interface TodayParts {
  db: Database;
  clock: Clock;
  journal: Journal;
  settings: Settings;
  plan: Store<Plan>;
  session: Store<Session | null>;
  foreground: Store<boolean>;
}

export async function openToday(parts: TodayParts): Promise<Today> {
  const { db, clock, journal, settings, plan, session, foreground } = parts;
  const chosenCategory = (): CategoryId | null =>
    plan.get().canChooseCategory ? settings.get().chosenCategory : null;

  async function read(date: Day): Promise<TodayValue> {
    const prompt =
      (await db.read((sql) => storedPrompt(sql, date))) ??
      (await db.write(
        async (tx) => (await storedPrompt(tx, date)) ?? drawPrompt(tx, date, chosenCategory()),
      ));
    const sessions = await db.read((sql) =>
      sql.all<Pick<Session, 'id' | 'status' | 'elapsedSeconds'>>(
        'SELECT id, status, elapsed_seconds AS elapsedSeconds FROM sessions WHERE date = ? ORDER BY key DESC',
        [date],
      ),
    );
    const [latest] = sessions;
    return {
      date,
      prompt,
      sat: sessions.some(({ status }) => status === 'completed'),
      promptIsFixed: latest !== undefined,
      interrupted:
        latest?.status === 'abandoned' ? { id: latest.id, elapsedSeconds: latest.elapsedSeconds } : null,
    };
  }

  const today = createStore(await read(clock.today()));
  let latestRefresh = 0;

  async function refresh(): Promise<void> {
    const mine = ++latestRefresh;
    const value = await read(session.get() ? today.get().date : clock.today());
    if (mine === latestRefresh) today.set(value);
  }

  const refreshQuietly = (): void => void refresh().catch(ignoreStorageError);
  journal.revision.subscribe(refreshQuietly);
  session.subscribe(() => session.get() === null && refreshQuietly());
  foreground.subscribe(() => foreground.get() && refreshQuietly());

  return {
    get: today.get,
    subscribe: today.subscribe,
    refresh,
    async chooseCategory(category) {
      if (!plan.get().canChooseCategory) return;
      await settings.update({ chosenCategory: category });
      const { date } = today.get();
      await db.write(async (tx) => {
        const begun = await tx.all('SELECT 1 FROM sessions WHERE date = ? LIMIT 1', [date]);
        if (begun.length === 0) await redrawPrompt(tx, date, category);
      });
      await refresh();
    },
  };
}
