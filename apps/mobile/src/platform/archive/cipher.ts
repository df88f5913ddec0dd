import type { Cipher } from '@journal/core/archive/transfer/backup-format.ts';
import type { Bytes } from '@journal/core/archive/transfer/files.ts';
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomValues,
} from 'expo-crypto';

// expo-crypto's defaults are the format's: a fresh 12-byte nonce first, and a 16-byte tag last.
export const cipher: Cipher = {
  // Not getRandomBytes, which in a development build can fall back to Math.random.
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),
  async seal(plain, key, additionalData) {
    const sealed = await aesEncryptAsync(plain, await AESEncryptionKey.import(key), { additionalData });
    return (await sealed.combined()) as Bytes;
  },
  async open(sealed, key, additionalData) {
    const parts = AESSealedData.fromCombined(sealed);
    return (await aesDecryptAsync(parts, await AESEncryptionKey.import(key), { additionalData })) as Bytes;
  },
};
