import type { HandsFreeObstacle } from '@journal/core/voice/hands-free.ts';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { useCore, useStore } from '../../core-context';
import { attempt } from '../../parts/attempt';
import { VoiceNotice } from '../../parts/VoiceNotice';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Tap } from '../../ui/Tap';
import { space } from '../../ui/theme';

/** Whatever would keep the person from speaking is said here, before the sitting. */
export function SpeechNotice(): ReactElement | null {
  const { handsFree, speechOfferDismissed } = useStore(useCore().settings);
  if (handsFree) return <HandsFreeWarning />;
  return speechOfferDismissed ? null : <DownloadOffer />;
}

/** Runs whenever Today comes into view, also on the way back from the system's settings. */
function useOnView(look: () => void): void {
  useFocusEffect(
    useCallback(() => {
      look();
      const subscription = AppState.addEventListener('change', (state) => state === 'active' && look());
      return () => subscription.remove();
    }, [look]),
  );
}

function DownloadOffer(): ReactElement | null {
  const { voice, settings } = useCore();
  const download = useStore(voice.model, (status) => status?.kind === 'downloadable' && status.download);
  useOnView(voice.model.check);
  if (!download) return null;
  const dismiss = (): void => attempt(settings.update({ speechOfferDismissed: true }));
  if (download !== 'offered') {
    return (
      <VoiceNotice alert problem="needs-download">
        <Button kind="quiet" tone="soft" label="Close" onPress={dismiss} />
      </VoiceNotice>
    );
  }
  return (
    <View style={styles.offer}>
      <Button
        kind="link"
        label="Download your language to dictate"
        onPress={voice.model.download}
        style={styles.link}
      />
      <Tap aria-label="Not now" onPress={dismiss} style={styles.dismiss}>
        <Icon name="close" size={16} />
      </Tap>
    </View>
  );
}

function HandsFreeWarning(): ReactElement | null {
  const { handsFree } = useCore().voice;
  const [obstacle, setObstacle] = useState<HandsFreeObstacle | 'unreachable' | null>(null);
  useOnView(useCallback(() => void handsFree.findObstacle().then(setObstacle), [handsFree]));
  if (!obstacle) return null;
  return (
    <VoiceNotice problem={obstacle} then="This sitting will not be hands-free.">
      <Button
        kind="quiet"
        label="Set up hands-free"
        onPress={() => attempt(handsFree.turnOn().then(setObstacle))}
      />
    </VoiceNotice>
  );
}

const styles = StyleSheet.create({
  offer: { flexDirection: 'row', alignItems: 'center', marginVertical: -space.m },
  link: { flex: 1 },
  dismiss: { alignItems: 'center' },
});
