import type { AccountWorld } from '@journal/core/account/ports.ts';
import { signInAsync } from 'expo-apple-authentication';

export const appleSignIn: AccountWorld['appleSignIn'] = async (nonce) => {
  try {
    // No scopes: the account needs neither a name nor an address.
    const { identityToken, authorizationCode } = await signInAsync({ nonce, requestedScopes: [] });
    return identityToken ? { identityToken, authorizationCode } : 'failed';
  } catch (error) {
    return (error as { code?: string }).code === 'ERR_REQUEST_CANCELED' ? 'cancelled' : 'failed';
  }
};
