import { secretOf } from '@journal/core/account/link.ts';
import type { AccountWorld } from '@journal/core/account/ports.ts';

export const onSignInLink: AccountWorld['onSignInLink'] = (listener) => {
  const secret = secretOf(location.href);
  if (secret) {
    history.replaceState(null, '', '/');
    void listener(secret);
  }
  // A mail's link opens in a new tab, which cannot have the journal. Its page passes the secret to this one.
  const channel = new BroadcastChannel('sign-in-link');
  channel.onmessage = async ({ data }) => {
    if (typeof data === 'string' && (await listener(data))) channel.postMessage('signed-in');
  };
};
