import { turnsLeft } from '@journal/core/follow-up/request.ts';
import { isWaiting, type Session } from '@journal/core/session/session.ts';
import { isRunning } from '@journal/core/voice/flow.ts';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollViewInstance } from 'react-native';
import { useCore, useStore } from '../../core-context';
import { useBack } from '../../navigation/use-back';
import { attempt } from '../../parts/attempt';
import { SupportLink } from '../../parts/SupportSheet';
import { Button } from '../../ui/Button';
import type { FieldHandle } from '../../ui/Field';
import { Screen } from '../../ui/Screen';
import { Confirm } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { DraftField } from './DraftField';
import { HandsFree } from './HandsFree';
import { MicButton, MicNotice, MicStatus } from './Microphone';
import { PrivacyChoices } from './PrivacyChoices';
import { Question } from './Question';
import { useHeardInView } from './use-heard-in-view';

export function ReflectScreen(): ReactElement | null {
  const { practice, voice } = useCore();
  const session = useStore(practice.session);
  const field = useRef<FieldHandle>(null);
  const scroll = useRef<ScrollViewInstance>(null);
  useHeardInView(field);
  const [leaving, setLeaving] = useState(false);
  useBack(useCallback(() => setLeaving(true), []));
  const handsFree = useStore(voice.handsFree.step, isRunning);
  if (!session) return null;

  /** The last words heard belong to the draft before anything is done with it. */
  const afterDictation = (action: () => unknown) => () => attempt(voice.dictation.stop().then(action));
  const finish = afterDictation(practice.finish);
  const send = afterDictation(async () => {
    if ((await practice.send()) !== 'saved') return;
    field.current?.blur();
    scroll.current?.scrollTo({ y: 0, animated: false });
  });

  return (
    <>
      {handsFree ? (
        <HandsFree />
      ) : (
        <Screen
          scrollRef={scroll}
          onResize={() => field.current?.isFocused() && scroll.current?.scrollToEnd({ animated: false })}
          contentStyle={styles.content}
          header={
            <>
              <TurnsLeft session={session} />
              <Button kind="quiet" label="Finish" onPress={finish} />
            </>
          }
          footer={
            <View style={styles.footer}>
              <View style={styles.controls}>
                <View style={styles.side}>
                  <MicStatus />
                </View>
                <MicButton onUseKeyboard={() => field.current?.focus()} />
                <View style={[styles.side, styles.end]}>
                  <SendButton waiting={isWaiting(session)} onPress={send} />
                </View>
              </View>
              <SupportLink />
            </View>
          }
        >
          <Question session={session} onSitWithThis={afterDictation(practice.sitWithQuestion)} />
          <MicNotice />
          <View style={styles.answer}>
            <DraftField ref={field} />
            <PrivacyChoices session={session} />
          </View>
        </Screen>
      )}
      {leaving && (
        <Confirm
          title="Finish this session?"
          message="Everything you have said or typed is kept, sent or not."
          confirmLabel="Finish session"
          cancelLabel="Stay"
          onConfirm={finish}
          onClose={() => setLeaving(false)}
        />
      )}
    </>
  );
}

function TurnsLeft({ session }: { session: Session }): ReactElement {
  const { account, settings } = useCore();
  const left = useStore(account.plan, (plan) => turnsLeft(session, plan));
  const declined = useStore(settings, (values) => values.consent.state === 'declined');
  if (declined || left === Infinity) return <View />;
  return (
    <Text variant="caption" tone="soft">
      Turns left: {left}
    </Text>
  );
}

function SendButton({ waiting, onPress }: { waiting: boolean; onPress(): void }): ReactElement {
  const empty = useStore(useCore().practice.draft, (draft) => draft.text.trim() === '');
  return (
    <Button kind="outline" label="Send" disabled={empty || waiting} onPress={onPress} style={styles.send} />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0, gap: 12 },
  answer: { flexGrow: 1 },
  footer: { marginTop: -space.s, marginBottom: -space.m },
  controls: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  side: { flex: 1 },
  end: { alignItems: 'flex-end' },
  send: { minWidth: 84, paddingHorizontal: 12 },
});
