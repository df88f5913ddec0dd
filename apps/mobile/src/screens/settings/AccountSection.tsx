import { DELETION_MESSAGES, SIGN_IN_MESSAGES } from '@journal/core/account/messages.ts';
import type { Entitlement } from '@journal/core/api/entitlements.ts';
import { localDay } from '@journal/core/time/days.ts';
import { useState, type ReactElement } from 'react';
import { useCore, useStore } from '../../core-context';
import { useAppNavigation } from '../../navigation/routes';
import { fullDate } from '../../parts/format';
import { useOutcome } from '../../parts/use-outcome';
import { useRestore } from '../../parts/use-restore';
import { Notice } from '../../ui/Notice';
import { Row, Section } from '../../ui/Rows';
import { Confirm } from '../../ui/Sheet';

const STATUS = {
  free: { value: 'Free' },
  unconfirmed: { value: 'Paused', detail: 'It could not be checked lately. It returns when you are online.' },
};

function terms({ state, renews, expiresAt }: Entitlement): string {
  const date = fullDate(localDay(Date.parse(expiresAt)));
  if (state === 'grace') return `A payment did not go through. Update it with the store by ${date}.`;
  return `${renews ? 'Renews' : 'Ends'} on ${date}`;
}

export function AccountSection(): ReactElement {
  const accountId = useStore(useCore().account.signedIn, (account) => account?.id);
  return (
    <>
      <Section title="Premium">
        {/* What was said about one account's purchases does not hold for the next. */}
        <PremiumRows key={accountId} />
      </Section>
      <Section title="Account">
        <AccountRows />
      </Section>
    </>
  );
}

function PremiumRows(): ReactElement {
  const { account } = useCore();
  const navigation = useAppNavigation();
  const standing = useStore(account.standing);
  const subscription = useStore(account.subscription);
  const restore = useRestore();
  const { busy, result: message, run } = useOutcome<string>();

  async function manage(): Promise<string | null> {
    if (await account.shop?.manage()) return null;
    return 'To change or cancel your subscription, open Subscriptions in the store where you bought it.';
  }

  return (
    <>
      {standing === 'premium' ? (
        <Row label="Premium status" value="Active" detail={subscription ? terms(subscription) : undefined} />
      ) : (
        <Row label="Premium status" {...STATUS[standing]} onPress={() => navigation.navigate('Paywall')} />
      )}
      <Row label="Restore Purchases" icon={null} tone="accent" disabled={busy} onPress={() => run(restore)} />
      {/* Always there: the store can go on charging someone whom the app sees as free. */}
      <Row label="Manage subscription" onPress={() => run(manage)} />
      {message !== null && <Notice alert message={message} />}
    </>
  );
}

function AccountRows(): ReactElement {
  const { account } = useCore();
  const navigation = useAppNavigation();
  const signedIn = useStore(account.signedIn);
  const linkProblem = useStore(account.signIn.linkProblem);
  const { busy, result, run } = useOutcome<string>();
  const [asking, setAsking] = useState<'sign-out' | 'delete' | null>(null);
  const close = (): void => setAsking(null);
  const message = linkProblem ? SIGN_IN_MESSAGES[linkProblem] : result;

  function confirm(command: () => Promise<string | null>): void {
    close();
    run(command);
  }

  function openSignIn(): void {
    // Clears what was said about the last account.
    run(async () => null);
    navigation.navigate('SignIn');
  }

  return (
    <>
      {signedIn ? (
        <>
          <Row label={signedIn.method === 'apple' ? 'Signed in with Apple' : 'Signed in by email'} />
          <Row
            label="Sign out"
            icon={null}
            tone="accent"
            disabled={busy}
            onPress={() => setAsking('sign-out')}
          />
          <Row
            label="Delete account"
            icon={null}
            tone="danger"
            disabled={busy}
            onPress={() => setAsking('delete')}
          />
        </>
      ) : (
        <Row label="Sign in" detail="Only to carry Premium between devices." onPress={openSignIn} />
      )}
      {message !== null && <Notice alert message={message} />}
      {asking === 'sign-out' && (
        <Confirm
          title="Sign out?"
          message="Your journal stays as it is. If this account has Premium, it ends on this device until you sign in again."
          confirmLabel="Sign out"
          onConfirm={() => confirm(() => account.signOut().then(() => null))}
          onClose={close}
        />
      )}
      {asking === 'delete' && (
        <Confirm
          destructive
          title="Delete your account?"
          message="The account and its purchase records are removed from the server. Your journal stays as it is. This does not cancel a subscription: the store goes on billing until you cancel under Manage subscription."
          confirmLabel="Delete account"
          onConfirm={() => confirm(async () => DELETION_MESSAGES[await account.deleteAccount()])}
          onClose={close}
        />
      )}
    </>
  );
}
