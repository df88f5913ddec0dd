import { readModelSettings, type ModelSettings } from '../deepen/open-asker.ts';
import { Environment, type Env } from './environment.ts';
import * as read from './readers.ts';
import { readServices, type ServiceSettings } from './services.ts';

export interface Settings extends ServiceSettings {
  tryOut: boolean;
  host: string;
  port: number;
  dataDir: string;
  databaseUrl: string | undefined;
  webDir: string | undefined;
  /** These two are always set in production. */
  secret: string | undefined;
  publicUrl: string | undefined;
  proxyHops: number;
  operator: { name: string | undefined; email: string | undefined };
  appId: string;
  products: { onSale: string[]; honoured: string[] };
  daily: { free: number; premium: number; ceiling: number; reserve: number };
  hourly: { tokens: number; mails: number; mailsPerEmail: number; reports: number; checks: number };
  model: ModelSettings;
}

const COUNT = read.wholeNumber(0);
const PRODUCTS = read.listOf(read.matching(/^[\w.-]+$/, 'product ids'));
const TRY_OUT_HOURLY = 10_000;

export function readSettings(given: Env): { settings: Settings } | { problems: string[] } {
  const env = new Environment(given);
  const tryOut = env.optional('TRY_OUT', read.matching(/^[01]$/, '1 or 0')) === '1';
  if (tryOut && given.NODE_ENV === 'production') {
    env.problems.push('TRY_OUT cannot be used while NODE_ENV is production.');
  }
  const inProduction = <Value>(name: string, reader: read.Reader<Value>): Value | undefined =>
    tryOut ? env.optional(name, reader) : env.needed(name, reader);
  const hourly = (name: string, usual: number): number =>
    env.optional(name, COUNT) ?? (tryOut ? TRY_OUT_HOURLY : usual);

  const web = env.optional('WEB_DIR', read.webBuild);
  if (web && !web.release && !tryOut) env.problems.push('WEB_DIR must hold a release build in production.');
  if (!tryOut && !env.anySet('DATA_DIR', 'DATABASE_URL'))
    env.problems.push('DATA_DIR or DATABASE_URL must be set.');
  const onSale = env.optional('PRODUCT_IDS', PRODUCTS) ?? ['premium.monthly', 'premium.yearly'];

  const settings = {
    tryOut,
    host: env.optional('HOST', read.text) ?? 'localhost',
    port: env.optional('PORT', read.wholeNumber(0, 65_535)) ?? 4747,
    ...readDatabasePlace(env),
    webDir: web?.dir,
    secret: inProduction(
      'SECRET',
      read.matching(/^\S{32,}$/, 'at least 32 random characters, without spaces'),
    ),
    publicUrl: inProduction('PUBLIC_URL', tryOut ? read.origin('https', 'http') : read.origin('https')),
    // No guess is safe: too few hops puts everybody under one limit, and too many lets a client choose its own.
    proxyHops: inProduction('PROXY_HOPS', read.wholeNumber(0, 9)) ?? 0,
    operator: {
      name: inProduction('OPERATOR_NAME', read.text),
      email: inProduction('OPERATOR_EMAIL', read.email),
    },
    appId:
      env.optional('APP_ID', read.matching(/^[\w-]+(\.[\w-]+)+$/, 'a bundle id')) ??
      'app.guidedreflection.journal',
    products: { onSale, honoured: [...onSale, ...(env.optional('RETIRED_PRODUCT_IDS', PRODUCTS) ?? [])] },
    daily: readDailyQuotas(env),
    hourly: {
      tokens: hourly('LIMIT_TOKENS', 30),
      mails: hourly('LIMIT_MAILS', 20),
      mailsPerEmail: hourly('LIMIT_MAILS_PER_EMAIL', 5),
      reports: hourly('LIMIT_REPORTS', 20),
      checks: hourly('LIMIT_CHECKS', 120),
    },
    ...readServices(env, tryOut),
  };

  const model = readModelSettings(given, tryOut);
  if ('problems' in model) return { problems: [...env.problems, ...model.problems] };
  return env.problems.length > 0
    ? { problems: env.problems }
    : { settings: { ...settings, model: model.settings } };
}

export function readDatabasePlace(env: Environment): Pick<Settings, 'dataDir' | 'databaseUrl'> {
  return {
    dataDir: env.optional('DATA_DIR', read.text) ?? 'data',
    databaseUrl: env.optional('DATABASE_URL', read.address('postgres', 'postgresql')),
  };
}

function readDailyQuotas(env: Environment): Settings['daily'] {
  const ceiling = env.optional('DAILY_CEILING', COUNT) ?? 50_000;
  return {
    free: env.optional('QUOTA_FREE', COUNT) ?? 20,
    premium: env.optional('QUOTA_PREMIUM', COUNT) ?? 500,
    ceiling,
    reserve: env.optional('PREMIUM_RESERVE', read.wholeNumber(0, ceiling)) ?? Math.floor(ceiling / 5),
  };
}
