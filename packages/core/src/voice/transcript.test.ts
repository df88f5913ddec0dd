import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { reduceTranscript, textOf, transcriptAfter } from './transcript.ts';

/** A partial, a final, a pause in milliseconds, or the recognizer's end. Results come 300 ms apart. */
type Beat = string | { final: string } | number | null;
const END = null;

function replay(beats: Beat[], typed = '') {
  let at = 0;
  let transcript = transcriptAfter(typed);
  for (const beat of beats) {
    at += typeof beat === 'number' ? beat : 300;
    if (beat === END) transcript = reduceTranscript(transcript, { type: 'ended' });
    else if (typeof beat !== 'number') {
      const final = typeof beat === 'object';
      transcript = reduceTranscript(transcript, {
        type: 'heard',
        text: final ? beat.final : beat,
        final,
        at,
      });
    }
  }
  return textOf(transcript);
}

// The orders follow expo-speech-recognition's sources and the Web Speech API. None was recorded on a phone.
describe('the event order of', () => {
  const first = ['I', 'I held', 'I held her hand'];
  const scripts: Record<string, Beat[]> = {
    'iOS 17: one growing transcript, final after the stop': [
      ...first,
      8000,
      'I held her hand it',
      'I held her hand it was worm',
      { final: 'I held her hand. It was warm.' },
      END,
    ],
    'iOS 18: a guessed final, a leading space, an empty last final': [
      ...first,
      { final: 'I held her hand.' },
      8000,
      ' It',
      ' It was worm',
      { final: ' It was warm.' },
      { final: '' },
      END,
    ],
    'iOS 18: the last final given again at the stop': [
      ...first,
      { final: 'I held her hand.' },
      ' It was',
      { final: ' It was warm' },
      3000,
      { final: ' It was warm.' },
      END,
    ],
    'iOS 18: the text restarts with no final': [
      ...first,
      'I held her hand.',
      8000,
      'It',
      'It was warm.',
      END,
    ],
    'iOS 18: the text carries on past a guessed final': [
      ...first,
      { final: 'I held her hand.' },
      8000,
      ' I held her hand. It',
      { final: ' I held her hand. It was warm.' },
      END,
    ],
    'Android 13: a final for each segment, and an end at each silence': [
      'i',
      'i held her hand',
      { final: 'I held her hand.' },
      8000,
      END,
      'it',
      'it was worm',
      { final: 'It was warm.' },
      END,
      END,
    ],
    'a browser: a final for the start of what was interim': [
      ...first,
      'I held her hand it was',
      { final: 'I held her hand.' },
      ' it was',
      { final: ' It was warm.' },
      '',
      END,
    ],
  };
  test.each(Object.entries(scripts))('%s', (_, beats) => {
    expect(replay(beats)).toBe('I held her hand. It was warm.');
  });
});

test.each<[string, Beat[], string]>([
  [
    'a new phrase may open with the same word',
    ['I felt calm', 4000, 'I', 'I felt tired'],
    'I felt calm I felt tired',
  ],
  [
    'a phrase may be said twice',
    ['Let', { final: 'Let it go.' }, 'Let', { final: 'Let it go.' }],
    'Let it go. Let it go.',
  ],
  ['one word may be said twice', ['No', { final: 'No.' }, 'No', { final: 'No.' }], 'No. No.'],
  [
    'a late correction is not a new phrase',
    ['we sat for twenty five minutes', 3000, 'We sat for 25 minutes'],
    'We sat for 25 minutes',
  ],
  ['a late final corrects a single word', ['to', 5000, { final: 'Two.' }], 'Two.'],
  ['a final may come after the end', ['I felt come', END, { final: 'I felt calm.' }], 'I felt calm.'],
  [
    'a final with no partials is a new phrase',
    ['I felt calm', 8000, { final: 'Then rain.' }],
    'I felt calm Then rain.',
  ],
  [
    'a long text that shrinks at once has restarted',
    ['the light lay on the floor all day', 'Then'],
    'the light lay on the floor all day Then',
  ],
  ['unspaced scripts grow by the character', ['今日は', 5000, '今日は静かでした'], '今日は静かでした'],
])('%s', (_, beats, text) => {
  expect(replay(beats)).toBe(text);
});

test('typed text keeps its own spacing', () => {
  expect(replay(['and'], 'One line\n\n')).toBe('One line\n\nand');
  expect(replay([{ final: '' }, END], ' as typed ')).toBe(' as typed ');
});

test('whatever the platform and wherever it restarts, every word appears once and in order', () => {
  const phrase = fc.record({
    length: fc.integer({ min: 1, max: 12 }),
    opensWithI: fc.boolean(),
    mishears: fc.boolean(),
    closing: fc.constantFrom('final', 'final twice', 'none', 'dies', 'late final'),
    pause: fc.integer({ min: 2000, max: 60_000 }),
  });
  fc.assert(
    fc.property(fc.boolean(), fc.array(phrase, { minLength: 1, maxLength: 10 }), (growing, phrases) => {
      const beats: Beat[] = [];
      const spoken: string[] = [];
      let runStart = 0;
      for (const { length, opensWithI, mishears, closing, pause } of phrases) {
        const from = growing ? runStart : spoken.length;
        const words = Array.from({ length }, (_, at) => `w${spoken.length + at}`);
        for (const word of opensWithI ? ['I', ...words] : words) {
          if (mishears && spoken.length > from + 1) beats.push([...spoken.slice(from), 'misheard'].join(' '));
          spoken.push(word);
          beats.push(spoken.slice(from).join(' '));
        }
        const final = { final: spoken.slice(from).join(' ') };
        if (closing === 'dies' || closing === 'late final') {
          beats.push(END, ...(closing === 'late final' ? [final] : []));
          runStart = spoken.length;
        } else if (!growing && closing !== 'none') {
          beats.push(...(closing === 'final' ? [final] : [final, final]));
        }
        beats.push(pause);
      }
      expect(replay(beats, 'Typed.')).toBe(['Typed.', ...spoken].join(' '));
    }),
    { seed: 5, numRuns: 2000 },
  );
});
