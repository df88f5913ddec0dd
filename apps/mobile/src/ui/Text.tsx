import type { ReactElement, Ref } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextInstance,
  type TextProps as NativeTextProps,
} from 'react-native';
import { SERIF, SERIF_ITALIC } from './fonts';
import { useColors } from './theme';

export const typeScale = StyleSheet.create({
  /** The day's prompt, and the title of a tab. */
  display: { fontFamily: SERIF, fontSize: 33, lineHeight: 40 },
  /** A question being answered, and the title of a screen or sheet. */
  title: { fontFamily: SERIF, fontSize: 28, lineHeight: 34 },
  /** A prompt in a list. */
  serif: { fontFamily: SERIF, fontSize: 21, lineHeight: 27 },
  /** A follow-up question in a transcript. */
  asked: { fontFamily: SERIF_ITALIC, fontSize: 21, lineHeight: 28 },
  body: { fontSize: 17, lineHeight: 25 },
  label: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  caption: { fontSize: 14, lineHeight: 20 },
});

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  tone?: 'text' | 'soft' | 'accent' | 'onAccent' | 'danger';
  /** Marks a heading of this level for screen readers. */
  heading?: 1 | 2;
  centered?: boolean;
  ref?: Ref<TextInstance>;
}

export function Text({
  variant = 'body',
  tone = 'text',
  heading,
  centered,
  style,
  ...rest
}: TextProps): ReactElement {
  const color = useColors()[tone];
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      maxFontSizeMultiplier={2}
      style={[typeScale[variant], { color }, centered && styles.centered, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
