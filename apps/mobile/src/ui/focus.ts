import { AccessibilityInfo, type TextInstance } from 'react-native';

export function moveFocusTo(text: TextInstance): void {
  AccessibilityInfo.sendAccessibilityEvent(text, 'focus');
}

/** Only a browser needs telling that the space bar works a switch or a radio button. */
export const spaceBarPresses: (press: () => void) => object = () => ({});
