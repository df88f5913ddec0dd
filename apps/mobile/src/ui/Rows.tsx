import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text, type TextProps } from './Text';
import { space, useColors } from './theme';

/** A titled group of rows, with hairlines in place of a box. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <Text variant="serif" heading={2} style={styles.sectionTitle}>
        {title}
      </Text>
      {children}
    </View>
  );
}

interface RowWords {
  label: string;
  detail?: string;
  tone?: TextProps['tone'];
}

interface RowProps extends RowWords {
  value?: string;
  /** Shown at the end of a row that can be pressed. Null for none. */
  icon?: IconName | null;
  onPress?(): unknown;
  disabled?: boolean;
}

export function Row({ value, icon = 'forward', onPress, disabled, ...words }: RowProps): ReactElement {
  const style = [styles.row, { borderColor: useColors().line }];
  const content = (
    <>
      <Words {...words} />
      {value !== undefined && (
        <Text tone="soft" style={styles.value}>
          {value}
        </Text>
      )}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Tap onPress={onPress} disabled={disabled} style={style}>
      {content}
      {icon && <Icon name={icon} size={16} />}
    </Tap>
  );
}

interface SwitchRowProps extends RowWords {
  value: boolean;
  onChange(value: boolean): unknown;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...words }: SwitchRowProps): ReactElement {
  const colors = useColors();
  const track = value
    ? { backgroundColor: colors.accent, borderColor: colors.accent, alignItems: 'flex-end' as const }
    : { borderColor: colors.edge };
  return (
    <Tap
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, { borderColor: colors.line }]}
    >
      <Words {...words} />
      <View style={[styles.track, track]}>
        <View style={[styles.thumb, { backgroundColor: value ? colors.onAccent : colors.edge }]} />
      </View>
    </Tap>
  );
}

/** One of a list of choices. Put the list in a View with the `radiogroup` role. */
export function RadioRow(
  props: RowWords & { chosen: boolean; onPress(): unknown; mark?: ReactNode },
): ReactElement {
  const { chosen, onPress, mark, ...words } = props;
  const colors = useColors();
  return (
    <Tap
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.row, { borderColor: colors.line }]}
    >
      {mark}
      <Words {...words} />
      {chosen && <Icon name="check" color={colors.accent} />}
    </Tap>
  );
}

function Words({ label, detail, tone }: RowWords): ReactElement {
  return (
    <View style={styles.words}>
      <Text tone={tone}>{label}</Text>
      {detail !== undefined && (
        <Text variant="caption" tone="soft">
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: space.m },
  sectionTitle: { marginBottom: space.s },
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    borderTopWidth: 1,
  },
  words: { flexGrow: 1, flexShrink: 1, gap: 2 },
  value: { flexShrink: 1, textAlign: 'right' },
  track: { width: 46, height: 28, padding: 3, borderRadius: 14, borderWidth: 1 },
  thumb: { width: 20, height: 20, borderRadius: 10 },
});
