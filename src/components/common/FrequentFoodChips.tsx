import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, HorizontalScroller, spacing, useTheme } from '../../design-system';
import type { Category, Entry } from '../../domain/types';
import { useLocale } from '../../providers/LocaleProvider';
import { openLogSheet } from './openLogSheet';
import { useFrequentFoods } from './useFrequentFoods';

interface FrequentFoodChipsProps {
  category: Category;
  entry: Entry;
  variant?: 'default' | 'snackbar';
  onSelectFood: (foodId: string | null) => void;
}

/** The chips that name the food of `entry`. Pressing the selected chip clears the food. */
export function FrequentFoodChips({ category, entry, variant, onSelectFood }: FrequentFoodChipsProps) {
  const { t } = useTranslation();
  const { getFoodName } = useLocale();
  const backgroundColor = useTheme().colors[variant === 'snackbar' ? 'snackbar' : 'surface'];
  const frequentFoods = useFrequentFoods(category);

  return (
    <View style={styles.line}>
      <View style={styles.foods}>
        <HorizontalScroller style={styles.scroller}>
          {frequentFoods.map((food) => (
            <Chip
              key={food.id}
              variant={variant}
              label={getFoodName(food)}
              selected={food.id === entry.foodId}
              onPress={() => onSelectFood(food.id === entry.foodId ? null : food.id)}
            />
          ))}
        </HorizontalScroller>
        <LinearGradient
          colors={[`${backgroundColor}00`, backgroundColor]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.fade}
        />
      </View>
      <Chip
        variant={variant}
        label={t('common.undo.otherFood')}
        onPress={() => openLogSheet({ categoryId: entry.categoryId, date: entry.date, entryId: entry.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing[1] },
  // The foods scroll, and the last chip stays in view.
  foods: { flexShrink: 1 },
  scroller: { marginEnd: 0 },
  fade: { position: 'absolute', top: 0, bottom: 0, end: -1, width: spacing[5], pointerEvents: 'none' },
});
