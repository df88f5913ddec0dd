import { expect, test } from 'vitest';
import { testClock } from '../testing/clock.ts';
import { testVoiceWorld } from '../testing/voice-world.ts';
import { createSpeechModel } from './speech-model.ts';

function modelFor(language: string, installed: string[], downloadable: string[] = []) {
  const { recognizer } = testVoiceWorld({ clock: testClock() });
  recognizer.onDevice = { installed, downloadable };
  return { recognizer, model: createSpeechModel(recognizer, () => language) };
}

test.each([
  ['en-GB', ['en-AU', 'en-US', 'en_GB'], 'en_GB'],
  ['en-NL', ['en-AU', 'en-US'], 'en-US'],
  ['de-AT', ['en-US', 'de-DE'], 'de-DE'],
])('a device in %s with %j listens in %s', async (device, installed, language) => {
  expect(await modelFor(device, installed).model.check()).toEqual({ kind: 'ready', language });
});

test('another language’s model is never used', async () => {
  expect(await modelFor('cy-GB', ['en-GB'], ['en-US']).model.check()).toEqual({ kind: 'no-language' });
});

test('a download that fails can be tried again, and one that the system keeps is noticed when it lands', async () => {
  const { recognizer, model } = modelFor('fr-FR', [], ['fr-FR']);
  await model.check();
  recognizer.download = () => Promise.reject(new Error('error_2'));
  await model.download();
  expect(model.get()).toMatchObject({ download: 'failed' });

  recognizer.download = () => Promise.resolve();
  await model.download();
  expect(await model.check()).toMatchObject({ download: 'handed-over' });

  recognizer.onDevice?.installed.push('fr-FR');
  expect(await model.check()).toEqual({ kind: 'ready', language: 'fr-FR' });
});
