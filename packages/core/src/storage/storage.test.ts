import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { openCore } from '../core.ts';
import { settle } from '../testing/clock.ts';
import { nodeDriver } from '../testing/node-driver.ts';
import { testCore, testWorld } from '../testing/test-core.ts';
import { createDatabase } from './database.ts';
import { migrate, MIGRATIONS } from './migrations.ts';

function journalFile() {
  const folder = mkdtempSync(join(tmpdir(), 'journal-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const bytes = () => Buffer.concat(readdirSync(folder).map((name) => readFileSync(join(folder, name))));
  return { path: join(folder, 'journal.db'), bytes };
}

test('a journal from a newer app is refused and left byte for byte', async () => {
  const { path, bytes } = journalFile();
  const driver = nodeDriver(path);
  await driver.exec(`CREATE TABLE future (x); PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const before = bytes();
  expect(await openCore(testWorld({ driver }))).toEqual({ kind: 'newer' });
  expect(bytes().equals(before)).toBe(true);
});

test('a damaged file is reported and never reset', async () => {
  const { path, bytes } = journalFile();
  writeFileSync(path, 'not a database '.repeat(500));
  const before = bytes();
  expect(await openCore(testWorld({ driver: nodeDriver(path) }))).toEqual({
    kind: 'fault',
    fault: 'damaged',
  });
  expect(bytes().equals(before)).toBe(true);
});

test('a migration that fails changes nothing, and runs again next time', async () => {
  const driver = nodeDriver();
  const db = createDatabase(driver);
  const broken = (tx) => tx.exec('CREATE TABLE added (x); SELECT nonsense');
  await expect(migrate(db, [...MIGRATIONS, broken])).rejects.toThrow();
  expect(await driver.all('PRAGMA user_version')).toEqual([{ user_version: MIGRATIONS.length }]);
  expect(await migrate(db, [...MIGRATIONS, (tx) => tx.exec('CREATE TABLE added (x)')])).toBe('ready');
  expect(await driver.all('PRAGMA user_version')).toEqual([{ user_version: MIGRATIONS.length + 1 }]);
});

test('on a full disk Send says so and keeps the draft, and works once there is room', async () => {
  const core = await testCore();
  await core.reachReflect();
  const { driver } = core.world;
  const [{ page_count }] = await driver.all('PRAGMA page_count');
  await driver.exec(`PRAGMA max_page_count = ${page_count}`);
  const text = '川の水が増えていた。'.repeat(390);
  core.practice.draft.write(text, 'typed');
  await expect(core.practice.send()).rejects.toMatchObject({ fault: 'full' });
  expect(core.db.fault.get()).toBe('full');
  expect(core.practice.draft.get().text).toBe(text);

  await driver.exec('PRAGMA max_page_count = 100000');
  expect(await core.practice.send()).toBe('saved');
  expect(core.db.fault.get()).toBeNull();
});

test('words removed from a draft leave the file', async () => {
  const { path, bytes } = journalFile();
  const core = await testCore({ driver: nodeDriver(path) });
  await core.reachReflect();
  core.practice.draft.write('About marzipan, and then some more', 'typed');
  await settle();
  expect(bytes().includes('marzipan')).toBe(true);
  core.practice.draft.write('About', 'typed');
  await settle();
  expect(bytes().includes('marzipan')).toBe(false);
});

test('Delete all data leaves no word, and an app as new', async () => {
  const { path, bytes } = journalFile();
  const core = await testCore({ driver: nodeDriver(path), premium: true });
  await core.reachReflect();
  await core.reflect('About marzipan.');
  await core.practice.finish();
  core.practice.done();
  await core.eraseEverything();
  expect(bytes().includes('marzipan')).toBe(false);
  expect(core.settings.get()).toMatchObject({ disclaimerAccepted: false, consent: { state: 'unasked' } });
  expect(core.account.plan.get().premium).toBe(false);
  expect((await core.relaunch()).today.get().sat).toBe(false);
});
