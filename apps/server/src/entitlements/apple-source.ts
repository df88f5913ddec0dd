import { APIException, AppStoreServerAPIClient } from '@apple/app-store-server-library';
import { OUTSIDE_TIMEOUT } from '../durations.ts';
import type { AppStoreSettings } from '../settings/services.ts';
import type { AppStoreSource, StoreEnvironment } from './app-store.ts';

/** Apple Root CA - G3, valid until April 2039. No setting can name another root. */
const APPLE_ROOT = `
MIICQzCCAcmgAwIBAgIILcX8iNLFS5UwCgYIKoZIzj0EAwMwZzEbMBkGA1UEAwwSQXBwbGUgUm9vdCBDQSAtIEczMSYwJAYD
VQQLDB1BcHBsZSBDZXJ0aWZpY2F0aW9uIEF1dGhvcml0eTETMBEGA1UECgwKQXBwbGUgSW5jLjELMAkGA1UEBhMCVVMwHhcN
MTQwNDMwMTgxOTA2WhcNMzkwNDMwMTgxOTA2WjBnMRswGQYDVQQDDBJBcHBsZSBSb290IENBIC0gRzMxJjAkBgNVBAsMHUFw
cGxlIENlcnRpZmljYXRpb24gQXV0aG9yaXR5MRMwEQYDVQQKDApBcHBsZSBJbmMuMQswCQYDVQQGEwJVUzB2MBAGByqGSM49
AgEGBSuBBAAiA2IABJjpLz1AcqTtkyJygRMc3RCV8cWjTnHcFBbZDuWmBSp3ZHtfTjjTuxxEtX/1H7YyYl3J6YRbTzBPEVoA
/VhYDKX1DyxNB0cTddqXl5dvMVztK517IDvYuVTZXpmkOlEKMaNCMEAwHQYDVR0OBBYEFLuw3qFYM4iapIqZ3r6966/ayySr
MA8GA1UdEwEB/wQFMAMBAf8wDgYDVR0PAQH/BAQDAgEGMAoGCCqGSM49BAMDA2gAMGUCMQCD6cHEFl4aXTQY2e3v9GwOAEZL
uN+yRhHFD/3meoyhpmvOwgPUnPWTxnS4at+qIxUCMG1mihDK1A3UT82NQz60imOlM27jbdoXt2QfyFMm+YhidDkLF1vLUagM
6BgD56KyKA==`;

const HOSTS: Record<StoreEnvironment, string> = {
  Production: 'https://api.storekit.apple.com',
  Sandbox: 'https://api.storekit-sandbox.apple.com',
};

type Request = AppStoreServerAPIClient['makeFetchRequest'];

export function appleSource(settings: AppStoreSettings, appId: string, hosts = HOSTS): AppStoreSource {
  return {
    root: Buffer.from(APPLE_ROOT, 'base64'),
    checksRevocation: true,
    appleId: settings.appleId,
    async statuses(environment, transactionId) {
      // Apple's client sets no time-out of its own.
      class TimedClient extends AppStoreServerAPIClient {
        protected override makeFetchRequest(
          ...[path, query, method, , headers]: Parameters<Request>
        ): ReturnType<Request> {
          const signal = AbortSignal.timeout(OUTSIDE_TIMEOUT);
          return fetch(`${hosts[environment]}${path}?${query}`, { method, headers, signal }) as never;
        }
      }
      try {
        const client = new TimedClient(settings.key, settings.keyId, settings.issuerId, appId, environment);
        return await client.getAllSubscriptionStatuses(transactionId);
      } catch (error) {
        if (error instanceof APIException && error.httpStatusCode === 404) return undefined;
        throw error;
      }
    },
  };
}
