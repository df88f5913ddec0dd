import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useCore } from '../../core-context';
import { useColors } from '../../ui/theme';

// With Reduce Motion the rings only brighten, so the fade itself must still play.
const RISE = { duration: 110, reduceMotion: ReduceMotion.Never };
const FALL = { duration: 900, reduceMotion: ReduceMotion.Never };

/** Two rings that swell with the voice, around the centre of their parent. Loudness never reaches React. */
export function VoiceHalo({ size }: { size: number }): ReactElement {
  const { level } = useCore().voice.dictation;
  const loudness = useSharedValue(0);
  useEffect(
    () =>
      level.subscribe((heard) =>
        loudness.set(withSequence(ReduceMotion.Never, withTiming(heard, RISE), withTiming(0, FALL))),
      ),
    [level, loudness],
  );
  return (
    <>
      <Ring size={size} reach={0.2} loudness={loudness} />
      <Ring size={size * 0.86} reach={0.1} loudness={loudness} />
    </>
  );
}

function Ring({
  size,
  reach,
  loudness,
}: {
  size: number;
  reach: number;
  loudness: SharedValue<number>;
}): ReactElement {
  const swell = useReducedMotion() ? 0 : reach;
  const heard = useAnimatedStyle(() => ({
    opacity: 0.09 + 0.12 * loudness.get(),
    transform: [{ scale: 1 + swell * loudness.get() }],
  }));
  const shape = { width: size, height: size, borderRadius: size / 2, backgroundColor: useColors().accent };
  return <Animated.View testID="voice-halo" style={[styles.ring, shape, heard]} />;
}

const styles = StyleSheet.create({ ring: { position: 'absolute', pointerEvents: 'none' } });
