import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { FadeIn, Ripples } from '../../ui/motion';
import { useColors } from '../../ui/theme';

const BREATH_MS = 6000;
const GLOW = 240;

export function Water({ paused }: { paused: boolean }): ReactElement {
  const { accent } = useColors();
  const { width, height } = useWindowDimensions();
  return (
    <FadeIn style={[StyleSheet.absoluteFill, styles.water]}>
      <Ripples size={Math.min(width * 1.35, height * 0.62)} count={4} everyMs={BREATH_MS} paused={paused} />
      <View aria-hidden style={styles.centre}>
        <Svg width={GLOW} height={GLOW}>
          <Defs>
            <RadialGradient id="glow">
              <Stop offset="0" stopColor={accent} stopOpacity={0.16} />
              <Stop offset="1" stopColor={accent} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle cx={GLOW / 2} cy={GLOW / 2} r={GLOW / 2} fill="url(#glow)" />
          <Circle cx={GLOW / 2} cy={GLOW / 2} r={13} fill={accent} opacity={paused ? 0.4 : 1} />
        </Svg>
      </View>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  water: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  centre: { position: 'absolute' },
});
