import { useState, type ReactElement, type Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type TextInputInstance,
  type TextInputProps,
} from 'react-native';
import { Text, typeScale } from './Text';
import { RADIUS, space, useColors } from './theme';

export type FieldHandle = TextInputInstance;

interface FieldProps extends TextInputProps {
  label: string;
  /** For a field whose purpose is plain to the eye. Screen readers still get the label. */
  hideLabel?: boolean;
  error?: string | null;
  /** Takes up whatever height is free. */
  fills?: boolean;
  ref?: Ref<FieldHandle>;
}

export function Field({
  label,
  hideLabel,
  error,
  fills,
  style,
  onFocus,
  onBlur,
  ...rest
}: FieldProps): ReactElement {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const resting = error ? colors.danger : colors.line;
  return (
    <View style={[styles.field, fills && styles.fills]}>
      {!hideLabel && (
        <Text variant="caption" tone="soft" aria-hidden>
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        autoComplete="off"
        // Some browsers check spelling on their maker's servers.
        spellCheck={Platform.OS === 'web' ? false : undefined}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.soft}
        cursorColor={colors.accent}
        keyboardAppearance={colors.scheme}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          rest.multiline && [typeScale.body, styles.multiline],
          fills && styles.fills,
          {
            color: colors.text,
            backgroundColor: colors.card,
            borderColor: focused ? colors.accent : resting,
          },
          style,
        ]}
        {...rest}
      />
      {!!error && (
        <Text variant="caption" tone="danger" role="alert">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  fills: { flexGrow: 1 },
  input: {
    minHeight: 48,
    paddingHorizontal: space.m,
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: 14,
    fontSize: typeScale.body.fontSize,
    // The border shows focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 132, paddingTop: space.m, borderRadius: RADIUS, textAlignVertical: 'top' },
});
