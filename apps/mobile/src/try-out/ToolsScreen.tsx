import type { ReactElement } from 'react';
import { useStore } from '../core-context';
import { useAppNavigation } from '../navigation/routes';
import { Heading } from '../ui/Heading';
import { Section, SwitchRow } from '../ui/Rows';
import { BackButton, Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { Inbox } from './Inbox';
import { DateTools, SampleTools } from './JournalTools';
import type { StandIns } from './stand-ins';
import { StoreTools } from './StoreTools';
import { SwitchChoices } from './SwitchChoices';
import { MODEL_RESULTS } from './switches';

export const TITLE = 'Try-out tools';

export function ToolsScreen(standIns: StandIns): ReactElement {
  const navigation = useAppNavigation();
  const { switches } = standIns;
  const { offline, signInFails, model } = useStore(switches);
  return (
    <Screen header={<BackButton onPress={navigation.goBack} />}>
      <Heading>{TITLE}</Heading>
      <Text tone="soft">
        For trying every part of the app without an outside account. A release has no such page.
      </Text>
      <Inbox {...standIns} />
      <StoreTools {...standIns} />
      <SampleTools />
      <DateTools {...standIns} />
      <Section title="Server">
        <SwitchRow label="Offline" value={offline} onChange={(on) => switches.update({ offline: on })} />
        <SwitchRow
          label="Sign-in fails"
          value={signInFails}
          onChange={(on) => switches.update({ signInFails: on })}
        />
        <SwitchChoices
          label="The model"
          positions={MODEL_RESULTS}
          chosen={model}
          onChoose={(chosen) => switches.update({ model: chosen })}
        />
      </Section>
    </Screen>
  );
}
