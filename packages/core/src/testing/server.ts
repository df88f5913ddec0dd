import type { ServerFetch } from '../api/client.ts';
import type { DeepenRequest } from '../api/deepen.ts';

type Route = (body: never, init: RequestInit) => Response | Promise<Response>;

/** Scripted answers, for the failures and delays that a real server cannot be made to give on cue. */
export interface ScriptedServer {
  fetch: ServerFetch;
  online: boolean;
  processor: string;
  /** By path. A test replaces or adds to them. */
  routes: Record<string, Route>;
  /** Every body that reached /deepen. */
  asked: DeepenRequest[];
}

export const refusal = (status: number, error: string): Response =>
  Response.json({ error, message: 'Refused.' }, { status });

export function scriptedServer(): ScriptedServer {
  const server: ScriptedServer = {
    online: true,
    processor: 'our own server',
    asked: [],
    routes: {
      '/auth/anonymous': () => Response.json({ token: 'anonymous' }),
      '/processor': () => Response.json({ name: server.processor, keeps: 'It keeps nothing.' }),
      '/reports': () => new Response(null, { status: 204 }),
      '/deepen': () => Response.json({ question: `What stays with you from moment ${server.asked.length}?` }),
    },
    async fetch(path, init) {
      const route = server.routes[path];
      if (!server.online || !route) throw new TypeError('Network request failed');
      const body = typeof init.body === 'string' ? JSON.parse(init.body) : undefined;
      if (path === '/deepen') {
        if (body.processor !== server.processor) return refusal(409, 'processor-changed');
        server.asked.push(body);
      }
      const aborted = new Promise<never>((_, reject) => init.signal?.addEventListener('abort', reject));
      return Promise.race([route(body as never, init), aborted]);
    },
  };
  return server;
}
