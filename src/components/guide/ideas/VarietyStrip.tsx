import { StyleSheet, View } from 'react-native';

import { getSwatchColors, radii, useTheme } from '../../../design-system';
import type { Category, Food } from '../../../domain/types';

export interface CategoryFoods {
  category: Category;
  foods: Food[];
}

interface VarietyStripProps {
  groups: readonly CategoryFoods[];
  /** Fades the marks of every other category. */
  highlightedCategoryId?: string;
}

/** The width is divided into at least this many slots, so that a few marks stay narrow. */
const MIN_SLOT_COUNT = 20;

/** One mark per food, in the color of its category. It is decorative. */
export function VarietyStrip({ groups, highlightedCategoryId }: VarietyStripProps) {
  const theme = useTheme();
  const foodColors = groups.flatMap(({ category, foods }) => {
    const { solid, track } = getSwatchColors(theme, category.color);
    const isFaded = highlightedCategoryId !== undefined && category.id !== highlightedCategoryId;
    return foods.map(() => (isFaded ? track : solid));
  });
  // Beside real marks, empty ones would suggest a goal.
  const emptyColor = foodColors.length === 0 ? theme.colors.surfaceVariant : 'transparent';
  const markColors = Array.from(
    { length: Math.max(foodColors.length, MIN_SLOT_COUNT) },
    (_, index) => foodColors[index] ?? emptyColor,
  );

  return (
    <View aria-hidden style={styles.strip}>
      {markColors.map((backgroundColor, index) => (
        <View key={index} style={styles.slot}>
          <View style={[styles.mark, { backgroundColor }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  slot: { flex: 1 },
  // A relative width keeps a gap between the marks at any count.
  mark: { width: '78%', height: 22, borderRadius: radii.pill },
});
