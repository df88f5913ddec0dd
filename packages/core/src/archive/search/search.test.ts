import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sampleJournal, sampleSession } from '../../testing/sample-journal.ts';
import { testCore } from '../../testing/test-core.ts';
import type { Piece } from './excerpt.ts';
import { wordsOf } from './words.ts';

const DAY = '2027-01-05';
const shown = (pieces: Piece[]) =>
  pieces
    .map(({ text, marked }) => (marked ? `[${text}]` : text))
    .join('')
    .replaceAll('][', '');

async function holding(...reflections: string[]) {
  const core = await testCore({ premium: true });
  await core.archive.merge([sampleSession(DAY, reflections, { promptText: '?' })]);
  return core;
}

describe('what is found, and highlighted in its original spelling', () => {
  test.each([
    ['cafe', 'We met at the [Café].'],
    ['CAFÉ', 'a [cafe] table'],
    ['résumé', 'my [résumé]'.normalize('NFD')],
    ['thien', 'Practising [Thiền] at dawn'],
    ['griev', 'I am still [grieving].'],
    ['strasse', 'die [Straße]'],
    ['soren lodz', '[Søren] in [Łódź]'],
    ['istanbul', 'to [İstanbul]'],
    ['yoga', '[ｙｏｇａ]'],
    ["didn't", 'I [didn’t] go'],
    ['didn’t', 'I [didnt] go'],
    ['didnt', "I [didn't] go"],
    ['mother', 'my [mother’s] garden'],
    ['obrien', 'Mrs [O’Brien]'],
    ['brien', 'Mrs [O’Brien]'],
    ['"ete indien"', 'C’était [l’été indien].'],
    ['self-doubt', 'Some [self-doubt] today'],
    ['self doubt', 'Some [self]-[doubt] today'],
    ['why?', 'I asked [why].'],
    ['"letting go"', 'on [letting go] of it'],
    ['“letting go”', 'on [Letting, go] of it'],
    ['"letting g', 'on [letting go] of it'],
    ['無常', '諸行[無常]を思う'],
    ['平静', '今天我很[平静]。'],
    ['yoga', '我喜欢[yoga]和茶'],
    ['コーヒー', '朝の[ｺｰﾋｰ]を飲む'],
    ['かぎ', '[かぎ]をなくした'.normalize('NFD')],
    ['마음', '오늘은 [마음]이 고요했다'],
    ['챙김', '마음[챙김] 연습'.normalize('NFD')],
    ['"마음이 고요"', '오늘은 [마음이 고요]했다'],
    ['สงบ', 'วันนี้ใจ[สงบ]มาก'],
    ['น้ำ', 'ริมแม่[น้ำ]ตอนเช้า'],
    ['سلام', 'شعرت [بالسلام] اليوم'],
    ['الصبر', '[الصَّبْرُ] جميل'],
    ['امي', 'اشتقت إلى [أمي]'],
    ['शांति', 'मन में [शांति] है'],
    ['ज़िंदगी', 'यह [जिंदगी] है'],
    ['тишина', '[Тишина] утром'],
    ['елка', 'старая [ёлка]'],
    ['ψυχης', 'της [ΨΥΧΉΣ]'],
    ['🙏', 'thanks [🙏]'],
    ['NOT near OR', '[Near] [or] [not]'],
    ['body:soul*', '[body, soul]'],
  ])('%s', async (query, marked) => {
    const { archive } = await holding(marked.replace(/[[\]]/g, ''));
    expect((await archive.search({ query })).map((hit) => shown(hit.excerpt))).toEqual([marked]);
  });
});

test.each([
  ['art', 'a heavy heart'],
  ['"letting go"', 'go on letting it'],
  ['"let"', 'letting go'],
  ['rain OR sun', 'only rain'],
  ['平静', '静静的平原'],
  ['平静', '很平。静下来'],
  ['마음', '엄마 음식'],
  ['かき', 'かぎ'],
  ['ข้าว', 'สีขาว'],
  ['दिन', 'दान'],
  ['ll', 'we’ll see'],
  ['* ^ ( "" -', 'anything'],
  ['¦', 'one'],
  ['§nature §koan', 'one'],
])('%s does not find %s', async (query, text) => {
  expect(await (await holding(text)).archive.search({ query })).toEqual([]);
});

