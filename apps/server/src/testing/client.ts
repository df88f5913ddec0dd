import { randomToken } from '../keys.ts';
import { challengeOf } from '../auth/mail-codes.ts';

export interface Options {
  token?: string;
  headers?: Record<string, string>;
}

export const REFLECTION = {
  prompt: 'What did you notice today?',
  turns: [],
  reflection: 'The rain on the roof.',
};

/** The API as the app calls it, over real HTTP. */
export function client(url: string) {
  async function send(method: string, path: string, body: unknown, { token, headers }: Options = {}) {
    const response = await fetch(url + path, {
      method,
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      text,
      body: isJson ? JSON.parse(text) : undefined,
    };
  }
  const get = (path: string, options?: Options) => send('GET', path, undefined, options);
  const post = (path: string, body?: unknown, options?: Options) => send('POST', path, body, options);

  return {
    url,
    get,
    post,
    delete: (path: string, options?: Options) => send('DELETE', path, undefined, options),
    anonymous: async (): Promise<string> => (await post('/auth/anonymous')).body.token,
    deepen: (token: string, changes: object = {}, headers?: Options['headers']) =>
      post('/deepen', { ...REFLECTION, ...changes }, { token, headers }),
    async askForMail(email: string, verifier = randomToken()) {
      return { verifier, ...(await post('/auth/magic-link', { email, challenge: challengeOf(verifier) })) };
    },
    redeem: (verifier: string, secret: string, token?: string) =>
      post('/auth/magic-link/redeem', { verifier, secret }, { token }),
    async isPremium(token: string): Promise<boolean> {
      return (await get('/entitlements', { token })).body.entitlements.length > 0;
    },
    async form(path: string, fields: Record<string, string>) {
      const response = await fetch(url + path, { method: 'POST', body: new URLSearchParams(fields) });
      return { status: response.status, text: await response.text() };
    },
  };
}

/** How many replies had each status. */
export function tally(replies: { status: number }[]): Record<number, number> {
  const counts: Record<number, number> = {};
  for (const { status } of replies) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

export function times<Result>(count: number, call: (index: number) => Promise<Result>): Promise<Result[]> {
  return Promise.all(Array.from({ length: count }, (_, index) => call(index)));
}
