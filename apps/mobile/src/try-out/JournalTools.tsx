import { sampleJournal } from '@journal/core/testing/sample-journal.ts';
import { addDays } from '@journal/core/time/days.ts';
import type { ReactElement } from 'react';
import { useCore, useStore } from '../core-context';
import { attempt } from '../parts/attempt';
import { count, fullDate } from '../parts/format';
import { useOutcome } from '../parts/use-outcome';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Row, Section } from '../ui/Rows';
import type { StandIns } from './stand-ins';

const MOVES = { 'Day back': -1, 'Day on': 1, 'Week on': 7, 'Year on': 365 };
const SAMPLES = { 'Load a sample month': 30, 'Load ten sample years': 3650 };

export function DateTools({ switches }: StandIns): ReactElement {
  const { today, account } = useCore();
  const moved = useStore(switches, (values) => values.daysMoved);
  const date = useStore(today, (value) => value.date);

  function moveTo(daysMoved: number): void {
    switches.update({ daysMoved });
    attempt(Promise.all([today.refresh(), account.recheck()]));
  }

  return (
    <Section title="Date">
      <Notice alert message={`For the app, today is ${fullDate(date)}.`}>
        {Object.entries(MOVES).map(([label, days]) => (
          <Button key={label} kind="quiet" label={label} onPress={() => moveTo(moved + days)} />
        ))}
        {moved !== 0 && <Button kind="quiet" label="Real date" onPress={() => moveTo(0)} />}
      </Notice>
    </Section>
  );
}

export function SampleTools(): ReactElement {
  const { archive, clock } = useCore();
  const { busy: loading, result: added, run } = useOutcome<number>();

  async function load(days: number): Promise<number> {
    const sessions = sampleJournal({ count: days, lastDay: addDays(clock.today(), -1), seed: days });
    return (await archive.merge(sessions)).added;
  }

  return (
    <Section title="Sample journal">
      {Object.entries(SAMPLES).map(([label, days]) => (
        <Row
          key={label}
          label={label}
          detail={`Adds ${count(days, 'invented session')} beside your own.`}
          tone="accent"
          icon={null}
          disabled={loading}
          onPress={() => run(() => load(days))}
        />
      ))}
      {(loading || added !== null) && (
        <Notice alert message={loading ? 'Loading the sample.' : `Added ${count(added ?? 0, 'session')}.`} />
      )}
    </Section>
  );
}
