import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCore } from '../core-context';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { RADIUS, space, useColors } from '../ui/theme';

/** The twelve words, numbered, to be copied by hand. */
export function PhraseWords({ phrase }: { phrase: string }): ReactElement {
  const colors = useColors();
  return (
    <View
      role="list"
      aria-label="Recovery phrase"
      style={[styles.card, { backgroundColor: colors.card, borderColor: colors.line }]}
    >
      {phrase.split(' ').map((word, index) => (
        <View key={index} role="listitem" accessible style={styles.item}>
          <Text variant="caption" tone="soft" style={styles.number}>
            {index + 1}
          </Text>
          <Text variant="serif" selectable>
            {word}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function PhraseSheet({ phrase, onClose }: { phrase: string; onClose(): void }): ReactElement {
  return (
    <Sheet title="Your recovery phrase" onClose={onClose}>
      <Text tone="soft">Your backups open only with these words, in this order.</Text>
      <PhraseWords phrase={phrase} />
      <Button kind="outline" label="Close" onPress={onClose} />
    </Sheet>
  );
}

/** This device's phrase, or null. It is looked up again whenever `occasion` changes. */
export function useStoredPhrase(occasion: unknown): string | null {
  const { archive } = useCore();
  const [phrase, setPhrase] = useState<string | null>(null);
  useEffect(() => void archive.phrase.stored().then(setPhrase), [archive, occasion]);
  return phrase;
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.s,
    padding: space.m,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  item: { minWidth: '50%', flexDirection: 'row', alignItems: 'baseline', gap: 10, paddingRight: space.s },
  number: { minWidth: 18, textAlign: 'right' },
});
