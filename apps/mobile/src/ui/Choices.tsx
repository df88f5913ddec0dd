import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tap } from './Tap';
import { Text } from './Text';
import { space, TARGET, useColors } from './theme';

export interface Choice<Value> {
  value: Value;
  /** A word, a number or an icon. */
  face: ReactNode;
  /** What a screen reader says, when the face alone would not do. */
  label?: string;
}

interface ChoicesProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  chosen: Value;
  onChoose(value: Value): unknown;
  /** Spreads the choices over the full width. */
  spread?: boolean;
}

/** A short line of options, one of them circled. */
export function Choices<Value>({
  label,
  choices,
  chosen,
  onChoose,
  spread,
}: ChoicesProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, spread ? styles.spread : styles.packed]}>
      {choices.map((choice) => {
        const isChosen = choice.value === chosen;
        return (
          <Tap
            key={String(choice.value)}
            role="radio"
            aria-checked={isChosen}
            aria-label={choice.label}
            onPress={() => onChoose(choice.value)}
            style={[
              styles.choice,
              !spread && styles.worded,
              isChosen && { borderColor: colors.accent, backgroundColor: colors.tint },
            ]}
          >
            {typeof choice.face === 'string' ? (
              <Text variant="label" tone={isChosen ? 'accent' : 'soft'}>
                {choice.face}
              </Text>
            ) : (
              choice.face
            )}
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  packed: { gap: space.xs },
  choice: { alignItems: 'center', borderRadius: TARGET, borderWidth: 1, borderColor: 'transparent' },
  worded: { paddingHorizontal: 14 },
});
