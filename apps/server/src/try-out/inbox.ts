import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { InboxMessage } from '@journal/core/api/try-out.ts';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on the loopback address, which delivers to nobody. */
export interface Inbox {
  url: string;
  close(): Promise<void>;
}

/** If `receive` throws, the mail is refused with the error's message. */
export async function openInbox(receive: (message: InboxMessage) => void): Promise<Inbox> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      text(stream)
        .then((raw) => receive(readMail(raw, envelope.rcptTo[0]?.address ?? '')))
        .then(() => done(), done);
    },
  });
  // A sender that drops its connection is no reason to stop.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}

/** Reads only the mails that this server writes: plain ASCII, whose long lines are folded with `=`. */
function readMail(raw: string, to: string): InboxMessage {
  const unfolded = raw.replaceAll('=\r\n', '');
  return {
    to,
    subject: /^Subject: (.*)$/m.exec(unfolded)?.[1] ?? '',
    code: /^\d{4} \d{4}$/m.exec(unfolded)?.[0].replace(' ', '') ?? '',
    link: /^https?:\S+$/m.exec(unfolded)?.[0] ?? null,
    receivedAt: new Date().toISOString(),
  };
}
