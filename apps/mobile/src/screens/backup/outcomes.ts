import type { Saved } from '@journal/core/archive/transfer/files.ts';
import type { Imported } from '@journal/core/archive/transfer/importing.ts';
import { explainRefusal, type Refusal } from '@journal/core/archive/transfer/refusal.ts';
import { UNSAVED } from '../../parts/backup-words';
import { count } from '../../parts/format';

export type Outcome = Saved | Imported | Refusal;

export function describe(outcome: Outcome): string {
  switch (outcome.kind) {
    case 'saved':
      return `The file holds ${count(outcome.sessions, 'session')}. Keep it somewhere other than this device.`;
    case 'unsaved':
      return UNSAVED;
    case 'refused':
      return `${explainRefusal(outcome)} Nothing was changed.`;
    case 'imported':
      return describeImport(outcome);
  }
}

function describeImport({ added, updated, kept, unchanged, phraseAdopted }: Imported): string {
  return [
    `${count(added, 'session')} added.`,
    updated > 0 && `${count(updated, 'session')} replaced by a newer copy from the file.`,
    kept > 0 && `${count(kept, 'session')} kept because the copy here is newer.`,
    unchanged > 0 && `${count(unchanged, 'session')} already here.`,
    phraseAdopted && 'New backups will use the same recovery phrase.',
  ]
    .filter(Boolean)
    .join(' ');
}
