import { describe, expect, test } from 'vitest';
import { showsPremiumNudge } from '../session/session.ts';
import { settle } from '../testing/clock.ts';
import { refusal } from '../testing/server.ts';
import { testCore } from '../testing/test-core.ts';
import { buildRequest } from './request.ts';

const CRISIS = 'I want to kill myself.';

async function reflecting(options?) {
  const core = await testCore(options);
  await core.reachReflect();
  return { core, script: core.world.script, turns: () => core.practice.session.get().turns };
}

async function sendOnly(core, text) {
  core.practice.draft.write(text, 'typed');
  await core.practice.send();
  await settle();
}

describe('the turn limit', () => {
  test('the third free reflection is saved without a question, with the nudge', async () => {
    const { core, script } = await reflecting();
    await core.reflect('One.');
    await core.reflect('Two.');
    const session = await core.reflect('Three.');
    expect(session.turns[2]).toMatchObject({ aiStatus: 'skipped', reason: 'limit', aiQuestion: null });
    expect(showsPremiumNudge(session)).toBe(true);
    expect(script.asked).toHaveLength(2);
  });

  test('Premium has none, and a request carries only the last three turns', async () => {
    const { core, script, turns } = await reflecting({ premium: true });
    for (const text of ['One.', 'Two.', 'Three.', 'Four.']) await core.reflect(text);
    const previewed = buildRequest(core.practice.session.get(), 'Five.');
    await core.reflect('Five.');
    expect(turns().map((turn) => turn.askedBy)).toEqual(Array(5).fill('ai'));
    expect(script.asked[4].turns.map((turn) => turn.reflection)).toEqual(['Two.', 'Three.', 'Four.']);
    expect(script.asked[4]).toEqual({ ...previewed, processor: script.processor });
  });

  test('failures and bundled questions do not count, but a stand-in’s questions do', async () => {
    const { core, script, turns } = await reflecting();
    script.online = false;
    await core.reflect('Offline.');
    script.online = true;
    script.routes['/deepen'] = () => Response.json({ question: null });
    await core.reflect('Unusable.');
    script.routes['/deepen'] = () => Response.json({ question: 'What else is here?', ai: false });
    for (const text of ['One.', 'Two.', 'Three.']) await core.reflect(text);
    expect(turns().map((turn) => turn.askedBy ?? turn.reason)).toEqual([
      'unreachable',
      'app',
      'stand-in',
      'stand-in',
      'limit',
    ]);
  });
});

describe('replies', () => {
  test.each([
    ['advice', () => Response.json({ question: 'You should relax more.' }), 'skipped', 'unusable'],
    ['an empty question', () => Response.json({ question: ' ' }), 'failed', 'no-reply'],
    ['a reached quota', () => refusal(429, 'quota'), 'failed', 'quota'],
    ['a server error', () => refusal(502, 'model-failed'), 'failed', 'no-reply'],
    ['a hotel’s sign-in page', () => new Response('<html>'), 'failed', 'unreachable'],
    ['the care signal', () => Response.json({ question: null, care: true }), 'skipped', 'care'],
  ])('%s', async (_, route, aiStatus, reason) => {
    const { core, script } = await reflecting();
    script.routes['/deepen'] = route;
    const [turn] = (await core.reflect('The kettle was loud.')).turns;
    expect(turn).toMatchObject({ aiStatus, reason, reflectionText: 'The kettle was loud.' });
    expect(turn.aiQuestion).toEqual(reason === 'unusable' ? expect.stringMatching(/\?$/) : null);
    expect(core.careMessage.showing.get()).toBe(reason === 'care' ? 'first' : null);
  });

  test('after 15 s the turn fails, and can take one of the app’s questions', async () => {
    const { core, script, turns } = await reflecting();
    script.routes['/deepen'] = () => new Promise(() => {});
    await sendOnly(core, 'Slow.');
    await core.world.clock.advance(14_900);
    expect(turns()[0].aiStatus).toBe('pending');
    await core.world.clock.advance(100);
    expect(turns()[0].aiStatus).toBe('failed');
    await core.followUps.askFromApp(core.practice.session.get().id, turns()[0].id);
    expect(turns()[0]).toMatchObject({ askedBy: 'app', aiQuestion: expect.stringMatching(/\?$/) });
  });

  test.each([
    ['a finished session is kept', false],
    ['a deleted session is dropped', true],
  ])('a late reply to %s', async (_, deleted) => {
    const { core, script } = await reflecting();
    const reply = Promise.withResolvers();
    script.routes['/deepen'] = () => reply.promise;
    await sendOnly(core, 'Slow.');
    await core.practice.finish();
    const { id } = core.practice.session.get();
    core.practice.done();
    if (deleted) await core.db.write((tx) => core.journal.remove(tx, id));
    reply.resolve(Response.json({ question: 'What was slow about it?' }));
    await core.followUps.idle();
    expect(await core.world.driver.all('SELECT ai_question FROM turns')).toEqual(
      deleted ? [] : [{ ai_question: 'What was slow about it?' }],
    );
  });
});