test('an accent changes no letter’s form, whether or not that letter takes the short cut', () => {
  const letters = Array.from({ length: 0xd800 }, (_, code) => String.fromCharCode(code)).filter((c) =>
    /[\p{L}\p{M}]/u.test(c),
  );
  const formOf = (text: string) => wordsOf(text)[0]?.form;
  expect(letters.filter((letter) => formOf(letter) !== formOf(`${letter}\u0301`))).toEqual([]);
});

test('words may fall in different turns, but a phrase may not', async () => {
  const { archive } = await holding('First came thunder', 'forgiveness later');
  expect(await archive.search({ query: 'thunder forgiveness' })).toHaveLength(1);
  expect(await archive.search({ query: '"thunder forgiveness"' })).toEqual([]);
});

test('prompts and questions are searched too', async () => {
  const core = await testCore({ premium: true });
  const session = sampleSession(DAY, ['Plain words.'], { promptText: 'What is a threshold?' });
  session.turns[0]!.aiQuestion = 'Whose lantern was it?';
  await core.archive.merge([session]);
  const [byPrompt] = await core.archive.search({ query: 'thresh' });
  expect([shown(byPrompt!.prompt), byPrompt!.excerpt]).toEqual(['What is a [threshold]?', []]);
  const [byQuestion] = await core.archive.search({ query: 'lantern' });
  expect(shown(byQuestion!.excerpt)).toBe('Whose [lantern] was it?');
});

test('an excerpt is cut between words, around the match', async () => {
  const { archive } = await holding(`${'before '.repeat(90)}heron ${'after '.repeat(90)}`);
  const [hit] = await archive.search({ query: 'heron' });
  expect(shown(hit!.excerpt)).toMatch(/^…(before ){3,8}\[heron\]( after){10,25}…$/);
});

test('pages run newest first without gaps, and the category narrows them', async () => {
  const { archive } = await testCore({ premium: true });
  const sessions = sampleJournal({ count: 300, lastDay: DAY });
  await archive.merge(sessions);
  const wanted = sessions
    .filter((s) => s.category === 'koan' && s.turns.some((turn) => /\bI\b/.test(turn.reflectionText)))
    .map(({ id }) => id)
    .reverse();
  const request = { query: '"i"', category: 'koan' } as const;
  const first = await archive.search(request);
  const second = await archive.search({ ...request, after: first.at(-1) });
  expect(first).toHaveLength(30);
  expect([...first, ...second].map(({ id }) => id)).toEqual(wanted);
  expect(await archive.search({ query: '', category: 'koan', limit: 99 })).toHaveLength(50);
});

test('a session is found once it is finished, and not on the free plan', async () => {
  const core = await testCore({ premium: true });
  await core.reachReflect();
  await core.reflect('A kingfisher.');
  await core.practice.finish();
  expect(await core.archive.search({ query: 'kingfisher' })).toHaveLength(1);
  await core.setPremium(false);
  expect(await core.archive.search({ query: 'kingfisher' })).toEqual([]);
});

describe('fuzzing', () => {
  const options = { seed: 6, numRuns: Number(process.env.FUZZ_RUNS ?? 400) };
  const awkward = fc.constantFrom(
    ...'"“”\'’*-+^:(){},.%_\\ \n\0\u0301\u200d\ud83dé静ーั가ال🙂a1¦§½™',
    'NEAR',
    ' AND ',
    'body',
  );
  const text = fc.oneof(
    fc.string({ unit: awkward }),
    fc.string({ unit: 'binary' }),
    fc.string({ unit: 'grapheme' }),
  );

  test('nothing typed is query syntax', async () => {
    const { archive } = await holding('Near or not, body and soul.');
    await fc.assert(
      fc.asyncProperty(text, async (query) => {
        expect((await archive.search({ query })).length).toBeLessThan(2);
      }),
      options,
    );
  });

  test('any text is found by itself, with a highlight', async () => {
    await fc.assert(
      fc.asyncProperty(text, async (drawn) => {
        const query = `word ${drawn}`;
        const [hit] = await (await holding(query)).archive.search({ query });
        expect(hit?.excerpt.some(({ marked }) => marked)).toBe(true);
      }),
      options,
    );
  });

  test.each(['a', 'a ', "a'", '\u0301', '静', '静 ', '"', 'ั'])(
    'a flood of %j is stored and searched',
    async (unit) => {
      const flood = `heron ${unit.repeat(100_000)}`;
      const { archive } = await holding(flood);
      expect(await archive.search({ query: 'heron' })).toHaveLength(1);
      expect((await archive.search({ query: flood })).length).toBeLessThan(2);
    },
  );
});
