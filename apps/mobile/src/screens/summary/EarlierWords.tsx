import type { Session } from '@journal/core/session/session.ts';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCore } from '../../core-context';
import { fullDate } from '../../parts/format';
import { Transcript } from '../../parts/Transcript';
import { useArchiveQuery } from '../../parts/use-archive';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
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
  const when = latest.date === session.date ? 'earlier today' : `on ${fullDate(latest.date)}`;
  return (
    <>
      <Tap onPress={() => setReading(true)} style={[styles.offer, { backgroundColor: colors.tint }]}>
        <Text variant="caption" tone="soft">
          You sat with this prompt {when}
        </Text>
        <Text variant="label" tone="accent">
          Read what you said then
        </Text>
      </Tap>
      {reading && (
        <Sheet title="What you said then" onClose={() => setReading(false)}>
          {earlier.map((then) => (
            <View key={then.id} style={[styles.then, { borderColor: colors.line }]}>
              <Text variant="caption" tone="soft" heading={2}>
                {fullDate(then.date)}
              </Text>
              <Transcript session={then} />
            </View>
          ))}
          <Button kind="outline" label="Close" onPress={() => setReading(false)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  offer: { gap: 2, padding: space.m, borderRadius: space.m },
  then: { gap: space.s, paddingTop: space.m, borderTopWidth: 1 },
});
