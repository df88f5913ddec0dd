import * as v from 'valibot';

/** The body of every refusal. `error` is for programs; neither field ever quotes the request. */
export const ErrorReply = v.object({ error: v.string(), message: v.string() });
export type ErrorReply = v.InferOutput<typeof ErrorReply>;
