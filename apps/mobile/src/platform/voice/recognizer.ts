import type { MicrophoneAccess, Recognizer } from '@journal/core/voice/recognizer.ts';
import { ExpoSpeechRecognitionModule as speech } from 'expo-speech-recognition';
import { Platform } from 'react-native';

/** Before Android 13 the module takes the default recognizer, to which "offline" is only a hint. */
const ANDROID_13 = 33;
/** The module reports loudness from -2 to 10, and a quiet room as about 0. */
const LOUDEST = 10;

const ACCESS: Record<string, MicrophoneAccess> = {
  granted: 'granted',
  denied: 'denied',
  undetermined: 'unasked',
};

/** Safe only with patches/expo-speech-recognition, which makes iOS honour on-device mode and silences Android's log. */
export const recognizer: Recognizer = {
  async models() {
    if (Platform.OS === 'android' && Platform.Version < ANDROID_13) return null;
    const { locales, installedLocales } = await speech.getSupportedLocales({});
    return { installed: installedLocales, downloadable: Platform.OS === 'android' ? locales : [] };
  },

  download: async (locale) => void (await speech.androidTriggerOfflineModelDownload({ locale })),

  // Only the microphone. The separate iOS speech permission is what lets audio go to Apple.
  access: async () => ACCESS[(await speech.getMicrophonePermissionsAsync()).status] ?? 'denied',
  requestAccess: async () =>
    (await speech.requestMicrophonePermissionsAsync()).granted ? 'granted' : 'denied',

  listen(lang, onEvent) {
    const subscriptions = [
      speech.addListener('start', () => onEvent({ type: 'started' })),
      speech.addListener('result', ({ results, isFinal }) =>
        onEvent({ type: 'heard', text: results[0]?.transcript ?? '', final: isFinal }),
      ),
      speech.addListener('volumechange', ({ value }) =>
        onEvent({ type: 'level', level: Math.min(Math.max(value / LOUDEST, 0), 1) }),
      ),
      speech.addListener('error', ({ error }) => onEvent({ type: 'failed', code: error })),
      speech.addListener('end', () => onEvent({ type: 'ended' })),
    ];
    speech.start({
      lang,
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      addsPunctuation: true,
      maxAlternatives: 1,
      iosTaskHint: 'dictation',
      androidIntentOptions: { EXTRA_MASK_OFFENSIVE_WORDS: false },
      volumeChangeEventOptions: { enabled: true, intervalMillis: 120 },
    });
    return {
      stop: () => speech.stop(),
      abort: () => speech.abort(),
      detach: () => subscriptions.forEach((subscription) => subscription.remove()),
    };
  },
};
