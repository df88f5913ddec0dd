import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { reachOutside } from '../outside.ts';
import { APPLE_KEY, RSA_KEY } from '../testing/mock-host.ts';
import { productionSettings } from '../testing/production.ts';
import { scratchFolder } from '../testing/scratch.ts';
import { createAuthority, sign } from '../try-out/authority.ts';
import { readSettings } from './settings.ts';

function problemsWith(changes: Record<string, string>): string {
  const read = readSettings({ ...productionSettings(), ...changes });
  return 'problems' in read ? read.problems.join('\n') : '';
}

test.each([
  'DATA_DIR',
  'SECRET',
  'PUBLIC_URL',
  'PROXY_HOPS',
  'OPERATOR_NAME',
  'OPERATOR_EMAIL',
  'SMTP_URL',
  'MAIL_FROM',
])('production needs %s', (name) => {
  expect(problemsWith({ [name]: '' })).toMatch(new RegExp(`^${name} .*must be set.$`));
});

test.each([
  ['PORT', '70000'],
  ['TRY_OUT', 'yes'],
  ['SECRET', 'too-short'],
  ['PUBLIC_URL', 'http://journal.example'],
  ['PUBLIC_URL', 'https://journal.example/app'],
  ['DATABASE_URL', 'mysql://user:password@db.example'],
  ['SMTP_URL', 'user:password@mail.example'],
  ['QUOTA_FREE', '-1'],
  ['PREMIUM_RESERVE', '50001'],
  ['PRODUCT_IDS', 'one,,two'],
  ['WEB_DIR', 'no-such-folder'],
])('%s=%s is named, and not quoted', (name, value) => {
  const problems = problemsWith({ [name]: value });
  expect(problems).toMatch(new RegExp(`^${name} must be .*$`));
  expect(problems).not.toContain(value);
});

test('the try-out switch is refused beside NODE_ENV=production or a real service', () => {
  expect(problemsWith({ TRY_OUT: '1', SMTP_URL: '' })).toBe('');
  expect(problemsWith({ TRY_OUT: '1', SMTP_URL: '', NODE_ENV: 'production' })).toContain('TRY_OUT cannot');
  expect(problemsWith({ TRY_OUT: '1' })).toContain('SMTP_URL cannot');
});

test('production serves only a release build', () => {
  const WEB_DIR = scratchFolder();
  writeFileSync(join(WEB_DIR, 'build.json'), '{"release":false}');
  expect(problemsWith({ WEB_DIR })).toContain('release build');
  writeFileSync(join(WEB_DIR, 'build.json'), '{"release":true}');
  expect(problemsWith({ WEB_DIR })).toBe('');
});

test('a service is set up whole or not at all, and once set up it trusts no test authority', async () => {
  const [appleKey, googleKey] = ['apple.p8', 'google.json'].map((name) => join(scratchFolder(), name)) as [
    string,
    string,
  ];
  writeFileSync(appleKey, APPLE_KEY.pem);
  writeFileSync(googleKey, JSON.stringify({ client_email: 'server@project.example', private_key: RSA_KEY }));
  const services = {
    APPLE_TEAM_ID: 'TEAM123456',
    APPLE_SIGN_IN_KEY_ID: 'KEY1234567',
    APPLE_SIGN_IN_KEY_FILE: appleKey,
    APP_STORE_APPLE_ID: '1234567890',
    APP_STORE_ISSUER_ID: 'issuer',
    APP_STORE_KEY_ID: 'KEY1234567',
    APP_STORE_KEY_FILE: appleKey,
    PLAY_KEY_FILE: googleKey,
    PLAY_PUSH_EMAIL: 'push@project.example',
  };
  for (const name of Object.keys(services))
    expect(problemsWith({ ...services, [name]: '' })).toBe(`${name} must be set.`);
  expect(
    problemsWith({ ...services, APP_STORE_KEY_FILE: googleKey, PLAY_KEY_FILE: appleKey }).split('\n'),
  ).toHaveLength(2);

  // Both are refused before any call is made: the chain is checked first, and so is the token's form.
  const read = readSettings({ ...productionSettings(), ...services });
  if ('problems' in read) throw new Error(read.problems.join());
  const { stores } = await reachOutside(read.settings, () => {});
  const selfSigned = await sign(await createAuthority(), {
    notificationUUID: 'one',
    data: { bundleId: read.settings.appId, environment: 'Sandbox' },
  });
  expect(await (await stores.apple!()).read(selfSigned, '')).toBe('rejected');
  expect(await (await stores.google!()).read('{}', '')).toBe('rejected');
});
