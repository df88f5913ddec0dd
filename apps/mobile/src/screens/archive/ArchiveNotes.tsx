import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCore, useStore } from '../../core-context';
import { useAppNavigation } from '../../navigation/routes';
import { useArchiveQuery } from '../../parts/use-archive';
import { Button } from '../../ui/Button';
import { Rings } from '../../ui/Rings';
import { Text } from '../../ui/Text';
import { column, space, useColors } from '../../ui/theme';

/** One quiet line, once many sessions exist nowhere else. */
export function BackupReminder(): ReactElement | null {
  const { archive, settings } = useCore();
  const navigation = useAppNavigation();
  const lastBackupAt = useStore(settings, (values) => values.lastBackupAt);
  const due = useArchiveQuery(useCallback(() => archive.backupIsDue(lastBackupAt), [archive, lastBackupAt]));
  if (!due) return null;
  const label = lastBackupAt ? 'Recent sessions are not in a backup yet' : 'Your journal has no backup yet';
  return <Button kind="link" label={label} onPress={() => navigation.navigate('Backup')} />;
}

export function NothingFound({ inCategory }: { inCategory: boolean }): ReactElement {
  return (
    <Blank
      title="Nothing found"
      message={inCategory ? 'Try all categories, or fewer words.' : 'Try fewer words, or the start of one.'}
    />
  );
}

/** What ends the list: that it is empty, or that more is kept than the plan shows. */
export function ListEnd({ isEmpty }: { isEmpty: boolean }): ReactElement {
  const { archive, account } = useCore();
  const navigation = useAppNavigation();
  const { line } = useColors();
  const hasWindow = useStore(account.plan, (plan) => plan.archiveDays !== null);
  const older = useArchiveQuery(useCallback(() => archive.older({ limit: 1 }), [archive]));
  const hasOlder = !!older?.length;
  const isNew = isEmpty && older?.length === 0;
  return (
    <>
      {isNew && (
        <Blank title="Nothing here yet" message="Each sitting is kept here, with the words you found for it.">
          <Button kind="quiet" label="Restore from a backup" onPress={() => navigation.navigate('Backup')} />
        </Blank>
      )}
      {isEmpty && hasOlder && (
        <Blank title="Your journal is kept" message="Sessions from the last seven days appear here." />
      )}
      {hasWindow && (hasOlder || !isEmpty) && (
        <View style={column}>
          <View style={[styles.end, { borderColor: line }]}>
            <Button
              kind="link"
              label="Older sessions kept — unlock with Premium"
              onPress={() => navigation.navigate('Paywall')}
            />
            {hasOlder && (
              <Button
                kind="link"
                tone="soft"
                label="Delete older sessions"
                onPress={() => navigation.navigate('OlderSessions')}
              />
            )}
          </View>
        </View>
      )}
    </>
  );
}

function Blank({
  title,
  message,
  children,
}: {
  title: string;
  message: string;
  children?: ReactElement;
}): ReactElement {
  return (
    <View style={[column, styles.blank]}>
      <Rings size={112} style={styles.rings} />
      <Text variant="serif" heading={2} centered>
        {title}
      </Text>
      <Text tone="soft" centered>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  end: { borderTopWidth: 1, paddingTop: space.s },
  blank: { alignItems: 'center', gap: space.s, paddingVertical: space.xl },
  rings: { marginVertical: space.m },
});
