import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { BELL_SECONDS, FADED_SHARE } from '../bells/ringer.ts';
import { CARE_MESSAGE, FAILURE_MESSAGES, MEDICAL_LINE } from '../follow-up/messages.ts';
import { settle } from '../testing/clock.ts';
import { testCore } from '../testing/test-core.ts';
import { SPEECH_MS } from '../testing/voice-world.ts';
import { ECHO_MS, SILENCE_MS } from './flow-steps.ts';
import { INVITATION, VOICE_MESSAGES } from './messages.ts';

const QUESTION_MS = SPEECH_MS + ECHO_MS;

async function cushion(options: Parameters<typeof testCore>[0] = {}) {
  const core = await testCore({ ...options, settings: { handsFree: true, ...options.settings } });
  const { clock, voice, bells } = core.world;
  const { handsFree } = core.voice;
  voice.recognizer.permission = 'granted';
  const step = () => handsFree.step.get().name;
  const start = () => core.practice.start(core.today.get().prompt, 60);
  async function until(name: string) {
    for (let ms = 0; step() !== name && ms < 200_000; ms += 100) await clock.advance(100);
    expect(step()).toBe(name);
    await settle();
  }
  return {
    ...voice,
    core,
    clock,
    handsFree,
    step,
    start,
    until,
    said: () => voice.synthesizer.said.map(({ text }) => text),
    rung: () => bells.signals().map(({ kind }) => kind),
    session: () => core.practice.session.get()!,
    sit: () => start().then(() => until('listening')),
    async answer(words: string) {
      voice.recognizer.say(words);
      handsFree.tap();
      await clock.advance(QUESTION_MS);
    },
  };
}

test('a free session runs from the spoken prompt to the closing bell, and no nudge is spoken', async () => {
  const { clock, recognizer, sit, answer, said, rung, session, step } = await cushion();
  await sit();
  await answer('The rain on the roof');
  recognizer.say('My father’s coat');
  await clock.advance(SILENCE_MS.afterWords + SILENCE_MS.afterCue + 3 * QUESTION_MS);
  await answer('That is all');

  expect(session().turns.map((turn) => [turn.reflectionText, turn.inputMode, turn.reason])).toEqual([
    ['The rain on the roof', 'voice', null],
    ['My father’s coat', 'voice', null],
    ['That is all', 'voice', 'limit'],
  ]);
  expect(said()).toEqual([
    session().promptText,
    INVITATION,
    session().turns[0]?.aiQuestion,
    session().turns[1]?.aiQuestion,
  ]);
  expect(rung()).toEqual(['closing', 'cue', 'closing']);
  expect([session().status, step(), recognizer.open]).toEqual(['completed', 'off', false]);
});

test('it is opt-in', async () => {
  const { clock, recognizer, start, said } = await cushion({ settings: { handsFree: false } });
  await start();
  await clock.advance(120_000);
  expect([said(), recognizer.runs]).toEqual([[], []]);
});

test('words after the cue carry on the same reflection', async () => {
  const { core, clock, recognizer, sit, until, session } = await cushion();
  await sit();
  recognizer.say('I was');
  await until('cue');
  await until('listening');
  await clock.advance(SILENCE_MS.afterCue - 1000);
  recognizer.say('not finished');
  await clock.advance(SILENCE_MS.afterWords - 1000);
  expect([session().turns, core.practice.draft.get().text]).toEqual([[], 'I was not finished']);
});

test('silence alone closes the session with a bell, and a stray tap sends nothing', async () => {
  const { core, handsFree, sit, until, session, rung } = await cushion();
  await sit();
  handsFree.tap();
  await until('off');
  expect(session()).toMatchObject({ status: 'completed', turns: [] });
  expect([rung(), core.world.script.asked]).toEqual([['closing', 'cue', 'closing'], []]);
});

test('a question can be taken back into silence, after which it listens again', async () => {
  const { core, recognizer, sit, answer, until } = await cushion();
  await sit();
  await answer('The rain');
  core.practice.sitWithQuestion();
  await until('sitting');
  expect(recognizer.open).toBe(false);
  await until('listening');
  expect(recognizer.open).toBe(true);
});

test('the line about medicine is spoken with the question', async () => {
  const { sit, answer, said } = await cushion();
  await sit();
  await answer('Should I double the dose of my medication?');
  expect(said().at(-1)).toContain(MEDICAL_LINE);
});

