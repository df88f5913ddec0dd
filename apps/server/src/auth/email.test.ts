import { SignedIn } from '@journal/core/api/auth.ts';
import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../durations.ts';
import { randomToken } from '../keys.ts';
import { tally, times } from '../testing/client.ts';
import { advance, world } from '../testing/world.ts';

const ADDRESS = 'ana@mail.example';
const secretOf = (link: string | null) => new URL(link!).hash.slice(1);

describe('signing in by email', () => {
  test('a link that a mail scanner has opened still signs the person in, once', async () => {
    const { askForMail, redeem, mail, get } = await world();
    const { verifier } = await askForMail(ADDRESS);
    const { link, code, to } = mail.messages[0]!;
    expect(to).toBe(ADDRESS);
    expect((await fetch(link!)).status).toBe(200);
    expect((await redeem(randomToken(), secretOf(link))).body.error).toBe('expired');

    const { token, account } = v.parse(SignedIn, (await redeem(verifier, secretOf(link))).body);
    expect((await get('/auth/session', { token })).body).toEqual({
      account: { id: account.id, method: 'email' },
    });
    expect((await redeem(verifier, secretOf(link))).status).toBe(410);
    expect((await redeem(verifier, code)).status).toBe(410);
  });

  test('the code reaches the same account however the address and the code are typed', async () => {
    const { askForMail, redeem, signIn, mail, get } = await world();
    const { account } = (await get('/auth/session', { token: await signIn(ADDRESS) })).body;
    const { verifier } = await askForMail('  Ana@Mail.Example ');
    expect((await redeem(verifier, mail.messages[0]!.code.replace(/^..../, '$& '))).body.account).toEqual(
      account,
    );
    expect(
      (await get('/auth/session', { token: await signIn('ben@mail.example') })).body.account,
    ).not.toEqual(account);
  });

  test('four typos are forgiven, and a burst of guesses gets five tries in all', async () => {
    const { askForMail, redeem, mail } = await world();
    const first = await askForMail(ADDRESS);
    expect(tally(await times(4, () => redeem(first.verifier, 'typo')))).toEqual({ 400: 4 });
    expect((await redeem(first.verifier, mail.messages[0]!.code)).status).toBe(200);

    const second = await askForMail(ADDRESS);
    expect(tally(await times(20, () => redeem(second.verifier, 'guess')))).toEqual({ 400: 4, 410: 16 });
    expect((await redeem(second.verifier, mail.messages[0]!.code)).status).toBe(410);
  });

  test('a mail lasts fifteen minutes, and a second one replaces the first', async () => {
    const { askForMail, redeem, mail } = await world();
    const { verifier } = await askForMail(ADDRESS);
    await askForMail(ADDRESS, verifier);
    expect((await redeem(verifier, secretOf(mail.messages[1]!.link))).body.error).toBe('wrong-code');
    advance(15 * MINUTE);
    expect((await redeem(verifier, mail.messages[0]!.code)).status).toBe(410);
  });

  test('mail is limited for each address and each network, until the next hour', async () => {
    advance(0);
    const { askForMail, mail } = await world({ LIMIT_MAILS_PER_EMAIL: '2', LIMIT_MAILS: '3' });
    expect(tally(await times(4, () => askForMail(ADDRESS)))).toEqual({ 204: 2, 429: 2 });
    expect(tally(await times(3, (n) => askForMail(`${n}@mail.example`)))).toEqual({ 204: 1, 429: 2 });
    expect(mail.messages).toHaveLength(3);
    advance(HOUR);
    expect((await askForMail(ADDRESS)).status).toBe(204);
  });

  test("a failed mail says so, and does not use up the address's limit", async () => {
    const { askForMail, mail } = await world({ LIMIT_MAILS_PER_EMAIL: '1' });
    mail.refusing = true;
    expect(await askForMail(ADDRESS)).toMatchObject({ status: 503, body: { error: 'unavailable' } });
    mail.refusing = false;
    expect((await askForMail(ADDRESS)).status).toBe(204);
  });

  test.each([
    'a@mail.example, b@mail.example',
    'a@mail.example\r\nBcc: b@mail.example',
    'Ana <a@mail.example>',
    'ana',
  ])('no mail goes to %j', async (address) => {
    const { askForMail, mail } = await world();
    expect((await askForMail(address)).status).toBe(400);
    expect(mail.messages).toEqual([]);
  });
});

describe('sessions', () => {
  test('signing out ends that session at once, and no other', async () => {
    const { signIn, post, get } = await world();
    const [phone, tablet] = [await signIn(ADDRESS), await signIn(ADDRESS)];
    expect((await post('/auth/signout', undefined, { token: phone })).status).toBe(204);
    expect((await get('/auth/session', { token: phone })).status).toBe(401);
    expect((await get('/auth/session', { token: tablet })).status).toBe(200);
  });

  test('a session in use goes on, and one unused for a year ends', async () => {
    const { signIn, get } = await world();
    const [used, unused] = [await signIn(ADDRESS), await signIn(ADDRESS)];
    advance(200 * DAY);
    await get('/auth/session', { token: used });
    advance(200 * DAY);
    expect((await get('/auth/session', { token: used })).status).toBe(200);
    expect((await get('/auth/session', { token: unused })).status).toBe(401);
  });

  test("an anonymous token is refused when altered, or when it is another server's", async () => {
    const [here, elsewhere] = [await world(), await world()];
    const token = await here.anonymous();
    expect((await here.get('/auth/session', { token })).body).toEqual({ account: null });
    for (const bad of [token.replace('.', '.x'), token.slice(0, -1), await elsewhere.anonymous(), '']) {
      expect((await here.get('/auth/session', { token: bad })).status).toBe(401);
    }
  });
});

describe('deleting an account', () => {
  test('in the app, it removes every session and the purchase record', async () => {
    const server = await world();
    const [phone, tablet] = [await server.signIn(ADDRESS), await server.signIn(ADDRESS)];
    await server.verify(phone, (await server.apple.sell()).receipt);
    expect((await server.delete('/auth/account', { token: phone })).body).toEqual({ revokeWithApple: false });
    expect((await server.get('/auth/session', { token: tablet })).status).toBe(401);
    for (const table of ['accounts', 'sessions', 'subscriptions'] as const) {
      expect(await server.db.selectFrom(table).selectAll().execute()).toEqual([]);
    }
  });

  test('on the web, it takes the mailed code, which cannot sign anyone in', async () => {
    const { signIn, form, mail, get, redeem } = await world();
    const [token, other] = [await signIn(ADDRESS), await signIn('ben@mail.example')];
    const asked = await form('/delete-account', { email: ADDRESS });
    const verifier = /name="verifier" value="([\w-]+)"/.exec(asked.text)![1]!;
    const { code } = mail.messages[0]!;

    expect((await redeem(verifier, code)).status).toBe(410);
    expect((await form('/delete-account/confirm', { verifier, secret: 'typo' })).text).toContain(
      'not the code',
    );
    expect((await get('/auth/session', { token })).status).toBe(200);
    expect((await form('/delete-account/confirm', { verifier, secret: code })).text).toContain('is deleted');
    expect((await get('/auth/session', { token })).status).toBe(401);
    expect((await get('/auth/session', { token: other })).status).toBe(200);
  });

  test('the web form shows a mistyped address again as plain text', async () => {
    const { form } = await world();
    const { status, text } = await form('/delete-account', { email: '"><b>ana' });
    expect(status).toBe(400);
    expect(text).toContain('value="&quot;&gt;&lt;b&gt;ana"');
  });
});
