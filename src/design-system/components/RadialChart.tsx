import { memo, useMemo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';

import { useSwatchColors } from '../theme/swatchColors';
import { useTheme } from '../theme/ThemeProvider';
import { clampProgress } from './clampProgress';
import { useSpringValue } from './useSpringValue';
import { getWedgeGeometry, getWedgePath, VIEW_BOX_SIZE } from './wedgeGeometry';

const AnimatedPath = Animated.createAnimatedComponent(Path);

export interface RadialSegment {
  id: string;
  /** Stored hex of a swatch. */
  color: string;
  /** From 0 to 1. */
  progress: number;
}

interface RadialChartProps {
  /** Drawn clockwise from the top. With no segments, the chart shows neutral wedges. */
  segments: readonly RadialSegment[];
  size: number;
}

const VIEW_BOX = [-VIEW_BOX_SIZE / 2, -VIEW_BOX_SIZE / 2, VIEW_BOX_SIZE, VIEW_BOX_SIZE].join(' ');
const NEUTRAL_WEDGE_COUNT = 8;
/** A wedge fades in up to this progress, since its stroke has a size even at 0. */
const FADE_IN_PROGRESS = 0.04;

interface WedgeProps extends Omit<RadialSegment, 'id'> {
  index: number;
  wedgeCount: number;
}

const Wedge = memo(function Wedge({ index, wedgeCount, color, progress }: WedgeProps) {
  const { solid, track } = useSwatchColors(color);
  const geometry = useMemo(() => getWedgeGeometry(index, wedgeCount), [index, wedgeCount]);
  const animatedProgress = useSpringValue(clampProgress(progress));
  const fillProps = useAnimatedProps(() => ({
    d: getWedgePath(geometry, clampProgress(animatedProgress.get())),
    opacity: clampProgress(animatedProgress.get() / FADE_IN_PROGRESS),
  }));

  return (
    <G strokeWidth={geometry.strokeWidth} strokeLinejoin="round">
      <Path d={getWedgePath(geometry, 1)} fill={track} stroke={track} />
      <AnimatedPath animatedProps={fillProps} fill={solid} stroke={solid} />
    </G>
  );
});

function NeutralWedges() {
  const { surfaceVariant } = useTheme().colors;

  return Array.from({ length: NEUTRAL_WEDGE_COUNT }, (_, index) => {
    const geometry = getWedgeGeometry(index, NEUTRAL_WEDGE_COUNT);
    return (
      <Path
        key={index}
        d={getWedgePath(geometry, 1)}
        fill={surfaceVariant}
        stroke={surfaceVariant}
        strokeWidth={geometry.strokeWidth}
        strokeLinejoin="round"
      />
    );
  });
}

/** The citrus mark: one wedge per segment, filled from the center outward. Decorative. */
export function RadialChart({ segments, size }: RadialChartProps) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        {segments.length === 0 && <NeutralWedges />}
        {segments.map(({ id, color, progress }, index) => (
          <Wedge key={id} index={index} wedgeCount={segments.length} color={color} progress={progress} />
        ))}
      </Svg>
    </View>
  );
}
