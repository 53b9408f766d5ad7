import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { getSwatchColors, useTheme } from '../../design-system';
import type { ResolvedDishPart } from '../../domain/dishParts';
import { sumBy } from '../../domain/numbers';

/** The lengths below are in units of the view box. */
const VIEW_BOX_SIZE = 148;
const CENTER = VIEW_BOX_SIZE / 2;
const RING_RADIUS = 46;
const RING_WIDTH = 32;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const SEGMENT_GAP = 3;

interface PlateChartProps {
  parts: readonly ResolvedDishPart[];
  /** The indexes of the parts that are drawn faded. */
  excludedIndexes?: readonly number[];
  size: number;
  /** Shown at the center. */
  children?: ReactNode;
}

/** A plate with one arc per part, in proportion to its servings. It is decorative. */
export function PlateChart({ parts, excludedIndexes = [], size, children }: PlateChartProps) {
  const theme = useTheme();
  const sumServings = (summedParts: readonly ResolvedDishPart[]) =>
    sumBy(summedParts, (part) => part.servings);
  const lengthPerServing = RING_LENGTH / sumServings(parts);
  const gap = parts.length > 1 ? SEGMENT_GAP : 0;

  return (
    <View aria-hidden style={[styles.plate, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`} style={styles.chart}>
        <Circle cx={CENTER} cy={CENTER} r={CENTER} fill={theme.colors.background} />
        {parts.map(({ category, servings }, index) => {
          const { solid, track } = getSwatchColors(theme, category.color);
          return (
            <Circle
              key={index}
              cx={CENTER}
              cy={CENTER}
              r={RING_RADIUS}
              fill="none"
              stroke={excludedIndexes.includes(index) ? track : solid}
              strokeWidth={RING_WIDTH}
              strokeDasharray={[servings * lengthPerServing - gap, RING_LENGTH]}
              strokeDashoffset={-sumServings(parts.slice(0, index)) * lengthPerServing}
            />
          );
        })}
      </Svg>
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { alignItems: 'center', justifyContent: 'center' },
  // The rotation starts the first arc at the top.
  chart: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
