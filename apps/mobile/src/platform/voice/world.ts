import type { VoiceWorld } from '@journal/core/voice/voice.ts';
import { getLocales } from 'expo-localization';
import { AccessibilityInfo, Platform } from 'react-native';
import { recognizer } from './recognizer';
import { synthesizer } from './synthesizer';

export function voiceWorld(): VoiceWorld {
  return {
    recognizer,
    synthesizer,
    language() {
      // Speech models are named without the script that a tag such as zh-Hant-TW carries.
      const [{ languageCode, languageRegionCode }] = getLocales();
      return [languageCode, languageRegionCode].filter(Boolean).join('-');
    },
    // A browser cannot tell, and react-native-web always answers yes.
    screenReaderIsOn: async () => Platform.OS !== 'web' && AccessibilityInfo.isScreenReaderEnabled(),
  };
}
