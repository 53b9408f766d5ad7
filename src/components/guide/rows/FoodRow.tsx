import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddButton, PressableSurface, spacing, Text } from '../../../design-system';
import type { Category, Food } from '../../../domain/types';
import { useLocale } from '../../../providers/LocaleProvider';
import { CategoryBadge } from '../../common/CategoryBadge';
import { openFoodDetail } from '../guideNavigation';
import { LoggedThisWeekMark } from '../LoggedThisWeekMark';
import { ROW_BADGE_SIZE } from './rowMetrics';

interface FoodRowProps {
  food: Food;
  category: Category;
  isLoggedThisWeek: boolean;
  /** For a list that mixes categories. */
  showsCategory: boolean;
  /** Omit it while logging is unavailable, which removes the + button. */
  onLog?: (food: Food) => void;
}

export const FoodRow = memo(function FoodRow({
  food,
  category,
  isLoggedThisWeek,
  showsCategory,
  onLog,
}: FoodRowProps) {
  const { t } = useTranslation();
  const { getFoodName, getCategoryName, getFoodPortion, getDefaultPortion, formatServingAmount } =
    useLocale();
  const name = getFoodName(food);
  const portion = getFoodPortion(food);
  const portionTexts = [
    portion?.measure ?? getDefaultPortion(category),
    portion?.servingLine && formatServingAmount(portion.servingLine),
  ].filter(Boolean);
  const spokenTexts = [
    showsCategory && getCategoryName(category),
    ...portionTexts,
    isLoggedThisWeek && t('guide.loggedThisWeekSpoken'),
  ].filter(Boolean);

  return (
    <View style={styles.row}>
      <PressableSurface
        aria-label={name}
        aria-valuetext={spokenTexts.join(', ')}
        onPress={() => openFoodDetail(food.id)}
        style={styles.button}
      >
        {showsCategory && <CategoryBadge category={category} size={ROW_BADGE_SIZE} />}
        <View style={styles.texts}>
          <View style={styles.nameLine}>
            <Text variant="bodyStrong" style={styles.name}>
              {name}
            </Text>
            {isLoggedThisWeek && <LoggedThisWeekMark />}
          </View>
          {portionTexts.length > 0 && (
            <Text variant="caption" color="textSecondary">
              {portionTexts.join(' · ')}
            </Text>
          )}
        </View>
      </PressableSurface>
      {onLog && (
        <View style={styles.addButton}>
          <AddButton
            variant="tonal"
            color={category.color}
            label={t('common.addOneServing', { name })}
            onPress={() => onLog(food)}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingEnd: spacing[3] },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[3],
    minHeight: 60,
    paddingVertical: spacing[2],
    paddingStart: spacing[4],
    paddingEnd: spacing[2],
  },
  texts: { flex: 1 },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing[2] },
  name: { flexShrink: 1 },
  // Aligned to the top, the button stays under the finger when the mark wraps and the row grows.
  addButton: { paddingVertical: spacing[2] },
});