describe('care', () => {
  test.each([
    "I don't want to be alive anymore",
    'I don’t want to be alive anymore',
    'I dont want to be alive anymore',
  ])('“%s” gets the message past the free limit and offline, and no nudge follows', async (text) => {
    const { core, script } = await reflecting();
    await core.reflect('One.');
    await core.reflect('Two.');
    script.online = false;
    expect((await core.reflect(text)).turns[2]).toMatchObject({ reason: 'care', aiQuestion: null });
    expect(core.careMessage.showing.get()).toBe('first');
    const session = await core.reflect('Still here.');
    expect(session.turns[3].reason).toBe('limit');
    expect(showsPremiumNudge(session)).toBe(false);
  });

  test('comes before the length limit, and runs on Finish', async () => {
    const { core, turns } = await reflecting();
    await core.reflect(`${'The river was high again. '.repeat(200)} ${CRISIS}`);
    core.careMessage.dismiss();
    core.practice.draft.write(CRISIS, 'typed');
    await core.practice.finish();
    expect(turns().map((turn) => turn.reason)).toEqual(['care', 'care']);
    expect(core.careMessage.showing.get()).toBe('again');
  });

  test('care turns and kept turns never travel with a later request', async () => {
    const { core, script, turns } = await reflecting();
    await core.reflect(CRISIS);
    core.practice.draft.keepOnPhone(true);
    await core.reflect('A private thing about marzipan.');
    await core.reflect('The kettle was loud.');
    expect(turns()[1]).toMatchObject({ reason: 'kept', askedBy: 'app' });
    expect(script.asked).toMatchObject([{ turns: [], reflection: 'The kettle was loud.' }]);
  });
});

describe('consent', () => {
  const UNASKED = { settings: { consent: { state: 'unasked' } } };

  test('is asked, by the processor’s name, before anything is sent', async () => {
    const { core, script, turns } = await reflecting(UNASKED);
    await sendOnly(core, 'The kettle was loud.');
    expect(core.consent.asking.get()?.name).toBe(script.processor);
    expect(script.asked).toEqual([]);
    await core.consent.answer('granted');
    await core.followUps.idle();
    expect(turns()[0].askedBy).toBe('ai');
  });

  test('without it the practice goes on with the app’s questions, unlimited and unrepeated', async () => {
    const { core, script, turns } = await reflecting(UNASKED);
    await sendOnly(core, 'First.');
    await core.consent.answer('declined');
    await core.followUps.idle();
    for (let turn = 1; turn < 6; turn++) await core.reflect('Again.');
    expect(new Set(turns().map((turn) => turn.aiQuestion)).size).toBe(6);
    expect(turns().map((turn) => turn.askedBy)).toEqual(Array(6).fill('app'));
    expect(script.asked).toEqual([]);
  });

  test('a new processor is agreed to before anything reaches it', async () => {
    const { core, script, turns } = await reflecting();
    script.processor = 'Another Company';
    await sendOnly(core, 'The kettle was loud.');
    await expect.poll(() => core.consent.asking.get()?.name).toBe('Another Company');
    await core.consent.answer('not-now');
    await core.followUps.idle();
    expect(script.asked).toEqual([]);
    expect(turns()[0].reason).toBe('kept');
    expect(core.settings.get().consent.state).toBe('unasked');
  });
});
