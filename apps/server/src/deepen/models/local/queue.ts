/** A job that timed out may still be winding down, and must not shut the next one out. */
const FEWEST_PLACES = 2;
const MOST_PLACES = 16;

export interface Queue {
  /** Runs the job after those before it, or gives null at once when it could not expect to finish in time. */
  join<T>(job: () => Promise<T>): Promise<T> | null;
  drained(): Promise<unknown>;
}

/** One job at a time. The queue is as long as recent jobs say can be served within `patienceMs`. */
export function createQueue({
  patienceMs,
  firstGuessMs,
}: {
  patienceMs: number;
  firstGuessMs: number;
}): Queue {
  let last: Promise<unknown> = Promise.resolve();
  let taken = 0;
  let typicalMs = firstGuessMs;
  return {
    join(job) {
      if (taken >= Math.min(MOST_PLACES, Math.max(FEWEST_PLACES, Math.floor(patienceMs / typicalMs))))
        return null;
      taken++;
      const result = last
        .then(async () => {
          const start = performance.now();
          const value = await job();
          // Quick to believe a slow job and slow to believe a quick one: a refusal is kinder than a time-out.
          const ms = performance.now() - start;
          typicalMs += (ms - typicalMs) * (ms > typicalMs ? 0.5 : 0.1);
          return value;
        })
        .finally(() => taken--);
      last = result.catch(() => {});
      return result;
    },
    drained: () => last,
  };
}
