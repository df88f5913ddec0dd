import { useState, type ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { useCore, useStore } from '../../core-context';
import { useAppNavigation } from '../../navigation/routes';
import { attempt } from '../../parts/attempt';
import { DISCLAIMER } from '../../parts/disclaimer';
import { DurationPicker } from '../../parts/DurationPicker';
import { SupportSheet } from '../../parts/SupportSheet';
import { tryOut } from '../../try-out/seam';
import { Heading } from '../../ui/Heading';
import { Row, Section } from '../../ui/Rows';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space, useColors } from '../../ui/theme';
import { AccountSection } from './AccountSection';
import { BellSection } from './BellSection';
import { JournalSection } from './JournalSection';
import { LockSection } from './LockSection';
import { QuestionsSection } from './QuestionsSection';
import { VoiceSection } from './VoiceSection';

export function SettingsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { serverUrl } = useCore();
  const [supportOpen, setSupportOpen] = useState(false);
  return (
    <Screen aboveTabs contentStyle={styles.content}>
      <Heading variant="display">Settings</Heading>
      <Row label="Need support now?" tone="accent" onPress={() => setSupportOpen(true)} />
      <DefaultDuration />
      <BellSection />
      <QuestionsSection />
      <VoiceSection />
      <AccountSection />
      <LockSection />
      <JournalSection />
      <Section title="About">
        <Row label="Privacy" onPress={() => Linking.openURL(`${serverUrl}/privacy`)} />
        <Row label="Terms" onPress={() => Linking.openURL(`${serverUrl}/terms`)} />
        {tryOut && <Row label={tryOut.title} onPress={() => navigation.navigate('Tools')} />}
      </Section>
      <Text variant="caption" tone="soft">
        {DISCLAIMER}
      </Text>
      {supportOpen && <SupportSheet onClose={() => setSupportOpen(false)} />}
    </Screen>
  );
}

function DefaultDuration(): ReactElement {
  const { settings } = useCore();
  const seconds = useStore(settings, (values) => values.defaultSeconds);
  return (
    <Section title="Sitting">
      <View style={[styles.duration, { borderColor: useColors().line }]}>
        <Text aria-hidden>Default duration, in minutes</Text>
        <DurationPicker
          label="Default duration"
          seconds={seconds}
          onChange={(defaultSeconds) => attempt(settings.update({ defaultSeconds }))}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.l, paddingBottom: space.xl },
  duration: { borderTopWidth: 1, paddingTop: 14, gap: space.s },
});
