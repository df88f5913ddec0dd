import type { Plan } from '../account/plan.ts';
import { writersWords, type QuestionReport } from '../api/deepen.ts';
import { needsCare } from '../questions/care.ts';
import { createQueue } from '../queue.ts';
import type { Journal } from '../session/journal.ts';
import type { Session, Turn } from '../session/session.ts';
import { excessLength } from '../session/turns.ts';
import type { Settings } from '../settings/settings.ts';
import { ignoreStorageError, type Database, type Transaction } from '../storage/database.ts';
import type { Store } from '../store.ts';
import type { Clock } from '../time/clock.ts';
import type { Consent } from './consent.ts';
import type { DeepenClient } from './deepen-client.ts';
import { applyOutcome, outcomeOf, recentBundledQuestions, type Outcome } from './outcomes.ts';
import { buildRequest, turnsLeft } from './request.ts';

const SAVE_AGAIN_MS = 3000;

/** Takes each saved turn to its question, or to the reason why it has none. */
export interface FollowUps {
  /** `choose` adds or finds the turn. A request, if one is allowed, starts after the commit. */
  begin(
    tx: Transaction,
    sessionId: string,
    choose: (session: Session) => Turn | undefined,
    keepOnPhone: boolean,
  ): Promise<void>;
  /** Whether Send would transmit this text, given consent. */
  wouldSend(session: Session, text: string, keepOnPhone: boolean): boolean;
  retry(sessionId: string, turnId: string): Promise<void>;
  /** Gives up on a failed turn's request, and takes one of the app's own questions. */
  askFromApp(sessionId: string, turnId: string): Promise<void>;
  report(report: QuestionReport): Promise<boolean>;
  /** Resolves when no request is waiting or under way. */
  idle(): Promise<void>;
}

interface FollowUpParts {
  db: Database;
  clock: Clock;
  journal: Journal;
  settings: Settings;
  consent: Consent;
  plan: Store<Plan>;
  client: DeepenClient;
}

export function createFollowUps(parts: FollowUpParts): FollowUps {
  const { db, clock, journal, settings, consent, plan, client } = parts;
  const oneAtATime = createQueue();

  /** The checks that keep words on the phone, in order. Null when a request may go. */
  function holdBack(session: Session, text: string, keepOnPhone: boolean): Outcome | null {
    if (needsCare(text)) return { kind: 'skipped', reason: 'care' };
    if (keepOnPhone || settings.get().consent.state === 'declined')
      return { kind: 'skipped', reason: 'kept' };
    if (excessLength(text) > 0) return { kind: 'skipped', reason: 'unsent' };
    if (turnsLeft(session, plan.get()) === 0) return AT_LIMIT;
    return null;
  }

  /** Null when the turn has gone, or no longer waits for a question. */
  async function ask(sessionId: string, turnId: string, mayAskAgain = true): Promise<Outcome | null> {
    const before = await journal.load(sessionId);
    if (!before || !findTurn(before, turnId, 'pending')) return null;
    if (settings.get().consent.state === 'unasked' && (await consent.request()) === 'unreachable') {
      return { kind: 'failed', failure: 'unreachable' };
    }
    // Read again: the question of consent can stay open for as long as the person likes.
    const session = await journal.load(sessionId);
    const turn = session && findTurn(session, turnId, 'pending');
    if (!turn) return null;
    const agreed = settings.get().consent;
    const held = holdBack(session, turn.reflectionText, agreed.state !== 'granted');
    if (held || agreed.state !== 'granted') return held;

    const request = buildRequest(session, turn.reflectionText, turn.index);
    const result = await client.ask({ ...request, processor: agreed.processor });
    if (result.kind === 'refused' && result.error === 'processor-changed' && mayAskAgain) {
      if (settings.get().consent === agreed) await settings.update({ consent: { state: 'unasked' } });
      return ask(sessionId, turnId, false);
    }
    return outcomeOf(result, writersWords(request));
  }

  function settle(sessionId: string, sent: Turn, outcome: Outcome): Promise<unknown> {
    return db.write(async (tx) => {
      const recent = await recentBundledQuestions(tx);
      return journal.change(tx, sessionId, (session) => {
        const turn = findTurn(session, sent.id, 'pending');
        if (!turn) return;
        let settled = outcome;
        // A question could quote words that have been edited away since, or arrive after Premium lapsed.
        if (outcome.kind === 'asked' && turn.reflectionText !== sent.reflectionText) settled = INTERRUPTED;
        else if (outcome.kind === 'asked' && turnsLeft(session, plan.get()) === 0) settled = AT_LIMIT;
        applyOutcome(session, turn, settled, recent);
      });
    });
  }

  async function pursue(sessionId: string, turn: Turn): Promise<void> {
    const outcome = await ask(sessionId, turn.id).catch((error: unknown) => {
      ignoreStorageError(error);
      return INTERRUPTED;
    });
    // A turn left pending would block Send, so a full disk is tried until there is room.
    const save = (): Promise<unknown> =>
      settle(sessionId, turn, outcome ?? INTERRUPTED).catch((error: unknown) => {
        ignoreStorageError(error);
        clock.after(SAVE_AGAIN_MS, save);
      });
    await save();
  }

  const begin: FollowUps['begin'] = async (tx, sessionId, choose, keepOnPhone) => {
    const recent = await recentBundledQuestions(tx);
    await journal.change(tx, sessionId, (session) => {
      const turn = choose(session);
      if (!turn) return;
      const held = holdBack(session, turn.reflectionText, keepOnPhone);
      if (held) return applyOutcome(session, turn, held, recent);
      turn.aiStatus = 'pending';
      turn.reason = null;
      const saved = { ...turn };
      tx.afterCommit(() => void oneAtATime(() => pursue(sessionId, saved)));
    });
  };

  const reopen = (sessionId: string, turnId: string, keepOnPhone: boolean): Promise<void> =>
    db.write((tx) => begin(tx, sessionId, (session) => findTurn(session, turnId, 'failed'), keepOnPhone));

  return {
    begin,
    wouldSend: (session, text, keepOnPhone) => holdBack(session, text, keepOnPhone) === null,
    retry: (sessionId, turnId) => reopen(sessionId, turnId, false),
    askFromApp: (sessionId, turnId) => reopen(sessionId, turnId, true),
    report: async (report) => (await client.report(report)).kind === 'ok',
    idle: () => oneAtATime(() => Promise.resolve()),
  };
}

const INTERRUPTED: Outcome = { kind: 'failed', failure: 'interrupted' };
const AT_LIMIT: Outcome = { kind: 'skipped', reason: 'limit' };

function findTurn(session: Session, id: string, status: Turn['aiStatus']): Turn | undefined {
  return session.turns.find((turn) => turn.id === id && turn.aiStatus === status);
}
