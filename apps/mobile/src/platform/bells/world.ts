import type { BellKind, BellsWorld } from '@journal/core/bells/bells.ts';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { AppState, Platform, Vibration } from 'react-native';
import { phoneAlarms } from './alarms';
import { keepAwake } from './keep-awake';
import { SOUNDS, VIBRATIONS } from './signals';

/** An iOS pulse has a fixed length, so its pattern gives only the waits between them. */
const IOS_CLOSING = [0, 950, 950];

async function play(kind: BellKind): Promise<void> {
  // Set every time: dictation leaves iOS in a recording mode that is quieter and ignores the mute switch.
  await setAudioModeAsync({
    playsInSilentMode: false,
    allowsRecording: false,
    interruptionMode: 'mixWithOthers',
  });
  // The microphone may be open before the sound ends, and ending the audio session would close it.
  const player = createAudioPlayer(SOUNDS[kind], { keepAudioSessionActive: true });
  const listeners = [
    player.addListener('playbackStatusUpdate', ({ didJustFinish }) => didJustFinish && release()),
    // The library would play the rest of the bell whenever the app came back.
    AppState.addEventListener('change', (state) => state === 'background' && release()),
  ];
  function release(): void {
    for (const listener of listeners) listener.remove();
    player.remove();
    player.release();
  }
  player.play();
}

function vibrate(kind: BellKind): void {
  if (Platform.OS === 'android') Vibration.vibrate(VIBRATIONS[kind]);
  else Vibration.vibrate(kind === 'closing' ? IOS_CLOSING : undefined);
}

export function bellsWorld(): BellsWorld {
  return { prepare: async () => undefined, play, vibrate, keepAwake, alarms: phoneAlarms() };
}
