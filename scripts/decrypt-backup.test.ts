import { spawnSync } from 'node:child_process';
import { createDecipheriv, createHash, hkdfSync } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { journalFile } from '@journal/core/testing/journal-file.ts';
import { expect, test } from 'vitest';

const FIXTURES = 'packages/core/src/archive/fixtures/format-1';
const BACKUP = `${FIXTURES}/backup.grjbackup`;
const PHRASE = `${'Abandon\n'.repeat(11)}ABOUT`;
const exported = readFileSync(`${FIXTURES}/export.json`, 'utf8');

function decrypt(input: string, ...args: string[]) {
  const env = { ...process.env, INIT_CWD: process.cwd() };
  return spawnSync(process.execPath, ['scripts/decrypt-backup.ts', ...args], {
    input,
    env,
    encoding: 'utf8',
  });
}

test('a backup decrypts to its JSON export, and no file is overwritten', () => {
  expect(decrypt(PHRASE, BACKUP)).toMatchObject({ status: 0, stdout: exported });
  using output = journalFile();
  expect(decrypt(PHRASE, BACKUP, output.path).status).toBe(0);
  expect(decrypt(PHRASE, BACKUP, output.path).stderr).toMatch('already exists');
  expect(readFileSync(output.path, 'utf8')).toBe(exported);
});

test.each([
  [`${'zoo '.repeat(11)}wrong`, BACKUP, 'different recovery phrase'],
  ['abandon', BACKUP, 'has 12 words'],
  [PHRASE, `${FIXTURES}/export.json`, 'not an encrypted backup'],
  [PHRASE, 'missing', 'no such file'],
])('a fault gets one line', (phrase, file, cause) => {
  expect(decrypt(phrase, file)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(`^.*${cause}.*\n$`),
  });
});

test('the layout in docs/formats.md is enough to decrypt a backup with none of our code', () => {
  const file = readFileSync(BACKUP);
  const entropy = Buffer.alloc(16);
  const info = 'guided-reflection-journal backup 1';
  const derived = Buffer.from(hkdfSync('sha256', entropy, file.subarray(10, 26), info, 48));
  expect(file.subarray(26, 42)).toEqual(derived.subarray(32));
  expect(file.readUInt32BE(42)).toBe(file.length - 50);
  expect(file.subarray(46, 50)).toEqual(
    createHash('sha256').update(file.subarray(0, 46)).digest().subarray(0, 4),
  );
  const aes = createDecipheriv('aes-256-gcm', derived.subarray(0, 32), file.subarray(50, 62));
  aes.setAAD(file.subarray(0, 50)).setAuthTag(file.subarray(-16));
  expect(Buffer.concat([aes.update(file.subarray(62, -16)), aes.final()]).toString()).toBe(exported);
});
