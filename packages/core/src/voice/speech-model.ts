import { createStore, type Store } from '../store.ts';
import { closestLanguage, wantedLanguages } from './languages.ts';
import type { Recognizer } from './recognizer.ts';

export type ModelStatus =
  | { kind: 'ready'; language: string }
  /** `handed-over`: the system has the request, and fetches the model in its own time. */
  | { kind: 'downloadable'; language: string; download: 'offered' | 'running' | 'handed-over' | 'failed' }
  | { kind: 'no-language' }
  | { kind: 'unsupported' };

/** Whether the device's language can be recognised without a network. Null until the first check. */
export interface SpeechModel extends Store<ModelStatus | null> {
  /** Asking the system is slow, so `ready` is remembered. The recognizer refuses a model that has since gone. */
  check(): Promise<ModelStatus>;
  forget(): void;
  download(): Promise<void>;
}

export function createSpeechModel(recognizer: Recognizer, deviceLanguage: () => string): SpeechModel {
  const status = createStore<ModelStatus | null>(null);
  let lookedFor = '';

  async function look(): Promise<ModelStatus> {
    const tag = (lookedFor = deviceLanguage());
    // A system that cannot answer has confirmed nothing.
    const models = await recognizer.models(wantedLanguages(tag)).catch(() => null);
    if (!models) return { kind: 'unsupported' };
    const installed = closestLanguage(models.installed, tag);
    if (installed) return { kind: 'ready', language: installed };
    const language = closestLanguage(models.downloadable, tag);
    if (!language) return { kind: 'no-language' };
    const before = status.get();
    const known = before?.kind === 'downloadable' && before.language === language;
    return known ? before : { kind: 'downloadable', language, download: 'offered' };
  }

  async function check(): Promise<ModelStatus> {
    const known = status.get();
    const found = known?.kind === 'ready' && lookedFor === deviceLanguage() ? known : await look();
    status.set(found);
    return found;
  }

  return {
    get: status.get,
    subscribe: status.subscribe,
    check,
    forget: () => status.set(null),
    async download() {
      const offer = status.get();
      if (offer?.kind !== 'downloadable' || offer.download === 'running') return;
      status.set({ ...offer, download: 'running' });
      const download = await recognizer.download(offer.language).then(
        () => 'handed-over' as const,
        () => 'failed' as const,
      );
      const found = await look();
      status.set(found.kind === 'downloadable' ? { ...found, download } : found);
    },
  };
}
