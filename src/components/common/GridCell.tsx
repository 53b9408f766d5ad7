import { memo } from 'react';
import { View } from 'react-native';

import { createThemedStyles, Icon, Text, useSwatchColors } from '../../design-system';

interface GridCellProps {
  /** Stored hex of a swatch. */
  color: string;
  /** From 0 to 1; the cell fills from the bottom. */
  fillRatio?: number;
  hasCheck?: boolean;
  /** Shown in a cell without a goal, in place of a fill. */
  countText?: string;
  /** Draws a dashed outline only. */
  isDisabled?: boolean;
}

export const GRID_CELL_HEIGHT = 34;

/** One day of one category in the week grid. It is decorative and takes the width of its parent. */
export const GridCell = memo(function GridCell({
  color,
  fillRatio = 0,
  hasCheck,
  countText,
  isDisabled,
}: GridCellProps) {
  const styles = useStyles();
  const { solid, track, onSolid } = useSwatchColors(color);
  if (isDisabled) {
    return <View style={[styles.cell, styles.disabled]} />;
  }
  return (
    <View style={[styles.cell, { backgroundColor: track }]}>
      {fillRatio > 0 && (
        <View style={[styles.fill, { height: `${fillRatio * 100}%`, backgroundColor: solid }]} />
      )}
      {hasCheck && (
        <View>
          <Icon name="check" size={14} strokeWidth={3} tintColor={onSolid} />
        </View>
      )}
      {countText !== undefined && (
        <Text variant="microStrong" scaleRole="compact" numberOfLines={1} tabular>
          {countText}
        </Text>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors, radii }) => ({
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    height: GRID_CELL_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.small + 2,
  },
  disabled: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outlineVariant },
  fill: { position: 'absolute', start: 0, end: 0, bottom: 0 },
}));
