import type { Plan } from '../account/plan.ts';
import type { Journal } from '../session/journal.ts';
import type { Settings } from '../settings/settings.ts';
import type { Database } from '../storage/database.ts';
import type { Secrets } from '../storage/secrets.ts';
import type { Store } from '../store.ts';
import type { Clock } from '../time/clock.ts';
import type { Day } from '../time/days.ts';
import { compactOnLeaving } from './compaction.ts';
import { createEditing, type Editing } from './editing.ts';
import { createListing, windowStart, type Listing } from './listing.ts';
import { createSearch, type Search } from './search/search.ts';
import type { Cipher } from './transfer/backup-format.ts';
import { createExporting, type Exporting } from './transfer/exporting.ts';
import type { Files } from './transfer/files.ts';
import { createImporting, type Importing } from './transfer/importing.ts';
import { createRecoveryPhrase, type RecoveryPhrase } from './transfer/recovery-phrase.ts';

export interface ArchiveWorld {
  files: Files;
  cipher: Cipher;
  /** Resolves once the screen has had a chance to draw. */
  breathe(): Promise<void>;
  /** Asks a browser not to evict the journal when it is short of room. */
  keepStorage(): void;
}

export interface Archive extends Listing, Search, Editing, Exporting, Importing {
  /** Changes whenever a query could answer differently: a saved change, a new plan or a new day. */
  readonly revision: Store<string>;
  readonly phrase: RecoveryPhrase;
  erase(): Promise<void>;
}

interface ArchiveParts {
  db: Database;
  clock: Clock;
  secrets: Secrets;
  settings: Settings;
  journal: Journal;
  plan: Store<Plan>;
  today: Store<unknown>;
  foreground: Store<boolean>;
  practice: { session: Store<unknown> };
}

export function createArchive(parts: ArchiveParts, world: ArchiveWorld): Archive {
  const { db, clock, journal, plan, today } = parts;
  const firstVisibleDay = (): Day => windowStart(plan.get(), clock.today());
  const phrase = createRecoveryPhrase(parts.secrets, world.cipher);
  compactOnLeaving(db, parts.foreground, parts.practice.session);

  // Not at launch: some browsers put the question to the person, who by now has something to keep.
  const stopWaiting = journal.revision.subscribe(() => {
    stopWaiting();
    world.keepStorage();
  });

  return {
    ...createListing(db, firstVisibleDay),
    ...createSearch(db, plan),
    ...createEditing(db, journal, world.files),
    ...createExporting({ ...parts, ...world, phrase }),
    ...createImporting({ ...parts, ...world, phrase }),
    phrase,
    revision: {
      get: () => `${journal.revision.get()} ${firstVisibleDay()}`,
      subscribe(listener) {
        const stops = [journal.revision, plan, today].map((source) => source.subscribe(listener));
        return () => stops.forEach((stop) => stop());
      },
    },
    async erase() {
      await Promise.all([phrase.forget(), world.files.clear()]);
    },
  };
}
