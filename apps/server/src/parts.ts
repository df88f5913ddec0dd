import { accounts, type Accounts } from './auth/accounts.ts';
import { appleSignIn, type AppleSignIn } from './auth/apple-sign-in.ts';
import { callers, type Callers } from './auth/callers.ts';
import { mailCodes, type MailCodes } from './auth/mail-codes.ts';
import type { Database } from './database/schema.ts';
import type { Asker } from './deepen/asker.ts';
import { billing, type Billing } from './entitlements/billing.ts';
import { subscriptions, type Subscriptions } from './entitlements/subscriptions.ts';
import type { Say } from './failure.ts';
import type { Keys } from './keys.ts';
import { hourlyLimits, type HourlyLimits } from './limits/hourly.ts';
import type { Outside } from './outside.ts';
import type { Settings } from './settings/settings.ts';

interface Foundations {
  settings: Settings;
  db: Database;
  keys: Keys;
  asker: Asker;
  say: Say;
}

/** What the routes are made from. None of it holds state outside the database. */
export interface Parts extends Foundations {
  limits: HourlyLimits;
  callers: Callers;
  accounts: Accounts;
  mailCodes: MailCodes;
  appleSignIn: AppleSignIn | undefined;
  subscriptions: Subscriptions;
  billing: Billing;
}

export function assemble(foundations: Foundations, { mailer, appleId, stores }: Outside): Parts {
  const { settings, db, keys, say } = foundations;
  const base = {
    limits: hourlyLimits(db, keys, settings),
    callers: callers(db, keys),
    subscriptions: subscriptions(db, keys),
  };
  return {
    ...foundations,
    ...base,
    accounts: accounts(db, keys, base.callers),
    mailCodes: mailCodes(db, keys, base.limits, mailer, say),
    appleSignIn: appleId && appleSignIn(db, keys, appleId, say),
    billing: billing(db, keys, base.subscriptions, stores, say),
  };
}
