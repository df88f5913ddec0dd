import type { AccountWorld } from '@journal/core/account/ports.ts';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { appleSignIn } from './apple';
import { storeBilling } from './billing';
import { onSignInLink } from './links';

export function accountWorld(): AccountWorld {
  return {
    billing: storeBilling(),
    appleSignIn,
    sha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    onSignInLink,
  };
}
