import type { Entry } from '@journal/core/archive/entries.ts';
import type { Piece } from '@journal/core/archive/search/excerpt.ts';
import type { Hit } from '@journal/core/archive/search/search.ts';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CategoryLine } from '../../parts/Category';
import { count, duration, monthName } from '../../parts/format';
import { Tap } from '../../ui/Tap';
import { Text, type TextProps } from '../../ui/Text';
import { column, space, useColors } from '../../ui/theme';

interface SessionRowProps {
  row: Entry | Hit;
  /** Shown above the first row of a month. */
  heading: string | null;
  onOpen(id: string): void;
}

export const SessionRow = memo(function SessionRow({ row, heading, onOpen }: SessionRowProps): ReactElement {
  const day = `${Number(row.date.slice(8))} ${monthName(row.date).slice(0, 3)}`;
  const hit = 'excerpt' in row ? row : null;
  return (
    <View style={column}>
      {heading !== null && (
        <Text variant="label" heading={2} style={styles.heading}>
          {heading}
        </Text>
      )}
      <Tap onPress={() => onOpen(row.id)} style={[styles.row, { borderColor: useColors().line }]}>
        <CategoryLine
          category={row.category}
          before={[day]}
          after={[duration(row.elapsedSeconds), count(row.turnCount, 'turn')]}
        />
        <Text variant="serif">{hit ? marked(hit.prompt, 'serif') : row.promptText}</Text>
        {!!hit?.excerpt.length && (
          <Text variant="caption" tone="soft">
            {marked(hit.excerpt, 'caption')}
          </Text>
        )}
      </Tap>
    </View>
  );
});

function marked(pieces: Piece[], variant: TextProps['variant']): ReactNode {
  return pieces.map(({ text, marked }, index) =>
    marked ? (
      <Mark key={index} variant={variant}>
        {text}
      </Mark>
    ) : (
      text
    ),
  );
}

function Mark(props: TextProps): ReactElement {
  return <Text testID="match" style={[styles.mark, { backgroundColor: useColors().tint }]} {...props} />;
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.l, paddingBottom: 12 },
  row: { gap: 6, paddingVertical: space.m, borderTopWidth: 1 },
  mark: { textDecorationLine: 'underline' },
});
