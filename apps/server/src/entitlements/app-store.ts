import {
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  TransactionReason,
  Type,
  VerificationException,
  VerificationStatus,
  type StatusResponse,
} from '@apple/app-store-server-library';
import { decodeJwt } from 'jose';
import * as v from 'valibot';
import type { Standing, Storefront } from './storefront.ts';

export type StoreEnvironment = Environment.PRODUCTION | Environment.SANDBOX;

/** Who signs, and who is asked for a subscription's state: Apple, or the test store. */
export interface AppStoreSource {
  root: Buffer;
  checksRevocation: boolean;
  appleId: number;
  /** Undefined when the transaction is unknown. */
  statuses(environment: StoreEnvironment, transactionId: string): Promise<StatusResponse | undefined>;
}

const FromSandbox = v.union([
  v.object({ environment: v.literal(Environment.SANDBOX) }),
  ...['data', 'summary', 'appData'].map((part) =>
    v.object({ [part]: v.object({ environment: v.literal(Environment.SANDBOX) }) }),
  ),
]);

export function appStore(source: AppStoreSource, appId: string, productIds: string[]): Storefront {
  // Only these two may ever exist: a verifier for Xcode or LocalTesting accepts unsigned data.
  const verifierFor = (environment: StoreEnvironment): SignedDataVerifier =>
    new SignedDataVerifier([source.root], source.checksRevocation, environment, appId, source.appleId);
  const verifiers = {
    Production: verifierFor(Environment.PRODUCTION),
    Sandbox: verifierFor(Environment.SANDBOX),
  };

  async function verified<Payload>(
    signed: string,
    decode: (verifier: SignedDataVerifier) => Promise<Payload>,
  ): Promise<Payload | undefined> {
    try {
      return await decode(verifiers[claimedEnvironment(signed)]);
    } catch (error) {
      const final =
        error instanceof VerificationException &&
        error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
      if (final) return undefined;
      throw error;
    }
  }

  async function readTransaction(
    signed: string,
  ): Promise<{ reference: string; boughtAt: number } | undefined> {
    const transaction = await verified(signed, (verifier) => verifier.verifyAndDecodeTransaction(signed));
    if (
      transaction?.type !== Type.AUTO_RENEWABLE_SUBSCRIPTION ||
      !productIds.includes(transaction.productId ?? '')
    ) {
      return undefined;
    }
    return {
      reference: `${transaction.environment}:${transaction.originalTransactionId}`,
      boughtAt:
        transaction.transactionReason === TransactionReason.PURCHASE ? (transaction.purchaseDate ?? 0) : 0,
    };
  }

  async function recheck(reference: string): Promise<Standing | undefined> {
    const [environment, id] = reference.split(':') as [StoreEnvironment, string];
    const latest = (await source.statuses(environment, id))?.data
      ?.flatMap((group) => group.lastTransactions ?? [])
      .find((item) => item.originalTransactionId === id);
    if (!latest) return undefined;

    const transaction = await verifiers[environment].verifyAndDecodeTransaction(
      latest.signedTransactionInfo ?? '',
    );
    const renewal = await verifiers[environment].verifyAndDecodeRenewalInfo(latest.signedRenewalInfo ?? '');
    const { productId = '', expiresDate = 0 } = transaction;
    const valid = productIds.includes(productId) && !transaction.revocationDate && !transaction.isUpgraded;
    const grace = valid && latest.status === Status.BILLING_GRACE_PERIOD;
    return {
      reference,
      productId,
      state: grace ? 'grace' : valid && latest.status === Status.ACTIVE ? 'active' : 'ended',
      renews: renewal.autoRenewStatus === AutoRenewStatus.ON,
      sandbox: environment === Environment.SANDBOX,
      expiresAt: Math.floor(grace ? (renewal.gracePeriodExpiresDate ?? expiresDate) : expiresDate),
      asOf: Math.floor(Math.max(transaction.signedDate ?? 0, renewal.signedDate ?? 0)),
      boughtAt: 0,
    };
  }

  return {
    recheck,
    async check(receipt) {
      const shown = await readTransaction(receipt);
      if (!shown) return undefined;
      const standing = await recheck(shown.reference);
      if (!standing) throw new Error('Apple signed this purchase but does not list it yet');
      return { ...standing, boughtAt: Math.floor(shown.boughtAt) };
    },
    async read(signed) {
      const notice = await verified(signed, (verifier) => verifier.verifyAndDecodeNotification(signed));
      if (!notice?.notificationUUID) return 'rejected';
      // Verifying a notification does not verify the transaction inside it.
      const inner = await readTransaction(notice.data?.signedTransactionInfo ?? '');
      return inner ? { id: notice.notificationUUID, reference: inner.reference } : 'ignored';
    },
  };
}

/** Unverified, and used only to choose between the two verifiers. App Review buys in the sandbox. */
function claimedEnvironment(signed: string): StoreEnvironment {
  try {
    return v.is(FromSandbox, decodeJwt(signed)) ? Environment.SANDBOX : Environment.PRODUCTION;
  } catch {
    return Environment.PRODUCTION;
  }
}
