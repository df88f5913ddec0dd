import { useIsFocused } from '@react-navigation/native';
import { Activity, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';

/**
 * In a browser a covered screen has no layout. A list left running there would measure every row as empty,
 * draw them all and lose its place, so it is paused until it is in front again.
 */
export function WhileInFront({ children }: { children: ReactNode }): ReactElement {
  const isPaused = !useIsFocused() && Platform.OS === 'web';
  return <Activity mode={isPaused ? 'hidden' : 'visible'}>{children}</Activity>;
}
