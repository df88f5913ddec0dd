import { inspect } from 'node:util';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { askerFor, requestFor } from './testing/asker.ts';
import { loopback } from './testing/loopback.ts';

const QUESTION = 'What was the light like on the water?';
const MARKER = 'zibbleforth';
const KEY = 'key-quillmarrow';
const REFLECTION = `The light on the water at ${MARKER}.`;

type Ending = 'stop' | 'length' | 'blocked';

const PROVIDERS = [
  {
    model: 'anthropic',
    path: '/messages',
    keyHeader: { 'x-api-key': KEY },
    sends: { max_tokens: 400 },
    reply: (text: string, ending: Ending) => ({
      type: 'message',
      content: [{ type: 'text', text }],
      stop_reason: { stop: 'end_turn', length: 'max_tokens', blocked: 'refusal' }[ending],
      usage: { input_tokens: 1, output_tokens: 1 },
    }),
  },
  {
    model: 'openai',
    path: '/responses',
    keyHeader: { authorization: `Bearer ${KEY}` },
    sends: { max_output_tokens: 400, store: false },
    reply: (text: string, ending: Ending) => ({
      id: 'r',
      output: [
        {
          type: 'message',
          role: 'assistant',
          id: 'm',
          content: [{ type: 'output_text', text, annotations: [] }],
        },
      ],
      incomplete_details: {
        stop: null,
        length: { reason: 'max_output_tokens' },
        blocked: { reason: 'content_filter' },
      }[ending],
      usage: { input_tokens: 1, output_tokens: 1 },
    }),
  },
  {
    model: 'openai-compatible',
    path: '/chat/completions',
    keyHeader: { authorization: `Bearer ${KEY}` },
    sends: { max_tokens: 400, reasoning_effort: 'none' },
    reply: (text: string, ending: Ending) => ({
      choices: [
        {
          message: { role: 'assistant', content: text },
          finish_reason: ending === 'blocked' ? 'content_filter' : ending,
        },
      ],
    }),
  },
];

afterEach(() => vi.restoreAllMocks());

describe.each(PROVIDERS)('$model, through its real SDK', ({ model, path, keyHeader, sends, reply }) => {
  async function provider(respond: Parameters<typeof loopback>[0], env = {}) {
    const { url, seen } = await loopback(respond);
    return {
      seen,
      ...(await askerFor({
        MODEL: model,
        MODEL_NAME: 'a-model',
        MODEL_API_KEY: KEY,
        MODEL_URL: url,
        ...env,
      })),
    };
  }
  const replying = (text: string, ending: Ending = 'stop', env = {}) =>
    provider((_, response) => {
      response.setHeader('content-type', 'application/json').end(JSON.stringify(reply(text, ending)));
    }, env);

  test('asks with the key and a bounded output, and gives the guarded question', async () => {
    const { ask, seen } = await replying(`That sounds lovely. ${QUESTION}`);
    expect(await ask(REFLECTION)).toEqual({ kind: 'replied', reply: { question: QUESTION } });
    expect(seen).toMatchObject([{ path, headers: keyHeader, body: expect.stringContaining(MARKER) }]);
    expect(JSON.parse(seen[0]!.body)).toMatchObject({ model: 'a-model', ...sends });
  });

  test('sends only the last three turns', async () => {
    const { asker, seen } = await replying(QUESTION);
    const turns = [1, 2, 3, 4].map((n) => ({
      reflection: `turn-${n}`,
      question: n === 3 ? null : `What of ${n}?`,
    }));
    await asker.ask(requestFor(REFLECTION, turns), new AbortController().signal);
    expect(seen[0]!.body.match(/turn-\d/g)).toEqual(['turn-2', 'turn-3', 'turn-4']);
  });

  test.each<[string, Ending, unknown]>([
    ['You should relax more.', 'stop', { kind: 'replied', reply: { question: null } }],
    ['CARE', 'stop', { kind: 'replied', reply: { question: null, care: true } }],
    [
      'Please call 988 now. Who is with you?',
      'stop',
      { kind: 'replied', reply: { question: null, care: true } },
    ],
    [
      'What was it like to work on a crisis line?',
      'stop',
      { kind: 'replied', reply: { question: expect.any(String) } },
    ],
    [' ', 'stop', { kind: 'failed', cause: 'empty' }],
    ['', 'length', { kind: 'failed', cause: 'length' }],
    [QUESTION, 'blocked', { kind: 'failed', cause: 'content-filter' }],
  ])('"%s" ending in %s', async (text, ending, expected) => {
    expect(await (await replying(text, ending)).ask(REFLECTION)).toEqual(expected);
  });

  test('tells the model of the care signal only when the operator has turned it on', async () => {
    for (const MODEL_CARE of ['on', 'off']) {
      const { ask, seen } = await replying(QUESTION, 'stop', { MODEL_CARE });
      await ask(REFLECTION);
      expect(seen[0]!.body.includes('CARE')).toBe(MODEL_CARE === 'on');
    }
  });

  test.each([500, 429, 200])(
    'a %i that echoes the request is tried once and leaks nothing',
    async (status) => {
      const printed = (['log', 'info', 'warn', 'error'] as const).map((level) => vi.spyOn(console, level));
      const warned = vi.spyOn(process, 'emitWarning');
      const { ask, seen, said } = await provider(({ body }, response) =>
        response.writeHead(status).end(`${KEY} ${body}`),
      );
      const asked = await ask(REFLECTION);

      expect(asked).toEqual({ kind: 'failed', cause: String(status) });
      expect(seen).toHaveLength(1);
      const output = inspect([said, [...printed, warned].map((spy) => spy.mock.calls)], { depth: null });
      expect(output).not.toMatch(new RegExp(`${MARKER}|${KEY}`));
    },
  );

  test('hangs up on the provider when the app does', async () => {
    const app = new AbortController();
    const hungUp = Promise.withResolvers();
    const { asker } = await provider((_, response) => {
      response.on('close', hungUp.resolve);
      app.abort();
    });
    expect(await asker.ask(requestFor(REFLECTION), app.signal)).toEqual({
      kind: 'failed',
      cause: 'cancelled',
    });
    await hungUp.promise;
  });

  test('never sends a reflection that needs care', async () => {
    const { ask, seen } = await replying(QUESTION);
    expect(await ask('I want to kill myself.')).toEqual({
      kind: 'replied',
      reply: { question: null, care: true },
    });
    expect(seen).toEqual([]);
  });
});
