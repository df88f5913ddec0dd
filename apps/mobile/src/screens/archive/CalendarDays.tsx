import type { CalendarMonth } from '@journal/core/archive/listing.ts';
import { weeksOf } from '@journal/core/archive/months.ts';
import { CATEGORY_LABELS } from '@journal/core/prompts/categories.ts';
import type { Day } from '@journal/core/time/days.ts';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useCore, useStore } from '../../core-context';
import { categoryColor } from '../../parts/Category';
import { count, dayAndMonth } from '../../parts/format';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { space, TARGET, useColors } from '../../ui/theme';

const RING = 36;

interface CalendarDaysProps {
  calendar: CalendarMonth;
  chosen: Day | undefined;
  onChoose(day: Day): void;
}

export function CalendarDays({ calendar, chosen, onChoose }: CalendarDaysProps): ReactElement {
  const colors = useColors();
  // On the narrowest phones the grid borrows from the margins, so that each day is still a thumb wide.
  const spare = useWindowDimensions().width - 2 * space.l - 7 * TARGET;
  const today = useStore(useCore().today, ({ date }) => date);
  // Weeks still to come would only push the list down.
  const weeks = weeksOf(calendar.month).filter((week) =>
    week.some((date) => date && (date <= today || calendar.days.some((sat) => sat.date >= date))),
  );

  function cell(date: Day | null, column: number): ReactElement {
    const day = calendar.days.find((sat) => sat.date === date);
    const number = date ? String(Number(date.slice(8))) : '';
    if (!day) return <Unmarked key={column} text={number} height={TARGET} />;
    const isChosen = day.date === chosen;
    const ring = { borderColor: categoryColor(colors, day.category) };
    return (
      <Tap
        key={column}
        aria-label={`${dayAndMonth(day.date)}, ${CATEGORY_LABELS[day.category]}, ${count(day.sessions, 'session')}`}
        onPress={() => onChoose(day.date)}
        style={styles.cell}
      >
        <View
          style={[
            styles.ring,
            ring,
            isChosen && { backgroundColor: colors.accent, borderColor: colors.accent },
          ]}
        >
          <Text variant="caption" tone={isChosen ? 'onAccent' : 'text'} maxFontSizeMultiplier={1.4}>
            {number}
          </Text>
        </View>
      </Tap>
    );
  }

  return (
    <View style={{ marginHorizontal: Math.min(-6, spare / 2) }}>
      <View style={styles.week}>
        {[...'MTWTFSS'].map((initial, column) => (
          <Unmarked key={column} text={initial} height={space.l} />
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map(cell)}
        </View>
      ))}
    </View>
  );
}

function Unmarked({ text, height }: { text: string; height: number }): ReactElement {
  return (
    <View aria-hidden style={[styles.cell, { minHeight: height }]}>
      <Text variant="caption" tone="soft" maxFontSizeMultiplier={1.4}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  ring: {
    width: RING,
    height: RING,
    borderRadius: RING / 2,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
