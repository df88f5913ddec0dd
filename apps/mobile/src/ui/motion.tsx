import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationKeyframes } from 'react-native-reanimated';
import { Rings, ringStyles } from './Rings';
import { useColors } from './theme';

// Reanimated runs keyframes on the UI thread of a phone and the compositor of a browser.
const APPEAR = { from: { opacity: 0 }, to: { opacity: 1 } };

interface RipplesProps {
  size: number;
  /** How many are on the water at once. */
  count: number;
  /** The time between one ripple and the next. */
  everyMs: number;
  paused?: boolean;
}

/**
 * Each ring crosses one band of the water, and ends where the next begins. A single ring scaled all the way
 * from the centre would be too thin to draw smoothly.
 */
function crossing(band: number, bands: number): CSSAnimationKeyframes {
  const brightness = (edge: number): number => 0.9 * (1 - edge / bands) ** 1.6;
  const from = { opacity: brightness(band), transform: [{ scale: band / (band + 1) }] };
  const to = { opacity: brightness(band + 1), transform: [{ scale: 1 }] };
  return band > 0
    ? { from, to }
    : { from: { opacity: 0, transform: [{ scale: 0.2 }] }, '50%': { opacity: 0.7 }, to };
}

export function Ripples({ size, count, everyMs, paused }: RipplesProps): ReactElement {
  const borderColor = useColors().accent;
  const bands = useMemo(() => Array.from({ length: count }, (_, band) => crossing(band, count)), [count]);
  if (useReducedMotion()) return <Rings size={size} />;
  return (
    <View aria-hidden style={[ringStyles.pond, { width: size, height: size }]}>
      {bands.map((keyframes, band) => (
        <Animated.View
          key={band}
          testID="ripple"
          style={[
            ringStyles.ring,
            {
              width: (size * (band + 1)) / count,
              height: (size * (band + 1)) / count,
              borderColor,
              borderWidth: 1.5,
              animationName: keyframes,
              animationDuration: everyMs,
              animationIterationCount: 'infinite',
              animationTimingFunction: 'linear',
              animationPlayState: paused ? 'paused' : 'running',
            },
          ]}
        />
      ))}
    </View>
  );
}

interface FadeInProps {
  children: ReactNode;
  ms?: number;
  style?: StyleProp<ViewStyle>;
}

export function FadeIn({ children, ms = 700, style }: FadeInProps): ReactElement {
  const fade = !useReducedMotion() && { animationName: APPEAR, animationDuration: ms };
  return <Animated.View style={[style, fade]}>{children}</Animated.View>;
}
