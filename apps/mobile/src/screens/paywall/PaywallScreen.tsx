import type { BuyResult, Offer } from '@journal/core/account/purchases.ts';
import { useEffect, useState, type ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { useCore, useStore } from '../../core-context';
import { useAppNavigation } from '../../navigation/routes';
import { useRestore } from '../../parts/use-restore';
import { Button } from '../../ui/Button';
import { Heading } from '../../ui/Heading';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Rows';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Plans } from './Plans';

const RESULTS: Record<BuyResult, string | null> = {
  premium: null,
  cancelled: null,
  pending: 'The store is waiting for approval or payment. Premium begins when that comes through.',
  'already-owned': 'This store account already has Premium. Use Restore to bring it here.',
  unconfirmed:
    'The purchase went through but could not be confirmed yet. The app will try again; there is no need to buy twice.',
  refused: 'That purchase could not be verified. If you were charged, use Restore.',
  failed: 'The store could not complete the purchase. Try again later.',
};

export function PaywallScreen(): ReactElement {
  const { account, serverUrl } = useCore();
  const navigation = useAppNavigation();
  const subscribed = useStore(account.plan, (plan) => plan.premium);
  const restoring = useRestore();
  const [offer, setOffer] = useState<Offer | null>(null);
  const [picked, setPicked] = useState<string | null>(null);
  const [buying, setBuying] = useState<BuyResult | 'working' | null>(null);

  useEffect(() => {
    if (!offer) void account.purchases.offer().then(setOffer);
  }, [account, offer]);

  const priced = offer?.kind === 'plans' ? offer : null;
  const plan = priced?.plans.find(({ id }) => id === picked) ?? priced?.plans[0];
  const busy = buying === 'working' || restoring.working;
  const message = (buying !== 'working' && buying && RESULTS[buying]) || restoring.message;

  async function buy(): Promise<void> {
    if (!plan) return;
    setBuying('working');
    setBuying(await account.purchases.buy(plan.id));
  }

  function restore(): Promise<void> {
    setBuying(null);
    return restoring.restore();
  }

  const actions = (
    <>
      <Button label="Buy" disabled={!plan || busy} onPress={buy} />
      <View style={styles.links}>
        <Button kind="link" label="Restore" disabled={busy} onPress={restore} />
        <Button
          kind="link"
          role="link"
          label="Privacy"
          onPress={() => Linking.openURL(`${serverUrl}/privacy`)}
        />
        <Button kind="link" role="link" label="Terms" onPress={() => Linking.openURL(`${serverUrl}/terms`)} />
      </View>
    </>
  );
  return (
    <Screen
      header={<Button kind="quiet" label="Close" onPress={navigation.goBack} style={styles.close} />}
      footer={
        <>
          {message && <Notice alert message={message} />}
          {subscribed ? <Button label="Continue" onPress={navigation.goBack} /> : actions}
        </>
      }
    >
      <Heading variant="display">{subscribed ? 'Premium is on' : 'Stay longer with a question'}</Heading>
      <View>
        <Row
          label="No turn limit"
          detail={`As many AI questions as a session needs${priced ? `, up to ${priced.quotas.premium} a day` : ''}. AI can only ask about words that you agree to send.`}
        />
        <Row label="Your whole archive" detail="Every session you have sat, and search across all of them." />
        <Row label="Your choice of category" detail="Stay with one for as long as you like." />
      </View>
      {!subscribed && (
        <View style={styles.offer}>
          {priced && plan && <Plans plans={priced.plans} chosen={plan} onChoose={setPicked} />}
          {!offer && (
            <Text variant="caption" tone="soft" role="status">
              Asking the store for its prices.
            </Text>
          )}
          {offer?.kind === 'no-store' && (
            <Notice message="Premium is bought in the phone app. If you have it there, use Restore and sign in." />
          )}
          {offer?.kind === 'unreachable' && (
            <Notice alert message="The plans could not be loaded. Check your connection.">
              <Button kind="quiet" label="Retry" onPress={() => setOffer(null)} />
            </Notice>
          )}
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  close: { marginLeft: 'auto' },
  offer: { flexGrow: 1, justifyContent: 'flex-end' },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.xl,
    marginBottom: -space.m,
  },
});
