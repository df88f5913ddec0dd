import { expect, test } from 'vitest';
import { testClock } from '../testing/clock.ts';
import { testVoiceWorld } from '../testing/voice-world.ts';
import { chooseVoice, createSpeaker, type SystemVoice } from './speaker.ts';

const voice = (id: string, given: Partial<SystemVoice> = {}): SystemVoice => ({
  id,
  language: 'en-GB',
  onDevice: true,
  quality: 'plain',
  ...given,
});

function speakerWith(...installed: SystemVoice[]) {
  const clock = testClock();
  const { synthesizer } = testVoiceWorld({ clock });
  synthesizer.installed = installed;
  return { clock, synthesizer, speaker: createSpeaker(synthesizer, clock, () => 'en-GB') };
}

test('the region comes before quality, and a joke voice last', () => {
  const ranked = [
    voice('good', { quality: 'good' }),
    voice('plain'),
    voice('american', { language: 'en-US', quality: 'good' }),
    voice('bubbles', { quality: 'novelty' }),
  ];
  for (const [at, best] of ranked.entries())
    expect(chooseVoice(ranked.slice(at).reverse(), 'en-GB')).toBe(best);
});

test('with only network voices in English, nothing is spoken', async () => {
  const { speaker, synthesizer } = speakerWith(
    voice('cloud', { onDevice: false }),
    voice('de', { language: 'de-DE' }),
  );
  expect([await speaker.say('What stays?'), synthesizer.said]).toEqual([false, []]);
});

test('a hush that comes while the voices are being listed keeps it from speaking', async () => {
  const { speaker, synthesizer } = speakerWith(voice('plain'));
  const said = speaker.say('What stays?');
  speaker.hush();
  expect([await said, synthesizer.said]).toEqual([false, []]);
});

test('an engine that never finishes is hushed and reported', async () => {
  const { clock, speaker, synthesizer } = speakerWith(voice('plain'));
  let hushed = false;
  synthesizer.speak = () => new Promise(() => undefined);
  synthesizer.hush = () => void (hushed = true);
  const [said] = await Promise.all([speaker.say('What stays?'), clock.advance(30_000)]);
  expect([said, hushed]).toEqual([false, true]);
});
