import { excessLength } from '@journal/core/session/turns.ts';
import type { ReactElement, Ref } from 'react';
import { useCore, useStore } from '../../core-context';
import { count } from '../../parts/format';
import { Field, type FieldHandle } from '../../ui/Field';

/** The only part of Reflect that renders again on each keystroke or dictated word. */
export function DraftField({ ref }: { ref: Ref<FieldHandle> }): ReactElement {
  const { draft } = useCore().practice;
  const text = useStore(draft, (value) => value.text);
  const excess = excessLength(text);
  return (
    <Field
      ref={ref}
      label="Your reflection"
      hideLabel
      multiline
      fills
      placeholder="Speak, or type here"
      value={text}
      onChangeText={(typed) => draft.write(typed, 'typed')}
      error={
        excess > 0
          ? `This is ${count(excess, 'character')} too long to send. Shorten it, or Finish to keep it whole.`
          : null
      }
      // It scrolls inside itself and never grows, so the line being written stays above the keyboard.
      // A phone ignores `flexBasis` inside a scroll view, and would measure the text.
      style={{ height: 0 }}
    />
  );
}
