import { describe, expect, test } from 'vitest';
import { settle } from '../testing/clock.ts';
import { journalFile } from '../testing/journal-file.ts';
import { nodeDriver } from '../testing/node-driver.ts';
import { sampleJournal, sampleSession } from '../testing/sample-journal.ts';
import { testCore } from '../testing/test-core.ts';

async function withQuestions() {
  const core = await testCore({ premium: true });
  const session = sampleSession('2027-01-05', ['I lied to Marguerite.', 'It was raining.', 'I walked home.']);
  const questions = ['What did that cost?', 'Was Marguerite in the rain?', 'What was home like?'];
  session.turns.forEach((turn, index) =>
    Object.assign(turn, { aiQuestion: questions[index], askedBy: 'ai' }),
  );
  await core.archive.merge([session]);
  const edit = { turnId: session.turns[0]!.id, text: ' I lied to a colleague. ' };
  const stored = async () => (await core.archive.session(session.id))!;
  return { ...core, session, edit, stored };
}

test('an edit shows in search at once, and can keep the questions', async () => {
  const { archive, session, edit, stored } = await withQuestions();
  expect(await archive.edit(session.id, edit, 'keep')).toBe('saved');
  expect((await stored()).turns[0]).toMatchObject({
    reflectionText: 'I lied to a colleague.',
    askedBy: 'ai',
  });
  expect((await stored()).updatedAt > session.updatedAt).toBe(true);
  expect(await archive.search({ query: 'colleague' })).toHaveLength(1);
  expect(await archive.search({ query: '"to Marguerite"' })).toEqual([]);
});

test('an edit can remove its question, and later ones that repeat the removed words', async () => {
  const { archive, session, edit, stored } = await withQuestions();
  await archive.edit(session.id, edit, 'remove');
  expect((await stored()).turns.map((turn) => turn.aiQuestion)).toEqual([null, null, 'What was home like?']);
  expect(await archive.search({ query: 'marguerite' })).toEqual([]);
});

test('a reflection cannot be edited to nothing', async () => {
  const { archive, session, edit, stored } = await withQuestions();
  expect(await archive.edit(session.id, { ...edit, text: ' \n' }, 'remove')).toBe('empty');
  expect(await stored()).toEqual(session);
});

test('deleting a session also clears the exports left in the cache', async () => {
  const { archive, session, world } = await withQuestions();
  await archive.exportAs('json');
  await archive.remove(session.id);
  expect(world.archive.shared).toEqual([]);
  expect(await archive.search({ query: 'raining' })).toEqual([]);
});

describe('on the raw bytes of a real file', () => {
  // The index stores only how a word differs from the one before, so it is the tail that is looked for.
  const tail = (number: number) => `qx${number}vkzj`;
  const secret = (number: number) => `z${number}z${tail(number)}`;

  async function marked(path: string) {
    const core = await testCore({ premium: true, driver: nodeDriver(path) });
    await core.db.read((sql) => sql.exec('PRAGMA synchronous = OFF'));
    const sessions = sampleJournal({ count: 240, lastDay: '2027-01-05' });
    sessions.forEach(({ turns }, number) => (turns[0]!.reflectionText += ` ${secret(number)}`));
    await core.archive.merge(sessions);
    return { ...core, sessions };
  }
  const remaining = (bytes: string) =>
    Array.from({ length: 240 }, (_, n) => n).filter((n) => bytes.includes(tail(n)));

  test('deleted and edited-away words leave the database, its index and its log', async () => {
    using file = journalFile();
    const { archive, sessions } = await marked(file.path);
    expect(remaining(file.rawBytes())).toHaveLength(240);
    for (const [number, { id, turns }] of sessions.entries()) {
      if (number % 3 === 1) await archive.remove(id);
      if (number % 3 === 2)
        await archive.edit(id, { turnId: turns[0]!.id, text: 'Something else.' }, 'remove');
    }
    expect(remaining(file.rawBytes())).toEqual(sessions.map((_, n) => n).filter((n) => n % 3 === 0));
  });

  test.each([3, 240])('so do the words of %i sessions that an import replaces', async (count) => {
    using file = journalFile();
    const { archive, sessions } = await marked(file.path);
    const updatedAt = '2027-02-01T00:00:00.000Z';
    await archive.merge(sessions.slice(0, count).map((session) => ({ ...session, updatedAt, turns: [] })));
    expect(remaining(file.rawBytes())).toEqual(sessions.map((_, n) => n).slice(count));
  });

  test('a word that the index uses as the key of a page goes when the app is left', async () => {
    using file = journalFile();
    const { archive, world } = await testCore({ driver: nodeDriver(file.path) });
    // Neighbours that differ only in their last letter make keys of whole words.
    const sessions = [...'abcdefghijklmnopqrstuvwxyz'].map((last) =>
      sampleSession(
        '2027-01-05',
        [Array.from({ length: 60 }, (_, stem) => `canary${stem}q${last}`).join(' ')],
        { id: last },
      ),
    );
    await archive.merge(sessions);
    const [key] = await world.driver.all<{ word: string }>(
      "SELECT substr(CAST(term AS TEXT), 2) AS word FROM search_idx WHERE word GLOB 'canary*q?'",
    );
    await archive.remove(key!.word.at(-1)!);
    expect(file.rawBytes().includes(key!.word)).toBe(true);
    world.foreground.set(false);
    await settle();
    expect(file.rawBytes().includes(key!.word)).toBe(false);
    await world.driver.exec("INSERT INTO search (search) VALUES ('integrity-check')");
  });

  test('a stale copy in the file’s free space goes when the app is next left, even after a kill', async () => {
    using file = journalFile();
    const killed = await marked(file.path);
    // Stands for the copy that SQLite now and then leaves behind when it moves a row.
    await killed.world.driver.exec(`PRAGMA secure_delete = OFF;
      CREATE TABLE moved AS SELECT printf('%.200000c', ' ') || '${secret(0)}'; DROP TABLE moved;
      PRAGMA secure_delete = ON`);
    await killed.archive.remove(killed.sessions[0]!.id);
    const core = await killed.relaunch();
    expect(remaining(file.rawBytes())).toContain(0);
    core.world.foreground.set(false);
    await settle();
    expect(await core.archive.search({ query: secret(1) })).toHaveLength(1);
    expect(remaining(file.rawBytes())).not.toContain(0);
  });

  test('nothing is left of a draft that was typed over, sent and then deleted', async () => {
    using file = journalFile();
    const core = await testCore({ driver: nodeDriver(file.path) });
    await core.reachReflect();
    core.practice.draft.write(secret(1), 'typed');
    await core.archive.years();
    expect(remaining(file.rawBytes())).toEqual([1]);
    const { id } = await core.reflect(secret(2));
    await core.practice.finish();
    await core.archive.remove(id);
    expect(remaining(file.rawBytes())).toEqual([]);
  });

  test('Delete all data leaves no word, no recovery phrase and no export', async () => {
    using file = journalFile();
    const { archive, world, eraseEverything } = await marked(file.path);
    await archive.phrase.adopt(archive.phrase.suggest());
    await archive.backUp();
    await eraseEverything();
    expect([remaining(file.rawBytes()), await archive.phrase.stored(), world.archive.shared]).toEqual([
      [],
      null,
      [],
    ]);
  });
});
