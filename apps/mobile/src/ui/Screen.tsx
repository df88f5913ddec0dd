import type { ReactElement, ReactNode, Ref } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewInstance,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from './Icon';
import { AboveKeyboard } from './Keyboard';
import { Tap } from './Tap';
import { column, space, TARGET, useColors } from './theme';

interface ScreenProps {
  children: ReactNode;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays under the thumb, and above the keyboard. */
  footer?: ReactNode;
  /** Drawn behind everything, edge to edge. */
  backdrop?: ReactNode;
  /** False for a screen that brings its own list, which should then apply `column` itself. */
  scrolls?: boolean;
  /** The tab bar already keeps clear of the home bar. */
  aboveTabs?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<ScrollViewInstance>;
  onResize?(): void;
}

export function Screen(props: ScreenProps): ReactElement {
  const { children, header, footer, backdrop, scrolls = true, aboveTabs, contentStyle } = props;
  const insets = useSafeAreaInsets();
  const frame = {
    backgroundColor: useColors().background,
    paddingTop: Math.max(insets.top, space.m),
    paddingBottom: aboveTabs ? 0 : Math.max(insets.bottom, space.s),
  };
  return (
    <View role="main" style={[styles.screen, frame]}>
      {backdrop}
      <AboveKeyboard>
        {header && <View style={[column, styles.header]}>{header}</View>}
        {scrolls ? (
          <ScrollView
            ref={props.scrollRef}
            onLayout={props.onResize}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.content, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer && <View style={[column, styles.footer]}>{footer}</View>}
      </AboveKeyboard>
    </View>
  );
}

/** For the start of a Screen's header. */
export function BackButton({ onPress }: { onPress(): void }): ReactElement {
  return (
    <Tap aria-label="Back" onPress={onPress} style={styles.back}>
      <Icon name="back" color={useColors().accent} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  header: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.m,
  },
  content: { flexGrow: 1, paddingTop: space.s, paddingBottom: space.m, gap: space.m },
  footer: { paddingTop: space.s, paddingBottom: space.m, gap: space.s },
  back: { marginLeft: -6 },
});
