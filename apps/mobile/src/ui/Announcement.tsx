import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Says something to a screen reader, each time the text changes, without showing it. */
export function Announcement({ text }: { text: string | null }): null {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return null;
}
