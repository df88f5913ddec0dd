import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';
import { space, useColors } from './theme';

interface ButtonProps extends Omit<TapProps, 'children'> {
  label: string;
  /** `primary` is the one thing to do on a screen. `quiet` and `link` are bare words, the link smaller. */
  kind?: 'primary' | 'outline' | 'quiet' | 'link';
  tone?: 'accent' | 'soft' | 'danger';
}

export function Button({
  label,
  kind = 'primary',
  tone = 'accent',
  style,
  ...rest
}: ButtonProps): ReactElement {
  const color = useColors()[tone];
  const pill = kind === 'primary' || kind === 'outline';
  return (
    <Tap
      style={[
        pill && [styles.pill, { borderColor: color }],
        kind === 'primary' && { backgroundColor: color },
        style,
      ]}
      {...rest}
    >
      <Text
        variant={kind === 'link' ? 'caption' : 'label'}
        tone={kind === 'primary' ? 'onAccent' : tone}
        centered={kind !== 'link'}
      >
        {label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 54,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: 27,
    borderWidth: 1,
  },
});
