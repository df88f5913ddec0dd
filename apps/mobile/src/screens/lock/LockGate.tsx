import { useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { useCore, useStore } from '../../core-context';
import { onBack } from '../../ui/back';
import { LockScreen } from './LockScreen';

// Only `visibility` takes a page's text out of reach of the Tab key and of Find.
const UNSEEN = (
  Platform.OS === 'web' ? { visibility: 'hidden' } : { opacity: 0, pointerEvents: 'none' }
) as ViewStyle;

/** What is behind stays mounted, so that unlocking returns to the same screen and the same half-typed words. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const locked = useStore(useCore().lock.locked);

  useEffect(() => {
    if (!locked) return undefined;
    Keyboard.dismiss();
    // Back must not work the screen behind.
    return onBack(() => {
      BackHandler.exitApp();
      return true;
    });
  }, [locked]);

  return (
    <>
      <View aria-hidden={locked} collapsable={false} style={[styles.fill, locked && UNSEEN]}>
        {children}
      </View>
      {locked && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
