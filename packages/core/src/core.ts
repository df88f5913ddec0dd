import { openAccount, type Account, type AccountWorld } from './account/account.ts';
import { createApi, type ServerFetch } from './api/client.ts';
import { createArchive, type Archive, type ArchiveWorld } from './archive/archive.ts';
import { createBells, type Bells, type BellsWorld } from './bells/bells.ts';
import { createCareMessage, type CareMessage } from './follow-up/care-message.ts';
import { createConsent, type Consent } from './follow-up/consent.ts';
import { createDeepenClient } from './follow-up/deepen-client.ts';
import { createFollowUps, type FollowUps } from './follow-up/follow-ups.ts';
import { createLock, type Lock, type LockWorld } from './lock/lock.ts';
import { openToday, type Today } from './prompts/today.ts';
import { createJournal, type Journal } from './session/journal.ts';
import { openPractice, type Practice } from './session/practice.ts';
import { openSettings, type Settings } from './settings/settings.ts';
import {
  createDatabase,
  StorageError,
  type Database,
  type Sql,
  type StorageFault,
} from './storage/database.ts';
import { eraseTables, migrate } from './storage/migrations.ts';
import type { Secrets } from './storage/secrets.ts';
import type { Store } from './store.ts';
import type { Clock } from './time/clock.ts';
import { createVoice, type Voice, type VoiceWorld } from './voice/voice.ts';

/** Everything that the practice needs from a phone, a browser or a test. */
export interface World {
  driver: Sql;
  clock: Clock;
  newId(): string;
  server: ServerFetch;
  /** For links to the server's own pages. */
  serverUrl: string;
  /** The device's country, which chooses the help line. */
  region(): string | null;
  secrets: Secrets;
  foreground: Store<boolean>;
  account: AccountWorld;
  archive: ArchiveWorld;
  bells: BellsWorld;
  lock: LockWorld;
  voice: VoiceWorld;
}

export interface Core extends Pick<World, 'serverUrl' | 'region'> {
  db: Database;
  clock: Clock;
  settings: Settings;
  journal: Journal;
  account: Account;
  consent: Consent;
  careMessage: CareMessage;
  followUps: FollowUps;
  practice: Practice;
  today: Today;
  archive: Archive;
  bells: Bells;
  lock: Lock;
  voice: Voice;
  /** Delete all data. Afterwards the app is as it was when first installed. */
  eraseEverything(): Promise<void>;
}

export type Opened =
  { kind: 'open'; core: Core } | { kind: 'newer' } | { kind: 'fault'; fault: StorageFault };

export async function openCore(world: World): Promise<Opened> {
  const db = createDatabase(world.driver);
  try {
    if ((await migrate(db)) === 'newer') return { kind: 'newer' };
    return { kind: 'open', core: await assemble(world, db) };
  } catch (error) {
    if (error instanceof StorageError) return { kind: 'fault', fault: error.fault };
    throw error;
  }
}

async function assemble(world: World, db: Database): Promise<Core> {
  const { clock, newId, secrets, foreground, serverUrl, region } = world;
  const api = createApi(world.server, clock);
  const settings = await openSettings(db);
  const journal = createJournal(db, clock);
  const base = { db, clock, newId, secrets, foreground, api, settings, journal };

  const account = await openAccount(base, world.account);
  const { plan } = account;
  const client = createDeepenClient(api, account.authorizedApi);
  const consent = createConsent(settings, client);
  const careMessage = createCareMessage(journal);
  const followUps = createFollowUps({ ...base, consent, plan, client });
  const practice = await openPractice({ ...base, followUps });
  const today = await openToday({ ...base, plan, session: practice.session });
  const parts = { ...base, plan, consent, careMessage, followUps, practice, today };

  const archive = createArchive(parts, world.archive);
  const bells = createBells(parts, world.bells);
  const lock = createLock(parts, world.lock);
  const voice = createVoice({ ...parts, bells, lock }, world.voice);

  async function eraseEverything(): Promise<void> {
    await Promise.all([account.erase(), archive.erase(), bells.erase()]);
    await eraseTables(db);
    await settings.reload();
    await today.refresh();
    journal.announce();
  }

  const features = { account, consent, careMessage, followUps, practice, today, archive, bells, lock, voice };
  return { db, clock, serverUrl, region, settings, journal, ...features, eraseEverything };
}
