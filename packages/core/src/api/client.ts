import * as v from 'valibot';
import type { Clock } from '../time/clock.ts';
import { ErrorReply } from './errors.ts';

const TIMEOUT_MS = 15_000;

/** `fetch`, with our server's address already in front of the path. */
export type ServerFetch = (path: string, init: RequestInit) => Promise<Response>;

export type ApiResult<Value> =
  | { kind: 'ok'; value: Value }
  | { kind: 'refused'; status: number; error: string }
  /** No answer in time, or an answer that was not our server's. */
  | { kind: 'unreachable' };

export interface ApiCall<Value> {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  reply: v.GenericSchema<unknown, Value>;
  body?: unknown;
  token?: string;
}

export type Api = <Value>(call: ApiCall<Value>) => Promise<ApiResult<Value>>;

export function createApi(server: ServerFetch, clock: Clock): Api {
  return async ({ method, path, reply, body, token }) => {
    const abort = new AbortController();
    const cancelTimeout = clock.after(TIMEOUT_MS, () => abort.abort());
    const headers: Record<string, string> = {};
    if (body !== undefined) headers['Content-Type'] = 'application/json';
    if (token) headers.Authorization = `Bearer ${token}`;
    try {
      const response = await server(path, {
        method,
        headers,
        body: JSON.stringify(body),
        signal: abort.signal,
      });
      const json: unknown = response.status === 204 ? null : await response.json();
      if (response.ok) return { kind: 'ok', value: v.parse(reply, json) };
      return { kind: 'refused', status: response.status, error: v.parse(ErrorReply, json).error };
    } catch {
      return { kind: 'unreachable' };
    } finally {
      cancelTimeout();
    }
  };
}
