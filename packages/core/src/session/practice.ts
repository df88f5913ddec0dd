import * as v from 'valibot';
import type { FollowUps } from '../follow-up/follow-ups.ts';
import type { Prompt } from '../prompts/catalogue.ts';
import { needsCare } from '../questions/care.ts';
import type { Settings } from '../settings/settings.ts';
import type { Database } from '../storage/database.ts';
import { createStore, type Store } from '../store.ts';
import { timestamp } from '../time/clock.ts';
import { createDraft, type Draft } from './draft.ts';
import type { Journal } from './journal.ts';
import { recover } from './recovery.ts';
import { isWaiting, PlannedSeconds, type Session } from './session.ts';
import { createTimer, type Timer } from './timer.ts';
import { addTurn, complete, excessLength, type TurnMaker } from './turns.ts';

const QUESTION_SITTING_MS = 60_000;

export type SendResult = 'saved' | 'empty' | 'too-long' | 'not-now';

/** The session in hand, from Start to Done. */
export interface Practice {
  /** Stays, as `completed`, while its summary is showing. */
  readonly session: Store<Session | null>;
  readonly timer: Timer;
  readonly draft: Draft;
  start(prompt: Prompt, plannedSeconds: number): Promise<void>;
  /** Opens a sitting that the phone cut short, at Reflect. */
  reflectOn(sessionId: string): Promise<void>;
  /** Resolves once the words are saved. The question follows through `session`. */
  send(): Promise<SendResult>;
  sitWithQuestion(): void;
  finish(): Promise<void>;
  done(): void;
}

interface PracticeParts extends TurnMaker {
  db: Database;
  journal: Journal;
  settings: Settings;
  followUps: FollowUps;
  foreground: Store<boolean>;
}

export async function openPractice(parts: PracticeParts): Promise<Practice> {
  const { db, journal, settings, followUps, clock } = parts;
  const resumed = await recover(db, journal, parts);
  const session = createStore(resumed?.session ?? null);
  const timer = createTimer(clock, parts.foreground);
  const draft = createDraft(db);
  if (resumed) draft.attach(resumed.session.id, resumed.draft);

  journal.saved.subscribe(({ after }) => {
    if (after.id === session.get()?.id) session.set(after);
  });

  function reflecting(): Session | null {
    const open = session.get();
    return open?.status === 'reflecting' ? open : null;
  }

  function hold(opened: Session): void {
    draft.attach(opened.id);
    session.set(opened);
  }

  function saveProgress(id: string, seconds: number, finished: boolean): Promise<unknown> {
    return db.write((tx) =>
      journal.change(tx, id, (sat) => {
        sat.elapsedSeconds = seconds;
        if (finished) sat.status = 'reflecting';
      }),
    );
  }

  return {
    session,
    timer,
    draft,

    start: (prompt, plannedSeconds) =>
      db.write(async (tx) => {
        if (session.get()) return;
        const started: Session = {
          id: parts.newId(),
          date: clock.today(),
          startedAt: timestamp(clock),
          promptId: prompt.id,
          promptText: prompt.text,
          category: prompt.category,
          plannedSeconds: v.parse(PlannedSeconds, plannedSeconds),
          elapsedSeconds: 0,
          status: 'sitting',
          updatedAt: timestamp(clock),
          turns: [],
        };
        await journal.add(tx, started);
        tx.afterCommit(() => {
          hold(started);
          timer.begin(
            {
              kind: 'session',
              plannedMs: plannedSeconds * 1000,
              bankedMs: 0 - settings.get().settleSeconds * 1000,
            },
            (seconds, finished) => saveProgress(started.id, seconds, finished),
          );
        });
      }),

    reflectOn: (sessionId) =>
      db.write(async (tx) => {
        if (session.get()) return;
        const reopened = await journal.change(tx, sessionId, (left) => {
          if (left.status === 'abandoned') left.status = 'reflecting';
        });
        if (reopened?.status === 'reflecting') tx.afterCommit(() => hold(reopened));
      }),

    send: () =>
      db.write(async (tx): Promise<SendResult> => {
        const open = reflecting();
        const { text } = draft.get();
        if (!open || isWaiting(open)) return 'not-now';
        if (text.trim() === '') return 'empty';
        if (excessLength(text) > 0 && !needsCare(text)) return 'too-long';
        const words = await draft.take(tx);
        await followUps.begin(tx, open.id, (into) => addTurn(into, words, parts), words.keepOnPhone);
        return 'saved';
      }),

    sitWithQuestion() {
      if (!reflecting() || timer.sitting.get()) return;
      timer.begin({ kind: 'question', plannedMs: QUESTION_SITTING_MS, bankedMs: 0 });
    },

    finish: () =>
      db.write(async (tx) => {
        const open = reflecting();
        if (!open) return;
        const words = await draft.take(tx);
        await journal.change(tx, open.id, (closing) => complete(closing, words, parts));
        tx.afterCommit(() => draft.attach(null));
      }),

    done() {
      if (session.get()?.status === 'completed') session.set(null);
    },
  };
}
