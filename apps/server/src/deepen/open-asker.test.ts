import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { DEADLINE_MS, ModelUnavailable } from './models/question-model.ts';
import { askerFor, scratchFolder } from './models/testing/asker.ts';
import { loopback } from './models/testing/loopback.ts';
import { tinyGguf } from './models/testing/tiny-checkpoint.ts';

const REFLECTION = 'The kettle was singing.';
const SPANISH = 'Hoy me acordé de mi abuelo y de su jardín.';
const FROM_STAND_IN = { kind: 'replied', reply: { question: expect.stringMatching(/\?$/), ai: false } };
const FROM_AI = { kind: 'replied', reply: { question: expect.stringMatching(/^¿.+«.+»\?$/) } };
const SLOWLY = { timeout: 50_000 };

describe('the stand-in', () => {
  const open = () => askerFor({ MODEL: 'stand-in' }, { tryOut: true });

  test('is deterministic, and says that it is not AI', async () => {
    const { ask, said } = await open();
    expect(await ask(REFLECTION)).toEqual(FROM_STAND_IN);
    expect(await ask(REFLECTION)).toEqual(await ask(REFLECTION));
    expect(said.join()).toContain('not from AI');
  });

  test.each([
    ['reply:You should relax more.', { kind: 'replied', reply: { question: null, ai: false } }],
    [
      'reply:Lovely. What did the kettle sing?',
      { kind: 'replied', reply: { question: 'What did the kettle sing?', ai: false } },
    ],
    ['care', { kind: 'replied', reply: { question: null, care: true } }],
    ['empty', { kind: 'failed', cause: 'empty' }],
    ['error', { kind: 'failed', cause: 'stand-in' }],
    ['busy', { kind: 'busy' }],
  ])('switched to %s for one request', async (outcome, expected) => {
    const { ask } = await open();
    expect(await Promise.all([ask(REFLECTION, outcome), ask(REFLECTION)])).toEqual([expected, FROM_STAND_IN]);
  });

  test('switched to slow, meets the deadline', async () => {
    const { ask } = await open();
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => void vi.useRealTimers());
    const asked = ask(REFLECTION, 'slow');
    await vi.waitUntil(() => vi.getTimerCount() > 0);
    vi.advanceTimersByTime(DEADLINE_MS);
    expect(await asked).toEqual({ kind: 'failed', cause: 'timeout' });
  });
});

describe('the local model, on the real runtime', () => {
  const local = async () => ({ MODEL_FILE: await tinyGguf(), MODEL_THREADS: '1' });

  test('in production it is ready at once, ignores the stand-in switch, and refuses a crowd', async () => {
    const { ask } = await askerFor(await local());
    expect(await ask(SPANISH, 'error')).toEqual(FROM_AI);

    const crowd = await Promise.all(Array.from({ length: 20 }, () => ask(SPANISH)));
    expect(crowd[0]).toEqual(FROM_AI);
    expect(crowd.at(-1)).toEqual({ kind: 'busy' });
    expect(await ask('🌧'.repeat(2000))).toMatchObject({ kind: 'replied' });
  });

  test('in a try-out it takes over from the stand-in', async () => {
    const { ask, said } = await askerFor(await local(), { tryOut: true });
    expect(await ask(SPANISH)).toEqual(FROM_STAND_IN);
    await expect.poll(() => said.at(-1), SLOWLY).toContain('now come from AI');
    expect(await ask(SPANISH)).toEqual(FROM_AI);
  });

  test('a hub that refuses stops production with one line, and leaves a try-out on the stand-in', async () => {
    const { url } = await loopback((_, response) => response.writeHead(403).end());
    const env = { HF_ENDPOINT: url, MODEL_CACHE_DIR: scratchFolder() };
    await expect(askerFor(env)).rejects.toThrow(
      /^The local model could not be fetched: \S+ answered 403\.[^\n]+$/,
    );

    const { ask, said } = await askerFor(env, { tryOut: true });
    await expect.poll(() => said.at(-1), SLOWLY).toMatch(/answered 403.*not from AI/);
    expect(await ask(REFLECTION)).toEqual(FROM_STAND_IN);
  });

  test('closing does not wait for a download', async () => {
    const { url, seen } = await loopback(() => {});
    const { asker, said } = await askerFor(
      { HF_ENDPOINT: url, MODEL_CACHE_DIR: scratchFolder() },
      { tryOut: true },
    );
    await expect.poll(() => seen, SLOWLY).toHaveLength(1);
    await asker.close();
    expect(said.at(-1)).toContain('Downloading');
  });

  test('a file that is no model is refused by name', async () => {
    const MODEL_FILE = join(scratchFolder(), 'notes.gguf');
    writeFileSync(MODEL_FILE, 'not a model');
    await expect(askerFor({ MODEL_FILE })).rejects.toSatisfy(
      (error) => error instanceof ModelUnavailable && error.message.includes(MODEL_FILE),
    );
  });
});
