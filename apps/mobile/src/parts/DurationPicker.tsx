import { MAX_SECONDS, MIN_SECONDS, PlannedSeconds } from '@journal/core/session/session.ts';
import { useState, type ReactElement } from 'react';
import * as v from 'valibot';
import { Button } from '../ui/Button';
import { Choices, type Choice } from '../ui/Choices';
import { Field } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { count } from './format';

const USUAL_MINUTES = [3, 5, 10, 15, 20];
const TypedMinutes = v.pipe(
  v.string(),
  v.trim(),
  v.digits(),
  v.transform((minutes) => Number(minutes) * 60),
  PlannedSeconds,
);

interface DurationPickerProps {
  label: string;
  seconds: number;
  onChange(seconds: number): void;
}

export function DurationPicker({ label, seconds, onChange }: DurationPickerProps): ReactElement {
  const [typing, setTyping] = useState(false);
  const minutes = seconds / 60;
  const usual = USUAL_MINUTES.includes(minutes);
  const choices: Choice<number | 'custom'>[] = [
    ...USUAL_MINUTES.map((value) => ({ value, face: String(value), label: count(value, 'minute') })),
    usual
      ? { value: 'custom', face: <Icon name="more" />, label: 'Custom length' }
      : { value: 'custom', face: String(minutes), label: `Custom length, ${count(minutes, 'minute')}` },
  ];
  return (
    <>
      <Choices<number | 'custom'>
        spread
        label={label}
        choices={choices}
        chosen={usual ? minutes : 'custom'}
        onChoose={(value) => (value === 'custom' ? setTyping(true) : onChange(value * 60))}
      />
      {typing && <CustomLength minutes={minutes} onChange={onChange} onClose={() => setTyping(false)} />}
    </>
  );
}

function CustomLength(props: {
  minutes: number;
  onChange(seconds: number): void;
  onClose(): void;
}): ReactElement {
  const [typed, setTyped] = useState(String(props.minutes));
  const [refused, setRefused] = useState(false);
  const range = `from ${MIN_SECONDS / 60} to ${MAX_SECONDS / 60}`;

  function set(): void {
    const parsed = v.safeParse(TypedMinutes, typed);
    setRefused(!parsed.success);
    if (!parsed.success) return;
    props.onChange(parsed.output);
    props.onClose();
  }

  return (
    <Sheet title="How long?" onClose={props.onClose}>
      <Field
        label={`Minutes, ${range}`}
        inputMode="numeric"
        selectTextOnFocus
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={set}
        error={refused ? `Choose a whole number ${range}.` : null}
      />
      <Button label="Set length" onPress={set} />
      <Button kind="quiet" label="Cancel" onPress={props.onClose} />
    </Sheet>
  );
}
