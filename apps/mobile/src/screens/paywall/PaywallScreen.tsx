import { BUY_MESSAGES, RESTORE_MESSAGES } from '@journal/core/account/messages.ts';
import type { Catalogue } from '@journal/core/account/purchases.ts';
import { useEffect, useState, type ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { useCore, useStore } from '../../core-context';
import type { RouteProps } from '../../navigation/routes';
import { attempt } from '../../parts/attempt';
import { useOutcome } from '../../parts/use-outcome';
import { useRestore } from '../../parts/use-restore';
import { SERVER_URL } from '../../platform/server-url';
import { Button } from '../../ui/Button';
import { Heading } from '../../ui/Heading';
import { Notice } from '../../ui/Notice';
import { CornerRings } from '../../ui/Rings';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Benefits } from './Benefits';
import { Offers } from './Offers';

export function PaywallScreen({ navigation }: RouteProps<'Paywall'>): ReactElement {
  const { account } = useCore();
  const standing = useStore(account.standing);
  const restore = useRestore();
  const { result: catalogue, run: load } = useOutcome<Catalogue>();
  const { busy, result: message, run } = useOutcome<string>();
  const [chosenId, setChosenId] = useState<string>();
  useEffect(() => load(account.catalogue), [load, account]);

  const offers = Array.isArray(catalogue?.offers) ? catalogue.offers : [];
  const chosen = offers.find(({ id }) => id === chosenId) ?? offers[0];
  const benefits = <Benefits quotas={catalogue?.quotas ?? null} />;

  if (standing === 'premium') {
    return (
      <Screen
        backdrop={<CornerRings />}
        contentStyle={styles.centred}
        footer={<Button label="Done" onPress={navigation.goBack} />}
      >
        <Heading variant="display">Premium is on</Heading>
        {message === RESTORE_MESSAGES.restored && <Notice alert message={message} />}
        {benefits}
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <>
          <Button kind="quiet" tone="soft" label="Close" onPress={navigation.goBack} />
          <Button kind="quiet" label="Restore" disabled={busy} onPress={() => run(restore)} />
        </>
      }
      footer={
        <>
          {message !== null && <Notice alert message={message} />}
          {chosen && (
            <Button
              label={busy ? 'One moment' : 'Buy'}
              disabled={busy}
              onPress={() => run(async () => BUY_MESSAGES[await account.buy(chosen.id)])}
            />
          )}
        </>
      }
    >
      <Heading variant="display">Premium</Heading>
      {standing === 'unconfirmed' && (
        <Notice message="Your Premium is paused until it can be checked online. There is no need to buy again.">
          <Button kind="quiet" label="Check now" onPress={() => attempt(account.recheck())} />
        </Notice>
      )}
      {benefits}
      {!catalogue && <Notice message="Asking for the plans and prices." />}
      {catalogue?.offers === 'no-shop' && (
        <Notice message="Premium is sold in the iPhone and Android apps, not in a browser. If you already have it, sign in on your phone, then choose Restore here." />
      )}
      {catalogue?.offers === 'unreachable' && (
        <Notice alert message="The plans could not be loaded. Check your connection.">
          <Button kind="quiet" label="Retry" onPress={() => load(account.catalogue)} />
        </Notice>
      )}
      {chosen && <Offers offers={offers} chosen={chosen} onChoose={setChosenId} />}
      <SmallPrint />
    </Screen>
  );
}

function SmallPrint(): ReactElement {
  const { shop } = useCore().account;
  return (
    <View>
      <Text variant="caption" tone="soft">
        {shop &&
          `You pay through ${shop.name}. The subscription renews automatically unless you cancel it there at least 24 hours before the period ends. `}
        Export, backup and deletion are always free.
      </Text>
      <View style={styles.links}>
        <Button
          kind="link"
          role="link"
          label="Privacy"
          onPress={() => Linking.openURL(`${SERVER_URL}/privacy`)}
        />
        <Button
          kind="link"
          role="link"
          label="Terms"
          onPress={() => Linking.openURL(`${SERVER_URL}/terms`)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', gap: space.l },
  centred: { justifyContent: 'center' },
});
