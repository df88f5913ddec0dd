import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCore, useStore } from '../../core-context';
import { SupportLink } from '../../parts/SupportSheet';
import { Button } from '../../ui/Button';
import { Heading } from '../../ui/Heading';
import { Icon } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { Rings } from '../../ui/Rings';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space, useColors } from '../../ui/theme';

export function LockScreen(): ReactElement {
  const { lock, practice } = useCore();
  const { accent } = useColors();
  const refused = useStore(lock.refused);
  const running = useStore(practice.timer.sitting, (sitting) => typeof sitting?.runningSince === 'number');
  return (
    <Screen
      contentStyle={styles.content}
      footer={
        <>
          <Button label="Unlock" onPress={lock.unlock} />
          <SupportLink />
        </>
      }
    >
      {/* The Timer behind may have made it light. */}
      <StatusBar style="auto" />
      <View style={styles.mark}>
        <Rings size={200} style={styles.rings} />
        <Icon name="lock" color={accent} />
      </View>
      <Heading centered>Your journal is locked</Heading>
      {running && (
        <Text tone="soft" centered>
          Your sitting goes on, and the bell will still mark its end.
        </Text>
      )}
      {refused &&
        (lock.method === 'passkey' ? (
          <Notice
            alert
            message="It did not open. Your words are safe. If the passkey is gone, make a new one."
          >
            <Button kind="quiet" label="Make a new passkey" onPress={lock.renew} />
          </Notice>
        ) : (
          <Notice alert message="It did not open. Your words are safe. The phone’s passcode works too." />
        ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  mark: { height: 200, alignItems: 'center', justifyContent: 'center', marginBottom: space.s },
  rings: { position: 'absolute' },
});
