import { hadCare } from '@journal/core/session/session.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCore, useStore } from '../../core-context';
import { useBack } from '../../navigation/use-back';
import { SupportLink } from '../../parts/SupportSheet';
import { SessionHeading, Transcript } from '../../parts/Transcript';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { space } from '../../ui/theme';
import { EarlierWords } from './EarlierWords';

export function SummaryScreen(): ReactElement | null {
  const { practice } = useCore();
  const session = useStore(practice.session);
  useBack(practice.done);
  if (!session) return null;
  return (
    <Screen
      contentStyle={styles.content}
      footer={
        <>
          <Button label="Done" onPress={practice.done} />
          {hadCare(session) && <SupportLink />}
        </>
      }
    >
      <SessionHeading session={session} />
      <View style={styles.transcript}>
        <Transcript session={session} />
      </View>
      <EarlierWords session={session} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.l },
  transcript: { flexGrow: 1, marginTop: space.s },
});
