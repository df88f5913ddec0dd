import type { OlderEntry } from '@journal/core/archive/listing.ts';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCore } from '../../core-context';
import type { RouteProps } from '../../navigation/routes';
import { DeleteSession } from '../../parts/DeleteSession';
import { duration, fullDate } from '../../parts/format';
import { useArchivePages } from '../../parts/use-archive';
import { Heading } from '../../ui/Heading';
import { Row } from '../../ui/Rows';
import { BackButton, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { column, space } from '../../ui/theme';

const PAGE = 200;
const TIME_OF_DAY = { hour: 'numeric', minute: '2-digit' } as const;

export function OlderSessionsScreen({ navigation }: RouteProps<'OlderSessions'>): ReactElement {
  const { rows, more } = useArchivePages<OlderEntry>(useCore().archive.older, PAGE);
  const [deleting, setDeleting] = useState<OlderEntry | null>(null);
  return (
    <Screen scrolls={false} header={<BackButton onPress={navigation.goBack} />}>
      <FlashList
        data={rows}
        keyExtractor={({ id }) => id}
        onEndReached={more}
        onEndReachedThreshold={4}
        ListHeaderComponent={
          <View style={[column, styles.header]}>
            <Heading>Older sessions</Heading>
            <Text tone="soft">
              {rows?.length === 0
                ? 'There are none. Every session you have is in the Archive.'
                : 'These are kept on this device, and are part of every backup and export. Choose one to delete it.'}
            </Text>
          </View>
        }
        renderItem={({ item }) => (
          <View style={column}>
            <Row
              label={fullDate(item.date)}
              detail={`${new Date(item.startedAt).toLocaleTimeString(undefined, TIME_OF_DAY)} · ${duration(item.elapsedSeconds)}`}
              value="Delete"
              icon={null}
              onPress={() => setDeleting(item)}
            />
          </View>
        )}
      />
      {deleting && <DeleteSession session={deleting} onClose={() => setDeleting(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: space.m, paddingTop: space.s, paddingBottom: space.l } });
