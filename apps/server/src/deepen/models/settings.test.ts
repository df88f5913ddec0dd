import { expect, test } from 'vitest';
import { readModelSettings } from './settings.ts';

const ANTHROPIC = { MODEL: 'anthropic', MODEL_NAME: 'a-model', MODEL_API_KEY: 'secret' };

test('the default is the local model with no care line, and an empty variable is an unset one', () => {
  expect(readModelSettings({ MODEL: '', MODEL_FILE: '' }, false)).toMatchObject({
    settings: { model: 'local', file: undefined, hub: 'https://huggingface.co', careLine: false },
  });
});

test.each([
  [{ MODEL: 'gemini' }, ['MODEL must be one of local, anthropic, openai, openai-compatible, stand-in.']],
  [{ MODEL: 'stand-in' }, ['MODEL=stand-in is only for trying the app out, not for production.']],
  [
    { MODEL: 'openai' },
    ['MODEL_NAME must be set for this MODEL.', 'MODEL_API_KEY must be set for this MODEL.'],
  ],
  [{ MODEL: 'openai-compatible', MODEL_NAME: 'a' }, ['MODEL_URL must be set for this MODEL.']],
  [
    { ...ANTHROPIC, MODEL_URL: 'localhost:1' },
    ['MODEL_URL must be an address that starts with http:// or https://.'],
  ],
  [{ MODEL_THREADS: '0' }, ['MODEL_THREADS must be a whole number from 1 to 256.']],
  [{ MODEL_CARE: 'yes' }, ['MODEL_CARE must be on or off.']],
])('%o is refused in production', (env, problems) => {
  expect(readModelSettings(env, false)).toEqual({ problems });
});

test.each([
  [ANTHROPIC, 'Anthropic'],
  [
    { ...ANTHROPIC, MODEL_URL: 'https://gateway.example/v1?key=secret' },
    'the model service at gateway.example',
  ],
  [{ ...ANTHROPIC, MODEL_URL: 'https://gateway.example', MODEL_PROCESSOR: 'Example Ltd' }, 'Example Ltd'],
])('consent names whoever really gets the words', (env, name) => {
  expect(readModelSettings(env, false)).toMatchObject({ settings: { processor: { name } } });
});
