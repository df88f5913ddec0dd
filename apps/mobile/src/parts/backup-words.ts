import { localDay } from '@journal/core/time/days.ts';
import { fullDate } from './format';

export const UNSAVED =
  'The file could not be made. Your journal is unchanged. Free some space and try again.';

export function lastBackup(at: string | null): string {
  return at === null ? 'No backup yet' : `Last backup made on ${fullDate(localDay(Date.parse(at)))}`;
}
