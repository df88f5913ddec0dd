import type { Store } from '@journal/core/store.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from '../../core-context';
import { Text } from '../../ui/Text';
import { space, useColors } from '../../ui/theme';

export interface Work {
  label: string;
  /** From 0 to 1. A store, so that only this line draws again as it moves. */
  done: Store<number>;
}

export function ProgressLine({ label, done }: Work): ReactElement {
  const colors = useColors();
  const percent = useStore(done, (part) => Math.round(part * 100));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.line}
    >
      <Text variant="caption" tone="soft">
        {label}
      </Text>
      <View style={[styles.bar, { backgroundColor: colors.line }]}>
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.accent }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: space.s, paddingVertical: space.s },
  bar: { height: 3, borderRadius: 2 },
});
