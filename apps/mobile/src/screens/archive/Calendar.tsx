import type { CalendarMonth } from '@journal/core/archive/listing.ts';
import { lastDayOf, type Month } from '@journal/core/archive/months.ts';
import type { Day } from '@journal/core/time/days.ts';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCore } from '../../core-context';
import { duration } from '../../parts/format';
import { useArchiveQuery } from '../../parts/use-archive';
import { Choices } from '../../ui/Choices';
import { Icon } from '../../ui/Icon';
import { Sheet } from '../../ui/Sheet';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { space, TARGET, useColors } from '../../ui/theme';
import { CalendarDays } from './CalendarDays';
import { monthTitle } from './month-title';

/** Where the list begins: at a day that was tapped, or at the end of a month. */
export interface Place {
  until: Day;
  dayIsChosen: boolean;
}

interface CalendarProps {
  calendar: CalendarMonth;
  place: Place | null;
  onMove(place: Place): void;
}

export const Calendar = memo(function Calendar({ calendar, place, onMove }: CalendarProps): ReactElement {
  const [choosingYear, setChoosingYear] = useState(false);
  const { month, previous, next, secondsSat } = calendar;
  const chosen = place?.dayIsChosen ? place.until : undefined;
  const show = (wanted: Month): void => onMove({ until: lastDayOf(wanted), dayIsChosen: false });
  const hasOtherMonths = previous !== null || next !== null;
  const sat = duration(secondsSat < 60 ? secondsSat : secondsSat - (secondsSat % 60));
  const words = (
    <>
      <View style={styles.title}>
        <Text variant="label">{monthTitle(month)}</Text>
        {hasOtherMonths && <Icon name="down" size={14} />}
      </View>
      <Text variant="caption" tone="soft">
        {sat}
      </Text>
    </>
  );
  return (
    <View>
      <View style={styles.top}>
        {hasOtherMonths ? (
          <Tap
            aria-label={`${monthTitle(month)}, ${sat} sat. Choose a year`}
            onPress={() => setChoosingYear(true)}
            style={styles.words}
          >
            {words}
          </Tap>
        ) : (
          <View style={styles.words}>{words}</View>
        )}
        {hasOtherMonths && (
          <View style={styles.steps}>
            <Step label="Earlier month" icon="back" to={previous} onPress={show} />
            <Step label="Later month" icon="forward" to={next} onPress={show} />
          </View>
        )}
      </View>
      <CalendarDays
        calendar={calendar}
        chosen={chosen}
        onChoose={(day) => (day === chosen ? show(month) : onMove({ until: day, dayIsChosen: true }))}
      />
      {choosingYear && <YearSheet month={month} onChoose={show} onClose={() => setChoosingYear(false)} />}
    </View>
  );
});

interface StepProps {
  label: string;
  icon: 'back' | 'forward';
  to: Month | null;
  onPress(month: Month): void;
}

function Step({ label, icon, to, onPress }: StepProps): ReactElement {
  return (
    <Tap aria-label={label} disabled={!to} onPress={() => to && onPress(to)} style={styles.step}>
      <Icon name={icon} size={18} color={useColors().accent} />
    </Tap>
  );
}

function YearSheet(props: { month: Month; onChoose(month: Month): void; onClose(): void }): ReactElement {
  const years = useArchiveQuery(useCore().archive.years) ?? [];
  return (
    <Sheet title="Go to a year" onClose={props.onClose}>
      <Choices
        label="Year"
        choices={years.map((year) => ({ value: year, face: year }))}
        chosen={props.month.slice(0, 4)}
        onChoose={(year) => {
          props.onChoose(`${year}-12`);
          props.onClose();
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  top: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center' },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.s,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  steps: { flexDirection: 'row', marginRight: -14 },
  step: { alignItems: 'center' },
});
