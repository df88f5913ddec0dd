import type { Secrets } from '@journal/core/storage/secrets.ts';

// A browser has no keychain. This is as private as the journal beside it: one address, one profile.
export const secrets: Secrets = {
  get: async (name) => localStorage.getItem(name),
  set: async (name, value) => localStorage.setItem(name, value),
  remove: async (name) => localStorage.removeItem(name),
};
