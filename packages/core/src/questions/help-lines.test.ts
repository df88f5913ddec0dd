import { expect, test } from 'vitest';
import { HELP_LINES, helpLineFor } from './help-lines.ts';

const DIALLABLE = /^\d[\d -]*\d$/;

test('every country has an emergency number and a line that can be reached', () => {
  for (const { emergency, lines } of HELP_LINES) {
    expect(emergency).toMatch(/^\d{3}$/);
    expect(lines).not.toHaveLength(0);
    for (const { call, text } of lines) expect(call ?? text?.number).toMatch(DIALLABLE);
  }
});

test('countries are listed once, under their own code, in order of name', () => {
  const names = HELP_LINES.map(({ countryName }) => countryName);
  const regions = new Intl.DisplayNames('en', { type: 'region' });
  expect(names).toEqual([...new Set(names)].sort());
  expect(HELP_LINES.map(({ country }) => regions.of(country))).toEqual(names);
});

test('offers only the channels and hours that a line has', () => {
  expect(helpLineFor('US')?.lines[0]).toMatchObject({ call: '988', text: { number: '988' } });
  expect(helpLineFor('gb')?.lines[0]).toMatchObject({ call: '116 123', text: null });
  expect(helpLineFor('IT')?.lines[0]?.hours).toContain('until midnight');
});

test('an unknown or unlisted country gets no other country’s number', () => {
  expect(helpLineFor(null)).toBeUndefined();
  expect(helpLineFor('AQ')).toBeUndefined();
});
