import { ignoreStorageError } from '@journal/core/storage/database.ts';

/** Runs a command from a press. If saving fails, the banner at the top of the app says so. */
export function attempt(command: Promise<unknown>): void {
  command.catch(ignoreStorageError);
}
