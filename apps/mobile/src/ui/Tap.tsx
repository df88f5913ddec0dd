import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { spaceBarPresses } from './focus';
import { TARGET } from './theme';

export interface TapProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  onPress(): unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Anything that can be pressed: big enough for a thumb, and dimmed while it is held. */
export function Tap({ onPress, role = 'button', style, disabled, ...rest }: TapProps): ReactElement {
  const press = (): void => void onPress();
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
      {...(role !== 'button' && role !== 'link' && !disabled && spaceBarPresses(press))}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
