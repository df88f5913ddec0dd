import { expect, test } from 'vitest';
import { settle } from '../testing/clock.ts';
import { testCore } from '../testing/test-core.ts';

const LONG = 'The river was high again. '.repeat(200).trim();

async function reflecting(options?) {
  const core = await testCore(options);
  await core.reachReflect();
  return core;
}

test('a killed app reopens at the same question with the long draft', async () => {
  const core = await reflecting();
  const { turns } = await core.reflect('The kettle was loud.');
  core.practice.draft.write(LONG, 'voice');
  core.practice.draft.keepOnPhone(true);
  await settle();
  const again = await core.relaunch();
  expect(again.practice.session.get().turns).toEqual(turns);
  expect(again.practice.draft.get()).toEqual({ text: LONG, inputMode: 'voice', keepOnPhone: true });
});

test('on a later date that session is completed, draft included', async () => {
  const core = await reflecting();
  const { id } = core.practice.session.get();
  core.practice.draft.write('Not sent yet', 'typed');
  await settle();
  core.world.clock.jump(86_400_000);
  const again = await core.relaunch();
  expect(again.practice.session.get()).toBeNull();
  expect(await again.journal.load(id)).toMatchObject({
    status: 'completed',
    date: '2027-01-06',
    turns: [{ reflectionText: 'Not sent yet', aiStatus: 'skipped', reason: 'unsent' }],
  });
});

test('a kill during Send leaves the turn failed, and Retry brings its question', async () => {
  const core = await reflecting();
  const { routes } = core.world.script;
  const answer = routes['/deepen'];
  routes['/deepen'] = () => new Promise(() => {});
  core.practice.draft.write('The kettle was loud.', 'typed');
  await core.practice.send();
  const again = await core.relaunch();
  const { id, turns } = again.practice.session.get();
  expect(turns).toMatchObject([{ aiStatus: 'failed', reflectionText: 'The kettle was loud.' }]);
  expect(again.practice.draft.get().text).toBe('');

  routes['/deepen'] = answer;
  await again.followUps.retry(id, turns[0].id);
  await again.followUps.idle();
  expect(again.practice.session.get().turns).toMatchObject([{ aiStatus: 'ok', reason: null }]);
});

test('over 4,000 characters Send waits, and Finish keeps the text whole', async () => {
  const core = await reflecting();
  core.practice.draft.write(LONG, 'typed');
  expect(await core.practice.send()).toBe('too-long');
  await core.practice.finish();
  expect((await core.journal.load(core.practice.session.get().id)).turns[0].reflectionText).toBe(LONG);
  expect(core.world.script.asked).toEqual([]);
});

test('blank text is not sent, and a sitting without words is a completed session', async () => {
  const core = await reflecting();
  core.practice.draft.write(' \n ', 'typed');
  expect(await core.practice.send()).toBe('empty');
  await core.practice.finish();
  expect(core.practice.session.get()).toMatchObject({ status: 'completed', turns: [] });
});

test('a double tap on Send saves one turn', async () => {
  const core = await reflecting();
  core.practice.draft.write('Once.', 'typed');
  await Promise.all([core.practice.send(), core.practice.send()]);
  await core.followUps.idle();
  expect(core.practice.session.get().turns).toHaveLength(1);
  expect(core.world.script.asked).toHaveLength(1);
});

test('words that arrive while a turn is being saved begin the next draft', async () => {
  const core = await reflecting();
  const { driver } = core.world;
  const exec = driver.exec;
  core.practice.draft.write('First part.', 'typed');
  await settle();
  driver.exec = (sql) => {
    driver.exec = sql === 'COMMIT' ? exec : driver.exec;
    if (sql === 'COMMIT') core.practice.draft.write('First part. And more', 'typed');
    return exec(sql);
  };
  await core.practice.send();
  await core.followUps.idle();
  const again = await core.relaunch();
  expect(again.practice.session.get().turns[0].reflectionText).toBe('First part.');
  expect(again.practice.draft.get().text).toBe('And more');
});

test('quotes, emoji and a pasted NUL do not cut a reflection short', async () => {
  const core = await reflecting();
  const { id } = await core.reflect(`'); DROP TABLE turns; -- 🌊 before\0after`);
  expect((await core.journal.load(id)).turns[0].reflectionText).toBe(
    `'); DROP TABLE turns; -- 🌊 before\uFFFDafter`,
  );
});
