import type { LockedBackup } from '@journal/core/archive/transfer/importing.ts';
import type { Progress } from '@journal/core/archive/transfer/merge.ts';
import { explainRefusal } from '@journal/core/archive/transfer/refusal.ts';
import { ignoreStorageError } from '@journal/core/storage/database.ts';
import { createStore } from '@journal/core/store.ts';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useCore, useStore } from '../../core-context';
import type { RouteProps } from '../../navigation/routes';
import { lastBackup } from '../../parts/backup-words';
import { PhraseSheet, useStoredPhrase } from '../../parts/PhraseWords';
import { Button } from '../../ui/Button';
import { Heading } from '../../ui/Heading';
import { Notice } from '../../ui/Notice';
import { Row, Section } from '../../ui/Rows';
import { BackButton, Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { NewPhraseSheet } from './NewPhraseSheet';
import { describe, type Outcome } from './outcomes';
import { PhraseEntry } from './PhraseEntry';
import { ProgressLine, type Work } from './ProgressLine';

export function BackupScreen({ navigation }: RouteProps<'Backup'>): ReactElement {
  const { archive, settings } = useCore();
  const lastBackupAt = useStore(settings, (values) => values.lastBackupAt);
  const [work, setWork] = useState<Work | null>(null);
  const [outcome, setOutcome] = useState<Outcome>();
  const [locked, setLocked] = useState<LockedBackup | null>(null);
  const [typed, setTyped] = useState('');
  const [sheet, setSheet] = useState<'new-phrase' | 'phrase' | null>(null);
  // The same words however often the sheet is opened: some may already be on paper.
  const [suggested] = useState(archive.phrase.suggest);
  const phrase = useStoredPhrase(outcome);
  const busy = work !== null;

  /** Undefined when storage failed, which the banner at the top of the app explains. */
  async function run<Result>(
    label: string,
    job: (progress: Progress) => Promise<Result>,
  ): Promise<Result | undefined> {
    const done = createStore(0);
    setOutcome(undefined);
    setWork({ label, done });
    try {
      return await job(done.set);
    } catch (error) {
      ignoreStorageError(error);
    } finally {
      setWork(null);
    }
  }

  async function backUp(): Promise<void> {
    setSheet(null);
    const result = await run('Making the backup', archive.backUp);
    if (result?.kind === 'needs-phrase') setSheet('new-phrase');
    else setOutcome(result);
  }

  async function exportAs(format: 'markdown' | 'json'): Promise<void> {
    setOutcome(await run('Exporting', (progress) => archive.exportAs(format, progress)));
  }

  async function importFile(): Promise<void> {
    const file = await archive.pickFile();
    if (!file) return;
    const result = await run('Importing', (progress) => archive.importFile(file, progress));
    if (result?.kind === 'needs-phrase') setLocked(result);
    else setOutcome(result);
  }

  async function unlock(backup: LockedBackup, words: string): Promise<string | null> {
    const result = await run('Importing', (progress) => backup.unlock(words, progress));
    if (result?.kind === 'refused' && result.cause === 'wrong-phrase') return explainRefusal(result);
    setLocked(null);
    setTyped('');
    setOutcome(result);
    return null;
  }

  return (
    <Screen
      header={<BackButton onPress={navigation.goBack} />}
      footer={
        <>
          {work && !locked && <ProgressLine {...work} />}
          {outcome && <Notice alert message={describe(outcome)} />}
          <Button label="Back up now" disabled={busy} onPress={backUp} />
        </>
      }
    >
      <Heading>Backup and export</Heading>
      <Text tone="soft">
        Your journal lives only on this device. A backup is one encrypted file with every session in it, for
        you to keep somewhere else.
      </Text>
      <View>
        <Row label={lastBackup(lastBackupAt)} />
        {phrase && <Row label="Show recovery phrase" onPress={() => setSheet('phrase')} />}
        <Row
          label="Import a file"
          detail="Restores a backup or a JSON export. The newer copy of each session is kept."
          disabled={busy}
          onPress={importFile}
        />
      </View>
      <Section title="Export">
        <Row
          label="Export as Markdown"
          detail="To read or print. Not encrypted."
          disabled={busy}
          onPress={() => exportAs('markdown')}
        />
        <Row
          label="Export as JSON"
          detail="For other programs, or to import. Not encrypted."
          disabled={busy}
          onPress={() => exportAs('json')}
        />
      </Section>

      {sheet === 'new-phrase' && (
        <NewPhraseSheet phrase={suggested} onKept={backUp} onClose={() => setSheet(null)} />
      )}
      {sheet === 'phrase' && phrase && <PhraseSheet phrase={phrase} onClose={() => setSheet(null)} />}
      {locked && (
        <Sheet title="Open this backup" onClose={() => setLocked(null)}>
          <Text tone="soft">Type the recovery phrase that it was made with.</Text>
          <PhraseEntry
            action="Restore"
            disabled={busy}
            typed={typed}
            onType={setTyped}
            onPhrase={(words) => unlock(locked, words)}
          />
          {work ? (
            <ProgressLine {...work} />
          ) : (
            <Button kind="quiet" label="Cancel" onPress={() => setLocked(null)} />
          )}
        </Sheet>
      )}
    </Screen>
  );
}
