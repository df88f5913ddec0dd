import type { Cipher } from './backup-format.ts';
import { joinBytes, type Bytes } from './files.ts';

const NONCE_BYTES = 12;

const importKey = (key: Bytes): Promise<CryptoKey> =>
  crypto.subtle.importKey('raw', key, 'AES-GCM', false, ['encrypt', 'decrypt']);

/** The standard Web Crypto API, for the decrypt command and tests. The app goes through expo-crypto. */
export const webCipher: Cipher = {
  randomBytes: (count) => crypto.getRandomValues(new Uint8Array(count)),
  async seal(plain, key, additionalData) {
    const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
    const sealed = await crypto.subtle.encrypt(
      { name: 'AES-GCM', iv, additionalData },
      await importKey(key),
      plain,
    );
    return joinBytes([iv, new Uint8Array(sealed)]);
  },
  async open(sealed, key, additionalData) {
    const algorithm = { name: 'AES-GCM', iv: sealed.subarray(0, NONCE_BYTES), additionalData };
    return new Uint8Array(
      await crypto.subtle.decrypt(algorithm, await importKey(key), sealed.subarray(NONCE_BYTES)),
    );
  },
};
