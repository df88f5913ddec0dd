import type { Hono } from 'hono';
import type { AppleId } from './auth/apple-id.ts';
import { smtpMailer, type Mailer } from './auth/mailer.ts';
import type { Storefronts } from './entitlements/storefront.ts';
import type { Say } from './failure.ts';
import { lazy } from './lazy.ts';
import type { Parts } from './parts.ts';
import type { Settings } from './settings/settings.ts';

/** The services that the server calls, the model aside. */
export interface Outside {
  mailer: Mailer;
  appleId: AppleId | undefined;
  stores: Storefronts;
  tryOutRoutes?(parts: Parts): Hono;
  close?(): Promise<void>;
}

export async function reachOutside(settings: Settings, say: Say): Promise<Outside> {
  const { mail, appleSignIn, appStore, playStore, appId } = settings;
  const appleId = appleSignIn && (await import('./auth/apple-id.ts')).appleId(appleSignIn, appId);
  if (mail === 'local-inbox')
    return { appleId, ...(await import('./try-out/stand-ins.ts')).standIns(settings, say) };

  const productIds = settings.products.honoured;
  const pushUrl = `${settings.publicUrl}/entitlements/notifications/google`;
  return {
    mailer: smtpMailer(mail),
    appleId,
    stores: {
      apple:
        appStore &&
        lazy(async () => {
          const source = (await import('./entitlements/apple-source.ts')).appleSource(appStore, appId);
          return (await import('./entitlements/app-store.ts')).appStore(source, appId, productIds);
        }),
      google:
        playStore &&
        lazy(async () =>
          (await import('./entitlements/play-store.ts')).playStore(playStore, { appId, productIds, pushUrl }),
        ),
    },
  };
}
