import { copyFileSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import type { Session } from '../session/session.ts';
import { MIGRATIONS } from '../storage/migrations.ts';
import { pickedFile } from '../testing/archive-world.ts';
import { journalFile } from '../testing/journal-file.ts';
import { nodeDriver } from '../testing/node-driver.ts';
import { testCore, type TestCore } from '../testing/test-core.ts';
import { loadSessions } from './entries.ts';
import { indexText } from './search-index.ts';

const PHRASE = `${'abandon '.repeat(11)}about`;

// Files as each version of the app wrote them. Never change one; a new migration needs a new folder.
describe.each(MIGRATIONS.map((_, index) => index + 1))('format %i', (version) => {
  const path = (name: string) => new URL(`fixtures/format-${version}/${name}`, import.meta.url);
  const picked = (name: string) => pickedFile(new Uint8Array(readFileSync(path(name))));

  async function expectWhole({ archive }: TestCore) {
    const sessions: Session[] = JSON.parse(readFileSync(path('export.json'), 'utf8')).sessions;
    expect(await Promise.all(sessions.map(({ id }) => archive.session(id)))).toMatchObject(sessions);
    expect(await archive.search({ query: 'zoe didnt 無常 سلام' })).toHaveLength(1);
  }

  test('the database opens whole, with its settings, its draft and a current index', async () => {
    using file = journalFile();
    copyFileSync(path('journal.db'), file.path);
    const core = await testCore({ driver: nodeDriver(file.path), premium: true });
    await expectWhole(core);
    expect(core.settings.get()).toMatchObject({ defaultSeconds: 600, chime: false });
    expect(core.practice.draft.get().text).toBe('Half a thought');

    const stored = await core.world.driver.all<{ body: string }>('SELECT body FROM search ORDER BY rowid');
    const indexed = await loadSessions(
      core.world.driver,
      'WHERE key IN (SELECT rowid FROM search) ORDER BY key',
      [],
    );
    expect(stored.map(({ body }) => body)).toEqual(indexed.map(({ session }) => indexText(session)));
  });

  test.each(['export.json', 'backup.grjbackup'])('%s imports whole', async (name) => {
    const core = await testCore({ premium: true });
    await core.archive.phrase.adopt(PHRASE);
    await core.archive.importFile(picked(name));
    await expectWhole(core);
  });
});
