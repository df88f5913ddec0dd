import type { SettingsValues } from '@journal/core/settings/settings.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCore, useStore } from '../../core-context';
import { attempt } from '../../parts/attempt';
import { BellPermission } from '../../parts/BellPermission';
import { count } from '../../parts/format';
import { Choices, type Choice } from '../../ui/Choices';
import { Row, Section, SwitchRow } from '../../ui/Rows';
import { Text } from '../../ui/Text';
import { space, useColors } from '../../ui/theme';
import { ReminderRows } from './ReminderRows';

const SETTLING: Choice<number>[] = [
  { value: 0, face: 'Off', label: 'No settling time' },
  ...[10, 20, 30, 60].map((value) => ({ value, face: String(value), label: count(value, 'second') })),
];

// None shorter: Android stops showing an app's notifications once a few dozen are up, the last bell included.
const INTERVALS: Choice<number>[] = [
  { value: 0, face: 'Off', label: 'No interval bell' },
  ...[3, 5, 10, 15].map((value) => ({ value, face: String(value), label: `Every ${value} min` })),
];

export function BellSection(): ReactElement {
  const { bells, settings } = useCore();
  const { chime, openingBell, settleSeconds, intervalMinutes, hideClock } = useStore(settings);
  const change = (changes: Partial<SettingsValues>): void => attempt(settings.update(changes));
  return (
    <Section title="Bell">
      <SwitchRow
        label="Chime"
        detail={chime ? 'A muted phone only vibrates.' : 'No bell sounds. A phone still vibrates.'}
        value={chime}
        onChange={(on) => change({ chime: on })}
      />
      <Row
        label={chime ? 'Hear the bell' : 'Feel the vibration'}
        tone="accent"
        icon={null}
        onPress={() => void bells.ring('closing')}
      />
      <ChoiceRow
        name="Settling time"
        unit="seconds"
        detail="To get comfortable first. It is not counted."
        choices={SETTLING}
        chosen={settleSeconds}
        onChoose={(seconds) => change({ settleSeconds: seconds })}
      />
      <SwitchRow label="Opening bell" value={openingBell} onChange={(on) => change({ openingBell: on })} />
      <ChoiceRow
        name="Interval bell"
        unit="minutes"
        detail="A smaller bowl along the way."
        choices={INTERVALS}
        chosen={intervalMinutes}
        onChoose={(minutes) => change({ intervalMinutes: minutes })}
      />
      <SwitchRow label="Hide the clock" value={hideClock} onChange={(on) => change({ hideClock: on })} />
      <ReminderRows />
      <BellPermission />
    </Section>
  );
}

interface ChoiceRowProps {
  name: string;
  unit: string;
  detail: string;
  choices: Choice<number>[];
  chosen: number;
  onChoose(value: number): void;
}

function ChoiceRow({ name, unit, detail, ...choices }: ChoiceRowProps): ReactElement {
  return (
    <View style={[styles.row, { borderColor: useColors().line }]}>
      <Text aria-hidden>
        {name}, in {unit}
      </Text>
      <Text variant="caption" tone="soft" style={styles.detail}>
        {detail}
      </Text>
      <Choices spread label={name} {...choices} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, paddingVertical: 12, gap: 2 },
  detail: { marginBottom: space.s },
});
