// Runs SQLite on the browser's private file system. Its other half is src/platform/sqlite.web.ts.
import initSqlite from './sqlite/index.mjs';

const LOCK = 'journal';
const OPEN_TRIES = 40;
const RETRY_MS = 50;

globalThis.sqlite3ApiConfig = {
  disable: { vfs: { kvvfs: true, opfs: true, 'opfs-vfs': true, 'opfs-wl': true } },
};

/** One tab has the journal at a time. The lock is held for as long as this worker lives. */
function takeLock() {
  return new Promise((taken) => {
    // A reload waits a moment for its own earlier page, which is not worth mentioning.
    const notice = setTimeout(() => postMessage({ state: 'elsewhere' }), 500);
    navigator.locks.request(LOCK, () => {
      clearTimeout(notice);
      taken();
      return new Promise(() => {});
    });
  });
}

async function open() {
  const [sqlite] = await Promise.all([initSqlite(), takeLock()]);
  for (let tries = 1; ; tries++) {
    try {
      // Without `preserveOnInitFailure`, a failed start deletes the journal.
      const options = {
        preserveOnInitFailure: true,
        forceReinitIfPreviouslyFailed: true,
        initialCapacity: 3,
      };
      const pool = await sqlite.installOpfsSAHPoolVfs(options);
      return new pool.OpfsSAHPoolDb('/journal.db');
    } catch (error) {
      // A closing tab gives up the lock slightly before its files.
      if (tries === OPEN_TRIES) throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    }
  }
}

const opening = open();
opening.then(
  () => postMessage({ state: 'open' }),
  (error) => postMessage({ state: error.name === 'QuotaExceededError' ? 'full' : 'unavailable' }),
);

onmessage = async ({ data: { id, sql, params } }) => {
  try {
    const db = await opening;
    const rows = params ? db.selectObjects(sql, params.length > 0 ? params : undefined) : void db.exec(sql);
    postMessage({ id, rows });
  } catch (error) {
    postMessage({ id, error: String(error) });
  }
};
