import { use, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { Covered } from './covered';
import { Heading } from './Heading';
import { AboveKeyboard } from './Keyboard';
import { FadeIn } from './motion';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { column, space, useColors } from './theme';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A dialog that rises from the bottom. Render it to open it. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement | null {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  if (use(Covered)) return null;
  return (
    <Overlay label={title} onClose={onClose}>
      <AboveKeyboard>
        <FadeIn
          ms={240}
          style={[styles.scrim, { backgroundColor: colors.scrim, paddingTop: insets.top + space.l }]}
        >
          <View
            style={[styles.sheet, { backgroundColor: colors.background }]}
            onAccessibilityEscape={onClose}
          >
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[column, styles.content, { paddingBottom: insets.bottom + space.m }]}
            >
              <Heading>{title}</Heading>
              {children}
            </ScrollView>
          </View>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
        </FadeIn>
      </AboveKeyboard>
    </Overlay>
  );
}

interface ConfirmProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm(): unknown;
  onClose(): void;
}

export function Confirm(props: ConfirmProps): ReactElement {
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <Text tone="soft">{props.message}</Text>
      <View style={styles.actions}>
        <Button
          label={props.confirmLabel}
          tone={props.destructive ? 'danger' : 'accent'}
          onPress={props.onConfirm}
        />
        <Button kind="quiet" label={props.cancelLabel ?? 'Cancel'} onPress={props.onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Reversed, so that the sheet comes first for a keyboard and last for the eye.
  scrim: { flex: 1, flexDirection: 'column-reverse' },
  outside: { flex: 1 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: column.maxWidth,
    alignSelf: 'center',
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
  },
  content: { paddingTop: 28, gap: space.m },
  actions: { gap: space.s, marginTop: space.s },
});
