import { withAndroidManifest, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

const SIGN_IN_PATH = '/auth/link';

const NO_ADDRESS =
  'A release for phones needs EXPO_PUBLIC_SERVER_URL, as https://host with no path. For a build that is not for release, set TRY_OUT=1.';

function httpsHost(address: string): string | undefined {
  const url = URL.canParse(address) ? new URL(address) : undefined;
  return url?.protocol === 'https:' && url.origin === address.replace(/\/$/, '') ? url.hostname : undefined;
}

/** Opens the server's sign-in links in the app, and refuses a release that has no HTTPS server. */
export const withServerAddress: ConfigPlugin<{ address: string; release: boolean }> = (config, options) => {
  const host = httpsHost(options.address);
  if (host === undefined) {
    if (!options.release) return config;
    // From a mod, which runs only as a native project is generated: the web app is served by its server.
    const refuse = (): never => {
      throw new Error(NO_ADDRESS);
    };
    return withAndroidManifest(withInfoPlist(config, refuse), refuse);
  }
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: {
      ...config.android,
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: [{ scheme: 'https', host, path: SIGN_IN_PATH }],
        },
      ],
    },
  };
};
