import * as v from 'valibot';

export const MAX_REFLECTION_LENGTH = 4000;
export const MAX_QUESTION_LENGTH = 500;
/** How many earlier turns the app sends, and the model reads. */
export const HISTORY_TURNS = 3;
const MAX_ACCEPTED_TURNS = 20;

export const Reflection = v.pipe(v.string(), v.trim(), v.minLength(1), v.maxLength(MAX_REFLECTION_LENGTH));
const Question = v.pipe(v.string(), v.trim(), v.minLength(1), v.maxLength(MAX_QUESTION_LENGTH));

export const DeepenRequest = v.object({
  prompt: Question,
  turns: v.pipe(
    v.array(v.object({ reflection: Reflection, question: v.nullable(Question) })),
    v.maxLength(MAX_ACCEPTED_TURNS),
  ),
  reflection: Reflection,
  /** The processor the person agreed to. If the server now uses another, it answers 409 and asks no model. */
  processor: v.optional(v.pipe(v.string(), v.maxLength(200))),
});
export type DeepenRequest = v.InferOutput<typeof DeepenRequest>;

export const DeepenReply = v.object({
  /** Null when the model's reply was unusable, or when `care` is set. */
  question: v.nullable(v.string()),
  care: v.optional(v.literal(true)),
  /** Present only when no language model wrote the question. */
  ai: v.optional(v.literal(false)),
});
export type DeepenReply = v.InferOutput<typeof DeepenReply>;

export const Processor = v.object({
  /** Who reads a reflection to write its question. Consent is given to this exact name. */
  name: v.string(),
  /** One plain sentence on what they keep. */
  keeps: v.string(),
});
export type Processor = v.InferOutput<typeof Processor>;

export const REPORT_REASONS = ['advice', 'hurtful', 'unsafe', 'nonsense', 'other'] as const;

export const QuestionReport = v.object({ question: Question, reason: v.picklist(REPORT_REASONS) });
export type QuestionReport = v.InferOutput<typeof QuestionReport>;

/** All of the person's own words in a request. The reply guard lets a question use a term found here. */
export function writersWords({ turns, reflection }: DeepenRequest): string {
  return [...turns.map((turn) => turn.reflection), reflection].join('\n');
}
