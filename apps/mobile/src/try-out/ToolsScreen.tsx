import { TEST_STORE_EVENTS, type TestStoreEvent } from '@journal/core/api/try-out.ts';
import { sampleJournal } from '@journal/core/testing/sample-journal.ts';
import { addDays } from '@journal/core/time/days.ts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCore, useStore } from '../core-context';
import { useAppNavigation } from '../navigation/routes';
import { attempt } from '../parts/attempt';
import { count, fullDate } from '../parts/format';
import { Button } from '../ui/Button';
import { Choices } from '../ui/Choices';
import { Heading } from '../ui/Heading';
import { Notice } from '../ui/Notice';
import { Row, Section, SwitchRow } from '../ui/Rows';
import { BackButton, Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import { Inbox } from './Inbox';
import type { StandIns } from './stand-ins';
import { MODEL_OUTCOMES, PURCHASES, RESTORES } from './switches';

const capitalised = (word: string): string => word.charAt(0).toUpperCase() + word.slice(1);

export function ToolsScreen({ standIns: { switches, store, api } }: { standIns: StandIns }): ReactElement {
  const { account, archive, clock, today } = useCore();
  const navigation = useAppNavigation();
  const values = useStore(switches);
  const premium = useStore(account.plan, (plan) => plan.premium);
  const [message, setMessage] = useState<string | null>(null);

  async function subscribe(): Promise<void> {
    const offer = await account.purchases.offer();
    if (offer.kind === 'plans') await store.grant(offer.plans[0]!.id);
    else setMessage('The test store cannot be reached.');
  }

  async function announce(event: TestStoreEvent): Promise<void> {
    const sent = await store.announce(event);
    await account.purchases.recheck();
    setMessage(
      sent ? `The store told the server: ${event}.` : 'This device has bought nothing from the test store.',
    );
  }

  async function moveDate(daysAhead: number): Promise<void> {
    await switches.set({ daysAhead });
    await account.purchases.recheck();
    await today.refresh();
  }

  async function loadSample(sessions: number): Promise<void> {
    setMessage('Loading.');
    await archive.merge(sampleJournal({ count: sessions, lastDay: addDays(clock.today(), -1), seed: 1 }));
    setMessage(`${count(sessions, 'sample session')} loaded.`);
  }

  return (
    <Screen
      header={<BackButton onPress={navigation.goBack} />}
      footer={message && <Notice alert message={message} />}
    >
      <Heading>Try-out tools</Heading>
      <Text tone="soft">For trying the app with no store or mail account. A release has none of this.</Text>

      <Section title="Store">
        <SwitchRow
          label="Premium"
          value={premium}
          onChange={(on) => (on ? subscribe() : announce('expire'))}
        />
        <Outcome
          label="A purchase"
          all={PURCHASES}
          chosen={values.purchase}
          onChoose={(purchase) => switches.set({ purchase })}
        />
        <Outcome
          label="Restore finds"
          all={RESTORES}
          chosen={values.restore}
          onChoose={(restore) => switches.set({ restore })}
        />
        <Text variant="caption" tone="soft">
          Send a store event
        </Text>
        <View style={styles.buttons}>
          {TEST_STORE_EVENTS.map((event) => (
            <Button key={event} kind="quiet" label={capitalised(event)} onPress={() => announce(event)} />
          ))}
        </View>
      </Section>

      <Section title="Server">
        <SwitchRow label="Offline" value={values.offline} onChange={(offline) => switches.set({ offline })} />
        <SwitchRow
          label="Sign-in fails"
          value={values.signInFails}
          onChange={(signInFails) => switches.set({ signInFails })}
        />
        <Outcome
          label="The model’s reply"
          all={MODEL_OUTCOMES}
          chosen={values.model}
          onChoose={(model) => switches.set({ model })}
        />
      </Section>

      <Section title="Date">
        <Row label="Today is" value={fullDate(clock.today())} />
        <View style={styles.buttons}>
          <Button kind="quiet" label="Day before" onPress={() => attempt(moveDate(values.daysAhead - 1))} />
          <Button kind="quiet" label="Next day" onPress={() => attempt(moveDate(values.daysAhead + 1))} />
          <Button kind="quiet" label="Next week" onPress={() => attempt(moveDate(values.daysAhead + 7))} />
          <Button kind="quiet" label="Real date" onPress={() => attempt(moveDate(0))} />
        </View>
      </Section>

      <Section title="Sample journal">
        <Row
          label="Load a month"
          detail="Added beside your own sessions."
          icon={null}
          onPress={() => attempt(loadSample(30))}
        />
        <Row label="Load ten years" icon={null} onPress={() => attempt(loadSample(3650))} />
      </Section>

      <Inbox api={api} />
    </Screen>
  );
}

interface OutcomeProps<Value> {
  label: string;
  all: readonly Value[];
  chosen: Value;
  onChoose(value: Value): unknown;
}

function Outcome<Value extends string>({ all, ...rest }: OutcomeProps<Value>): ReactElement {
  return (
    <View style={styles.outcome}>
      <Text variant="caption" tone="soft" aria-hidden>
        {rest.label}
      </Text>
      <Choices choices={all.map((value) => ({ value, face: capitalised(value) }))} {...rest} />
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: { gap: space.xs, marginBottom: space.m },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.l },
});
