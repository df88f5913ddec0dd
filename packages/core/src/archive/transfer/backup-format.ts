import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { joinBytes, utf8, type Bytes } from './files.ts';
import { entropyOf, type Phrase } from './phrase.ts';
import { refuse, type Refusal } from './refusal.ts';

/** AES-256-GCM. What is sealed is a fresh 12-byte nonce, the ciphertext, then a 16-byte tag. */
export interface Cipher {
  randomBytes(count: number): Uint8Array;
  seal(plain: Bytes, key: Bytes, header: Bytes): Promise<Bytes>;
  /** Rejects when the tag does not match. */
  open(sealed: Bytes, key: Bytes, header: Bytes): Promise<Bytes>;
}

// The layout is in docs/formats.md.
const MAGIC = 'GRJBACKUP';
const VERSION = 1;
const AT = { version: 9, salt: 10, keyCheck: 26, length: 42, checksum: 46, body: 50 };
const NONCE_AND_TAG = 28;

export function isBackup(bytes: Bytes): boolean {
  return same(bytes.subarray(0, AT.version), utf8(MAGIC));
}

export async function sealBackup(plain: Bytes, phrase: Phrase, cipher: Cipher): Promise<Bytes[]> {
  const salt = cipher.randomBytes(AT.keyCheck - AT.salt);
  const { key, keyCheck } = deriveKey(phrase, salt);
  const length = new Uint8Array(AT.checksum - AT.length);
  new DataView(length.buffer).setUint32(0, plain.length + NONCE_AND_TAG);
  const fields = joinBytes([utf8(MAGIC), Uint8Array.of(VERSION), salt, keyCheck, length]);
  const header = joinBytes([fields, checksumOf(fields)]);
  return [header, await cipher.seal(plain, key, header)];
}

/** What can be told without the phrase, so that nobody types twelve words for a file that cannot open. */
export function inspectBackup(bytes: Bytes): Refusal | null {
  if (!isBackup(bytes)) return refuse('foreign');
  if ((bytes[AT.version] ?? 0) > VERSION) return refuse('newer');
  if (bytes.length < AT.body) return refuse('cut-off');
  const checksum = checksumOf(bytes.subarray(0, AT.checksum));
  if (!same(checksum, bytes.subarray(AT.checksum, AT.body))) return refuse('damaged');
  const expected = AT.body + new DataView(bytes.buffer, bytes.byteOffset).getUint32(AT.length);
  if (bytes.length === expected) return null;
  return refuse(bytes.length < expected ? 'cut-off' : 'damaged');
}

export async function openBackup(
  bytes: Bytes,
  phrase: Phrase,
  cipher: Cipher,
): Promise<{ kind: 'opened'; plain: Bytes } | Refusal> {
  const fault = inspectBackup(bytes);
  if (fault) return fault;
  const { key, keyCheck } = deriveKey(phrase, bytes.subarray(AT.salt, AT.keyCheck));
  if (!same(keyCheck, bytes.subarray(AT.keyCheck, AT.length))) return refuse('wrong-phrase');
  return cipher.open(bytes.slice(AT.body), key, bytes.slice(0, AT.body)).then(
    (plain) => ({ kind: 'opened', plain }),
    () => refuse('damaged'),
  );
}

/** The phrase holds 128 random bits, so it needs no stretching. The check tells a wrong phrase from damage. */
function deriveKey(phrase: Phrase, salt: Uint8Array): { key: Bytes; keyCheck: Bytes } {
  const derived = hkdf(sha256, entropyOf(phrase), salt, utf8('guided-reflection-journal backup 1'), 48);
  return { key: derived.slice(0, 32), keyCheck: derived.slice(32) };
}

function checksumOf(fields: Uint8Array): Uint8Array {
  return sha256(fields).subarray(0, AT.body - AT.checksum);
}

function same(a: Uint8Array, b: Uint8Array): boolean {
  return a.length === b.length && a.every((byte, index) => byte === b[index]);
}
