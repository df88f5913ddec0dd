import { Storage } from 'expo-sqlite/kv-store';

/** Synchronous, because the moved date must be known before the journal opens. */
export const notebook = {
  getItem: (name: string): string | null => Storage.getItemSync(name),
  setItem: (name: string, value: string): void => Storage.setItemSync(name, value),
};
