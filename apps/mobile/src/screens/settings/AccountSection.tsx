import type { Entitlement } from '@journal/core/api/entitlements.ts';
import { localDay } from '@journal/core/time/days.ts';
import { useState, type ReactElement } from 'react';
import { useCore, useStore } from '../../core-context';
import { useAppNavigation } from '../../navigation/routes';
import { fullDate } from '../../parts/format';
import { useRestore } from '../../parts/use-restore';
import { Notice } from '../../ui/Notice';
import { Row, Section } from '../../ui/Rows';
import { Confirm } from '../../ui/Sheet';

const MANAGE_ELSEWHERE =
  'Open Subscriptions in the App Store or Google Play, on the phone that you bought Premium with.';
const NOT_DELETED = {
  unreachable: 'The server could not be reached, so the account was not deleted. Try later.',
  'signed-out': 'Your sign-in had ended, so the account was not deleted. Sign in again to delete it.',
};
const DELETED = 'Your account is deleted. Your journal is still here.';
const REVOKE_WITH_APPLE = 'To finish, remove this app under Sign in with Apple in your Apple Account.';

export function AccountSection(): ReactElement {
  const { account } = useCore();
  const navigation = useAppNavigation();
  const subscribed = useStore(account.plan, (plan) => plan.premium);
  const subscription = useStore(account.subscription);
  const user = useStore(account.user);
  const restoring = useRestore();
  const [deleting, setDeleting] = useState(false);
  const [message, setMessage] = useState<string | null>(null);

  async function deleteAccount(): Promise<void> {
    setDeleting(false);
    const result = await account.signIn.deleteAccount();
    if (typeof result === 'string') setMessage(NOT_DELETED[result]);
    else setMessage(result.revokeWithApple ? `${DELETED} ${REVOKE_WITH_APPLE}` : DELETED);
  }

  return (
    <Section title="Account and Premium">
      {subscribed ? (
        <>
          <Row label="Premium" value="On" detail={subscription ? standing(subscription) : undefined} />
          <Row
            label="Manage subscription"
            onPress={async () => setMessage((await account.purchases.manage()) ? null : MANAGE_ELSEWHERE)}
          />
        </>
      ) : (
        <Row label="Premium" value="Off" onPress={() => navigation.navigate('Paywall')} />
      )}
      <Row label="Restore Purchases" icon={null} disabled={restoring.working} onPress={restoring.restore} />
      {restoring.message && <Notice alert message={restoring.message} />}
      {user ? (
        <>
          <Row
            label="Sign out"
            detail={`Signed in with ${user.method === 'apple' ? 'Apple' : 'email'}. Your journal stays here.`}
            icon={null}
            onPress={account.signOut}
          />
          <Row label="Delete account" tone="danger" icon={null} onPress={() => setDeleting(true)} />
        </>
      ) : (
        <Row
          label="Sign in"
          detail="To carry Premium to another device."
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      {message && <Notice alert message={message} />}
      {deleting && (
        <Confirm
          destructive
          title="Delete your account?"
          message="Your journal stays on this phone. A subscription is not cancelled, and goes on being billed until you cancel it in the store."
          confirmLabel="Delete my account"
          onConfirm={deleteAccount}
          onClose={() => setDeleting(false)}
        />
      )}
    </Section>
  );
}

function standing({ state, renews, expiresAt }: Entitlement): string {
  const date = fullDate(localDay(Date.parse(expiresAt)));
  if (state === 'grace')
    return `The last payment did not go through. The store will keep trying until ${date}.`;
  return `${renews ? 'Renews' : 'Ends'} on ${date}.`;
}
