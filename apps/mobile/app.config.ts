import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.guidedreflection.journal';

const config: ExpoConfig = {
  name: 'Guided Reflection Journal',
  slug: 'guided-reflection-journal',
  version: '1.0.0',
  scheme: 'guidedreflection',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID },
  android: { package: APP_ID },
  web: { bundler: 'metro', output: 'single' },
};

export default config;
