import { FAILURE_MESSAGES, MEDICAL_LINE } from '@journal/core/follow-up/messages.ts';
import { asksAboutMedicine } from '@journal/core/questions/medical.ts';
import type { Failure, Turn } from '@journal/core/session/session.ts';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCore, useStore } from '../core-context';
import { Button } from '../ui/Button';
import { Ripples } from '../ui/motion';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import { attempt } from './attempt';

/** What stands in for a turn's question, or goes with it: the wait, a failure, the line about medicine. */
export function TurnNotes({ sessionId, turn }: { sessionId: string; turn: Turn }): ReactElement {
  const { followUps, consent, voice } = useCore();
  const askingConsent = useStore(consent.asking, (processor) => processor !== null);
  // A screen reader would speak an alert into the open microphone.
  const listening = useStore(voice.dictation.listening);
  const medical = useMemo(() => asksAboutMedicine(turn.reflectionText), [turn.reflectionText]);
  return (
    <>
      {turn.aiStatus === 'pending' && !askingConsent && (
        <View style={styles.waiting}>
          <Ripples size={36} count={1} everyMs={2400} />
          <Text variant="caption" tone="soft" role="status">
            Waiting for a question
          </Text>
        </View>
      )}
      {turn.aiStatus === 'failed' && (
        <Notice
          alert={!listening}
          message={FAILURE_MESSAGES[turn.reason as Failure] ?? FAILURE_MESSAGES['no-reply']}
        >
          <Button kind="quiet" label="Retry" onPress={() => attempt(followUps.retry(sessionId, turn.id))} />
          <Button
            kind="quiet"
            label="Ask without AI"
            onPress={() => attempt(followUps.askFromApp(sessionId, turn.id))}
          />
        </Notice>
      )}
      {medical && turn.reason !== 'care' && <Notice message={MEDICAL_LINE} />}
    </>
  );
}

const styles = StyleSheet.create({ waiting: { flexDirection: 'row', alignItems: 'center', gap: space.s } });
