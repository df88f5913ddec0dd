import { ignoreStorageError } from '@journal/core/storage/database.ts';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useCore, useStore } from '../../core-context';
import type { RouteProps } from '../../navigation/routes';
import { lastBackup } from '../../parts/backup-words';
import { PhraseSheet, useStoredPhrase } from '../../parts/PhraseWords';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Heading } from '../../ui/Heading';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Rows';
import { BackButton, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

const CONFIRMATION = 'DELETE';

export function EraseScreen({ navigation }: RouteProps<'Erase'>): ReactElement {
  const { settings, eraseEverything } = useCore();
  const lastBackupAt = useStore(settings, (values) => values.lastBackupAt);
  const phrase = useStoredPhrase(lastBackupAt);
  const [showingPhrase, setShowingPhrase] = useState(false);
  const [typed, setTyped] = useState('');
  const [erasing, setErasing] = useState(false);

  async function erase(): Promise<void> {
    setErasing(true);
    await eraseEverything()
      .catch(ignoreStorageError)
      .finally(() => setErasing(false));
  }

  return (
    <Screen header={<BackButton onPress={navigation.goBack} />}>
      <Heading>Delete all data</Heading>
      {phrase && (
        <Notice message="Your recovery phrase is deleted too, and your backups will not open without it. Make sure that you have it written down.">
          <Button kind="quiet" label="Show recovery phrase" onPress={() => setShowingPhrase(true)} />
        </Notice>
      )}
      <Text tone="soft">
        This removes every session and setting from this device, with your sign-in and reminders. It cannot be
        undone. Backups and exports that you saved elsewhere stay where they are.
      </Text>
      <Text tone="soft">
        It does not cancel a subscription. You can do that in the App Store or Google Play, or bring Premium
        back with Restore Purchases.
      </Text>
      <Row
        label="Back up first"
        detail={lastBackup(lastBackupAt)}
        onPress={() => navigation.navigate('Backup')}
      />
      <View style={{ flexGrow: 1 }} />
      <Field
        label={`Type ${CONFIRMATION} to confirm`}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Button
        tone="danger"
        label="Delete everything"
        disabled={erasing || typed.trim().toUpperCase() !== CONFIRMATION}
        onPress={erase}
      />
      {showingPhrase && phrase && <PhraseSheet phrase={phrase} onClose={() => setShowingPhrase(false)} />}
    </Screen>
  );
}
