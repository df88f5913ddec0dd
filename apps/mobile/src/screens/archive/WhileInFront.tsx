import { useIsFocused } from '@react-navigation/native';
import { Activity, useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

/**
 * In a browser a covered screen has no layout. A list left running there would measure every row as empty,
 * draw them all and lose its place, so it is paused until it is in front again.
 */
export function WhileInFront({ children }: { children: ReactElement }): ReactElement {
  const isPaused = !useIsFocused() && Platform.OS === 'web';
  // A paused FlashList still asks for the rows it last drew, so it gets new ones only once it runs again.
  const [wasPaused, setWasPaused] = useState(isPaused);
  useEffect(() => setWasPaused(isPaused), [isPaused]);
  const [held, setHeld] = useState(children);
  if (!isPaused && !wasPaused && held !== children) setHeld(children);
  return <Activity mode={isPaused ? 'hidden' : 'visible'}>{held}</Activity>;
}
