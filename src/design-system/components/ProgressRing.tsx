import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useSwatchColors } from '../theme/swatchColors';
import { useTheme } from '../theme/ThemeProvider';
import type { ColorToken } from '../tokens/colors';
import { clampProgress } from './clampProgress';
import { useSpringValue } from './useSpringValue';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  size?: number;
  strokeWidth?: number;
  /** Stored hex of a swatch. Defaults to the primary color. */
  color?: string;
  /** Fills the inside of the ring. */
  fillColor?: ColorToken;
  /** Centered in the ring. */
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  size = 36,
  strokeWidth = 3.5,
  color,
  fillColor,
  children,
}: ProgressRingProps) {
  const { colors } = useTheme();
  const { solid } = useSwatchColors(color);
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth };

  const animatedProgress = useSpringValue(clampProgress(progress));
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - clampProgress(animatedProgress.get())),
    // A round line cap draws a dot at length 0.
    strokeOpacity: animatedProgress.get() > 0.01 ? 1 : 0,
  }));

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg width={size} height={size}>
          <Circle
            {...circleProps}
            stroke={colors.surfaceVariant}
            fill={fillColor ? colors[fillColor] : 'none'}
          />
          <AnimatedCircle
            {...circleProps}
            stroke={solid}
            fill="none"
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  startAtTop: { transform: [{ rotate: '-90deg' }] },
});
