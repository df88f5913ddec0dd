import { RESTORE_MESSAGES } from '@journal/core/account/messages.ts';
import type { RestoreOutcome } from '@journal/core/account/purchases.ts';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCore, useStore } from '../../core-context';
import type { RouteProps } from '../../navigation/routes';
import { useOutcome } from '../../parts/use-outcome';
import { Button } from '../../ui/Button';
import { Heading } from '../../ui/Heading';
import { Notice } from '../../ui/Notice';
import { CornerRings } from '../../ui/Rings';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { AddressStep } from './AddressStep';
import { CodeStep } from './CodeStep';

export function SignInScreen({ navigation, route }: RouteProps<'SignIn'>): ReactElement {
  const signedIn = useStore(useCore().account.signedIn);
  const toRestore = route.params?.thenRestore ?? false;
  const [address, setAddress] = useState('');
  const [mailed, setMailed] = useState(false);

  // A link can finish the sign-in at any moment, so the step follows the account and not a button.
  if (signedIn) return <SignedIn toRestore={toRestore} onDone={navigation.goBack} />;
  if (mailed) return <CodeStep address={address} onBack={() => setMailed(false)} />;
  return (
    <AddressStep
      toRestore={toRestore}
      address={address}
      onChange={setAddress}
      onMailed={() => setMailed(true)}
      onBack={navigation.goBack}
    />
  );
}

function SignedIn({ toRestore, onDone }: { toRestore: boolean; onDone(): void }): ReactElement {
  const { account, lock } = useCore();
  const locked = useStore(lock.locked);
  const { busy, result, run } = useOutcome<RestoreOutcome>();
  // The store may ask for a password, which should not appear over the lock screen.
  const due = toRestore && !locked && result === null;
  useEffect(() => {
    if (due) run(account.restore);
  }, [due, run, account]);

  const message = busy ? 'Looking for your purchases.' : result && RESTORE_MESSAGES[result];
  return (
    <Screen
      backdrop={<CornerRings />}
      contentStyle={styles.centred}
      footer={<Button label="Done" onPress={onDone} />}
    >
      <Heading>You are signed in</Heading>
      <Text tone="soft">Premium follows this account to your other devices. Your journal stays here.</Text>
      {!!message && (
        <Notice alert message={message}>
          {result === 'unreachable' && (
            <Button kind="quiet" label="Retry" onPress={() => run(account.restore)} />
          )}
        </Notice>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ centred: { justifyContent: 'center' } });
