import { secretOf } from '@journal/core/account/link.ts';
import type { AccountWorld } from '@journal/core/account/ports.ts';
import { Linking } from 'react-native';

export const onSignInLink: AccountWorld['onSignInLink'] = (listener) => {
  function opened(url: string | null | undefined): void {
    const secret = secretOf(url ?? null);
    if (secret) void listener(secret);
  }
  void Linking.getInitialURL().then(opened);
  Linking.addEventListener('url', ({ url }) => opened(url));
};
