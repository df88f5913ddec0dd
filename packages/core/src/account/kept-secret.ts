import type { Secrets } from '../storage/secrets.ts';

export interface KeptSecret {
  get(): Promise<string | null>;
  set(value: string | null): Promise<void>;
}

/** One secret, read once. If the keychain refuses, it still holds until the app is closed. */
export function keptSecret(secrets: Secrets, name: string): KeptSecret {
  let current: Promise<string | null> | undefined;
  return {
    get: () => (current ??= secrets.get(name).catch(() => null)),
    async set(value) {
      current = Promise.resolve(value);
      await (value === null ? secrets.remove(name) : secrets.set(name, value)).catch(() => undefined);
    },
  };
}
