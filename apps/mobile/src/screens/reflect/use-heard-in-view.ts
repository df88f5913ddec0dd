import { useEffect, type RefObject } from 'react';
import { Platform } from 'react-native';
import { useCore } from '../../core-context';
import type { FieldHandle } from '../../ui/Field';

/** A field follows the keys but not text that is set from outside, so dictation would run out of sight. */
export function useHeardInView(field: RefObject<FieldHandle | null>): void {
  const { practice, voice } = useCore();
  useEffect(() => {
    function showEnd(): void {
      const { length } = practice.draft.get().text;
      if (Platform.OS === 'web') (field.current as HTMLElement | null)?.scrollTo({ top: 1e6 });
      else field.current?.setSelection(length, length);
    }
    // By the next frame the words are drawn. A hand edit has ended dictation by then, and keeps its place.
    return practice.draft.subscribe(() =>
      requestAnimationFrame(() => voice.dictation.hearing.get() && showEnd()),
    );
  }, [field, practice, voice]);
}
