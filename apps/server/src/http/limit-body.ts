import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { refuse } from './refusals.ts';

/** Holds the longest valid request to /deepen, at three bytes a character. */
export const MAX_BODY_BYTES = 300_000;

const countAsItArrives = bodyLimit({ maxSize: MAX_BODY_BYTES, onError: (c) => refuse(c, 'too-large') });

/** Hono's own limit opens a stream for every request, which doubles its cost; a declared length needs none. */
export const limitBody: MiddlewareHandler = async (c, next) => {
  if (c.req.header('transfer-encoding')) return countAsItArrives(c, next);
  return Number(c.req.header('content-length')) > MAX_BODY_BYTES ? refuse(c, 'too-large') : next();
};
