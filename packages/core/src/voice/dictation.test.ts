import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { settle } from '../testing/clock.ts';
import { testCore } from '../testing/test-core.ts';
import type { RecognizerEvent } from './recognizer.ts';

const partial = (text: string): RecognizerEvent => ({ type: 'heard', text, final: false });
const final = (text: string): RecognizerEvent => ({ type: 'heard', text, final: true });
const death = (code: string): RecognizerEvent[] => [{ type: 'failed', code }, { type: 'ended' }];

async function atReflect() {
  const core = await testCore();
  await core.reachReflect();
  const { dictation } = core.voice;
  return {
    core,
    dictation,
    clock: core.world.clock,
    recognizer: core.world.voice.recognizer,
    text: () => core.practice.draft.get().text,
    async tap() {
      void dictation.listen();
      await settle();
    },
  };
}

describe('the microphone stays shut', () => {
  test.each([
    ['the language has no local model', { installed: ['de-DE'], downloadable: [] }, 'no-language'],
    ['the system cannot promise to stay off the network', null, 'unsupported'],
  ])('when %s, and is not even asked for', async (_, onDevice, problem) => {
    const { dictation, recognizer } = await atReflect();
    recognizer.onDevice = onDevice;
    expect(await dictation.listen()).toBe(problem);
    expect(recognizer).toMatchObject({ runs: [], permission: 'unasked' });
  });

  test('when the system fails to say which models it has', async () => {
    const { dictation, recognizer } = await atReflect();
    recognizer.models = () => Promise.reject(new Error('error_14'));
    expect(await dictation.listen()).toBe('unsupported');
    expect(recognizer.runs).toEqual([]);
  });

  test('until the language has been downloaded', async () => {
    const { core, dictation, recognizer, tap } = await atReflect();
    recognizer.onDevice = { installed: [], downloadable: ['en-US'] };
    expect(await dictation.listen()).toBe('needs-download');
    expect(recognizer.runs).toEqual([]);
    await core.voice.model.download();
    await tap();
    expect(recognizer.runs).toEqual(['en-US']);
  });

  test('when permission is denied', async () => {
    const { dictation, recognizer } = await atReflect();
    recognizer.answer = 'denied';
    expect(await dictation.listen()).toBe('denied');
    expect([dictation.listening.get(), recognizer.runs]).toEqual([false, []]);
  });

  test('when a sitting ends', async () => {
    const { clock, recognizer } = await atReflect();
    await clock.advance(60_000);
    expect(recognizer.runs).toEqual([]);
  });

  test('when it is stopped while permission is being asked for', async () => {
    const { dictation, recognizer, tap } = await atReflect();
    const asked = Promise.withResolvers<'granted'>();
    recognizer.requestAccess = () => asked.promise;
    await tap();
    await dictation.stop();
    asked.resolve('granted');
    await settle();
    expect([dictation.listening.get(), recognizer.runs]).toEqual([false, []]);
  });
});

test('a phrase, 8 s of silence and a fresh partial give both phrases, once each', async () => {
  const { clock, recognizer, text, tap } = await atReflect();
  await tap();
  recognizer.emit(partial('The kettle'), partial('The kettle was cold'));
  await clock.advance(8000);
  recognizer.emit(partial('I'), partial('I waited'));
  expect(text()).toBe('The kettle was cold I waited');
});

test.each([100, 5000, 45_000])(
  '45 s of silence is no error when the recognizer gives up every %i ms',
  async (ms) => {
    const { clock, dictation, recognizer, text, tap } = await atReflect();
    await tap();
    recognizer.say('I think');
    for (let passed = 0; passed < 45_000; passed += ms + 200) {
      await clock.advance(ms);
      recognizer.emit(...death('no-speech'));
      await clock.advance(200);
    }
    recognizer.say('it was grief');
    expect([text(), dictation.listening.get(), dictation.problem.get()]).toEqual([
      'I think it was grief',
      true,
      null,
    ]);
  },
);

test('stop waits for a late final, which replaces its partial', async () => {
  const { clock, dictation, recognizer, text, tap } = await atReflect();
  await tap();
  recognizer.prompt = false;
  recognizer.emit(partial('I felt come'));
  const atStop = dictation.stop().then(text);
  await clock.advance(1800);
  recognizer.emit(final('I felt calm.'), { type: 'ended' });
  expect(await atStop).toBe('I felt calm.');
});

test('stop keeps the partial of a recognizer that never answers, and ignores it afterwards', async () => {
  const { clock, dictation, recognizer, text, tap } = await atReflect();
  await tap();
  recognizer.prompt = false;
  recognizer.emit(partial('Only a partial'));
  await Promise.all([dictation.stop(), clock.advance(2000)]);
  recognizer.emit(final('Only a partial, much too late.'));
  expect([text(), dictation.listening.get()]).toEqual(['Only a partial', false]);
});

test('a stop that comes before the recognizer has started still closes it', async () => {
  const { dictation, recognizer, tap } = await atReflect();
  recognizer.prompt = false;
  await tap();
  const stopped = dictation.stop();
  recognizer.prompt = true;
  recognizer.emit({ type: 'started' });
  await stopped;
  expect(recognizer.open).toBe(false);
});

test('events left over from the last run do not end or fill the next', async () => {
  const { clock, recognizer, text, tap } = await atReflect();
  recognizer.prompt = false;
  await tap();
  recognizer.emit(final('Stale'), ...death('aborted'), { type: 'started' }, partial('Fresh'));
  await clock.advance(10_000);
  expect([text(), recognizer.runs.length]).toEqual(['Fresh', 1]);
});

