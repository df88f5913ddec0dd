import type { Session } from '@journal/core/session/session.ts';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCore } from '../../core-context';
import { fullDate } from '../../parts/format';
import { Transcript } from '../../parts/Transcript';
import { useArchiveQuery } from '../../parts/use-archive';
import { Heading } from '../../ui/Heading';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { space, useColors } from '../../ui/theme';

/** Offers what was said to this prompt before: once the new words are in, and only on a tap. */
export function EarlierWords({ session }: { session: Session }): ReactElement | null {
  const { archive } = useCore();
  const colors = useColors();
  const earlier = useArchiveQuery(useCallback(() => archive.earlier(session), [archive, session])) ?? [];
  const [reading, setReading] = useState(false);
  const [latest] = earlier;
  if (!latest || session.turns.length === 0) return null;

  if (reading) {
    return (
      <View style={[styles.card, styles.reading, { backgroundColor: colors.card, borderColor: colors.line }]}>
        <Heading variant="serif" heading={2}>
          What you said then
        </Heading>
        {earlier.map((then) => (
          <View key={then.id} style={[styles.then, { borderColor: colors.line }]}>
            <Text variant="caption" tone="soft">
              {fullDate(then.date)}
            </Text>
            <Transcript session={then} />
          </View>
        ))}
      </View>
    );
  }
  return (
    <Tap onPress={() => setReading(true)} style={[styles.card, { backgroundColor: colors.tint }]}>
      <Text variant="caption" tone="soft">
        You sat with this prompt{' '}
        {latest.date === session.date ? 'earlier today' : `on ${fullDate(latest.date)}`}
      </Text>
      <Text variant="label" tone="accent">
        Read what you said then
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, padding: space.m, borderRadius: space.m },
  reading: { gap: 12, borderWidth: 1 },
  then: { gap: space.s, paddingTop: 12, borderTopWidth: 1 },
});
