import { entropyToMnemonic, mnemonicToEntropy, validateMnemonic } from '@scure/bip39';
import { wordlist } from '@scure/bip39/wordlists/english.js';

export const PHRASE_WORDS = 12;
const ENTROPY_BYTES = 16;

/** Twelve words of the BIP-39 English list, in lower case with single spaces. */
export type Phrase = string;

export type TypedPhrase = { kind: 'phrase'; phrase: Phrase } | { kind: 'mistyped'; explanation: string };

export function generatePhrase(randomBytes: (count: number) => Uint8Array): Phrase {
  return entropyToMnemonic(randomBytes(ENTROPY_BYTES), wordlist);
}

export function entropyOf(phrase: Phrase): Uint8Array {
  return mnemonicToEntropy(phrase, wordlist);
}

/** Case, spacing, commas and the numbers of a list make no difference. */
export function readPhrase(typed: string): TypedPhrase {
  const mistyped = (explanation: string): TypedPhrase => ({ kind: 'mistyped', explanation });
  const words =
    typed
      .normalize('NFKC')
      .toLowerCase()
      .match(/\p{L}+/gu) ?? [];
  if (words.length !== PHRASE_WORDS) {
    return mistyped(`A recovery phrase has ${PHRASE_WORDS} words. This has ${words.length}.`);
  }
  const unknown = words.findIndex((word) => !wordlist.includes(word));
  if (unknown >= 0)
    return mistyped(`Word ${unknown + 1} is not one that a phrase can have. Check its spelling.`);
  const phrase = words.join(' ');
  if (!validateMnemonic(phrase, wordlist))
    return mistyped('One of the words is wrong, or two have changed places.');
  return { kind: 'phrase', phrase };
}
