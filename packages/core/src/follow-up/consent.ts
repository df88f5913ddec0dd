import type { Processor } from '../api/deepen.ts';
import type { Settings } from '../settings/settings.ts';
import { createStore, type Store } from '../store.ts';
import type { DeepenClient } from './deepen-client.ts';

/** `not-now` is a dismissed question: nothing is sent, and it is asked again next time. */
export type ConsentAnswer = 'granted' | 'declined' | 'not-now';

export interface Consent {
  /** Set while the person is being asked about this processor. */
  readonly asking: Store<Processor | null>;
  /** Asks unless it is already granted. Only the server can name the processor, so it must be reachable. */
  request(): Promise<ConsentAnswer | 'unreachable'>;
  answer(answer: ConsentAnswer): Promise<void>;
  withdraw(): Promise<void>;
}

export function createConsent(settings: Settings, client: DeepenClient): Consent {
  const asking = createStore<Processor | null>(null);
  const waiting: ((answer: ConsentAnswer) => void)[] = [];

  return {
    asking,
    async request() {
      if (settings.get().consent.state === 'granted') return 'granted';
      const processor = await client.processor();
      if (processor.kind !== 'ok') return 'unreachable';
      return new Promise((resolve) => {
        waiting.push(resolve);
        asking.set(processor.value);
      });
    },
    async answer(answer) {
      const processor = asking.get();
      if (!processor) return;
      asking.set(null);
      let recorded: ConsentAnswer = 'not-now';
      try {
        if (answer === 'granted')
          await settings.update({ consent: { state: answer, processor: processor.name } });
        if (answer === 'declined') await settings.update({ consent: { state: answer } });
        recorded = answer;
      } finally {
        waiting.splice(0).forEach((resolve) => resolve(recorded));
      }
    },
    withdraw: () => settings.update({ consent: { state: 'declined' } }),
  };
}
