import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useCore, useStore } from '../../core-context';
import { attempt } from '../../parts/attempt';
import { Row, SwitchRow } from '../../ui/Rows';
import { Text } from '../../ui/Text';
import { space, useColors } from '../../ui/theme';

const FIRST_TIME = '08:00';
const TIME_LABEL = 'Remind me at';
/** A picker wants a whole date. No clocks change on this one. */
const ANY_DAY = '2001-01-15';

export function ReminderRows(): ReactElement {
  const { bells, settings } = useCore();
  const time = useStore(settings, (values) => values.reminderTime);
  const remindAt = (chosen: string | null): void => attempt(bells.remindAt(chosen));
  return (
    <>
      <SwitchRow
        label="Daily reminder"
        detail="One quiet notification, skipped on a day when you have sat."
        value={time !== null}
        onChange={(on) => remindAt(on ? FIRST_TIME : null)}
      />
      {time !== null && <TimeRow time={time} onChange={remindAt} />}
    </>
  );
}

function TimeRow({ time, onChange }: { time: string; onChange(time: string): void }): ReactElement {
  const colors = useColors();
  const picker = {
    mode: 'time',
    value: new Date(`${ANY_DAY}T${time}:00`),
    onValueChange: (_event: unknown, date: Date) =>
      onChange([date.getHours(), date.getMinutes()].map((part) => String(part).padStart(2, '0')).join(':')),
  } as const;

  if (Platform.OS === 'android') {
    const shown = picker.value.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
    return <Row label={TIME_LABEL} value={shown} onPress={() => DateTimePickerAndroid.open(picker)} />;
  }
  return (
    <View style={[styles.row, { borderColor: colors.line }]}>
      <Text aria-hidden>{TIME_LABEL}</Text>
      <DateTimePicker
        {...picker}
        display="compact"
        accentColor={colors.accent}
        accessibilityLabel={TIME_LABEL}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: space.s,
    borderTopWidth: 1,
  },
});
