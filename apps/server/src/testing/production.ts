import { Hono, type Handler } from 'hono';
import { onTestFinished } from 'vitest';
import { openInbox } from '../try-out/inbox.ts';
import { client } from './client.ts';
import { mockHost } from './mock-host.ts';
import { launch } from './process.ts';
import { scratchFolder } from './scratch.ts';

/** The least that a production server needs. `productionServer` puts its own mocks in place of the two services. */
export function productionSettings(): Record<string, string> {
  return {
    DATA_DIR: scratchFolder(),
    SECRET: 'a-secret-for-tests-that-is-long-enough',
    PUBLIC_URL: 'https://journal.example',
    PROXY_HOPS: '0',
    OPERATOR_NAME: 'Still & Water',
    OPERATOR_EMAIL: 'hello@journal.example',
    SMTP_URL: 'smtp://mail.example',
    MAIL_FROM: 'journal@journal.example',
    MODEL: 'openai-compatible',
    MODEL_NAME: 'mock',
    MODEL_URL: 'https://model.example',
  };
}

export const MODEL_REPLY = {
  choices: [
    {
      index: 0,
      finish_reason: 'stop',
      message: { role: 'assistant', content: 'What did the rain leave you with?' },
    },
  ],
};

/** The real program in production, with a mock of a hosted model and a local mail server. */
export async function productionServer(
  model: Handler,
  receiveMail: Parameters<typeof openInbox>[0] = () => {},
  changes: Record<string, string> = {},
) {
  const provider = await mockHost(new Hono().post('*', model));
  const inbox = await openInbox(receiveMail);
  const env: Record<string, string> = {
    ...productionSettings(),
    MODEL_URL: provider.url,
    SMTP_URL: inbox.url,
    ...changes,
  };
  const server = await launch(env);
  onTestFinished(async () => {
    await server.stop('SIGKILL');
    provider.close();
    await inbox.close();
  });
  return { ...server, ...client(server.url), env };
}
