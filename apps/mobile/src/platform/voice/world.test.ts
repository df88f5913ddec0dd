import { settle } from '@journal/core/testing/clock.ts';
import { testCore } from '@journal/core/testing/test-core.ts';
import { Platform } from 'react-native';
import { voiceWorld } from './world';

// A stand-in for the native module, written from its types and sources.
const mockListeners = new Map<string, (event?: object) => void>();
const mockSpeech = {
  getSupportedLocales: jest.fn(),
  getMicrophonePermissionsAsync: async () => ({ status: 'undetermined' }),
  requestMicrophonePermissionsAsync: async () => ({ granted: true }),
  androidTriggerOfflineModelDownload: jest.fn(async () => ({ status: 'download_scheduled' })),
  start: jest.fn(),
  stop: jest.fn(),
  addListener(name: string, listener: () => void) {
    mockListeners.set(name, listener);
    return { remove: () => mockListeners.delete(name) };
  },
};
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: new Proxy({}, { get: (_, name) => Reflect.get(mockSpeech, name) }),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', languageRegionCode: 'GB' }],
}));

const emit = (name: string, event?: object) => mockListeners.get(name)?.(event);

async function phone(installedLocales: string[], version = 33) {
  jest.clearAllMocks();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  mockSpeech.getSupportedLocales.mockResolvedValue({ locales: ['en-GB', 'fr-FR'], installedLocales });
  const core = await testCore({ voice: voiceWorld() as never });
  await core.reachReflect();
  return core;
}

test('the module is started on the device, without recording, and its events reach the draft', async () => {
  const { voice, practice } = await phone(['en-GB']);
  const closed = voice.dictation.listen();
  await settle();
  const [options] = mockSpeech.start.mock.calls[0];
  expect(options).toMatchObject({ lang: 'en-GB', requiresOnDeviceRecognition: true, continuous: true });
  expect(options).not.toHaveProperty('recordingOptions');

  emit('start');
  emit('result', { isFinal: false, results: [{ transcript: 'The kettle' }] });
  void voice.dictation.stop();
  emit('result', { isFinal: true, results: [] });
  emit('end');
  expect([await closed, practice.draft.get().text, mockListeners.size]).toEqual([null, 'The kettle', 0]);
  expect(mockSpeech.stop).toHaveBeenCalledTimes(1);
});

test('a language that is supported but not on the device never starts the module', async () => {
  const { voice } = await phone(['fr-FR']);
  const android = Platform.OS === 'android';
  expect(await voice.dictation.listen()).toBe(android ? 'needs-download' : 'no-language');
  await voice.model.download();
  expect(mockSpeech.androidTriggerOfflineModelDownload.mock.calls).toEqual(
    android ? [[{ locale: 'en-GB' }]] : [],
  );
  expect(mockSpeech.start).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test('Android 12 never starts the module, whatever it claims to have', async () => {
    const { voice } = await phone(['en-GB'], 32);
    expect(await voice.dictation.listen()).toBe('unsupported');
    expect(mockSpeech.start).not.toHaveBeenCalled();
  });
}
