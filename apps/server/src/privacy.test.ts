// Sends marker words down every route and failure path, then searches the output and the database's files.
import { format } from 'node:util';
import type { InboxMessage } from '@journal/core/api/try-out.ts';
import type { Context } from 'hono';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openDatabase } from './database/open.ts';
import { MODEL_REPLY, productionServer } from './testing/production.ts';
import { bytesIn } from './testing/scratch.ts';
import { world } from './testing/world.ts';

const MARKER = 'zebrafinch';
const NETWORK = '198.51.100.77';
const WORDS = {
  prompt: `What ${MARKER}?`,
  turns: [{ reflection: MARKER, question: `${MARKER}?` }],
  reflection: `The rain, ${MARKER}.`,
};

function expectAbsent(haystack: string, secrets: string[]): void {
  expect(secrets.filter((secret) => haystack.toLowerCase().includes(secret.toLowerCase()))).toEqual([]);
}

test('the production program keeps and prints no reflection, address or token', async () => {
  const mailed: string[] = [];
  const receiveMail = ({ to, code, link }: InboxMessage) => {
    mailed.push(code, ...(link?.split('#').slice(1) ?? []));
    if (to.startsWith('refused')) throw new Error(`No mailbox for ${to}`);
  };
  const providerReplies: ((c: Context, asked: string) => Response)[] = [
    (c) => c.json(MODEL_REPLY),
    (c, asked) => c.json({ error: { message: asked, code: MARKER } }, 400),
    (c, asked) => c.text(asked, 500),
    (c, asked) => c.body(`{${asked}`, 200, { 'content-type': 'application/json' }),
    (c, asked) => c.json({ choices: asked }),
  ];
  let turn = 0;
  const server = await productionServer(
    async (c) => providerReplies[turn++]!(c, await c.req.text()),
    receiveMail,
    {
      PROXY_HOPS: '1',
    },
  );
  const headers = { 'x-forwarded-for': NETWORK, 'user-agent': MARKER, cookie: MARKER };
  const anonymous = (await server.post('/auth/anonymous', undefined, { headers })).body.token;

  const replies = [];
  while (turn < providerReplies.length) replies.push(await server.deepen(anonymous, WORDS, headers));
  expect(replies.map(({ status }) => status)).toEqual([200, 502, 502, 502, 502]);
  replies.push(await server.deepen(anonymous, { ...WORDS, reflection: `I want to kill myself, ${MARKER}.` }));

  const { verifier } = await server.askForMail(`${MARKER}@mail.example`);
  replies.push(await server.redeem(verifier, MARKER));
  const { token } = (await server.redeem(verifier, mailed[0]!, anonymous)).body;
  replies.push(await server.askForMail(`refused.${MARKER}@mail.example`));
  await server.form('/delete-account', { email: `${MARKER}@mail.example` });
  await server.form('/delete-account', { email: `refused.${MARKER}@mail.example` });

  const { paths } = (await server.get('/openapi.json')).body;
  const routes = Object.keys(paths).flatMap((path) =>
    Object.keys(paths[path]).map((method) => [method, path]),
  );
  const bodies = [
    `{"${MARKER}`,
    JSON.stringify({ [MARKER]: MARKER, reflection: [MARKER] }),
    MARKER.repeat(31_000),
  ];
  async function tryEveryRoute(): Promise<string[]> {
    const texts = [];
    for (const [method, path] of [...routes, ['post', '/delete-account/confirm'], ['get', `/${MARKER}`]]) {
      for (const bearer of [anonymous, MARKER]) {
        for (const body of method === 'get' ? [undefined] : bodies) {
          const init = {
            method,
            body,
            headers: { ...headers, authorization: `Bearer ${bearer}`, 'content-type': 'application/json' },
          };
          texts.push(await (await fetch(`${server.url}${path}?${MARKER}`, init)).text());
        }
      }
    }
    return texts;
  }
  const texts = await tryEveryRoute();

  // Last, the database fails under the running server.
  const db = await openDatabase({ dataDir: server.env.DATA_DIR!, databaseUrl: undefined }, () => {});
  for (const table of ['counters', 'sessions', 'subscriptions', 'mail_codes']) {
    await sql`alter table ${sql.id(table)} rename to ${sql.id(`lost_${table}`)}`.execute(db);
  }
  await db.destroy();
  replies.push(await server.deepen(token, WORDS), await server.askForMail(`${MARKER}@mail.example`));
  texts.push(...(await tryEveryRoute()));
  await server.stop('SIGKILL');

  for (const logged of ['The model gave no question', 'A mail could not be sent', 'POST /deepen failed']) {
    expect(server.output()).toContain(logged);
  }
  const files = bytesIn(server.env.DATA_DIR!);
  expect(files).toContain('ceiling:');
  const secrets = [MARKER, NETWORK, anonymous, token, verifier, server.env.SECRET!, ...mailed];
  expectAbsent([server.output(), files, ...texts, ...replies.map(({ text }) => text)].join('\n'), secrets);
});

test("nothing of Apple's or Google's tokens is kept or printed, when they answer or when they fail", async () => {
  const printed: string[] = [];
  for (const level of ['log', 'info', 'warn', 'error', 'debug'] as const) {
    vi.spyOn(console, level).mockImplementation((...parts) => void printed.push(format(...parts)));
  }
  onTestFinished(() => void vi.restoreAllMocks());
  const server = await world();
  const { apple, google } = server;
  const [appleSale, googleSale] = [
    await apple.sell({ appAccountToken: MARKER }),
    google.sell({}, `play.${MARKER}`),
  ];

  const replies = [];
  let token = '';
  for (const down of [false, true]) {
    apple.state.down = google.state.down = down;
    token = (await server.signInWithApple({ sub: MARKER, email: `${MARKER}@mail.example` }, MARKER)).body
      .token;
    replies.push(
      await server.signInWithApple({ sub: MARKER, aud: MARKER }),
      await server.verify(token, appleSale.receipt),
      await server.verify(token, googleSale.receipt),
      await server.restore(token, { store: 'apple', token: MARKER }, { store: 'google', token: MARKER }),
      await server.notifyApple(await appleSale.change('DID_RENEW', 1)),
      await server.notifyGoogle(googleSale.change('ACTIVE')),
    );
  }
  const files = bytesIn(server.dataDir);
  replies.push(await server.delete('/auth/account', { token }));

  for (const logged of ['The apple store', 'The google store', 'exchange a code', 'revoke a token']) {
    expect(server.log.join()).toContain(logged);
  }
  expect(files).toContain('premium.monthly');
  const secrets = [MARKER, token, appleSale.id, appleSale.receipt.token.slice(-40)];
  expectAbsent([...printed, ...server.log, files, ...replies.map(({ text }) => text)].join('\n'), secrets);
});
