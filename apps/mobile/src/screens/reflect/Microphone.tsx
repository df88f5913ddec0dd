import type { Halt } from '@journal/core/voice/flow.ts';
import { isObstacle } from '@journal/core/voice/microphone.ts';
import type { VoiceProblem } from '@journal/core/voice/messages.ts';
import type { ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useCore, useStore } from '../../core-context';
import { VoiceNotice } from '../../parts/VoiceNotice';
import { Icon } from '../../ui/Icon';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { space, useColors } from '../../ui/theme';
import { VoiceHalo } from './VoiceHalo';

const BUTTON = 68;
const HALO = 94;

export const LISTENING_HERE = `Listening on this ${Platform.OS === 'web' ? 'device' : 'phone'}`;

export function MicButton({ onUseKeyboard }: { onUseKeyboard(): void }): ReactElement {
  const { dictation } = useCore().voice;
  const colors = useColors();
  const listening = useStore(dictation.listening);
  const hearing = useStore(dictation.hearing);

  async function listen(): Promise<void> {
    Keyboard.dismiss();
    if (isObstacle(await dictation.listen())) onUseKeyboard();
  }

  return (
    <View style={styles.well}>
      {hearing && <VoiceHalo size={HALO} />}
      <Tap
        aria-label={listening ? 'Stop the microphone' : 'Start the microphone'}
        onPress={listening ? dictation.stop : listen}
        style={[styles.button, { backgroundColor: colors.accent }]}
      >
        {listening ? (
          <View style={[styles.stop, { backgroundColor: colors.onAccent }]} />
        ) : (
          <Icon name="microphone" size={26} color={colors.onAccent} />
        )}
      </Tap>
    </View>
  );
}

/** Not a live region: a screen reader would speak it into the microphone. */
export function MicStatus(): ReactElement | null {
  const { dictation } = useCore().voice;
  const listening = useStore(dictation.listening);
  const hearing = useStore(dictation.hearing);
  if (!listening) return null;
  return (
    <Text variant="caption" tone="soft" maxFontSizeMultiplier={1.3}>
      {hearing ? LISTENING_HERE : 'One moment'}
    </Text>
  );
}

export function MicNotice(): ReactElement | null {
  const { dictation, handsFree } = useCore().voice;
  const halted = useStore(handsFree.step, (step) => (step.name === 'halted' ? ownProblem(step.why) : null));
  const problem = useStore(dictation.problem) ?? halted;
  if (!problem) return null;
  return (
    <VoiceNotice alert problem={problem} then={isObstacle(problem) ? 'You can type instead.' : undefined} />
  );
}

/** The care message and a failed request have their own places on the screen. */
function ownProblem(why: Halt): VoiceProblem | null {
  return typeof why === 'string' && why !== 'care' ? why : null;
}

const styles = StyleSheet.create({
  well: { alignItems: 'center', justifyContent: 'center', padding: space.s },
  button: { width: BUTTON, height: BUTTON, borderRadius: BUTTON / 2, alignItems: 'center' },
  stop: { width: 18, height: 18, borderRadius: 4 },
});
