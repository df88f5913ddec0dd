import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { journalFile } from '@journal/core/testing/journal-file.ts';
import { expect, test } from 'vitest';

test('the search command answers each row by itself', () => {
  using file = journalFile();
  const rows = [
    { text: 'At the café', query: 'CAFE' },
    { text: 'Somewhere else', query: 'cafe' },
    { text: '', query: '" OR *' },
  ];
  writeFileSync(file.path, rows.map((row) => JSON.stringify(row)).join('\r\n'));
  const printed = execFileSync(process.execPath, ['eval/main.ts', 'search', file.path, '--rows'], {
    encoding: 'utf8',
  });
  expect(printed).toBe('{"found":true}\n{"found":false}\n{"found":false}\n');
});
