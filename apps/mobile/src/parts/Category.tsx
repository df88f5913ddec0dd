import { CATEGORY_LABELS, type CategoryId } from '@journal/core/prompts/categories.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text';
import { useColors, type Colors } from '../ui/theme';

const HUES: Record<CategoryId, keyof Colors['hues']> = {
  impermanence: 'clay',
  gratitude: 'ochre',
  self: 'iris',
  relationships: 'rose',
  nature: 'moss',
  koan: 'lake',
};

export function categoryColor(colors: Colors, category: CategoryId): string {
  return colors.hues[HUES[category]];
}

export function CategoryDot({ category }: { category: CategoryId }): ReactElement {
  return <View style={[styles.dot, { backgroundColor: categoryColor(useColors(), category) }]} />;
}

interface CategoryLineProps {
  category: CategoryId;
  before?: string[];
  after?: string[];
}

/** "● 31 Dec · Impermanence · 10 min" */
export function CategoryLine({ category, before = [], after = [] }: CategoryLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <CategoryDot category={category} />
      <Text variant="caption" tone="soft" style={styles.words}>
        {[...before, CATEGORY_LABELS[category], ...after].join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 4 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  words: { flexShrink: 1 },
});
