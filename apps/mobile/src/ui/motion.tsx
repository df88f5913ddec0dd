import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Rings, ringStyles } from './Rings';
import { useColors } from './theme';

// Reanimated runs these keyframes on the UI thread of a phone and the compositor of a browser.
const SPREAD = {
  '0%': { opacity: 0, transform: [{ scale: 0.04 }] },
  '8%': { opacity: 1 },
  '40%': { opacity: 0.42 },
  '100%': { opacity: 0, transform: [{ scale: 1 }] },
};
const APPEAR = { from: { opacity: 0 }, to: { opacity: 1 } };

interface RipplesProps {
  size: number;
  /** How many are on the water at once. */
  count: number;
  /** The time between one ripple and the next. */
  everyMs: number;
  paused?: boolean;
}

export function Ripples({ size, count, everyMs, paused }: RipplesProps): ReactElement {
  const borderColor = useColors().accent;
  if (useReducedMotion()) return <Rings size={size} />;
  return (
    <View aria-hidden style={[ringStyles.pond, { width: size, height: size }]}>
      {Array.from({ length: count }, (_, index) => (
        <Animated.View
          key={index}
          testID="ripple"
          style={[
            ringStyles.ring,
            {
              width: size,
              height: size,
              borderColor,
              borderWidth: 2,
              animationName: SPREAD,
              animationDuration: count * everyMs,
              animationDelay: -index * everyMs,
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

export function FadeIn({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const fade = !useReducedMotion() && { animationName: APPEAR, animationDuration: 700 };
  return <Animated.View style={[style, fade]}>{children}</Animated.View>;
}
