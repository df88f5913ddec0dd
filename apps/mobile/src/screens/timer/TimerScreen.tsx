import { currentQuestion } from '@journal/core/session/session.ts';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCore, useStore } from '../../core-context';
import { useBack } from '../../navigation/use-back';
import { attempt } from '../../parts/attempt';
import { Button } from '../../ui/Button';
import { Heading } from '../../ui/Heading';
import { Screen } from '../../ui/Screen';
import { ColorsContext, PALETTES, space } from '../../ui/theme';
import { Countdown } from './Countdown';
import { Water } from './Water';

export function TimerScreen(): ReactElement {
  const { session, timer } = useCore().practice;
  const question = useStore(session, (open) => (open ? currentQuestion(open) : ''));
  const paused = useStore(timer.sitting, (sitting) => sitting?.runningSince === null);
  useBack(timer.pause);

  return (
    <ColorsContext value={PALETTES.dark}>
      <StatusBar style="light" />
      <Screen
        backdrop={<Water paused={paused} />}
        footer={
          <>
            <Countdown />
            <View style={styles.controls}>
              <Button
                kind="outline"
                tone={paused ? 'accent' : 'soft'}
                label={paused ? 'Resume' : 'Pause'}
                onPress={paused ? timer.resume : timer.pause}
                style={styles.control}
              />
              <Button
                kind="quiet"
                tone="soft"
                label="End early"
                onPress={() => attempt(timer.endEarly())}
                style={styles.control}
              />
            </View>
          </>
        }
      >
        <Heading variant="serif" tone="soft" centered style={styles.question}>
          {question}
        </Heading>
      </Screen>
    </ColorsContext>
  );
}

const styles = StyleSheet.create({
  question: { marginTop: space.xl, fontSize: 23, lineHeight: 31 },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.m,
    marginBottom: space.m,
  },
  control: { minWidth: 116 },
});
