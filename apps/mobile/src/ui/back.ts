import { BackHandler } from 'react-native';

/** The newest handler goes first, and returns true if it dealt with Back. */
export function onBack(handler: () => boolean): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', handler);
  return () => subscription.remove();
}

/** React Navigation already pops a screen for Android's Back, and iOS has its swipe. */
export const popOnBack: (pop: () => boolean) => () => void = () => () => undefined;
