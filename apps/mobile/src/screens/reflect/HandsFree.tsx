import { currentQuestion, lastAnswered } from '@journal/core/session/session.ts';
import type { Step } from '@journal/core/voice/flow.ts';
import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useCore, useStore } from '../../core-context';
import { AskedBy } from '../../parts/AskedBy';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Ripples } from '../../ui/motion';
import { Screen } from '../../ui/Screen';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { ColorsContext, PALETTES, space } from '../../ui/theme';
import { LISTENING_HERE } from './Microphone';
import { VoiceHalo } from './VoiceHalo';

const { dark } = PALETTES;
const POOL = 150;
const SHOWN_CHARACTERS = 80;

const STATUS: Partial<Record<Step['name'], string>> = {
  bell: 'The bell is fading',
  asking: 'Asking',
  listening: LISTENING_HERE,
  cue: 'There is time, if there is more',
  sending: 'Waiting for a question',
  closing: 'Closing the session',
  suspended: 'Paused. The microphone is off',
};

/** Reflect for closed eyes: as dark as the Timer, and all of it one target. Nothing here is announced. */
export function HandsFree(): ReactElement | null {
  const { practice, voice } = useCore();
  const session = useStore(practice.session);
  const step = useStore(voice.handsFree.step, ({ name }) => name);
  if (!session) return null;
  const question = currentQuestion(session);
  const askedBy = lastAnswered(session)?.askedBy;
  const maySit = !!askedBy && step !== 'sending' && step !== 'closing';

  return (
    <ColorsContext value={dark}>
      <StatusBar style="light" />
      {step !== 'suspended' && <Awake />}
      <Pressable accessible={false} tabIndex={-1} onPress={voice.handsFree.tap} style={styles.anywhere}>
        <Screen
          header={
            <>
              <Button kind="link" label="Use the screen" onPress={voice.handsFree.leave} />
              {maySit && (
                <Button
                  kind="link"
                  label="Sit with this"
                  onPress={() => voice.dictation.stop().then(practice.sitWithQuestion)}
                />
              )}
            </>
          }
        >
          {/* A touch held by a view outside the scroll view cannot scroll it, so the content has its own. */}
          <Pressable accessible={false} tabIndex={-1} onPress={voice.handsFree.tap} style={styles.content}>
            <View style={styles.question}>
              <Text variant="title" heading={1} centered>
                {question}
              </Text>
              {askedBy && <AskedBy asker={askedBy} />}
            </View>
            <Pool step={step} />
            <LastWords />
          </Pressable>
        </Screen>
      </Pressable>
    </ColorsContext>
  );
}

function Awake(): null {
  // A browser may refuse the wake lock, and letting go of it would then throw.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** The same tap as a button, for a keyboard or a screen reader. Its name holds still while the microphone is open. */
function Pool({ step }: { step: Step['name'] }): ReactElement {
  const { handsFree, dictation } = useCore().voice;
  const hearing = useStore(dictation.hearing);
  const suspended = step === 'suspended';
  const maySend = step === 'listening' || step === 'cue';
  return (
    <View style={styles.middle}>
      <Tap aria-label={suspended ? 'Carry on' : 'Send'} onPress={handsFree.tap} style={styles.pool}>
        {hearing && <VoiceHalo size={POOL} />}
        {step === 'sending' ? (
          <Ripples size={POOL} count={1} everyMs={2400} />
        ) : (
          <View style={[styles.centre, hearing && styles.lit]}>
            <Icon name="microphone" size={32} color={hearing ? dark.onAccent : dark.soft} />
          </View>
        )}
      </Tap>
      <Text centered>{STATUS[step]}</Text>
      <Text variant="caption" tone="soft" centered>
        {suspended ? 'Tap anywhere to carry on' : maySend ? 'Tap anywhere to send' : ' '}
      </Text>
    </View>
  );
}

function LastWords(): ReactElement {
  const text = useStore(useCore().practice.draft, (draft) => draft.text);
  const shown =
    text.length > SHOWN_CHARACTERS ? `…${text.slice(-SHOWN_CHARACTERS).replace(/^\S{0,20} /, '')}` : text;
  return (
    <Text tone="soft" centered style={styles.words}>
      {shown}
    </Text>
  );
}

const styles = StyleSheet.create({
  anywhere: { flex: 1 },
  content: { flexGrow: 1, gap: space.m },
  question: { alignItems: 'center', gap: space.s },
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.xs },
  pool: { width: POOL, height: POOL, borderRadius: POOL / 2, alignItems: 'center', marginBottom: space.m },
  centre: {
    width: 96,
    height: 96,
    borderRadius: 48,
    borderWidth: 1,
    borderColor: dark.edge,
    alignItems: 'center',
    justifyContent: 'center',
  },
  lit: { backgroundColor: dark.accent, borderColor: dark.accent },
  words: { minHeight: 75 },
});
