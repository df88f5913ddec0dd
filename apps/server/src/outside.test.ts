import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test, vi } from 'vitest';
import { appleId } from './auth/apple-id.ts';
import { smtpMailer } from './auth/mailer.ts';
import { appleSource } from './entitlements/apple-source.ts';
import { playStore } from './entitlements/play-store.ts';
import { APPLE_KEY, RSA_KEY, signIdentity } from './testing/mock-host.ts';

vi.mock('./durations.ts', async (original) => ({ ...(await original()), OUTSIDE_TIMEOUT: 500 }));

const MAIL = { subject: 'Subject', text: 'Text' };

test('every outside call gives up on a host that never answers', async () => {
  const sockets: Socket[] = [];
  const silent = createServer((socket) => sockets.push(socket.on('error', () => {}))).listen(0, '127.0.0.1');
  await once(silent, 'listening');
  onTestFinished(() => {
    silent.close();
    for (const socket of sockets) socket.destroy();
  });
  const host = `127.0.0.1:${(silent.address() as AddressInfo).port}`;
  const url = `http://${host}`;

  const key = { teamId: 'team', keyId: 'key', key: APPLE_KEY.pem, issuerId: 'issuer', appleId: 1 };
  const apple = appleId(key, 'app.id', url);
  const account = { email: 'server@project.example', key: RSA_KEY };
  const google = playStore(
    { account, pushEmail: '' },
    { appId: 'app.id', productIds: [], pushUrl: url },
    url,
  );
  const identity = await signIdentity({});
  const calls = await Promise.allSettled([
    smtpMailer({ url: `smtp://${host}`, from: 'journal@journal.example' })('ana@mail.example', MAIL),
    apple.verify(identity),
    apple.exchange('code'),
    apple.revoke('token'),
    appleSource(key, 'app.id', { Production: url, Sandbox: url }).statuses('Sandbox' as never, '1'),
    google.check('token'),
    google.read('{}', identity),
  ]);
  expect(calls.map((call) => call.status === 'rejected' && String(call.reason))).toEqual(
    calls.map(() => expect.stringMatching(/time.?out|timed out|never received/i)),
  );
});

test('the mail server gets the user and password from SMTP_URL, decoded', async () => {
  const logins: unknown[] = [];
  const smtp = new SMTPServer({
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _, done) => done(null, { user: logins.push([username, password]) }),
    onData: (stream, _, done) => stream.resume().on('end', () => done()),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtp.close());
  const url = `smtp://me%40journal.example:p%2Fw@127.0.0.1:${(smtp.server.address() as AddressInfo).port}`;
  await smtpMailer({ url, from: 'journal@journal.example' })('ana@mail.example', MAIL);
  expect(logins).toEqual([['me@journal.example', 'p/w']]);
});
