import { use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Covered } from './covered';

/** Says something to a screen reader, each time the text changes, without showing it. */
export function Announcement({ text }: { text: string | null }): null {
  const covered = use(Covered);
  useEffect(() => {
    if (text && !covered) AccessibilityInfo.announceForAccessibility(text);
  }, [text, covered]);
  return null;
}
