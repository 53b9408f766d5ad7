import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../theme/ThemeProvider';
import type { ColorToken } from '../tokens/colors';
import { clampProgress } from './clampProgress';
import { useSpringValue } from './useSpringValue';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const SIZE = 36;
const STROKE_WIDTH = 3.5;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH };

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  /** Fills the inside of the ring. */
  fillColor?: ColorToken;
  /** Centered in the ring. */
  children?: ReactNode;
}

export function ProgressRing({ progress, fillColor, children }: ProgressRingProps) {
  const { colors } = useTheme();

  const animatedProgress = useSpringValue(clampProgress(progress));
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - clampProgress(animatedProgress.get())),
    // A round line cap draws a dot at length 0.
    strokeOpacity: animatedProgress.get() > 0.01 ? 1 : 0,
  }));

  return (
    <View style={styles.ring}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg width={SIZE} height={SIZE}>
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors.surfaceVariant}
            fill={fillColor ? colors[fillColor] : 'none'}
          />
          <AnimatedCircle
            {...CIRCLE_PROPS}
            stroke={colors.primary}
            fill="none"
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  startAtTop: { transform: [{ rotate: '-90deg' }] },
});
