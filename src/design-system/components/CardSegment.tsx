import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { Divider } from './Divider';

interface CardSegmentProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** Draws one row's share of a card, since the rows of a virtualized list have no common parent. */
export function CardSegment({ index, rowCount, children }: CardSegmentProps) {
  const styles = useStyles();
  return (
    <View style={[styles.segment, index === 0 && styles.first, index === rowCount - 1 && styles.last]}>
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  segment: { overflow: 'hidden', borderCurve: 'continuous', backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
