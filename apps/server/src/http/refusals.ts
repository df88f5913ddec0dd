import type { ErrorReply } from '@journal/core/api/errors.ts';
import type { Context } from 'hono';

/** Every way the API says no. The words are fixed, so no refusal can quote a request. */
export const REFUSALS = {
  invalid: [400, 'The request is not in the expected form.'],
  'wrong-code': [400, 'That is not the code we sent.'],
  'apple-rejected': [400, 'The sign-in with Apple could not be confirmed.'],
  'invalid-receipt': [400, 'The store does not recognise this purchase.'],
  unauthorized: [401, 'A valid token is needed.'],
  'sign-in-required': [403, 'Sign in first.'],
  'not-found': [404, 'There is nothing at this address.'],
  'processor-changed': [409, 'Someone else now writes the questions, so consent must be asked again.'],
  'owned-elsewhere': [409, 'This subscription belongs to another account. Restore it to move it here.'],
  expired: [410, 'This sign-in has ended. Ask for a new email.'],
  'too-large': [413, 'The request is too large.'],
  'rate-limited': [429, 'There have been too many requests. Try again later.'],
  quota: [429, "Today's questions have been used."],
  ceiling: [429, 'The service has asked all the questions it can today.'],
  busy: [429, 'The model is busy. Try again in a moment.'],
  internal: [500, 'Something went wrong on the server.'],
  'model-failed': [502, 'The model gave no question.'],
  unavailable: [503, 'This is not available just now.'],
  'store-unavailable': [503, 'The store could not be reached.'],
} as const;

export type Refusal = keyof typeof REFUSALS;

export function refuse(c: Context, error: Refusal, retryAt?: number): Response {
  const [status, message] = REFUSALS[error];
  if (status === 401) c.header('WWW-Authenticate', 'Bearer');
  if (retryAt) c.header('Retry-After', String(Math.max(1, Math.ceil((retryAt - Date.now()) / 1000))));
  return c.json({ error, message } satisfies ErrorReply, status);
}
