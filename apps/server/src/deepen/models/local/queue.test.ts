import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createQueue, type Queue } from './queue.ts';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function admitted(queue: Queue, jobMs: number): Promise<number> {
  const jobs = Array.from({ length: 30 }, () =>
    queue.join(() => new Promise((done) => setTimeout(done, jobMs))),
  );
  await vi.runAllTimersAsync();
  return jobs.filter((job) => job !== null).length;
}

test('admits as many as can finish in time, and always two', async () => {
  const queue = createQueue({ patienceMs: 13_000, firstGuessMs: 4000 });
  expect(await admitted(queue, 20_000)).toBe(3);
  expect(await admitted(queue, 100)).toBe(2);
  for (let round = 0; round < 30; round++) await admitted(queue, 100);
  expect(await admitted(queue, 100)).toBe(16);
});

test('runs one job at a time, and carries on after one that fails', async () => {
  const queue = createQueue({ patienceMs: 13_000, firstGuessMs: 4000 });
  const first = Promise.withResolvers();
  const second = vi.fn(async () => 'second');
  const results = Promise.allSettled([queue.join(() => first.promise), queue.join(second)]);
  await vi.runAllTimersAsync();
  expect(second).not.toHaveBeenCalled();
  first.reject(new Error('first'));
  expect(await results).toMatchObject([{ status: 'rejected' }, { value: 'second' }]);
});
