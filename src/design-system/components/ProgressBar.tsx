import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createThemedStyles } from '../theme/createThemedStyles';
import { useSwatchColors } from '../theme/swatchColors';
import { clampProgress } from './clampProgress';
import { useSpringValue } from './useSpringValue';

interface ProgressBarProps {
  /** Fraction of the full width; the bar is full from 1 up. */
  progress: number;
  /** Stored hex of a swatch. Defaults to the primary color. */
  color?: string;
  /** Position of a tick, from 0 to 1. */
  markerPosition?: number;
  /** The last part of `progress`, as a fraction of the full width, drawn in a stronger tone. */
  highlightedShare?: number;
}

function ProgressFill({ progress, fillColor }: { progress: number; fillColor: string }) {
  const styles = useStyles();
  const animatedProgress = useSpringValue(clampProgress(progress));
  // A full-width fill slides in from the start, so the animation needs no layout pass.
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(clampProgress(animatedProgress.get()) - 1) * 100}%` }],
  }));

  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.fill, { backgroundColor: fillColor }, offsetStyle]}
    />
  );
}

/** Decorative: show the count as text beside it. */
export function ProgressBar({ progress, color, markerPosition, highlightedShare }: ProgressBarProps) {
  const styles = useStyles();
  const { solid, strong, track } = useSwatchColors(color);

  return (
    <View aria-hidden>
      <View style={[styles.track, { backgroundColor: track }]}>
        {highlightedShare !== undefined && (
          <ProgressFill progress={progress} fillColor={highlightedShare > 0 ? strong : solid} />
        )}
        <ProgressFill progress={clampProgress(progress) - (highlightedShare ?? 0)} fillColor={solid} />
      </View>
      {markerPosition !== undefined && (
        <View style={[styles.marker, { start: `${clampProgress(markerPosition) * 100}%` }]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  track: { height: 7, overflow: 'hidden', borderRadius: radii.pill },
  fill: { borderRadius: radii.pill },
  marker: {
    position: 'absolute',
    top: -2,
    bottom: -2,
    width: 2,
    marginStart: -1,
    borderRadius: radii.pill,
    opacity: 0.6,
    backgroundColor: colors.textPrimary,
  },
}));
