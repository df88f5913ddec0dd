// No Swift or Kotlin is compiled by these tests. They prove that what a phone build will compile is patched.
const { readFileSync } = process.getBuiltinModule('node:fs');
const { dirname, join } = process.getBuiltinModule('node:path');

function installed(name: string, file: string) {
  return readFileSync(join(dirname(require.resolve(`${name}/package.json`)), file), 'utf8');
}

test('iOS refuses to start, and never drops the option, where a language has no on-device model', () => {
  const swift = installed('expo-speech-recognition', 'ios/ExpoSpeechRecognizer.swift');
  expect(swift).toMatch(
    /requiresOnDeviceRecognition && !recognizer\.supportsOnDeviceRecognition \{[^}]*return\s*\}\s*do \{\s*let request/,
  );
  expect(swift).toContain('\n    request.requiresOnDeviceRecognition = options.requiresOnDeviceRecognition');
});

test('iOS lists as installed only the languages that it can recognise on the device', () => {
  expect(installed('expo-speech-recognition', 'ios/ExpoSpeechRecognitionModule.swift')).toMatch(
    /installedLocales = supportedLocales\.filter \{[^}]*supportsOnDeviceRecognition == true/,
  );
});

test('Android writes no transcript to the system log', () => {
  const kotlin = installed(
    'expo-speech-recognition',
    'android/src/main/java/expo/modules/speechrecognition/ExpoSpeechService.kt',
  );
  expect(kotlin).toContain('private fun log(message: String) {}');
  expect(kotlin.match(/\bLog\.\w+\(.*/g)).toEqual([expect.stringContaining('Found service for package')]);
});

test('Android neither lists nor falls back to a network voice', () => {
  const kotlin = installed('expo-speech', 'android/src/main/java/expo/modules/speech/SpeechModule.kt');
  expect(kotlin.match(/textToSpeech\.voices.*\n.*/g)).toEqual([
    expect.stringContaining('!it.isNetworkConnectionRequired'),
  ]);
  expect(kotlin).toMatch(/if \(voice == null \|\| [^{]*\{\s*sendEvent\(speakingErrorEvent[^}]*return\s*\}/);
});

test('Android builds that module from its patched source, not from Expo’s prebuilt copy', () => {
  expect(require('../../../package.json').expo.autolinking.android.buildFromSource).toContain('expo-speech');
});
