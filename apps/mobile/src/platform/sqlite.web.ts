import { StorageError, type Sql, type SqlValue } from '@journal/core/storage/database.ts';

type WorkerMessage =
  { state: 'open' | 'elsewhere' | 'full' | 'unavailable' } | { id: number; rows?: unknown[]; error?: string };

// expo-sqlite's web build has no FTS5, so the browser runs SQLite's own in a worker.
export function openDriver(onOpenElsewhere: () => void): Promise<Sql> {
  const worker = new Worker('/journal-worker.js', { type: 'module' });
  const waiting = new Map<number, { resolve(rows: never): void; reject(error: Error): void }>();
  let lastId = 0;

  function call<Result>(sql: string, params?: readonly SqlValue[]): Promise<Result> {
    return new Promise((resolve, reject) => {
      waiting.set(++lastId, { resolve, reject });
      worker.postMessage({ id: lastId, sql, params });
    });
  }

  return new Promise((resolve, reject) => {
    worker.onerror = reject;
    worker.onmessage = ({ data }: MessageEvent<WorkerMessage>) => {
      if ('id' in data) {
        const caller = waiting.get(data.id);
        waiting.delete(data.id);
        if (data.error === undefined) caller?.resolve(data.rows as never);
        else caller?.reject(new Error(data.error));
      } else if (data.state === 'open') {
        resolve({ exec: (sql) => call(sql), all: (sql, params = []) => call(sql, params) });
      } else if (data.state === 'elsewhere') {
        onOpenElsewhere();
      } else {
        reject(new StorageError(data.state === 'full' ? 'full' : 'failed'));
      }
    };
  });
}
