import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hkdfSync,
  randomBytes,
  timingSafeEqual,
  type KeyObject,
} from 'node:crypto';

type Purpose =
  | 'anonymous-token'
  | 'session'
  | 'email'
  | 'apple-user'
  | 'challenge'
  | 'mail-secret'
  | 'nonce'
  | 'subscription'
  | 'limit'
  | 'database';

/** Everything derived from SECRET. Stored data depends on these formats, so they can never change. */
export interface Keys {
  hash(purpose: Purpose, value: string): string;
  matches(purpose: Purpose, value: string, hash: string): boolean;
  /** Encrypts a value that must be shown to Apple or Google again. */
  seal(value: string): string;
  unseal(sealed: string): string;
}

const IV_BYTES = 12;
const TAG_BYTES = 16;

export function deriveKeys(secret: string): Keys {
  const derive = (use: string): KeyObject =>
    createSecretKey(Buffer.from(hkdfSync('sha256', secret, '', use, 32)));
  const hashKey = derive('hash');
  const sealKey = derive('seal');
  const hash: Keys['hash'] = (purpose, value) =>
    createHmac('sha256', hashKey).update(`${purpose}:${value}`).digest('base64url');

  return {
    hash,
    matches(purpose, value, given) {
      const [expected, actual] = [Buffer.from(hash(purpose, value)), Buffer.from(given)];
      return expected.length === actual.length && timingSafeEqual(expected, actual);
    },
    seal(value) {
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv('aes-256-gcm', sealKey, iv);
      return Buffer.concat([iv, cipher.update(value), cipher.final(), cipher.getAuthTag()]).toString(
        'base64url',
      );
    },
    unseal(sealed) {
      const bytes = Buffer.from(sealed, 'base64url');
      const decipher = createDecipheriv('aes-256-gcm', sealKey, bytes.subarray(0, IV_BYTES));
      decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
      return Buffer.concat([
        decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)),
        decipher.final(),
      ]).toString();
    },
  };
}

export function randomToken(bytes = 32): string {
  return randomBytes(bytes).toString('base64url');
}
