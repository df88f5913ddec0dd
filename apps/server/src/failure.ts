/** Writes one line for the operator. Nothing from a request may be passed to it. */
export type Say = (line: string) => void;

/** Something the operator must put right before the server can run. Its message is safe to print. */
export class CannotStart extends Error {}

/**
 * An error's class and status codes. Its message is left out on purpose: mail errors quote the recipient,
 * Google's quote the purchase token, and JSON errors quote their input.
 */
export function describeFailure(error: unknown): string {
  if (!(error instanceof Error)) return 'unknown';
  const { code, status, httpStatusCode, responseCode, errcode } = error as Error & Record<string, unknown>;
  const codes = [code, status, httpStatusCode, responseCode, errcode].filter(
    (value) => typeof value === 'number' || (typeof value === 'string' && /^[A-Z0-9_]{3,40}$/.test(value)),
  );
  const kind = error instanceof DOMException ? error.name : error.constructor.name;
  return [kind, ...new Set(codes)].join(' ');
}
