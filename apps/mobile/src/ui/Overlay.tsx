import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

export interface OverlayProps {
  /** Names the dialog in a browser. */
  label: string;
  /** For Android's Back, and a browser's Escape key. */
  onClose(): void;
  children: ReactNode;
}

/** Covers the whole window, and any overlay that opened before it. */
export function Overlay({ onClose, children }: OverlayProps): ReactElement {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  if (Platform.OS === 'android') {
    return (
      <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
        {children}
      </Modal>
    );
  }
  // Not a Modal, which iOS never shows if another one, or the file picker, is up as it opens.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}
