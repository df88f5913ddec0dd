import type { DeepenReply, DeepenRequest, Processor } from '@journal/core/api/deepen.ts';

export type Asked =
  | { kind: 'replied'; reply: DeepenReply }
  /** The queue is full. */
  | { kind: 'busy' }
  /** `cause` is a fixed word or a status code, safe to log. It never comes from an error's message. */
  | { kind: 'failed'; cause: string };

/** The whole way from a reflection to a reply: the care check, the model, then the reply guard. */
export interface Asker {
  readonly processor: Processor;
  /**
   * Never rejects, and settles inside the app's 15 s. Under the try-out switch, and only there, a
   * `standInOutcome` (see try-out/stand-in-model.ts) has the stand-in answer this one request.
   */
  ask(request: DeepenRequest, signal: AbortSignal, standInOutcome?: string): Promise<Asked>;
  close(): Promise<void>;
}
