import type { DeepenRequest } from '@journal/core/api/deepen.ts';
import type { Asked } from '../asker.ts';

/** Leaves the network two of the app's 15 seconds. */
export const DEADLINE_MS = 13_000;

export type Answer =
  /** Raw text, not yet through the reply guard. */
  | { kind: 'wrote'; text: string }
  | { kind: 'unusable' }
  | { kind: 'care' }
  | Exclude<Asked, { kind: 'replied' }>;

export interface QuestionModel {
  /** False for the stand-in, whose questions no language model wrote. */
  readonly ai: boolean;
  answer(request: DeepenRequest, signal: AbortSignal): Promise<Answer>;
  close(): Promise<void>;
}

/** The model cannot be had. The message is one line for the operator, and never holds a reflection. */
export class ModelUnavailable extends Error {}
