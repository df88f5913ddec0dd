import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { Email } from '@journal/core/api/auth.ts';
import * as v from 'valibot';

/** How one kind of setting is read. `read` gives undefined, or throws, for text that is not `expected`. */
export interface Reader<Value> {
  expected: string;
  read(text: string): Value | undefined;
}

export const text: Reader<string> = { expected: 'some text', read: (given) => given };

export const email: Reader<string> = { expected: 'an email address', read: (given) => v.parse(Email, given) };

export function matching(pattern: RegExp, expected: string): Reader<string> {
  return { expected, read: (given) => (pattern.test(given) ? given : undefined) };
}

export function wholeNumber(min: number, max = 2_000_000_000): Reader<number> {
  return {
    expected: `a whole number from ${min} to ${max}`,
    read: (given) => (/^\d+$/.test(given) && +given >= min && +given <= max ? +given : undefined),
  };
}

export function listOf(item: Reader<string>): Reader<string[]> {
  return {
    expected: `${item.expected}, separated by commas`,
    read(given) {
      const items = given.split(',').map((each) => each.trim());
      return items.every((each) => item.read(each) !== undefined) ? items : undefined;
    },
  };
}

export function address(...schemes: string[]): Reader<string> {
  return {
    expected: `an address that starts with ${schemes.map((scheme) => `${scheme}://`).join(' or ')}`,
    read: (given) =>
      schemes.some((scheme) => new URL(given).href.startsWith(`${scheme}://`)) ? given : undefined,
  };
}

export function origin(...schemes: string[]): Reader<string> {
  const { expected, read } = address(...schemes);
  return {
    expected: `${expected} and has no path`,
    read: (given) => (read(given) && new URL(given).pathname === '/' ? new URL(given).origin : undefined),
  };
}

export const appleKeyFile: Reader<string> = {
  expected: 'the path of a .p8 key file from Apple',
  read(path) {
    const pem = readFileSync(path, 'utf8');
    return createPrivateKey(pem).asymmetricKeyDetails?.namedCurve === 'prime256v1' ? pem : undefined;
  },
};

const ServiceAccount = v.object({ client_email: v.string(), private_key: v.string() });

export const googleKeyFile: Reader<{ email: string; key: string }> = {
  expected: "the path of a Google service account's JSON key file",
  read(path) {
    const { client_email: email, private_key: key } = v.parse(
      ServiceAccount,
      JSON.parse(readFileSync(path, 'utf8')),
    );
    return createPrivateKey(key).asymmetricKeyType === 'rsa' ? { email, key } : undefined;
  },
};

export const webBuild: Reader<{ dir: string; release: boolean }> = {
  expected: 'the folder of the built web app, with its build.json',
  read: (dir) => ({ dir, release: JSON.parse(readFileSync(`${dir}/build.json`, 'utf8')).release === true }),
};
