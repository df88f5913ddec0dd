import type { InboxMessage } from '@journal/core/api/try-out.ts';
import { onTestFinished, vi } from 'vitest';
import { appleId } from '../auth/apple-id.ts';
import { smtpMailer } from '../auth/mailer.ts';
import { openDatabase } from '../database/open.ts';
import { appStore } from '../entitlements/app-store.ts';
import { appleSource } from '../entitlements/apple-source.ts';
import { playStore } from '../entitlements/play-store.ts';
import { reachOutside, type Outside } from '../outside.ts';
import type { Env } from '../settings/environment.ts';
import { readSettings, type Settings } from '../settings/settings.ts';
import { startServer } from '../start.ts';
import { openInbox } from '../try-out/inbox.ts';
import { client } from './client.ts';
import { APP_ID, APPLE_APP_NUMBER, mockApple } from './mock-apple.ts';
import { mockGoogle, PUSH_EMAIL, PUSH_URL } from './mock-google.ts';
import { APPLE_KEY, RSA_KEY } from './mock-host.ts';
import { scratchFolder } from './scratch.ts';

/** The whole server in this process, as `npm start` runs it, unless other outside services are given. */
export async function tryOutServer(env: Env = {}, outside?: (settings: Settings) => Outside) {
  const read = readSettings({
    TRY_OUT: '1',
    MODEL: 'stand-in',
    PORT: '0',
    DATA_DIR: scratchFolder(),
    ...env,
  });
  if ('problems' in read) throw new Error(read.problems.join(' '));
  const { settings } = read;
  const log: string[] = [];
  const say = (line: string) => void log.push(line);
  const server = await startServer(settings, outside?.(settings) ?? (await reachOutside(settings, say)), say);
  const db = await openDatabase(settings, say);
  let stopping: Promise<unknown> | undefined;
  const stop = () => (stopping ??= db.destroy().then(server.stop));
  onTestFinished(async () => void (await stop()));
  return { ...client(server.url), db, log, stop, dataDir: settings.dataDir };
}

/** The server with the real mail, Apple and Google clients, each pointed at a mock on the loopback address. */
export async function world(env: Env = {}) {
  const mail = { messages: [] as InboxMessage[], refusing: false };
  const inbox = await openInbox((message) => {
    if (mail.refusing) throw new Error(`No mailbox for ${message.to}`);
    mail.messages.unshift(message);
  });
  const [apple, google] = [await mockApple(), await mockGoogle()];
  onTestFinished(async () => void (await Promise.all([inbox.close(), apple.close(), google.close()])));

  const api = await tryOutServer(env, ({ products: { honoured: productIds } }) => {
    const appleKey = { keyId: 'KEY1234567', key: APPLE_KEY.pem };
    const source = appleSource({ ...appleKey, appleId: APPLE_APP_NUMBER, issuerId: 'issuer' }, APP_ID, {
      Production: `${apple.url}/Production`,
      Sandbox: `${apple.url}/Sandbox`,
    });
    const appleFront = appStore({ ...source, root: apple.root, checksRevocation: false }, APP_ID, productIds);
    const play = { account: { email: 'server@project.example', key: RSA_KEY }, pushEmail: PUSH_EMAIL };
    const googleFront = playStore(play, { appId: APP_ID, productIds, pushUrl: PUSH_URL }, google.url);
    return {
      mailer: smtpMailer({ url: inbox.url, from: 'journal@journal.example' }),
      appleId: appleId({ ...appleKey, teamId: 'TEAM123456' }, APP_ID, apple.url),
      stores: { apple: async () => appleFront, google: async () => googleFront },
    };
  });

  return {
    ...api,
    mail,
    apple,
    google,
    async signIn(email: string, anonymous?: string): Promise<string> {
      const { verifier } = await api.askForMail(email);
      return (await api.redeem(verifier, mail.messages[0]!.code, anonymous)).body.token;
    },
    async signInWithApple(claims: object = {}, authorizationCode?: string, token?: string) {
      const { nonce } = (await api.post('/auth/apple/nonce')).body;
      return api.post(
        '/auth/apple',
        { identityToken: await apple.identityToken({ nonce, ...claims }), authorizationCode },
        { token },
      );
    },
    verify: (token: string, receipt: object) => api.post('/entitlements/verify', receipt, { token }),
    restore: (token: string, ...receipts: object[]) =>
      api.post('/entitlements/restore', { receipts }, { token }),
    notifyApple: (notification: object) => api.post('/entitlements/notifications/apple', notification),
    notifyGoogle: async (push: object, claims?: object) =>
      api.post('/entitlements/notifications/google', push, { token: await google.pushToken(claims) }),
  };
}

/** Moves the date on for the server and its mocks alike, and holds it still. Timers stay real. */
export function advance(milliseconds: number): void {
  vi.setSystemTime(Date.now() + milliseconds);
  onTestFinished(() => void vi.useRealTimers());
}
