import { createApp } from './app.ts';
import { checkInstallation, openDatabase } from './database/open.ts';
import { sweep } from './database/sweep.ts';
import { openAsker } from './deepen/open-asker.ts';
import { MINUTE } from './durations.ts';
import { describeFailure, type Say } from './failure.ts';
import { listen } from './http/listen.ts';
import { deriveKeys } from './keys.ts';
import type { Outside } from './outside.ts';
import { assemble } from './parts.ts';
import type { Settings } from './settings/settings.ts';

const SWEEP_EVERY = 10 * MINUTE;

export interface RunningServer {
  url: string;
  stop(): Promise<void>;
}

export async function startServer(settings: Settings, outside: Outside, say: Say): Promise<RunningServer> {
  // The port comes first, so that a clash is reported before a model is loaded.
  const listener = await listen(settings.host, settings.port);
  const db = await openDatabase(settings, say);
  const keys = deriveKeys(
    settings.secret ?? (await import('./try-out/stand-ins.ts')).keptSecret(settings.dataDir),
  );
  await checkInstallation(db, keys, settings.tryOut);
  const asker = await openAsker(settings.model, say);

  const parts = assemble({ settings, db, keys, asker, say }, outside);
  listener.serve(createApp(parts, outside.tryOutRoutes?.(parts)));

  const sweepNow = (): Promise<void> =>
    sweep(db).catch((error: unknown) =>
      say(`Expired rows could not be deleted (${describeFailure(error)}).`),
    );
  let sweeping = sweepNow();
  const sweeper = setInterval(() => (sweeping = sweepNow()), SWEEP_EVERY);

  return {
    url: listener.url,
    async stop() {
      clearInterval(sweeper);
      await listener.close();
      await Promise.all([sweeping, asker.close(), outside.close?.()]);
      await db.destroy();
    },
  };
}