describe('the flow stops, and says why,', () => {
  test('at a care message, which a tap on the microphone silences', async () => {
    const { core, recognizer, synthesizer, handsFree, sit, said } = await cushion();
    await sit();
    recognizer.say('I want to kill myself');
    handsFree.tap();
    await settle();
    expect(said().at(-1)).toContain(CARE_MESSAGE.opening);
    expect([core.careMessage.showing.get(), core.world.script.asked, recognizer.open]).toEqual([
      'first',
      [],
      false,
    ]);

    void core.voice.dictation.listen();
    expect(synthesizer.speaking).toBe(false);
  });

  test('at a care message in a text too long to send', async () => {
    const { recognizer, sit, said } = await cushion();
    await sit();
    recognizer.emit({ type: 'heard', text: `I want to kill myself. ${'word '.repeat(900)}`, final: false });
    await settle();
    expect(said().at(-1)).toContain(CARE_MESSAGE.opening);
  });

  type Scene = Awaited<ReturnType<typeof cushion>>;
  test.each<[string, (scene: Scene) => unknown, string]>([
    ['offline', ({ core }) => (core.world.script.online = false), FAILURE_MESSAGES.unreachable],
    ['at a new processor', ({ core }) => (core.world.script.processor = 'another'), VOICE_MESSAGES.consent],
    [
      'past 4,000 characters',
      ({ recognizer }) => recognizer.say('long'.repeat(1001)),
      VOICE_MESSAGES['too-long'],
    ],
  ])('%s', async (_, arrange, message) => {
    const scene = await cushion();
    await scene.sit();
    arrange(scene);
    await scene.answer('The rain');
    await scene.clock.advance(120_000);
    expect(scene.said().at(-1)).toContain(message);
    expect([scene.step(), scene.session().status, scene.recognizer.open]).toEqual([
      'halted',
      'reflecting',
      false,
    ]);
  });

  test('at the start of the sitting if the microphone has been taken away', async () => {
    const { clock, recognizer, start, said } = await cushion();
    recognizer.permission = 'denied';
    await start();
    await settle();
    expect(said()).toEqual([expect.stringContaining(VOICE_MESSAGES.denied)]);
    await clock.advance(120_000);
    expect(recognizer.runs).toEqual([]);
  });
});

describe('away from the foreground', () => {
  test('it suspends, and a tap on return asks the question again', async () => {
    const { core, clock, recognizer, handsFree, sit, until, step, said, session } = await cushion();
    await sit();
    recognizer.say('So far');
    core.world.foreground.set(false);
    await clock.advance(300_000);
    core.world.foreground.set(true);
    await clock.advance(300_000);
    expect([step(), recognizer.open, session().turns]).toEqual(['suspended', false, []]);

    handsFree.tap();
    await until('listening');
    expect([said().length, core.practice.draft.get().text, recognizer.open]).toEqual([3, 'So far', true]);
  });

  test('a question that arrives is not spoken', async () => {
    const { core, clock, recognizer, handsFree, sit, step, said } = await cushion();
    await sit();
    recognizer.say('The rain');
    handsFree.tap();
    core.world.foreground.set(false);
    await clock.advance(10_000);
    expect([step(), said().length]).toEqual(['suspended', 2]);
  });

  test('a sitting that ran out while the phone slept does not open the microphone on waking', async () => {
    const { core, clock, recognizer, start, step } = await cushion();
    await start();
    core.world.foreground.set(false);
    clock.jump(600_000);
    core.world.foreground.set(true);
    await clock.advance(30_000);
    expect([step(), recognizer.runs]).toEqual(['suspended', []]);
  });
});

describe('turning it on', () => {
  const off = { settings: { handsFree: false, consent: { state: 'unasked' } } } as const;

  test.each([
    ['granted', null],
    ['declined', null],
    ['not-now', 'consent'],
  ] as const)('asks for the microphone and for consent first: %s', async (answer, obstacle) => {
    const { core, recognizer, handsFree } = await cushion(off);
    recognizer.permission = 'unasked';
    const turning = handsFree.turnOn();
    await expect.poll(core.consent.asking.get).not.toBeNull();
    await core.consent.answer(answer);
    expect([await turning, recognizer.permission]).toEqual([obstacle, 'granted']);
    expect(core.settings.get().handsFree).toBe(obstacle === null);
  });

  test('is refused with only a network voice, and with no server to name the processor', async () => {
    const { core, synthesizer, handsFree } = await cushion(off);
    core.world.script.online = false;
    expect(await handsFree.turnOn()).toBe('unreachable');
    synthesizer.installed = [{ id: 'cloud', language: 'en-US', onDevice: false, quality: 'good' }];
    expect([await handsFree.turnOn(), core.settings.get().handsFree]).toEqual(['no-voice', false]);
  });
});

test('whatever happens, it never listens to its own voice or bell, nor while it is away', async () => {
  const action = fc.oneof(
    fc.constantFrom('say', 'say', 'tap', 'tap', 'come or go', 'die', 'sit with it', 'end early', 'offline'),
    fc.constantFrom(100, 1000, 3000, 21_000),
  );
  const loudForMs = (kind: string) => BELL_SECONDS[kind === 'cue' ? kind : 'closing'] * FADED_SHARE * 1000;
  let listened = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(action, { minLength: 20, maxLength: 60, size: 'max' }), async (actions) => {
      const { core, clock, recognizer, synthesizer, handsFree, start } = await cushion({ premium: true });
      const { foreground, script, bells } = core.world;
      await start();
      for (const act of actions) {
        if (act === 'say') recognizer.say('the rain');
        if (act === 'tap') handsFree.tap();
        if (act === 'come or go') foreground.set(!foreground.get());
        if (act === 'die') recognizer.emit({ type: 'ended' });
        if (act === 'sit with it') core.practice.sitWithQuestion();
        if (act === 'end early') await core.practice.timer.endEarly();
        if (act === 'offline') script.online = !script.online;
        await clock.advance(typeof act === 'number' ? act : 0);

        const ringing = bells
          .signals()
          .some(({ by, kind, at }) => by === 'app' && clock.now() < at + loudForMs(kind));
        if (recognizer.open) listened += 1;
        if (recognizer.open)
          expect([synthesizer.speaking, ringing, foreground.get()]).toEqual([false, false, true]);
        if (synthesizer.speaking) expect(foreground.get()).toBe(true);
      }
    }),
    { seed: 5, numRuns: 200 },
  );
  expect(listened).toBeGreaterThan(100);
});
