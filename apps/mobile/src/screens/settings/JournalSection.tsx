import type { ReactElement } from 'react';
import { useCore, useStore } from '../../core-context';
import { useAppNavigation } from '../../navigation/routes';
import { lastBackup } from '../../parts/backup-words';
import { Row, Section } from '../../ui/Rows';

export function JournalSection(): ReactElement {
  const { settings, account } = useCore();
  const navigation = useAppNavigation();
  const lastBackupAt = useStore(settings, (values) => values.lastBackupAt);
  const hasWindow = useStore(account.plan, (plan) => plan.archiveDays !== null);
  return (
    <Section title="Your journal">
      <Row
        label="Backup and export"
        detail={lastBackup(lastBackupAt)}
        onPress={() => navigation.navigate('Backup')}
      />
      {hasWindow && (
        <Row label="Delete older sessions" onPress={() => navigation.navigate('OlderSessions')} />
      )}
      <Row label="Delete all data" tone="danger" onPress={() => navigation.navigate('Erase')} />
    </Section>
  );
}
