import { createContext } from 'react';

/** True behind the lock screen, where no sheet may be drawn and nothing may reach a screen reader. */
export const Covered = createContext(false);
