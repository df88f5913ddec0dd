import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from './theme';

const RINGS = [
  { scale: 0.26, opacity: 0.5 },
  { scale: 0.6, opacity: 0.26 },
  { scale: 1, opacity: 0.12 },
];

/** Ripples at rest: the app's mark, and what Reduce Motion shows. */
export function Rings({ size, style }: { size: number; style?: StyleProp<ViewStyle> }): ReactElement {
  const borderColor = useColors().accent;
  return (
    <View aria-hidden style={[ringStyles.pond, { width: size, height: size }, style]}>
      {RINGS.map(({ scale, opacity }) => (
        <View
          key={scale}
          style={[ringStyles.ring, { width: size * scale, height: size * scale, borderColor, opacity }]}
        />
      ))}
    </View>
  );
}

export const ringStyles = StyleSheet.create({
  pond: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  ring: { position: 'absolute', borderWidth: 1, borderRadius: 9999 },
});

/** A Screen's backdrop: rings spreading from its top corner. */
export function CornerRings(): ReactElement {
  // Smaller on a short screen, where the words start higher.
  const size = useWindowDimensions().height < 720 ? 170 : 292;
  return <Rings size={size} style={{ position: 'absolute', top: size * -0.24, right: size * -0.34 }} />;
}
