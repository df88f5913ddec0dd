import { expect, test } from 'vitest';
import { settle } from '../testing/clock.ts';
import { testCore } from '../testing/test-core.ts';

async function sitting(seconds, options?) {
  const core = await testCore(options);
  await core.practice.start(core.today.get().prompt, seconds);
  return { core, clock: core.world.clock, timer: core.practice.timer, session: core.practice.session.get };
}

test('a minute lasts a minute, then leads to Reflect', async () => {
  const { clock, session } = await sitting(60);
  await clock.advance(59_999);
  expect(session().status).toBe('sitting');
  await clock.advance(1);
  expect(session()).toMatchObject({ status: 'reflecting', elapsedSeconds: 60 });
});

test('pauses and settling do not count', async () => {
  const { clock, timer, session } = await sitting(300, { settings: { settleSeconds: 10 } });
  await clock.advance(25_000);
  timer.pause();
  await clock.advance(600_000);
  timer.resume();
  await clock.advance(5400);
  await timer.endEarly();
  expect(session()).toMatchObject({ status: 'reflecting', elapsedSeconds: 20 });
});

test('time spent with the phone locked counts, up to the planned length', async () => {
  const { core, clock, timer, session } = await sitting(300);
  const ends = [];
  timer.ended.subscribe((end) => ends.push(end));
  core.world.foreground.set(false);
  clock.jump(1_000_000);
  core.world.foreground.set(true);
  await Promise.all([timer.endEarly(), clock.advance(10_000)]);
  expect(session().elapsedSeconds).toBe(300);
  expect(ends).toMatchObject([{ early: false, lateMs: 700_000 }]);
});

test('a clock set back an hour neither takes time away nor stalls the sitting', async () => {
  const { clock, session } = await sitting(60);
  await clock.advance(30_000);
  clock.jump(-3_600_000);
  await clock.advance(3000);
  expect(session().elapsedSeconds).toBe(30);
  await clock.advance(30_000);
  expect(session()).toMatchObject({ status: 'reflecting', elapsedSeconds: 60 });
});

test('a killed sitting keeps its time, and can be reflected on that date only', async () => {
  const { core, clock, session } = await sitting(300);
  await clock.advance(91_000);
  const { id } = session();
  const again = await core.relaunch();
  expect(await again.journal.load(id)).toMatchObject({ status: 'abandoned', elapsedSeconds: 90 });
  expect(again.today.get().interrupted).toEqual({ id, elapsedSeconds: 90 });

  clock.jump(86_400_000);
  await again.today.refresh();
  expect(again.today.get().interrupted).toBeNull();
  clock.jump(-86_400_000);
  await again.practice.reflectOn(id);
  expect(again.practice.session.get()).toMatchObject({ id, status: 'reflecting', elapsedSeconds: 90 });
});

test('a double tap on Start begins one session', async () => {
  const core = await testCore();
  const { prompt } = core.today.get();
  await Promise.all([core.practice.start(prompt, 60), core.practice.start(prompt, 60)]);
  expect(await core.world.driver.all('SELECT id FROM sessions')).toHaveLength(1);
});

test.each([59, 3601, 90.5])('a length of %s seconds is refused', async (seconds) => {
  const core = await testCore();
  await expect(core.practice.start(core.today.get().prompt, seconds)).rejects.toThrow();
  expect(core.practice.session.get()).toBeNull();
});

test('a minute with a question keeps the draft and adds nothing to the session', async () => {
  const { core, clock, timer, session } = await sitting(60);
  await clock.advance(60_000);
  core.practice.draft.write('Half a thought', 'typed');
  core.practice.sitWithQuestion();
  await clock.advance(59_000);
  expect(timer.sitting.get()?.kind).toBe('question');
  await clock.advance(1000);
  await settle();
  expect(timer.sitting.get()).toBeNull();
  expect(session()).toMatchObject({ status: 'reflecting', elapsedSeconds: 60 });
  expect(core.practice.draft.get().text).toBe('Half a thought');
});
