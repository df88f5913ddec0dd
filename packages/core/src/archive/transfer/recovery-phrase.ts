import type { Secrets } from '../../storage/secrets.ts';
import type { Cipher } from './backup-format.ts';
import { generatePhrase, type Phrase } from './phrase.ts';

const SECRET = 'recovery-phrase';

/** The phrase that this device's backups are made with. */
export interface RecoveryPhrase {
  stored(): Promise<Phrase | null>;
  /** A new phrase, which is not kept until the person has typed it back. */
  suggest(): Phrase;
  /** False if there is one already: replacing it would orphan the backups made with it. */
  adopt(phrase: Phrase): Promise<boolean>;
  forget(): Promise<void>;
}

export function createRecoveryPhrase(secrets: Secrets, cipher: Cipher): RecoveryPhrase {
  return {
    stored: () => secrets.get(SECRET),
    suggest: () => generatePhrase(cipher.randomBytes),
    async adopt(phrase) {
      if ((await secrets.get(SECRET)) !== null) return false;
      await secrets.set(SECRET, phrase);
      return true;
    },
    forget: () => secrets.remove(SECRET),
  };
}
