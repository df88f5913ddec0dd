import * as fc from 'fast-check';
import { marked } from 'marked';
import { expect, test } from 'vitest';
import { sampleJournal, sampleSession } from '../../testing/sample-journal.ts';
import { testCore } from '../../testing/test-core.ts';
import { joinBytes } from './files.ts';
import { markdownWriter } from './markdown-format.ts';
import { readPhrase } from './phrase.ts';

const DAY = '2027-01-05';
const textOf = (bytes: Uint8Array) => new TextDecoder().decode(bytes);

test('free, signed out and offline, an export has all 4,000 sessions', async () => {
  const { archive, world } = await testCore();
  world.script.online = false;
  const sessions = sampleJournal({ count: 4000, lastDay: DAY });
  await archive.merge(sessions);
  expect(await archive.exportAs('json')).toEqual({ kind: 'saved', sessions: 4000 });
  await archive.exportAs('markdown');
  const [json, markdown] = world.archive.shared.map(({ bytes }) => textOf(bytes));
  expect(JSON.parse(json!).sessions).toEqual(sessions);
  expect(markdown!.match(/^## /gm)).toHaveLength(4000);
});

test('Markdown reads as a page, and says who asked each question', async () => {
  const { archive, world } = await testCore();
  const changes = { promptText: 'What stays?', category: 'koan', elapsedSeconds: 125 } as const;
  const session = sampleSession(DAY, ['It’s late, I think.\nVery (late).', 'Yes.', 'No.'], changes);
  Object.assign(session.turns[0]!, { aiQuestion: 'Late for what?', askedBy: 'ai' });
  Object.assign(session.turns[1]!, { aiQuestion: 'What else?', askedBy: 'app' });
  await archive.merge([session]);
  await archive.exportAs('markdown');
  expect(world.archive.shared[0]!.name).toBe('reflections-2027-01-06.md');
  expect(textOf(world.archive.shared[0]!.bytes).split('\n\n')).toEqual([
    '# Guided Reflection Journal',
    '## 2027-01-05 · Koan · sat for 2:05',
    '### What stays?',
    '> It’s late, I think.  \n> Very (late).',
    '*Asked by AI:* Late for what?',
    '> Yes.',
    '*Asked by the app:* What else?',
    '> No.\n',
  ]);
});

test('a Markdown reader shows any text as that text, and as nothing else', () => {
  const markup = fc.constantFrom(
    ...'\\`*_[]()<>&~|#!-+=:. \t\n\r1a@',
    ...[
      '    ',
      '```',
      '---',
      '===',
      '1. ',
      '&amp;',
      '<script>',
      '![x](y)',
      'https://a.example/b_c',
      'www.a.example',
      'a@b.example',
      '\n\n## 2020',
    ],
  );
  const entities: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', '#39': "'" };
  const squeezed = (text: string) => text.replace(/\s/g, '');
  fc.assert(
    fc.property(fc.string({ unit: markup, maxLength: 20 }), (text) => {
      const session = sampleSession(DAY, [text], { promptText: text, category: 'koan', elapsedSeconds: 60 });
      Object.assign(session.turns[0]!, { aiQuestion: text, askedBy: 'ai' });
      const writer = markdownWriter('journal');
      writer.add([session]);
      const html = marked(textOf(joinBytes(writer.finish().parts)), { async: false });
      const tags = [...html.matchAll(/<(\w+)/g)]
        .map(([, tag]) => tag)
        .filter((tag) => tag !== 'p' && tag !== 'br');
      expect(tags).toEqual(['h1', 'h2', 'h3', 'blockquote', 'em']);
      const shown = html.replace(/<[^>]*>/g, '').replace(/&(#?\w+);/g, (_, name) => entities[name]!);
      expect(squeezed(shown.split('1:00')[1]!)).toBe(squeezed(`${text}${text}Asked by AI:${text}`));
    }),
    { seed: 6, numRuns: 1000 },
  );
});

test('a backup needs a phrase once, is remembered, and falls due again after twenty sessions', async () => {
  const { archive, settings, world } = await testCore();
  const isDue = () => archive.backupIsDue(settings.get().lastBackupAt);
  await archive.merge(sampleJournal({ count: 19, lastDay: DAY }));
  expect(await isDue()).toBe(false);
  await archive.merge([sampleSession('2026-01-01', [])]);
  expect(await isDue()).toBe(true);
  expect(await archive.backUp()).toEqual({ kind: 'needs-phrase' });
  await archive.phrase.adopt(archive.phrase.suggest());
  await archive.backUp();
  expect([settings.get().lastBackupAt, await isDue()]).toEqual(['2027-01-06T09:00:00.000Z', false]);
  await archive.merge(sampleJournal({ count: 20, lastDay: '2027-02-01' }));
  expect(await isDue()).toBe(true);
  expect(world.archive.shared.map(({ name }) => name)).toEqual(['reflections-2027-01-06.grjbackup']);
});

test('a backup that the device would not take is not recorded as made', async () => {
  const { archive, settings, world } = await testCore();
  world.archive.files.save = () => Promise.reject(new Error('No space left on device'));
  await archive.phrase.adopt(archive.phrase.suggest());
  expect([await archive.backUp(), settings.get().lastBackupAt]).toEqual([{ kind: 'unsaved' }, null]);
});

test('a phrase can be typed in any case or spacing, and a slip is pointed out', () => {
  const phrase = `${'abandon '.repeat(11)}about`;
  const listed = phrase.split(' ').map((word, index) => ` ${index + 1}.\u00a0${word.toUpperCase()},\r\n`);
  expect(readPhrase(listed.join(''))).toEqual({ kind: 'phrase', phrase });
  const explanation = (typed: string) => (readPhrase(typed) as { explanation: string }).explanation;
  expect(explanation('abandon about')).toMatch('This has 2');
  expect(explanation(phrase.replace('about', 'abuot'))).toMatch('Word 12');
  expect(explanation(phrase.replace('about', 'above'))).toMatch('One of the words is wrong');
});
