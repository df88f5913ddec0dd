import { describe, expect, test } from 'vitest';
import { settle, testClock } from '../testing/clock.ts';
import { testCore } from '../testing/test-core.ts';
import { addDays, localDay } from '../time/days.ts';

const DAY = 86_400_000;

async function laterBy(core, days) {
  core.world.clock.jump(days * DAY);
  await core.today.refresh();
  return core.today.get();
}

describe('the daily prompt', () => {
  test('moves one category on, however many days have passed, and stays for the date', async () => {
    const core = await testCore();
    expect(core.today.get().prompt.category).toBe('impermanence');
    const next = await laterBy(core, 40);
    expect(next.prompt.category).toBe('gratitude');
    expect((await core.relaunch()).today.get().prompt).toEqual(next.prompt);
  });

  test('does not repeat in 366 days, then starts over', async () => {
    const core = await testCore();
    const seen = new Set([core.today.get().prompt.id]);
    for (let day = 1; day < 366; day++) seen.add((await laterBy(core, 1)).prompt.id);
    expect(seen.size).toBe(366);
    expect(seen).toContain((await laterBy(core, 1)).prompt.id);
  });

  test('a date met twice keeps its prompt', async () => {
    const core = await testCore();
    const first = core.today.get().prompt;
    const second = (await laterBy(core, 1)).prompt;
    expect((await laterBy(core, -1)).prompt).toEqual(first);
    expect((await laterBy(core, 1)).prompt).toEqual(second);
  });

  test('the date is checked on return to the app, but never during a session', async () => {
    const core = await testCore({ clock: testClock('2027-01-06T23:58:00Z') });
    await core.reachReflect();
    core.world.foreground.set(false);
    core.world.clock.jump(600_000);
    core.world.foreground.set(true);
    await core.practice.finish();
    await settle();
    expect(core.today.get().date).toBe('2027-01-06');
    expect(core.practice.session.get().date).toBe('2027-01-06');

    core.practice.done();
    await settle();
    expect(core.today.get()).toMatchObject({ date: '2027-01-07', sat: false });

    core.world.foreground.set(false);
    core.world.clock.jump(DAY);
    core.world.foreground.set(true);
    await settle();
    expect(core.today.get().date).toBe('2027-01-08');
  });

  test.each([
    ['2027-03-13', '2027-03-13T12:00:00-05:00'],
    ['2027-11-06', '2027-11-06T12:00:00-04:00'],
  ])('hour by hour over the daylight-saving change after %s, each date comes once', (first, noon) => {
    const zone = process.env.TZ;
    process.env.TZ = 'America/New_York';
    const days = Array.from({ length: 48 }, (_, hour) => localDay(Date.parse(noon) + hour * 3_600_000));
    process.env.TZ = zone ?? 'UTC';
    expect(days.filter((day, index) => day !== days[index - 1])).toEqual([
      first,
      addDays(first, 1),
      addDays(first, 2),
    ]);
    expect(days.indexOf(addDays(first, 1))).toBe(12);
  });
});

describe('choosing a category', () => {
  test('applies at once before the first sitting, and Rotate undoes it', async () => {
    const core = await testCore({ premium: true });
    const rotated = core.today.get().prompt;
    await core.today.chooseCategory('koan');
    expect(core.today.get().prompt.category).toBe('koan');
    await core.today.chooseCategory(null);
    expect(core.today.get().prompt).toEqual(rotated);
  });

  test('applies from tomorrow after a sitting, and a lapse suspends it', async () => {
    const core = await testCore({ premium: true });
    await core.reachReflect();
    await core.practice.finish();
    core.practice.done();
    await core.today.chooseCategory('koan');
    expect(core.today.get()).toMatchObject({
      sat: true,
      promptIsFixed: true,
      prompt: { category: 'impermanence' },
    });
    expect((await laterBy(core, 1)).prompt.category).toBe('koan');

    await core.setPremium(false);
    expect((await laterBy(core, 1)).prompt.category).toBe('self');
    await core.setPremium(true);
    expect((await laterBy(core, 1)).prompt.category).toBe('koan');
  });

  test('does nothing on the free plan', async () => {
    const core = await testCore();
    await core.today.chooseCategory('koan');
    expect(core.today.get().prompt.category).toBe('impermanence');
  });
});
