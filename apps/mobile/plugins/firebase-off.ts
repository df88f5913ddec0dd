import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const SWITCHES = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
  'firebase_data_collection_default_enabled',
];

/** expo-notifications links Firebase Messaging, which would register the phone with Google at launch. */
export const withFirebaseOff: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const name of SWITCHES)
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, 'false');
    return mod;
  });
