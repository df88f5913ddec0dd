import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';

const FILL = { flex: 1 };
const BEHIND = (Platform.OS === 'web' ? { flex: 1, visibility: 'hidden' } : FILL) as ViewStyle;

/** A browser keeps the other tabs in the page, where the Tab key would still reach their controls. */
export function InFront({ children }: { children: ReactNode }): ReactElement {
  return <View style={useIsFocused() ? FILL : BEHIND}>{children}</View>;
}