test('nothing heard is lost when the recognizer dies three times in ten minutes', async () => {
  const { clock, dictation, recognizer, text, tap } = await atReflect();
  await tap();
  for (const [words, code] of [
    ['one stone', 'client'],
    ['two stones', 'network'],
    ['three', 'busy'],
  ] as const) {
    recognizer.emit(partial(words), ...death(code));
    await clock.advance(200_000);
  }
  expect([text(), dictation.listening.get()]).toEqual(['one stone two stones three', true]);
});

test('a recognizer that cannot start is given up on, with a reason', async () => {
  const { clock, dictation, recognizer, tap } = await atReflect();
  recognizer.prompt = false;
  await tap();
  await clock.advance(60_000);
  expect([dictation.problem.get(), recognizer.open, recognizer.runs.length]).toEqual(['failed', false, 5]);
});

test('a model that has been removed is noticed, and offered again', async () => {
  const { dictation, recognizer, tap } = await atReflect();
  await tap();
  recognizer.onDevice = { installed: [], downloadable: ['en-US'] };
  recognizer.emit(...death('language-not-supported'));
  await settle();
  expect(await dictation.listen()).toBe('needs-download');
});

test('a word fixed by hand survives the recognizer’s own revision, and more dictation', async () => {
  const { core, dictation, recognizer, text, tap } = await atReflect();
  await tap();
  recognizer.emit(partial('I miss Shawn'));
  core.practice.draft.write('I miss Siân', 'typed');
  recognizer.emit(final('I miss Shawn.'));
  await settle();
  expect(dictation.listening.get()).toBe(false);
  await tap();
  recognizer.say('every day');
  expect(text()).toBe('I miss Siân every day');
});

test('a call ends dictation with its words kept', async () => {
  const { clock, dictation, recognizer, text, tap } = await atReflect();
  await tap();
  recognizer.emit(partial('So far'), ...death('interrupted'));
  await clock.advance(5000);
  expect([text(), dictation.problem.get(), recognizer.open]).toEqual(['So far', 'interrupted', false]);
});

test('the lock screen closes the microphone, and the words so far outlive the app', async () => {
  const { core, recognizer, tap } = await atReflect();
  await tap();
  recognizer.emit(partial('Half a thought'));
  core.world.foreground.set(false);
  expect(recognizer.open).toBe(false);
  await settle();
  const relaunched = await core.relaunch();
  expect(relaunched.practice.draft.get()).toMatchObject({ text: 'Half a thought', inputMode: 'voice' });
});

test('opening the microphone and saying nothing gives no text and no request', async () => {
  const { core, dictation, recognizer, tap } = await atReflect();
  await tap();
  recognizer.emit(final(''));
  await dictation.stop();
  expect(core.practice.draft.get()).toMatchObject({ text: '', inputMode: 'typed' });
  expect(await core.practice.send()).toBe('empty');
  expect(core.world.script.asked).toEqual([]);
});

test('past 4,000 characters it stops with every word kept, and will not start again', async () => {
  const { core, dictation, recognizer, text, tap } = await atReflect();
  const typed = 'word '.repeat(799);
  core.practice.draft.write(typed, 'typed');
  await tap();
  recognizer.say('and then some more');
  await settle();
  expect([text(), dictation.problem.get(), recognizer.open]).toEqual([
    `${typed}and then some more`,
    'too-long',
    false,
  ]);
  expect([await dictation.listen(), recognizer.runs.length]).toEqual(['too-long', 1]);
  core.practice.draft.write('Shorter', 'typed');
  expect(dictation.problem.get()).toBeNull();
});

test('a screen reader is given time to finish before the microphone opens', async () => {
  const { core, clock, recognizer, tap } = await atReflect();
  core.world.voice.screenReader = true;
  await tap();
  expect(recognizer.open).toBe(false);
  await clock.advance(1500);
  expect(recognizer.open).toBe(true);
});

test('any order of speech, deaths, stops and edits leaves exactly what was said and typed', async () => {
  const { core, clock, dictation, recognizer, text, tap } = await atReflect();
  const action = fc.constantFrom('say', 'trail off', 'die', 'fall silent', 'stop', 'edit', 'leave');
  await fc.assert(
    fc.asyncProperty(fc.array(action, { maxLength: 25 }), async (actions) => {
      core.practice.draft.write('', 'typed');
      let expected = '';
      for (const [at, act] of actions.entries()) {
        await tap();
        if (act === 'say' || act === 'trail off') {
          const phrase = `a${at} b${at} c${at}`;
          if (act === 'say') recognizer.say(phrase);
          else recognizer.emit(partial(`a${at}`), partial(phrase));
          expected = `${expected} ${phrase}`.trim();
        }
        if (act === 'die' || act === 'fall silent')
          recognizer.emit(...death(act === 'die' ? 'client' : 'no-speech'));
        if (act === 'stop') await dictation.stop();
        if (act === 'edit') core.practice.draft.write((expected = `fix${at} ${expected}`.trim()), 'typed');
        if (act === 'leave') [false, true].forEach(core.world.foreground.set);
        await clock.advance(5000);
      }
      await dictation.stop();
      expect([text(), recognizer.open]).toEqual([expected, false]);
    }),
    { seed: 5, numRuns: 150 },
  );
});
