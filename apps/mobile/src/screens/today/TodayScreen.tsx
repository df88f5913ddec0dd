import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCore, useStore } from '../../core-context';
import { attempt } from '../../parts/attempt';
import { DurationPicker } from '../../parts/DurationPicker';
import { duration, weekdayAndDate } from '../../parts/format';
import { Button } from '../../ui/Button';
import { Heading } from '../../ui/Heading';
import { Notice } from '../../ui/Notice';
import { CornerRings } from '../../ui/Rings';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { BellNotice } from './BellNotice';
import { CategorySelector } from './CategorySelector';
import { SpeechNotice } from './SpeechNotice';

export function TodayScreen(): ReactElement {
  const { today, settings, practice } = useCore();
  const { date, prompt, sat, interrupted } = useStore(today);
  const defaultSeconds = useStore(settings, (values) => values.defaultSeconds);
  const [picked, setPicked] = useState<number | null>(null);
  const seconds = picked ?? defaultSeconds;

  return (
    <Screen
      aboveTabs
      backdrop={<CornerRings />}
      header={
        <Text variant="caption" tone="soft">
          {weekdayAndDate(date)}
        </Text>
      }
      footer={
        <>
          <Text variant="caption" tone="soft" aria-hidden>
            Minutes
          </Text>
          <DurationPicker label="Minutes" seconds={seconds} onChange={setPicked} />
          <Button
            label={sat ? 'Sit again' : 'Start'}
            onPress={() => attempt(practice.start(prompt, seconds))}
            style={styles.start}
          />
        </>
      }
    >
      <View style={styles.prompt}>
        <CategorySelector />
        <Heading variant="display">{prompt.text}</Heading>
      </View>
      {interrupted && (
        <Notice
          message={`Your sitting was interrupted. ${duration(interrupted.elapsedSeconds)} of it is saved.`}
        >
          <Button
            kind="quiet"
            label="Reflect on it"
            onPress={() => attempt(practice.reflectOn(interrupted.id))}
          />
        </Notice>
      )}
      <BellNotice />
      <SpeechNotice />
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, justifyContent: 'center', gap: 12 },
  start: { marginTop: 12, marginBottom: space.s },
});
