import { OUTSIDE_TIMEOUT } from '../durations.ts';
import type { MailSettings } from '../settings/services.ts';
import type { Mail } from './mails.ts';

/** Rejects unless the mail server took the message. */
export type Mailer = (to: string, mail: Mail) => Promise<void>;

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

export function smtpMailer({ url, from }: MailSettings): Mailer {
  const { protocol, hostname, port, username, password } = new URL(url);
  const secure = protocol === 'smtps:';
  const local = LOOPBACK.includes(hostname);
  const options = {
    host: hostname.replace(/^\[|\]$/g, ''),
    port: Number(port) || (secure ? 465 : 587),
    secure,
    // A sign-in code never crosses a network in the clear.
    requireTLS: !local,
    ignoreTLS: local,
    ...(username && { auth: { user: decodeURIComponent(username), pass: decodeURIComponent(password) } }),
    dnsTimeout: OUTSIDE_TIMEOUT,
    connectionTimeout: OUTSIDE_TIMEOUT,
    greetingTimeout: OUTSIDE_TIMEOUT,
    socketTimeout: OUTSIDE_TIMEOUT,
  };

  return async (to, mail) => {
    const { createTransport } = await import('nodemailer');
    await createTransport(options).sendMail({
      ...mail,
      from: { name: 'Guided Reflection Journal', address: from },
      to: { name: '', address: to },
    });
  };
}
