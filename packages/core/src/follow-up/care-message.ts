import type { Journal } from '../session/journal.ts';
import type { Session } from '../session/session.ts';
import { createStore, type Store } from '../store.ts';

export interface CareMessage {
  /** `again` when the session has already had one. */
  readonly showing: Store<'first' | 'again' | null>;
  dismiss(): void;
}

/** Raised whenever a turn is marked for care, whether by Send, Retry, Finish or the server. */
export function createCareMessage(journal: Journal): CareMessage {
  const showing = createStore<'first' | 'again' | null>(null);
  journal.saved.subscribe(({ before, after }) => {
    const earlier = careTurns(before);
    if (careTurns(after) > earlier) showing.set(earlier === 0 ? 'first' : 'again');
  });
  return { showing, dismiss: () => showing.set(null) };
}

function careTurns(session: Session): number {
  return session.turns.filter((turn) => turn.reason === 'care').length;
}
