import type { Environment } from './environment.ts';
import * as read from './readers.ts';

export interface MailSettings {
  url: string;
  from: string;
}

export interface AppleSignInSettings {
  teamId: string;
  keyId: string;
  key: string;
}

export interface AppStoreSettings {
  appleId: number;
  issuerId: string;
  keyId: string;
  key: string;
}

export interface PlayStoreSettings {
  account: { email: string; key: string };
  /** The service account that Pub/Sub pushes as. */
  pushEmail: string;
}

/** Each outside service is set up whole or not at all. */
export interface ServiceSettings {
  mail: MailSettings | 'local-inbox';
  appleTeamId: string | undefined;
  appleSignIn: AppleSignInSettings | undefined;
  appStore: AppStoreSettings | undefined;
  playStore: PlayStoreSettings | undefined;
  androidFingerprints: string[] | undefined;
}

const APPLE_ID = read.matching(/^[A-Z0-9]{10}$/, 'ten capital letters or digits');
const FINGERPRINTS = read.listOf(
  read.matching(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'SHA-256 fingerprints such as AB:12:…'),
);
const STORE_SETTINGS = {
  apple: ['APP_STORE_APPLE_ID', 'APP_STORE_ISSUER_ID', 'APP_STORE_KEY_ID', 'APP_STORE_KEY_FILE'],
  google: ['PLAY_KEY_FILE', 'PLAY_PUSH_EMAIL'],
};

export function readServices(env: Environment, tryOut: boolean): ServiceSettings {
  for (const name of tryOut ? ['SMTP_URL', ...STORE_SETTINGS.apple, ...STORE_SETTINGS.google] : []) {
    if (env.anySet(name))
      env.problems.push(`${name} cannot be used with TRY_OUT, which has its own inbox and store.`);
  }
  const ifAnySet = <Group>(names: string[], group: () => Group): Group | undefined =>
    env.anySet(...names) ? group() : undefined;

  const appleSignIn = ifAnySet(['APPLE_SIGN_IN_KEY_ID', 'APPLE_SIGN_IN_KEY_FILE'], () => ({
    teamId: env.needed('APPLE_TEAM_ID', APPLE_ID),
    keyId: env.needed('APPLE_SIGN_IN_KEY_ID', APPLE_ID),
    key: env.needed('APPLE_SIGN_IN_KEY_FILE', read.appleKeyFile),
  }));
  return {
    mail: tryOut
      ? 'local-inbox'
      : {
          url: env.needed('SMTP_URL', read.address('smtps', 'smtp')),
          from: env.needed('MAIL_FROM', read.email),
        },
    appleTeamId: appleSignIn ? appleSignIn.teamId : env.optional('APPLE_TEAM_ID', APPLE_ID),
    appleSignIn,
    appStore: ifAnySet(tryOut ? [] : STORE_SETTINGS.apple, () => ({
      appleId: env.needed('APP_STORE_APPLE_ID', read.wholeNumber(1, 99_999_999_999)),
      issuerId: env.needed('APP_STORE_ISSUER_ID', read.text),
      keyId: env.needed('APP_STORE_KEY_ID', APPLE_ID),
      key: env.needed('APP_STORE_KEY_FILE', read.appleKeyFile),
    })),
    playStore: ifAnySet(tryOut ? [] : STORE_SETTINGS.google, () => ({
      account: env.needed('PLAY_KEY_FILE', read.googleKeyFile),
      pushEmail: env.needed('PLAY_PUSH_EMAIL', read.email),
    })),
    androidFingerprints: env.optional('ANDROID_FINGERPRINTS', FINGERPRINTS),
  };
}
