export const MAX_FILE_BYTES = 250_000_000;

/** Why a file was not taken. Nothing has changed. */
export interface Refusal {
  kind: 'refused';
  cause:
    | 'oversized'
    | 'unreadable'
    | 'empty'
    | 'foreign'
    | 'encoding'
    | 'newer'
    | 'cut-off'
    | 'damaged'
    | 'wrong-phrase';
  /** Where the damage is, when that is known. */
  place?: string;
}

export function refuse(cause: Refusal['cause'], place?: string): Refusal {
  return { kind: 'refused', cause, ...(place && { place }) };
}

const EXPLANATIONS: Record<Refusal['cause'], string> = {
  oversized: `This file is too large. A journal file is at most ${MAX_FILE_BYTES / 1e6} MB.`,
  unreadable: 'This file could not be read. If it is in cloud storage, download it first.',
  empty: 'This file is empty. Try another copy of it.',
  foreign: 'This is not a backup or a JSON export from this journal. A Markdown export is only for reading.',
  encoding: 'This is not a backup, and it is not UTF-8 text. If it is a JSON export, save it again as UTF-8.',
  newer: 'This file was made by a newer version of the app. Update the app, then try again.',
  'cut-off': 'This file is cut off before its end. Copy or download it again.',
  damaged: 'This file is damaged. Try another copy of it.',
  'wrong-phrase': 'This backup was made with a different recovery phrase.',
};

/** The same words in the app and on the command line. */
export function explainRefusal({ cause, place }: Refusal): string {
  return place ? `${EXPLANATIONS[cause]} The fault is in ${place}.` : EXPLANATIONS[cause];
}
