import * as v from 'valibot';
import { CATEGORY_IDS } from '../prompts/categories.ts';
import { PlannedSeconds } from '../session/session.ts';
import type { Database } from '../storage/database.ts';
import { createStore, type Store } from '../store.ts';

const Count = v.pipe(v.number(), v.integer(), v.minValue(0));

const SettingsSchema = v.object({
  disclaimerAccepted: v.optional(v.boolean(), false),
  defaultSeconds: v.optional(PlannedSeconds, 300),
  chosenCategory: v.nullish(v.picklist(CATEGORY_IDS), null),

  chime: v.optional(v.boolean(), true),
  settleSeconds: v.optional(v.pipe(Count, v.maxValue(120)), 0),
  openingBell: v.optional(v.boolean(), false),
  /** 0 for none. */
  intervalMinutes: v.optional(v.pipe(Count, v.maxValue(30)), 0),
  hideClock: v.optional(v.boolean(), false),
  /** Local time as HH:MM. */
  reminderTime: v.nullish(v.pipe(v.string(), v.isoTime()), null),
  handsFree: v.optional(v.boolean(), false),
  speechOfferDismissed: v.optional(v.boolean(), false),

  consent: v.optional(
    v.variant('state', [
      v.object({ state: v.picklist(['unasked', 'declined']) }),
      v.object({ state: v.literal('granted'), processor: v.string() }),
    ]),
    { state: 'unasked' },
  ),
  /** Overrides the device's region when choosing a help line. */
  helpCountry: v.nullish(v.string(), null),
  appLock: v.optional(v.boolean(), false),
  lastBackupAt: v.nullish(v.string(), null),
  entitlement: v.nullish(
    v.object({ premium: v.boolean(), checkedAt: v.string(), userId: v.nullable(v.string()) }),
    null,
  ),
});

export type SettingsValues = v.InferOutput<typeof SettingsSchema>;

export interface Settings extends Store<SettingsValues> {
  update(changes: Partial<SettingsValues>): Promise<void>;
  reload(): Promise<void>;
}

export async function openSettings(db: Database): Promise<Settings> {
  const values = createStore(v.parse(SettingsSchema, {}));

  function reload(): Promise<void> {
    return db.read(async (sql) => {
      const rows = await sql.all<{ name: string; value: string }>('SELECT name, value FROM settings');
      values.set(
        v.parse(SettingsSchema, Object.fromEntries(rows.map((row) => [row.name, JSON.parse(row.value)]))),
      );
    });
  }

  function update(changes: Partial<SettingsValues>): Promise<void> {
    return db.write(async (tx) => {
      const next = { ...values.get(), ...changes };
      v.assert(SettingsSchema, next);
      for (const [name, value] of Object.entries(changes)) {
        await tx.all('INSERT OR REPLACE INTO settings (name, value) VALUES (?, ?)', [
          name,
          JSON.stringify(value),
        ]);
      }
      tx.afterCommit(() => values.set(next));
    });
  }

  await reload();
  return { get: values.get, subscribe: values.subscribe, update, reload };
}
