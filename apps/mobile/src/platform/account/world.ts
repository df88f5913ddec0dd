import type { AccountWorld } from '@journal/core/account/world.ts';
import { signInAsync } from 'expo-apple-authentication';
import { Linking, Platform } from 'react-native';
import { deviceShop } from './shop';

const askApple: AccountWorld['askApple'] = (nonce) =>
  // No scopes: the app wants neither a name nor an address.
  signInAsync({ nonce, requestedScopes: [] }).then(
    ({ identityToken, authorizationCode }) =>
      identityToken ? { identityToken, authorizationCode } : 'failed',
    (error: { code?: string }) => (error.code === 'ERR_REQUEST_CANCELED' ? 'cancelled' : 'failed'),
  );

export function accountWorld(): AccountWorld {
  return {
    shop: deviceShop(),
    askApple: Platform.OS === 'ios' ? askApple : null,
    watchLinks(open) {
      Linking.addEventListener('url', ({ url }) => void open(url));
      void Linking.getInitialURL().then((url) => open(url ?? ''));
    },
  };
}
